import { totalsOf } from '../breakdown';
import { atMost, readDecimal, type Decimal } from '../decimal';
import type { FieldReader } from '../form';
import { limits } from '../limits';
import { moneyDigits, readMoney, withinPriceLimit } from '../money';
import type { Breakdown, PriceLine, Tax } from '../records/breakdown';
import type { BreakdownForm, LineForm, TaxForm } from '../records/draftForm';
import { Refusal } from '../refusal';
import type { Currency } from '../region';
import { readLine, required } from '../text';

export const blankLine: LineForm = {
  description: '',
  quantity: '1',
  unitPrice: '',
  taxExempt: false,
};

export const isBlankLine = (line: LineForm): boolean => !(line.description + line.unitPrice).trim();

export const taxFormOf = (tax: Tax | null, usualName: string = ''): TaxForm =>
  tax ?? { name: usualName, rate: '', included: false };

export const breakdownFormOf = ({ lines, tax }: Breakdown): BreakdownForm => ({
  lines: lines.map((line) => ({ ...line, unitPrice: moneyDigits(line.unitPrice) })),
  tax: taxFormOf(tax),
});

function readQuantity(typed: string): Decimal {
  const quantity = required(
    atMost(readDecimal(typed.replace(/^\s*[x×]|[x×]\s*$/i, ''), 2), limits.quantity),
  );
  if (Number(quantity) === 0) throw new Refusal('aboveZero');
  return quantity;
}

/** A blank rate means no tax. */
export function readTax(field: FieldReader, form: TaxForm): Tax | null {
  const digits = form.rate.replace(/%\s*$/, '');
  const rate = field('taxRate', () => atMost(readDecimal(digits, limits.decimalPlaces), 100), null);
  if (rate === null) return null;
  const name = field('taxName', () => required(readLine(form.name, limits.taxName)), '');
  return { name, rate, included: form.included };
}

export const readPriceLine = (
  field: FieldReader,
  line: LineForm,
  index: number,
  currency: Currency,
): PriceLine => ({
  description: field(
    `${index}.description`,
    () => required(readLine(line.description, limits.name)),
    '',
  ),
  quantity: field(`${index}.quantity`, () => readQuantity(line.quantity), '1'),
  unitPrice: field(`${index}.unitPrice`, () => required(readMoney(line.unitPrice, currency)), 0),
  taxExempt: line.taxExempt,
});

/** Blank lines are passed over. With no other lines there is no breakdown. */
export function readBreakdown(
  field: FieldReader,
  form: BreakdownForm,
  currency: Currency,
): Breakdown | null {
  const lines = form.lines.flatMap((line, index) =>
    isBlankLine(line) ? [] : [readPriceLine(field, line, index, currency)],
  );
  if (lines.length === 0) return null;
  const breakdown = { lines, tax: readTax(field, form.tax) };
  field('total', () => withinPriceLimit(totalsOf(breakdown).total, currency), 0);
  return breakdown;
}
