import * as z from 'zod';
import { limits } from '../limits';
import { decimal, money, name, orNull, text } from './fields';

export const taxSchema = z.object({
  name: text(limits.taxName),
  /** In percent. */
  rate: decimal.refine((rate) => Number(rate) <= 100),
  /** Whether the prices already hold the tax, or have it added. */
  included: z.boolean(),
});
export type Tax = z.infer<typeof taxSchema>;

const priceLineSchema = z.object({
  description: name,
  quantity: decimal.refine(
    (quantity) => Number(quantity) > 0 && Number(quantity) <= limits.quantity,
  ),
  unitPrice: money,
  taxExempt: z.boolean(),
});
export type PriceLine = z.infer<typeof priceLineSchema>;

export const breakdownSchema = z.object({
  lines: z.array(priceLineSchema).min(1).max(limits.priceLines),
  tax: orNull(taxSchema),
});
export type Breakdown = z.infer<typeof breakdownSchema>;
