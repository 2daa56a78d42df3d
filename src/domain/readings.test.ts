import fc from 'fast-check';
import { readingField, readingIn, showIn, shownText, typeInto } from './readingField';
import { convert, formatReading, readValue, unitsOf } from './readings';

const typed = (quantity, text, shownIn) => typeInto(quantity, readingField(null, shownIn), text);

test.each([
  ['tread', '1,9', 'mm', '1.9 mm'],
  ['tread', '3/32', 'mm', '3/32 in'],
  ['tread', '3 / 32”', 'mm', '3/32 in'],
  ['tread', ' 3 ', '32nds', '3/32 in'],
  ['tread', '.5', 'mm', '0.5 mm'],
  ['tread', '0', 'mm', '0 mm'],
  ['tread', '1.55MM', '32nds', '1.55 mm'],
  ['pressure', '2,2 bar', 'psi', '2.2 bar'],
  ['torque', '90 ft-lbs', 'Nm', '90 lb-ft'],
  ['torque', '1,000', 'Nm', '1,000 Nm'],
])('numbers as typed: %s %j, shown in %s, is %s', (quantity, text, shownIn, expected) => {
  expect(formatReading(readingIn(typed(quantity, text, shownIn)))).toBe(expected);
});

test.each([
  ['3', '32nds', 'mm', '2.4'],
  ['1.55', 'mm', 'mm', '1.55'],
  ['1.5', 'mm', '32nds', '2'],
  ['32', 'psi', 'bar', '2.2'],
  ['2.5', 'bar', 'psi', '36.3'],
  ['120', 'Nm', 'lbft', '88.5'],
  ['100', 'lbft', 'Nm', '135.6'],
])('%s %s shows in %s as %s', (value, unit, shownIn, expected) => {
  expect(convert({ value, unit }, shownIn).value).toBe(expected);
});

test.each([
  ['mm', '20', '20.01'],
  ['32nds', '25', '25.1'],
  ['psi', '150', '151'],
  ['bar', '10.3', '10.31'],
  ['Nm', '1000', '1001'],
  ['Nm', '1', '0.9'],
  ['lbft', '737.5', '738'],
])('in %s, %s is within the limits and %s is not', (unit, within, beyond) => {
  expect(readValue(within, unit)).toBe(within);
  expect(() => readValue(beyond, unit)).toThrow('outOfRange');
});

test('a fraction that is not in 32nds, or a unit that is not offered, is refused by name', () => {
  expect(() => readValue('220 kPa', 'psi')).toThrow('unknownUnit');
  expect(() => readValue('1/16', '32nds')).toThrow('not32nds');
});

test('a toggle never makes a reading invalid, though 150 psi is over the limit in bar', () => {
  expect(readingIn(showIn(typed('pressure', '150', 'psi'), 'bar'))).toEqual({
    value: '150',
    unit: 'psi',
  });
});

test('a toggle mends a value that was typed under the wrong unit and refused', () => {
  expect(readingIn(showIn(typed('pressure', '32', 'bar'), 'psi'))).toEqual({
    value: '32',
    unit: 'psi',
  });
});

test('unit drift: no run of toggles changes a reading, or the text shown in its own unit', () => {
  const quantity = fc.constantFrom('tread', 'pressure', 'torque');
  fc.assert(
    fc.property(
      quantity,
      fc.integer({ min: 100, max: 1000 }),
      fc.array(fc.nat(1), { minLength: 1 }),
      (name, hundredths, toggles) => {
        const [value, unit] = [String(hundredths / 100), unitsOf[name][toggles[0]]];
        const field = toggles.reduce(
          (last, index) => showIn(last, unitsOf[name][index]),
          typed(name, value, unit),
        );
        expect(readingIn(field)).toEqual({ value, unit });
        expect(shownText(showIn(field, unit))).toBe(value);
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});
