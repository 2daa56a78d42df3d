import * as z from 'zod';
import { totalsOf } from '../breakdown';
import { limits } from '../limits';
import { currencies, currencyOf } from '../region';
import { breakdownSchema } from './breakdown';
import type { Corner } from './corner';
import { contactSchema, vehicleLabelSchema, type Customer, type Vehicle } from './customer';
import { jobFormSchema } from './draftForm';
import {
  calendarDay,
  id,
  instant,
  isWholePlace,
  mediaName,
  money,
  name,
  orNull,
  place,
  text,
} from './fields';
import type { Photo } from './photo';
import { businessSchema } from './profile';
import { thresholdRuleSchema } from './thresholdRule';

export const sheetNumber = z.int().min(1).max(999_999_999);

/** Copies of what the sheet prints from outside the job, taken at Finish. */
const frozenSchema = z.object({
  localDate: calendarDay,
  customer: contactSchema,
  vehicle: vehicleLabelSchema,
  business: businessSchema,
  replacesSheet: orNull(sheetNumber),
  /** On a correction, the date of the job's first sheet. */
  firstSignedOn: orNull(calendarDay),
});

const jobFields = z.object({
  id,
  customerId: id,
  vehicleId: id,
  ...place.shape,
  status: z.enum(['draft', 'finished']),
  createdAt: instant,
  finishedAt: orNull(instant),
  price: money,
  currency: z.enum(currencies),
  notes: text(limits.note),
  customerSignaturePath: orNull(mediaName),
  /** Set at Finish, or from the start on a correction. */
  thresholdSnapshot: orNull(thresholdRuleSchema),
  odometer: orNull(
    z.object({ value: z.int().min(0).max(limits.odometer), unit: z.enum(['mi', 'km']) }),
  ),
  orderReference: orNull(name),
  breakdown: orNull(breakdownSchema),
  signerName: orNull(name),
  correctsJobId: orNull(id),
  sheetNumber: orNull(sheetNumber),
  /** When the job counts in takings: its `finishedAt`, or that of the job it corrects. */
  takingsAt: orNull(instant),
  frozen: orNull(frozenSchema),
  form: orNull(jobFormSchema),
});
export type Job = z.infer<typeof jobFields>;

export const setAtFinish = [
  'finishedAt',
  'customerSignaturePath',
  'sheetNumber',
  'takingsAt',
  'frozen',
] as const;

export type FinishedJob = Job & { status: 'finished' } & {
  [K in (typeof setAtFinish)[number] | 'thresholdSnapshot']: NonNullable<Job[K]>;
};

export const isFinished = (job: Job): job is FinishedJob => job.status === 'finished';

/** The first field that contradicts the rest of the job. */
function contradiction(job: Job): keyof Job | undefined {
  const finished = job.status === 'finished';
  if (!isWholePlace(job)) return 'usState';
  if (job.currency !== currencyOf[job.region]) return 'currency';
  if (job.breakdown && totalsOf(job.breakdown).total !== job.price) return 'price';
  if (finished && !job.thresholdSnapshot) return 'thresholdSnapshot';
  return setAtFinish.find((key) => (job[key] !== null) !== finished);
}

export const jobSchema = jobFields.superRefine((job, context) => {
  const field = contradiction(job);
  if (field) context.addIssue({ code: 'custom', path: [field] });
});

export interface JobDetail<J extends Job = Job> {
  job: J;
  customer: Customer;
  vehicle: Vehicle;
  corners: Corner[];
  photos: Photo[];
}
