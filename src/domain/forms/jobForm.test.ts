import { typedLine } from '../../../test/builders';
import { readJobForm } from './jobForm';

const blank = {
  notes: '',
  price: '',
  odometer: '',
  orderReference: '',
  signerName: '',
  breakdown: null,
  corners: {},
};
const read = (form) => readJobForm({ ...blank, ...form }, 'GBP');
const withLines = (...lines) => ({
  price: '5',
  breakdown: { lines, tax: { name: 'VAT', rate: '20 %', included: false } },
});

test('the lines’ total is the price, and blank lines are passed over', () => {
  const { value, problems } = read(
    withLines(typedLine('Tyre', '£79,99', { quantity: '4x' }), typedLine('', '')),
  );
  expect([value.price, value.breakdown.lines.length, problems]).toEqual([38395, 1, {}]);
});

test('a half-typed line leaves no price behind', () => {
  const { value, problems } = read(withLines(typedLine('Tyre', '80'), typedLine('Valve', '')));
  expect(value).toMatchObject({ price: 0, breakdown: null });
  expect(problems).toEqual({ '1.unitPrice': { code: 'required' } });
});

test('lines that come to more than the price limit are refused', () => {
  expect(read(withLines(typedLine('Tyre', '900000'))).problems.total).toEqual({
    code: 'priceTooHigh',
    values: { max: '£999,999.99' },
  });
});

test.each([
  ['48,200', 48200, 'mi'],
  ['48 200 km', 48200, 'km'],
  ['7 miles', 7, 'mi'],
])('reads the odometer %j', (odometer, value, unit) => {
  expect(read({ odometer }).value.odometer).toEqual({ value, unit });
});

test('pasted notes keep their lines and lose their control characters', () => {
  expect(read({ notes: 'one\r\ntwo\0\tthree\n' }).value.notes).toBe('one\ntwo  three');
  expect(read({ notes: '👍'.repeat(10_000) }).problems).toEqual({});
  expect(read({ notes: 'x'.repeat(10_001) }).problems.notes.code).toBe('tooLong');
});
