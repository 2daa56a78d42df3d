import type { TextStyle } from 'react-native';

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { s: 4, m: 8, l: 12 };

/** Sized for a gloved thumb. */
export const target = { any: 48, main: 56 };

/** On a tablet, content keeps to a column this wide. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' } as const;

const font = {
  text: 'Barlow-Medium',
  strong: 'Barlow-SemiBold',
  display: 'BarlowSemiCondensed-Bold',
};

export const typeScale = {
  hero: { fontFamily: font.display, fontSize: 40, lineHeight: 44 },
  title: { fontFamily: font.display, fontSize: 24, lineHeight: 28 },
  heading: { fontFamily: font.display, fontSize: 20, lineHeight: 24 },
  strong: { fontFamily: font.strong, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: font.text, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: font.strong, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: font.text, fontSize: 15, lineHeight: 20 },
  caps: {
    fontFamily: font.display,
    fontSize: 13,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

const constant = {
  accent: '#FFD21F',
  ink: '#16191D',
  paper: '#FFFFFF',

  scrim: 'rgba(5, 6, 8, 0.7)',
};

const light = {
  ...constant,
  ground: '#ECEEF1',
  surface: '#FFFFFF',
  sunken: '#DFE2E7',
  line: '#D5D9DF',
  outline: '#79818C',
  text: '#16191D',
  muted: '#505761',
  /** The chosen option of a group, and the outline of the field being typed in. */
  chosen: '#16191D',
  onChosen: '#FFD21F',
  danger: '#AE1F16',
  dangerWash: '#FDE9E7',
  noticeWash: '#FFF2B8',
};

export type Palette = typeof light;
export type Colour = keyof Palette;

const dark: Palette = {
  ...constant,
  ground: '#0B0D0F',
  surface: '#1C2026',
  sunken: '#2B3038',
  line: '#323842',
  outline: '#727B88',
  text: '#F4F5F7',
  muted: '#ABB3BE',
  chosen: '#F4F5F7',
  onChosen: '#16191D',
  danger: '#FF9C92',
  dangerWash: '#3A1714',
  noticeWash: '#383008',
};

/** `asphalt` is the header and the diagram's stretch of road, the same in both themes. */
export const palettes = {
  light,
  dark,
  asphalt: { ...dark, ground: '#16191D', surface: '#262B32', sunken: '#262B32' },
};
