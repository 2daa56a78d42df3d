import { createCanvas } from '@napi-rs/canvas';
import { readPdf } from '../test/pdf/readPdf';
import { textNamedJpg } from './support/pictures';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.firstRun());

test('£1,800 corrected to £180 shows takings of £180, and another visit counts as well', async ({
  app,
}) => {
  await app.quickJob({ price: '£1,800' });
  await app.tap('Duplicate as new job');
  await app.tap('Correct this sheet');
  await expect(app.control('button', 'NSF')).toContainText('4 mm');
  await app.type({ Price: '180' });
  await app.finish();
  expect(await app.sheetText()).toContain('This sheet replaces sheet 0001.');
  await app.goTo('Takings');
  await expect(app.control('heading', '£180.00')).toBeVisible();

  await app.goTo('Jobs');
  await app.page.getByRole('button', { name: /£1,800\.00, Replaced$/ }).click();
  await app.tap('Replaced by sheet 0002');
  await app.control('heading', 'Sheet 0002').waitFor();
  await app.tap('Duplicate as new job');
  await app.tap('Another visit');
  await expect(app.control('button', 'NSF')).toHaveText('NSFInspected');
  await app.finish();
  await app.goTo('Takings');
  await expect(app.control('heading', '£360.00')).toBeVisible();
  await app.tap('Earlier month');
  await expect(app.control('heading', '£0.00')).toBeVisible();
});

test('business details, logo and signature print on new sheets, and change no old one', async ({
  app,
}) => {
  await app.quickJob({ name: 'Before' });
  const before = await app.shared('Share');

  await app.goTo('Settings');
  await app.tap('Business details');
  const details = {
    'Business name': 'New Name Tyres',
    Address: '1 High St',
    Phone: '0113 496 0000',
    Email: 'a@example.com',
    'VAT number': 'GB 123',
    Footer: 'Re-torque soon.',
  };
  await app.type({ ...details, Email: 'nobody' });
  await app.tap('Save');
  await expect(app.field('Email')).toBeFocused();
  await app.type({ Email: details.Email });
  await app.tap('Save');

  await app.pick('Logo', textNamedJpg);
  await expect(app.dialog).toContainText('That file is not a picture.');
  await app.tap('OK');
  const logo = createCanvas(900, 300);
  Object.assign(logo.getContext('2d'), { fillStyle: 'blue' }).fillRect(0, 0, 450, 300);
  await app.pick('Logo', { name: 'logo.jpg', bytes: logo.toBuffer('image/png') });
  await app.tap('Business signature');
  await app.tap('Draw it');
  await app.sign();
  await app.tap('Save');
  await app.control('heading', 'Settings').waitFor();

  await app.quickJob({ name: 'After' });
  const { text, pages } = readPdf((await app.shared('Share')).bytes, 1);
  for (const detail of [...Object.values(details), 'Signed for the business'])
    expect(text).toContain(detail);
  expect(
    pages[0].pixels().filter(({ rgb: [red, , blue] }) => blue - red > 200).length,
  ).toBeGreaterThan(2000);
  await app.goTo('Jobs');
  await app.tap('Before');
  expect(Buffer.compare((await app.shared('Share')).bytes, before.bytes)).toBe(0);
});

test('old sheet changes: on a new phone in another time zone, it keeps its date', async ({
  app,
  browser,
}) => {
  await app.page.clock.setSystemTime('2026-06-30T23:30Z');
  await app.quickJob();
  const signed = await app.shared('Share');
  const backup = await app.backUp();

  app.page = await (await browser.newContext({ timezoneId: 'America/Los_Angeles' })).newPage();
  await app.launch();
  await app.restore(backup);
  await app.tap('Seán');
  expect(Buffer.compare((await app.shared('Share')).bytes, signed.bytes)).toBe(0);
  expect(readPdf(signed.bytes).text).toContain('1 July 2026');
});

test('a customer is found as you type, contacted, given a vehicle, and deleted with what is at stake', async ({
  app,
}) => {
  await app.quickJob({ name: 'Other', plate: 'ZZ99 ZZZ', price: '10' });
  await app.quickJob({ price: '79.99' });
  await app.goTo('Customers');
  await app.field('Search').pressSequentially("o'brien");
  await expect(app.control('button', 'Other')).toBeHidden();
  await app.tap('Seán');

  await app.tap('Add a phone number');
  await app.type({ Phone: '+44 (0)7700 900123', Email: 'sean@example.com' });
  await app.tap('Save');
  const opened = [];
  await app.page.exposeFunction('noteLink', (url) => opened.push(url));
  await app.page.evaluate(() => void (window.open = window.noteLink));
  for (const way of ['Call', 'Text', 'Email']) await app.tap(way);
  await expect
    .poll(() => opened)
    .toEqual(['tel:+447700900123', 'sms:+447700900123', 'mailto:sean@example.com']);

  await app.tap('Add vehicle');
  await app.type({ Registration: 'xy70 abc' });
  await app.tap('Save');
  await app.tap('Start job, XY70 ABC');
  await app.inEditor();
  await app.tap('Back');
  await app.tap('Delete customer');
  await expect(app.dialog).toContainText(
    '1 signed job goes with them, and £79.99 comes off your takings. 1 draft is deleted.',
  );
  await app.dialog.getByRole('button', { name: 'Delete customer' }).click();
  await expect(app.text('No match')).toBeVisible();
  await app.goTo('Takings');
  await expect(app.control('heading', '£10.00')).toBeVisible();
});

test('the Jobs list filters, and pages on as it is scrolled', async ({ app }) => {
  await app.loadSample('US', 120);
  const rows = app.page.getByRole('button', { name: /\$[\d,.]+, / });
  await app.choose('Drafts');
  await expect(rows).toHaveCount(1);
  await app.choose('Finished');
  const seen = new Set();
  await app.page.mouse.move(200, 500);
  await expect
    .poll(
      async () => {
        const labels = await rows.evaluateAll((all) => all.map((row) => row.ariaLabel));
        expect(labels.length).toBeLessThan(60);
        for (const label of labels.filter((it) => !it.endsWith('Draft'))) seen.add(label);
        if (seen.size > 0) await app.page.mouse.wheel(0, 400);
        return seen.size;
      },
      { intervals: [60], timeout: 40_000 },
    )
    .toBe(119);
});
