import * as z from 'zod';
import { limits } from '../limits';
import { unitsOf } from '../readings';
import { decimal, name, orNull, place, text } from './fields';

export const thresholdRuleSchema = z.object({
  id: name,
  ...place.shape,
  /** In the unit it was legislated in. Null where none is set. */
  value: orNull(decimal),
  unit: z.enum(unitsOf.tread),
  /** The full text that the sheet prints. */
  wording: text(limits.note),
  version: name,
});
export type ThresholdRule = z.infer<typeof thresholdRuleSchema>;
