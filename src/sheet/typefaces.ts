import { fromBase64 } from '@exodus/bytes/base64.js';
import { create, type Font } from 'fontkit';
import { fonts } from './fonts.generated';

interface Typeface {
  font: Font;
  /** At a size of 1. */
  widthOf(text: string): number;
}

/** The fonts have no kerning or ligatures, so a text is as wide as its letters together. */
function typeface(base64: string): Typeface {
  const font = create(fromBase64(base64)) as Font;
  const advances: number[] = [];
  return {
    font,
    widthOf(text) {
      let width = 0;
      for (let at = 0; at < text.length; at += 1) {
        const code = text.charCodeAt(at);
        width += advances[code] ??= font.glyphForCodePoint(code).advanceWidth / font.unitsPerEm;
      }
      return width;
    },
  };
}

/** Parsed once, so that each sheet after the first finds the letters' measures ready. */
export const typefaces = {
  regular: typeface(fonts.regular),
  bold: typeface(fonts.bold),
  display: typeface(fonts.display),
};
