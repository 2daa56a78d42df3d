// Reads a PDF on standard input with pdf.js, which is an ES module that Jest cannot load.
import { buffer } from 'node:stream/consumers';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

const scale = Number(process.argv[2]);
const pdf = await getDocument({ data: new Uint8Array(await buffer(process.stdin)), verbosity: 0 })
  .promise;

async function pixelsOf(page) {
  const viewport = page.getViewport({ scale });
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height));
  await page.render({ canvas, viewport }).promise;
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
  return Buffer.from(data).toString('base64');
}

const pages = [];
for (let number = 1; number <= pdf.numPages; number += 1) {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent({ disableNormalization: true });
  const runs = items
    .filter(({ str }) => str.trim())
    .map(({ str, transform: [size, , , , x, baseline], width }) => ({
      text: str,
      x,
      y: height - baseline - size * 0.75,
      width,
      height: size * 0.95,
    }));
  pages.push({ width, height, runs, rgba: scale ? await pixelsOf(page) : '' });
}
process.stdout.write(JSON.stringify(pages));
