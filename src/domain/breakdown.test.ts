import fc from 'fast-check';
import { lineAmount, totalsOf } from './breakdown';
import { sum } from './money';

const line = (quantity, unitPrice, taxExempt = false) => ({
  description: 'Tyre',
  quantity,
  unitPrice,
  taxExempt,
});
const tax = (rate, included) => ({ name: 'Tax', rate, included });

test.each([
  ['added', [line('4', 7999)], tax('20', false), { net: 31996, tax: 6399, total: 38395 }],
  ['included', [line('1', 12000)], tax('20', true), { net: 10000, tax: 2000, total: 12000 }],
  [
    'with an exempt line',
    [line('2', 10000), line('1', 5000, true)],
    tax('8.875', false),
    { net: 25000, tax: 1775, total: 26775 },
  ],
  ['on half a penny', [line('1.5', 333)], null, { net: 500, tax: 0, total: 500 }],
])('totals: %s', (_, lines, rule, totals) => {
  expect(totalsOf({ lines, tax: rule })).toEqual(totals);
});

test('lines, tax and total always add up, and agree with whole-number arithmetic', () => {
  const rounded = (top, bottom) => Number((BigInt(2) * top + bottom) / (BigInt(2) * bottom));
  const anyLine = fc.record({
    hundredths: fc.integer({ min: 1, max: 2000 }),
    unitPrice: fc.nat(500_000),
    exempt: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(anyLine, { minLength: 1, maxLength: 40 }),
      fc.nat(100_000),
      fc.boolean(),
      (raw, thousandths, included) => {
        const lines = raw.map(({ hundredths, unitPrice, exempt }) =>
          line((hundredths / 100).toFixed(2), unitPrice, exempt),
        );
        const totals = totalsOf({ lines, tax: tax((thousandths / 1000).toFixed(3), included) });

        const amounts = raw.map(({ hundredths, unitPrice }) =>
          rounded(BigInt(hundredths * unitPrice), BigInt(100)),
        );
        const taxable = sum(amounts.filter((_, index) => !raw[index].exempt));
        expect(lines.map(lineAmount)).toEqual(amounts);
        expect(totals.tax).toBe(
          rounded(
            BigInt(taxable) * BigInt(thousandths),
            BigInt(100_000 + (included ? thousandths : 0)),
          ),
        );
        expect(totals.net + totals.tax).toBe(totals.total);
        expect(included ? totals.total : totals.net).toBe(sum(amounts));
      },
    ),
    { seed: 4, numRuns: 1000 },
  );
});
