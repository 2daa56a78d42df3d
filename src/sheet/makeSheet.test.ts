import { backupText, restore, smallBook } from '../../test/backups';
import { addFinished, addVehicle, corner, newBook, sheetOf } from '../../test/builders';
import { contentOf } from '../../test/contentOf';
import { readPdf } from '../../test/pdf/readPdf';
import { getJob } from '../storage/jobs';
import { setBusinessMark, updateProfile } from '../storage/profile';
import { saveCustomerAndVehicle } from '../storage/vehicles';
import { unprintableIn } from './printable';
import { sheetFileName } from './sheetFiles';

const inkIn = (page, box) =>
  page.pixels(box).filter(({ rgb }) => rgb.every((value) => value < 110));

test('prints what was removed apart from what was fitted, and says whose DOT code it is', async () => {
  const book = await smallBook();
  const [original, correction] = (await contentOf(book)).job;
  const { text } = readPdf(await sheetOf(book, original.id));
  expect(text).toContain(
    'Removed 1.5 mm tread below the 1.6 mm figure; single point measurement Fitted Avon ZV7 205/55 R16 ' +
      'DOT, fitted tyre DOT 4B9X ABCD 2324 Pressure set 32 psi Torque used 120 Nm',
  );
  expect(text).toContain('ROTATED Moved from NSF Tread 5/32 in at or above the 1.6 mm figure');
  for (const words of [
    'Odometer 48,200 mi',
    'Order reference: PO-77',
    '£1,800.00',
    'Signed by Łukasz',
    'not an inspection',
  ]) {
    expect(text).toContain(words);
  }
  const corrected = readPdf(await sheetOf(book, correction.id)).text;
  expect(corrected).toContain('This sheet replaces sheet 0001.');
  expect(corrected).toContain('Before tax £150.00 VAT at 20% £30.00 Total £180.00');
  expect(corrected).not.toMatch(/invoice/i);
});

test('old sheet changes: not by one byte, whatever is edited, and after a restore too', async () => {
  const book = await smallBook();
  const { job, customer, vehicle } = await contentOf(book);
  const sheets = (from) => Promise.all(job.slice(0, 2).map(({ id }) => sheetOf(from, id)));
  const signed = await sheets(book);

  await saveCustomerAndVehicle(
    book.db,
    { ...customer[0], name: 'Someone Else', phone: '123' },
    { ...vehicle[0], plate: 'NEW 1', make: 'Kia' },
  );
  await updateProfile(book.db, {
    name: 'Other Tires',
    footer: null,
    tax: null,
    region: 'US',
    usState: 'CA',
    units: { tread: '32nds', pressure: 'bar', torque: 'lbft' },
  });
  await setBusinessMark(book, 'logoPath', null);
  await sheetOf(book, await addFinished(book, { notes: 'Other letters in between: éëễŁ' }));
  expect(await sheets(book)).toEqual(signed);

  const newPhone = await newBook({ usState: 'TX' });
  await restore(newPhone, await backupText(book));
  expect(await sheets(newPhone)).toEqual(signed);
});

test('names: print as typed, in rendered pixels too', async () => {
  const names = ['Łukasz Ștefan', 'Siân Tŷ', 'Nguyễn', 'Олена', '<b> & {{x}} $t(y)'];
  const book = await newBook();
  const vehicle = await addVehicle(book, { name: names.join(' ') });
  const id = await addFinished(book, { vehicle, notes: names.join('\n').normalize('NFD') });
  const [page] = readPdf(await sheetOf(book, id), 3).pages;

  for (const name of [...names, names.join(' ')]) {
    const run = page.runs.find(
      ({ text }) => name.startsWith(text) && (text === name || text.length > 30),
    );
    const inked = new Set(inkIn(page, run).map(({ x }) => Math.floor(x)));
    expect(inked.size / run.width).toBeGreaterThan(0.7);
  }
  expect(unprintableIn(names)).toEqual([]);
});

test('beyond the font: each such character is named, and prints as a visible mark', async () => {
  expect(unprintableIn([{ name: '王伟' }, ['Thanks 👍\ufe0f\n']])).toEqual(['王', '伟', '👍']);
  const book = await newBook();
  const id = await addFinished(book, { vehicle: await addVehicle(book, { name: '王伟👍' }) });
  const [page] = readPdf(await sheetOf(book, id), 2).pages;
  expect(
    inkIn(
      page,
      page.runs.find(({ text }) => text === '\ufffd\ufffd\ufffd'),
    ).length,
  ).toBeGreaterThan(100);
});

test('file name: two jobs on one day for the plate N/A get different, readable, safe names', async () => {
  const book = await newBook();
  book.now = () => new Date('2026-06-30T23:30Z');
  const vehicle = await addVehicle(book, { plate: 'N/A' });
  const nextName = async () =>
    sheetFileName(await getJob(book.db, await addFinished(book, { vehicle, corners: [corner()] })));
  expect([await nextName(), await nextName()]).toEqual([
    'Job-sheet-0001-NA-2026-07-01.pdf',
    'Job-sheet-0002-NA-2026-07-01.pdf',
  ]);
});
