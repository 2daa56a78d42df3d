import Papa from 'papaparse';
import { smallBook } from '../../test/backups';
import { addFinished, addVehicle, newBook } from '../../test/builders';
import { periodOf } from '../domain/takings';
import { wordsFor } from '../i18n/words';
import { ledgerOf } from '../storage/takings';
import { takingsCsv } from './takingsCsv';

const csvOf = async (book) =>
  Buffer.from(
    takingsCsv(wordsFor('UK'), await ledgerOf(book.db, periodOf('last7', book.now())), true),
  );
const rowsOf = (csv) => Papa.parse(csv.toString(), { header: true, skipEmptyLines: true }).data;

test('has one row for each job that counts, in UTF-8 with the mark that Excel needs', async () => {
  const csv = await csvOf(await smallBook());
  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rowsOf(csv)).toMatchObject([
    {
      Sheet: '2',
      'Replaces sheet': '1',
      Customer: 'Zoë 王',
      Currency: 'GBP',
      'Before tax': '150.00',
      Tax: '30.00',
      Total: '180.00',
      Paid: '50.00',
      Owed: '130.00',
    },
  ]);
});

test.each([
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
  ['+44 Tyres', "'+44 Tyres"],
  ['@home', "'@home"],
  ['-5', "'-5"],
  ['00123', "'00123"],
  ['1E5', "'1E5"],
  ['MAR 1', "'MAR 1"],
  ['12/3', "'12/3"],
  ['Smith, "Bob"; Sons', 'Smith, "Bob"; Sons'],
  ['Mary May', 'Mary May'],
])('the name %j stays text', async (name, cell) => {
  const book = await newBook();
  await addFinished(book, {
    vehicle: await addVehicle(book, { name }),
    orderReference: name,
    price: '80',
  });
  expect(rowsOf(await csvOf(book))).toMatchObject([
    { Customer: cell, 'Order reference': cell, Tax: '', Total: '80.00', Owed: '' },
  ]);
});
