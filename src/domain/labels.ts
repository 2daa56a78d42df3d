import { groupThousands } from './decimal';
import type { Corner } from './records/corner';
import type { VehicleLabel } from './records/customer';
import type { Job } from './records/job';
import { joinPresent } from './text';

export const makeAndModel = ({ make, model }: Pick<VehicleLabel, 'make' | 'model'>): string =>
  joinPresent([make, model], ' ');

export const fittedTire = ({ fittedMake, fittedSize }: Corner): string =>
  joinPresent([fittedMake, fittedSize], ' ');

export const formatSheetNumber = (number: number): string => String(number).padStart(4, '0');

export const formatOdometer = ({ value, unit }: NonNullable<Job['odometer']>): string =>
  `${groupThousands(String(value))} ${unit}`;
