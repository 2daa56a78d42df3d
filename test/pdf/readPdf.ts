import { execFileSync } from 'node:child_process';
import type { Box } from '../../src/domain/signature';

/** Measures are in points from the page's top left corner. */
export interface PdfPage {
  width: number;
  height: number;
  runs: (Box & { text: string })[];
  rgba: Uint8Array;
  /** The red, green and blue of each rendered pixel in the box, with its place. */
  pixels(box?: Box): { x: number; y: number; rgb: number[] }[];
}

/** With a `scale`, the pages are rendered too. */
export function readPdf(bytes: Uint8Array, scale: number = 0): { text: string; pages: PdfPage[] } {
  const output = execFileSync(process.execPath, ['test/pdf/inspect.mjs', String(scale)], {
    input: Buffer.from(bytes),
    maxBuffer: 2 ** 29,
  });
  const pages = (JSON.parse(output.toString()) as (Omit<PdfPage, 'rgba'> & { rgba: string })[]).map(
    ({ rgba, ...page }): PdfPage => {
      const data = Buffer.from(rgba, 'base64');
      const stride = Math.ceil(page.width * scale);
      return {
        ...page,
        rgba: data,
        pixels(box = { ...page, x: 0, y: 0 }) {
          const found = [];
          for (let y = Math.floor(box.y * scale); y < (box.y + box.height) * scale - 1; y += 1) {
            for (let x = Math.floor(box.x * scale); x < (box.x + box.width) * scale - 1; x += 1) {
              const at = (y * stride + x) * 4;
              found.push({
                x: x / scale,
                y: y / scale,
                rgb: [0, 1, 2].map((channel) => data[at + channel] ?? 0),
              });
            }
          }
          return found;
        },
      };
    },
  );
  return { pages, text: pages.flatMap(({ runs }) => runs.map(({ text }) => text)).join(' ') };
}
