import { totalsOf } from '../breakdown';
import { atMost, readDecimal } from '../decimal';
import { firstProblem, readForm, type FormResult } from '../form';
import { formatOdometer } from '../labels';
import { limits } from '../limits';
import { moneyDigits, readMoney } from '../money';
import type { JobForm, JobText } from '../records/draftForm';
import type { Job } from '../records/job';
import type { Currency } from '../region';
import { readLine, readLines } from '../text';
import { breakdownFormOf, readBreakdown } from './breakdownForm';

type Pricing = Pick<Job, 'price' | 'breakdown'>;
export type JobFields = Pricing & Pick<Job, 'notes' | 'odometer' | 'orderReference' | 'signerName'>;

export const jobFormOf = (job: Job): JobForm =>
  job.form ?? {
    notes: job.notes,
    price: job.price && !job.breakdown ? moneyDigits(job.price) : '',
    odometer: job.odometer ? formatOdometer(job.odometer) : '',
    orderReference: job.orderReference ?? '',
    signerName: job.signerName ?? '',
    breakdown: job.breakdown && breakdownFormOf(job.breakdown),
    corners: {},
  };

/** In miles, unless the text says kilometres. */
function readOdometer(typed: string): Job['odometer'] {
  const text = typed.trim();
  const digits = atMost(readDecimal(text.replace(/(kms?|mi|miles?)$/i, ''), 0), limits.odometer);
  if (digits === null) return null;
  return { value: Number(digits), unit: /kms?$/i.test(text) ? 'km' : 'mi' };
}

/** The lines' total once there is a line, and else the one price. A bad line leaves no price. */
export function readPricing(
  { breakdown: lines, price }: JobText,
  currency: Currency,
): FormResult<Pricing> {
  const { value, problems } = readForm((field): Pricing => {
    const breakdown = lines && readBreakdown(field, lines, currency);
    return breakdown
      ? { breakdown, price: totalsOf(breakdown).total }
      : { breakdown, price: field('price', () => readMoney(price, currency), null) ?? 0 };
  });
  return { value: firstProblem(problems) ? { price: 0, breakdown: null } : value, problems };
}

/** A field with a problem counts as blank, so that its last valid value does not linger. */
export function readJobForm(form: JobText, currency: Currency): FormResult<JobFields> {
  const pricing = readPricing(form, currency);
  const rest = readForm((field) => ({
    notes: field('notes', () => readLines(form.notes, limits.note), null) ?? '',
    odometer: field('odometer', () => readOdometer(form.odometer), null),
    orderReference: field('orderReference', () => readLine(form.orderReference, limits.name), null),
    signerName: field('signerName', () => readLine(form.signerName, limits.name), null),
  }));
  return {
    value: { ...pricing.value, ...rest.value },
    problems: { ...pricing.problems, ...rest.problems },
  };
}
