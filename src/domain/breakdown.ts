import Big from 'big.js';
import { sum } from './money';
import type { Breakdown, PriceLine } from './records/breakdown';

/** In minor units. `net + tax` is always `total`. */
export interface Totals {
  net: number;
  tax: number;
  total: number;
}

const toPenny = (amount: Big): number => amount.round(0, Big.roundHalfUp).toNumber();

export const lineAmount = ({ quantity, unitPrice }: PriceLine): number =>
  toPenny(Big(quantity).times(unitPrice));

/** Each line is rounded, then the tax once, on the sum of the lines that are not exempt. */
export function totalsOf({ lines, tax: rule }: Breakdown): Totals {
  const linesTotal = sum(lines.map(lineAmount));
  if (!rule) return { net: linesTotal, tax: 0, total: linesTotal };

  const taxable = sum(lines.filter((line) => !line.taxExempt).map(lineAmount));
  const whole = Big(100).plus(rule.included ? rule.rate : 0);
  const tax = toPenny(Big(taxable).times(rule.rate).div(whole));
  const total = rule.included ? linesTotal : linesTotal + tax;
  return { net: total - tax, tax, total };
}
