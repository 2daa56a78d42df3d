import * as z from 'zod';
import { actions, positions } from '../corners';
import { limits } from '../limits';
import {
  isInRange,
  quantities,
  unitsOf,
  type Quantity,
  type Reading,
  type Unit,
} from '../readings';
import { decimal, id, name, orNull, text } from './fields';

const cornerFields = z.object({
  jobId: id,
  position: z.enum(positions),
  action: z.enum(actions),
  treadValue: orNull(decimal),
  treadUnit: z.enum(unitsOf.tread),
  pressureValue: orNull(decimal),
  pressureUnit: z.enum(unitsOf.pressure),
  torqueValue: orNull(decimal),
  torqueUnit: z.enum(unitsOf.torque),
  dotCode: orNull(text(limits.dotCode)),
  note: orNull(text(limits.note)),
  fittedMake: orNull(name),
  fittedSize: orNull(name),
  rotatedFrom: orNull(z.enum(positions)),
});
export type Corner = z.infer<typeof cornerFields>;

export function readingOf<Q extends Quantity>(
  corner: Corner | undefined,
  quantity: Q,
): Reading<Q> | null {
  const value = corner?.[`${quantity}Value`];
  return value ? { value, unit: corner[`${quantity}Unit`] as Unit<Q> } : null;
}

export const cornerAt = (corners: Corner[], position: Corner['position']): Corner | undefined =>
  corners.find((corner) => corner.position === position);

export const cornerSchema = cornerFields.superRefine((corner, context) => {
  for (const quantity of quantities) {
    const reading = readingOf(corner, quantity);
    if (reading && !isInRange(reading)) {
      context.addIssue({ code: 'custom', path: [`${quantity}Value`] });
    }
  }
});
