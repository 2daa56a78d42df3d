import { totalsOf } from '../domain/breakdown';
import type { Breakdown, PriceLine, Tax } from '../domain/records/breakdown';
import type { Words } from './words';

export const lineDescription = (t: Words, line: PriceLine, { tax }: Breakdown): string =>
  tax && line.taxExempt
    ? `${line.description} (${tax.name} ${t('price.exempt')})`
    : line.description;

export const taxLabel = (t: Words, { name, rate, included }: Tax): string =>
  `${name} ${t(included ? 'price.rateIncluded' : 'price.rateAdded', { rate })}`;

/** The two rows that add up to the total, or none if there is no tax. */
export function taxRows(
  t: Words,
  breakdown: Breakdown | null,
): { label: string; amount: number }[] {
  if (!breakdown?.tax) return [];
  const { net, tax } = totalsOf(breakdown);
  return [
    { label: t('price.beforeTax'), amount: net },
    { label: taxLabel(t, breakdown.tax), amount: tax },
  ];
}
