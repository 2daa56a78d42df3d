import type { Corner } from './records/corner';
import type { Vehicle } from './records/customer';
import type { Place } from './records/fields';
import type { Job, JobDetail } from './records/job';
import { currencyOf } from './region';

export type DuplicateMeaning = 'correction' | 'visit';

export type Draft = Pick<JobDetail, 'job' | 'corners' | 'photos'>;

export const blankJob = (
  id: string,
  vehicle: Vehicle,
  { region, usState }: Place,
  now: Date,
): Job => ({
  id,
  customerId: vehicle.customerId,
  vehicleId: vehicle.id,
  region,
  usState,
  status: 'draft',
  createdAt: now.toISOString(),
  finishedAt: null,
  price: 0,
  currency: currencyOf[region],
  notes: '',
  customerSignaturePath: null,
  thresholdSnapshot: null,
  odometer: null,
  orderReference: null,
  breakdown: null,
  signerName: null,
  correctsJobId: null,
  sheetNumber: null,
  takingsAt: null,
  frozen: null,
  form: null,
});

/** Everything but the signature, under the original's region, currency and rule. */
export function correctionOf(
  { job, corners, photos }: Draft,
  blank: Job,
  newId: () => string,
): Draft {
  const {
    region,
    usState,
    currency,
    thresholdSnapshot,
    price,
    breakdown,
    notes,
    odometer,
    orderReference,
  } = job;
  return {
    job: {
      ...blank,
      ...{ region, usState, currency, thresholdSnapshot },
      ...{ price, breakdown, notes, odometer, orderReference },
      correctsJobId: job.id,
    },
    corners: corners.map((corner) => ({ ...corner, jobId: blank.id })),
    photos: photos.map((photo) => ({ ...photo, id: newId(), jobId: blank.id })),
  };
}

/** The same work to do again. Nothing that was found or measured last time carries over. */
export function anotherVisit({ job, corners }: Draft, blank: Job): Draft {
  const { price, breakdown } = job.currency === blank.currency ? job : blank;
  const sameAction = (corner: Corner): Corner => ({
    ...corner,
    jobId: blank.id,
    treadValue: null,
    pressureValue: null,
    torqueValue: null,
    dotCode: null,
    fittedMake: null,
    fittedSize: null,
    rotatedFrom: null,
  });
  return {
    job: { ...blank, notes: job.notes, price, breakdown },
    corners: corners.map(sameAction),
    photos: [],
  };
}
