import type { Words } from '../i18n/words';
import type { Block } from './blocks';
import { printable } from './printable';
import { ink, type, type TextStyle } from './style';
import { typefaces } from './typefaces';
import { wrap } from './wrap';

/** What every section draws with. */
export interface Pen {
  doc: PDFKit.PDFDocument;
  t: Words;
  /** Between the margins. */
  width: number;
}

/** One block for each line, so that long text can flow on to the next page. None for no text. */
export function text(
  { doc, width: full }: Pen,
  content: string | null,
  style: TextStyle,
  width: number = full,
): Block[] {
  if (!content) return [];
  const { font, size, leading, color = ink.black, align = 'left' } = style;
  const measure = (part: string): number => typefaces[font].widthOf(part) * size;
  return content
    .split('\n')
    .flatMap((paragraph) => wrap(printable(paragraph), width, measure))
    .map((line) => ({
      height: leading,
      draw(x, y) {
        doc.font(font, size).fillColor(color);
        const spare = align === 'left' ? 0 : width - measure(line);
        const baseline = y + leading / 2 + size * 0.35;
        doc.text(line, x + (align === 'center' ? spare / 2 : spare), baseline, {
          lineBreak: false,
          baseline: 'alphabetic',
        });
      },
    }));
}

export const heading = (pen: Pen, title: string): Block[] =>
  text(pen, title.toUpperCase(), type.heading);

export const rule = (
  { doc, width: full }: Pen,
  width: number = full,
  weight: number = 0.5,
  color: string = ink.rule,
): Block => ({
  height: weight,
  draw: (x, y) => void doc.rect(x, y, width, weight).fill(color),
});
