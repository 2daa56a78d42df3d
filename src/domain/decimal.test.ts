import fc from 'fast-check';
import { groupThousands, readDecimal } from './decimal';
import { Refusal } from './refusal';

test.each([
  ['1,9', '1.9'],
  [' 3 ', '3'],
  ['.5', '0.5'],
  [',5', '0.5'],
  ['5.', '5'],
  ['007', '7'],
  ['0', '0'],
  ['1.50', '1.50'],
  ['1,250', '1250'],
  ['1,250.00', '1250.00'],
  ['1.250,00', '1250.00'],
  ['1\u00a0250,5', '1250.5'],
  ['１２．５', '12.5'],
  ['  ', null],
])('reads %j as %j', (typed, value) => {
  expect(readDecimal(typed, 4)).toBe(value);
});

test.each([
  ['1.2.3', 'twoDecimalMarks'],
  ['1,2,3', 'twoDecimalMarks'],
  ['0,125', 'unclearSeparator'],
  ['1,2345', 'unclearSeparator'],
  ['3 4', 'unclearSeparator'],
  ['1.2,5', 'unclearSeparator'],
  ['-4', 'negative'],
  ['1e3', 'notANumber'],
  ['.', 'notANumber'],
  ['1.23456', 'tooManyDecimals'],
])('refuses %j, naming the cause: %s', (typed, code) => {
  expect(() => readDecimal(typed, 4)).toThrow(code);
});

test('any text is either refused, or read as a number that reads back the same', () => {
  const read = (typed) => {
    try {
      return readDecimal(typed, 4) ?? '0';
    } catch (error) {
      if (error instanceof Refusal) return '0';
      throw error;
    }
  };
  const typed = fc.string({ unit: fc.constantFrom(...'0015.,  -x'), maxLength: 9 });
  fc.assert(
    fc.property(
      typed.map(read),
      (value) => /^\d+(\.\d+)?$/.test(value) && read(groupThousands(value)) === value,
    ),
    { seed: 1, numRuns: 3000 },
  );
});
