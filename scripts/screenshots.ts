// Remakes the pictures in docs/pictures. Given sizes, such as `320 390-dark 820`, it instead writes
// every stop of the tour at each of them to build/screens, to be looked over.
import { mkdirSync, writeFileSync } from 'node:fs';
import { chromium, type Browser } from '@playwright/test';
import { Fitter } from '../e2e/support/fitter';
import { serveApp } from '../e2e/support/serve';
import { tour } from '../e2e/support/tour';
import { launchOptions } from '../test/chromium';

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

async function saveSheetPage({ page }: Fitter): Promise<void> {
  const address = await page
    .locator('canvas')
    .first()
    .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  writeFileSync('docs/pictures/sheet.png', address.slice(address.indexOf(',') + 1), 'base64');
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
