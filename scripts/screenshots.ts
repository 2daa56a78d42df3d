// Remakes the pictures in docs/pictures. Given sizes, such as `320 390-dark 820`, it instead writes
// every stop of the tour at each of them to build/screens, to be looked over.
import { mkdirSync, writeFileSync } from 'node:fs';
import { createCanvas, ImageData } from '@napi-rs/canvas';
import { chromium, type Browser } from '@playwright/test';
import { Fitter } from '../e2e/support/fitter';
import { serveApp } from '../e2e/support/serve';
import { tour } from '../e2e/support/tour';
import { launchOptions } from '../test/chromium';
import { readPdf } from '../test/pdf/readPdf';

const inDocs = {
  '390': [
    'jobs',
    'new-job',
    'editor',
    'corner',
    'corner-other-wheels',
    'breakdown',
    'sign',
    'vehicle',
    'restore-dialog',
  ],
  '390-dark': ['takings'],
};

async function tourAt(
  browser: Browser,
  url: string,
  size: string,
  look: (app: Fitter, name: string) => Promise<void>,
): Promise<void> {
  const width = parseInt(size);
  const context = await browser.newContext({
    viewport: { width, height: width < 360 ? 568 : 844 },
    deviceScaleFactor: 2,
    colorScheme: size.endsWith('dark') ? 'dark' : 'light',
  });
  const app = new Fitter(await context.newPage(), url);
  await app.launch();
  await tour(app, (name) => look(app, name));
  await context.close();
}

async function saveSheetPage(app: Fitter): Promise<void> {
  const scale = 2;
  const [page] = readPdf((await app.shared('Share')).bytes, scale).pages;
  if (!page) throw new Error('The sheet has no pages');
  const canvas = createCanvas(Math.ceil(page.width * scale), Math.ceil(page.height * scale));
  canvas
    .getContext('2d')
    .putImageData(new ImageData(new Uint8ClampedArray(page.rgba), canvas.width), 0, 0);
  writeFileSync('docs/pictures/sheet.png', await canvas.encode('png'));
}

async function main(): Promise<void> {
  const sizes = process.argv.slice(2);
  const { url, stop } = await serveApp();
  const browser = await chromium.launch(launchOptions);
  const everyStop = (size: string): Promise<void> =>
    tourAt(browser, url, size, async ({ page }, name) => {
      await page.screenshot({ path: `build/screens/${size}/${name}.png`, scale: 'css' });
    });
  const forDocs = ([size, names]: [string, string[]]): Promise<void> =>
    tourAt(browser, url, size, async (app, name) => {
      if (names.includes(name)) await app.page.screenshot({ path: `docs/pictures/${name}.png` });
      if (name === 'sheet-preview' && size === '390') await saveSheetPage(app);
    });
  try {
    mkdirSync('docs/pictures', { recursive: true });
    await Promise.all(
      sizes.length > 0 ? sizes.map(everyStop) : Object.entries(inDocs).map(forDocs),
    );
  } finally {
    await browser.close();
    await stop();
  }
}

void main();
