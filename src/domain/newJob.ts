import { cornerSchema, type Corner } from './records/corner';
import type { Vehicle } from './records/customer';
import type { Place } from './records/fields';
import { jobSchema, setAtFinish, type Job, type JobDetail } from './records/job';
import { Refusal } from './refusal';
import { currencyOf } from './region';

export type DuplicateMeaning = 'correction' | 'visit';

export type Draft = Pick<JobDetail, 'job' | 'corners' | 'photos'>;

export function requireCovered({ vehicleClass }: Vehicle): void {
  if (vehicleClass === 'excluded') throw new Refusal('excludedVehicle');
}

export const blankJob = (
  id: string,
  vehicle: Vehicle,
  { region, usState }: Place,
  now: Date,
): Job =>
  jobSchema.parse({
    id,
    customerId: vehicle.customerId,
    vehicleId: vehicle.id,
    region,
    usState,
    status: 'draft',
    createdAt: now.toISOString(),
    price: 0,
    currency: currencyOf[region],
    notes: '',
  });

/** Everything but the signature, under the original's region, currency and rule. */
export function correctionOf(
  { job, corners, photos }: Draft,
  blank: Job,
  newId: () => string,
): Draft {
  const signing = Object.fromEntries([...setAtFinish, 'signerName'].map((field) => [field, null]));
  return {
    job: {
      ...job,
      ...signing,
      id: blank.id,
      status: 'draft',
      createdAt: blank.createdAt,
      correctsJobId: job.id,
    },
    corners: corners.map((corner) => ({ ...corner, jobId: blank.id })),
    photos: photos.map((photo) => ({ ...photo, id: newId(), jobId: blank.id })),
  };
}

/** The same work to do again. Nothing that was found or measured last time carries over. */
export function anotherVisit({ job, corners }: Draft, blank: Job): Draft {
  const { price, breakdown } = job.currency === blank.currency ? job : blank;
  const sameAction = ({
    position,
    action,
    note,
    treadUnit,
    pressureUnit,
    torqueUnit,
  }: Corner): Corner =>
    cornerSchema.parse({
      jobId: blank.id,
      position,
      action,
      note,
      treadUnit,
      pressureUnit,
      torqueUnit,
    });
  return {
    job: { ...blank, notes: job.notes, price, breakdown },
    corners: corners.map(sameAction),
    photos: [],
  };
}
