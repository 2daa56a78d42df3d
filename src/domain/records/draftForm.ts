import * as z from 'zod';
import { actions, positions } from '../corners';
import { limits } from '../limits';
import type { ReadingField } from '../readingField';
import { unitsOf, type Quantity, type Unit } from '../readings';

// A draft's forms hold raw text, valid or not, so that nothing typed is lost or half understood.
const typed = z.string();

function readingField<Q extends Quantity>(quantity: Q): z.ZodType<ReadingField<Q>> {
  const units: readonly unknown[] = unitsOf[quantity];
  const unit = z.custom<Unit<Q>>((value) => units.includes(value));
  return z.object({ text: typed, unit, shownIn: unit });
}

const otherWheelSchema = z.object({ tread: readingField('tread'), dotCode: typed });
export type OtherWheelForm = z.infer<typeof otherWheelSchema>;

const cornerFormSchema = z.object({
  action: z.enum(actions).nullable(),
  tread: readingField('tread'),
  pressure: readingField('pressure'),
  torque: readingField('torque'),
  dotCode: typed,
  note: typed,
  fittedMake: typed,
  fittedSize: typed,
  rotatedFrom: z.enum(positions).nullable(),
  /** The wheels that are ticked to get the same work. */
  others: z.partialRecord(z.enum(positions), otherWheelSchema),
  shareDotCode: z.boolean(),
});
export type CornerForm = z.infer<typeof cornerFormSchema>;

const taxFormSchema = z.object({ name: typed, rate: typed, included: z.boolean() });
export type TaxForm = z.infer<typeof taxFormSchema>;

const lineFormSchema = z.object({
  description: typed,
  quantity: typed,
  unitPrice: typed,
  taxExempt: z.boolean(),
});
export type LineForm = z.infer<typeof lineFormSchema>;

const breakdownFormSchema = z.object({
  lines: z.array(lineFormSchema).max(limits.priceLines),
  tax: taxFormSchema,
});
export type BreakdownForm = z.infer<typeof breakdownFormSchema>;

export const jobFormSchema = z.object({
  notes: typed,
  price: typed,
  odometer: typed,
  orderReference: typed,
  signerName: typed,
  breakdown: breakdownFormSchema.nullable(),
  /** Corner sheets that were typed in and not yet saved. */
  corners: z.partialRecord(z.enum(positions), cornerFormSchema),
});
export type JobForm = z.infer<typeof jobFormSchema>;
export type JobText = Omit<JobForm, 'corners'>;
