import { localDay } from './dates';
import { contactSchema, vehicleLabelSchema } from './records/customer';
import type { FinishedJob, Job, JobDetail } from './records/job';
import { businessSchema, type Business } from './records/profile';
import type { ThresholdRule } from './records/thresholdRule';
import { ruleFor } from './thresholds';

interface Signing {
  now: Date;
  sheetNumber: number;
  signaturePath: string;
  business: Business;
  rules: ThresholdRule[];
  corrected: Job | null;
}

/** The draft as a finished job, holding its own copy of everything that its sheet prints. */
export const freezeJob = (
  { job, customer, vehicle }: Pick<JobDetail, 'job' | 'customer' | 'vehicle'>,
  { now, sheetNumber, signaturePath, business, rules, corrected }: Signing,
): FinishedJob => ({
  ...job,
  status: 'finished',
  finishedAt: now.toISOString(),
  takingsAt: corrected?.takingsAt ?? now.toISOString(),
  sheetNumber,
  customerSignaturePath: signaturePath,
  thresholdSnapshot: ruleFor(job, rules),
  form: null,
  frozen: {
    localDate: localDay(now),
    customer: contactSchema.parse(customer),
    vehicle: vehicleLabelSchema.parse(vehicle),
    business: businessSchema.parse(business),
    replacesSheet: corrected?.sheetNumber ?? null,
    firstSignedOn: corrected?.frozen?.firstSignedOn ?? corrected?.frozen?.localDate ?? null,
  },
});
