import { convert, formatReading, type Quantity, type Reading, type Unit } from '../domain/readings';
import type { Words } from './words';

/** A reading in the unit being shown and, if that took a conversion, what was really entered. */
export function shownReading<Q extends Quantity>(
  t: Words,
  reading: Reading<Q>,
  unit: Unit<Q>,
): { text: string; enteredAs: string | null } {
  return {
    text: formatReading(convert(reading, unit)),
    enteredAs:
      unit === reading.unit
        ? null
        : t('corner.enteredAs', { reading: formatReading(reading).replace(' ', '\u00a0') }),
  };
}
