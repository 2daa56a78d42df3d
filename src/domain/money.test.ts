import fc from 'fast-check';
import { formatMoney, readMoney } from './money';

test.each([
  ['85,50', 8550],
  ['£1,250.00', 125000],
  ['1,250', 125000],
  ['£ 19.99', 1999],
  ['64.35 GBP', 6435],
  ['.5', 50],
  ['999,999.99', 99_999_999],
  ['', null],
])('numbers as typed: the price %j is %j minor units', (typed, amount) => {
  expect(readMoney(typed, 'GBP')).toBe(amount);
});

test.each([
  ['1.2.3', 'twoDecimalMarks'],
  ['1.250', 'tooManyDecimals'],
  ['$80', 'otherCurrency'],
  ['80€', 'otherCurrency'],
  ['1000000', 'priceTooHigh'],
  ['9'.repeat(30), 'priceTooHigh'],
])('refuses the price %j: %s', (typed, code) => {
  expect(() => readMoney(typed, 'GBP')).toThrow(code);
});

test('every amount survives being shown and typed again', () => {
  fc.assert(
    fc.property(
      fc.nat(99_999_999),
      fc.constantFrom('GBP', 'USD'),
      (amount, currency) => readMoney(formatMoney(amount, currency), currency) === amount,
    ),
    { seed: 2, numRuns: 1000 },
  );
});
