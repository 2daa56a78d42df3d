import { groupThousands } from './decimal';
import { formatReading, type Quantity } from './readings';
import { readingOf, type Corner } from './records/corner';
import type { VehicleLabel } from './records/customer';
import type { Job } from './records/job';
import { joinPresent } from './text';

export const makeAndModel = ({ make, model }: Pick<VehicleLabel, 'make' | 'model'>): string =>
  joinPresent([make, model], ' ');

export const fittedTire = ({ fittedMake, fittedSize }: Corner): string =>
  joinPresent([fittedMake, fittedSize], ' ');

export function readingText(corner: Corner, quantity: Quantity): string | null {
  const reading = readingOf(corner, quantity);
  return reading && formatReading(reading);
}

export const formatSheetNumber = (number: number): string => String(number).padStart(4, '0');

export const formatOdometer = ({ value, unit }: NonNullable<Job['odometer']>): string =>
  `${groupThousands(String(value))} ${unit}`;
