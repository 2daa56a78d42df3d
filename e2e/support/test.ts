import { test as base, expect } from '@playwright/test';
import { Fitter } from './fitter';

/** Each test gets a clean install, and fails if the page throws. */
export const test = base.extend<{ app: Fitter }>({
  app: async ({ page, context }, use) => {
    const errors: Error[] = [];
    context.on('weberror', (error) => errors.push(error.error()));
    const app = new Fitter(page, process.env.APP_URL ?? '');
    await app.launch();
    await use(app);
    expect(errors).toEqual([]);
  },
});

export { expect };
