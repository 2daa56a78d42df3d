import { expect, test } from './support/test';

const treads = { NSF: '1.4', OSF: '1.5', NSR: '2.1', OSR: '2.2' };
const common = { Pressure: '32', Torque: '120', 'DOT code': 'DOT 4B9X ABCD 2324' };

test.beforeEach(({ app }) => app.firstRun());

test('taps: four tires take 14 the quick way and 30 wheel by wheel, and a known registration takes 3', async ({
  app,
}) => {
  async function counted(work) {
    const before = app.taps;
    await work();
    return app.taps - before;
  }
  async function toThePad() {
    await app.type({ Price: '360' });
    await app.tap('Finish');
    await app.control('img', 'Signature pad').waitFor();
  }
  async function signedSheet() {
    await app.sign();
    await app.tap('Sign and finish');
    return (await app.sheetText()).replace(/^.*CUSTOMER/, '');
  }

  await app.newJob();
  const wheelByWheel = await counted(async () => {
    for (const [wheel, Tread] of Object.entries(treads))
      await app.wheel(wheel, 'Replaced', { Tread, ...common });
    await toThePad();
  });
  const slowSheet = await signedSheet();

  await app.goTo('Jobs');
  const starting = await counted(() => app.jobForKnown('AB12 CDE'));
  const quick = await counted(async () => {
    await app.tap('NSF');
    await app.choose('Replaced');
    await app.type({ Tread: treads.NSF, ...common });
    await app.tap('All four');
    await app.tap('Same DOT code', 'checkbox');
    await app.type({ 'OSF tread': treads.OSF, 'NSR tread': treads.NSR, 'OSR tread': treads.OSR });
    await app.tap('Save');
    await toThePad();
  });

  expect({ wheelByWheel, quick, starting }).toEqual({ wheelByWheel: 30, quick: 14, starting: 3 });
  expect(await signedSheet()).toBe(slowSheet);
});

test('an unknown plate carries over, to a new customer or to an existing one', async ({ app }) => {
  await app.tap('New job');
  await app.type({ Search: 'ab12 cde' });
  await app.tap('New customer');
  await expect(app.field('Registration')).toHaveValue('AB12 CDE');
  await app.type({ Name: 'Ann' });
  await app.tap('Start job');
  await app.inEditor();

  await app.tap('Back');
  await app.tap('New job');
  await app.type({ Search: 'xy70abc' });
  await app.tap('Add to an existing customer');
  await app.tap('Ann');
  await app.tap('Start job');
  await app.inEditor();
  await app.goTo('Customers');
  await expect(app.control('button', 'Ann, AB12 CDE, XY70ABC')).toBeVisible();
});

test('a ticked wheel is not overwritten without a word', async ({ app }) => {
  await app.newJob();
  await app.wheel('OSF', 'Pressure only', { Tread: '5', Pressure: '30' });
  await app.tap('OSF');
  await app.type({ Torque: '9' });
  await app.tap('Close');
  await app.tap('NSF');
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await app.choose('Inspected');
  await app.type({ Pressure: '34' });
  await app.tap('This axle');
  await app.tap('Save 2 wheels');
  await expect(app.dialog).toContainText('OSF: Action, Pressure, Unsaved changes');
  await app.tap('Overwrite');
  await expect(app.control('button', 'OSF')).toHaveText('OSFInspected5 mm');
});

test('earlier makes and sizes are offered, and the vehicle’s page shows each corner over time', async ({
  app,
}) => {
  await app.newJob();
  await app.wheel('NSF', 'Replaced', {
    Tread: '1.4',
    Torque: '120',
    Make: 'Avon ZV7',
    Size: '205/55 R16',
  });
  await app.finish();
  await app.jobForKnown('AB12 CDE');
  await app.wheel('NSF', 'Inspected', { Tread: '6.5' });
  await app.tap('OSF');
  await app.choose('Replaced');
  await expect(app.field('Torque')).toHaveValue('');
  await app.type({ Torque: '120', Size: '20555' });
  await app.tap('Avon ZV7');
  await app.tap('205/55 R16');
  await app.tap('Save');
  await app.finish();

  await app.goTo('Customers');
  await app.tap('Seán');
  await app.tap('AB12 CDE');
  await expect(app.control('group', 'NSF')).toHaveText(
    /6\.5 mm.*Replaced1\.4 mmTread of removed tyre/,
  );
  await expect(app.control('group', 'OSF')).toContainText('Fitted: Avon ZV7 205/55 R16');
});

test('a price breakdown, part paid, shows as owed in Jobs, Takings and the CSV', async ({
  app,
}) => {
  await app.goTo('Settings');
  await app.tap('Tax');
  await app.type({ 'Tax rate': '20%' });
  await app.tap('Save');
  await app.control('heading', 'Settings').waitFor();
  await app.newJob('=Zoë');
  await app.wheel('NSF', 'Inspected');
  await app.tap('Breakdown');
  await app.type({ Description: 'Tyre', Quantity: '2', 'Unit price': '79.99' });
  await app.tap('Add a line');
  await app.type({ 'Description, line 2': 'Disposal', 'Unit price, line 2': '5' });
  await app.control('checkbox', 'Tax exempt').last().click();
  await app.tap('Done');
  await app.finish();
  expect(await app.sheetText()).toContain(
    'Disposal (VAT exempt) 1 £5.00 £5.00 Before tax £164.98 VAT at 20% £32.00 Total £196.98',
  );
  await expect(app.control('button', 'Payment')).toBeHidden();

  await app.goTo('Settings');
  await app.tap('Track payments', 'switch');
  await app.goTo('Jobs');
  await app.choose('Owed');
  await app.tap('=Zoë');
  await app.tap('Payment, £196.98 owed');
  await app.type({ Amount: '100' });
  await app.choose('Cash');
  await app.tap('A day earlier');
  await app.tap('Record payment');
  await app.control('button', 'Payment, £96.98 owed').waitFor();
  for (const section of ['Jobs', 'Takings']) {
    await app.goTo(section);
    await expect(app.text('£96.98 still owed')).toBeVisible();
  }
  const csv = await app.shared('Share CSV');
  expect(Buffer.from(csv.bytes).toString()).toContain(
    ",1,'=Zoë,AB12 CDE,,,GBP,164.98,VAT,20,32.00,196.98,,100.00,96.98\r\n",
  );
});
