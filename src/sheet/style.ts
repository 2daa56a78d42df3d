import type { fonts } from './fonts.generated';

/** Meaning never rests on the accent: the sheet must read the same from a black-and-white printer. */
export const ink = {
  black: '#16191D',
  grey: '#555B63',
  rule: '#C4C8CE',
  wash: '#F2F3F5',
  white: '#FFFFFF',
  accent: '#FFD21F',
};

export interface TextStyle {
  font: keyof typeof fonts;
  size: number;
  leading: number;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

export const type = {
  title: { font: 'display', size: 25, leading: 30 },
  figure: { font: 'display', size: 16, leading: 19 },
  corner: { font: 'display', size: 12, leading: 18 },
  heading: { font: 'display', size: 9, leading: 13, color: ink.grey },
  name: { font: 'bold', size: 11, leading: 15 },
  body: { font: 'regular', size: 9, leading: 12.5 },
  prose: { font: 'regular', size: 8, leading: 11 },
  strong: { font: 'bold', size: 8.5, leading: 12.5 },
  label: { font: 'regular', size: 7.5, leading: 12.5, color: ink.grey },
  small: { font: 'regular', size: 7, leading: 9.5, color: ink.grey },
} satisfies Record<string, TextStyle>;
