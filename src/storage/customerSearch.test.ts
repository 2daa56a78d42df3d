import { addVehicle, newBook } from '../../test/builders';
import { searchCustomers } from './customerSearch';

let book;
const names = async (text) =>
  (await searchCustomers(book.db, text, null)).rows.map(({ name }) => name);

beforeAll(async () => {
  book = await newBook();
  const { customerId } = await addVehicle(book, { name: 'Seán O’Brien', plate: 'AB12 CDE' });
  await addVehicle(book, { customerId, plate: 'XY70 CDE' });
  await addVehicle(book, { name: 'Łukasz Nguyễn', plate: 'LO10 NIK' });
  await addVehicle(book, { name: 'Олена', plate: 'LO10 NIK' });
});

test.each(["o'brien", 'sean', 'ab12-cde', 'cde', 'SEAN OBRIEN', 'abi2', 'Sea\u0301n'])(
  'search: %j finds him once',
  async (text) => {
    expect(await names(text)).toEqual(['Seán O’Brien']);
  },
);

test.each(['%', '_', "'; DROP TABLE customer; --", 'zzz'])(
  'search: %j finds nobody',
  async (text) => {
    expect(await names(text)).toEqual([]);
  },
);

test('search folds other alphabets and look-alike characters, and a sold car has two owners', async () => {
  expect(await names('lukasz nguyen')).toEqual(['Łukasz Nguyễn']);
  expect(await names('олена')).toEqual(['Олена']);
  expect(await names('l0io n1k')).toEqual(['Łukasz Nguyễn', 'Олена']);
});

test('a plate brings only its own vehicle, and a name brings them all', async () => {
  const plates = async (text) =>
    (await searchCustomers(book.db, text, null)).rows[0].vehicles.map(({ plate }) => plate);
  expect(await plates('xy70')).toEqual(['XY70 CDE']);
  expect(await plates('sean')).toEqual(['AB12 CDE', 'XY70 CDE']);
});
