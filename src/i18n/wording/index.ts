import type { Vocabulary } from '../vocabulary';
import { backup, restore } from './backup';
import { common, crash, firstRun, sections, unopened } from './common';
import { corner } from './corner';
import { customer, customers, vehicle } from './customers';
import { finished, job, jobs, newJob, photos, sign } from './jobs';
import { csv, payment, price, takings } from './money';
import { problem } from './problem';
import { ads, business, place, settings, units } from './settings';
import { notice, sheet } from './sheet';
import { threshold } from './threshold';

/** Every sentence of the app and the sheet. Users' own text is joined on, never interpolated. */
export const wording = (v: Vocabulary) => ({
  appName: `${v.Tire} Job Sheet`,
  ads: ads(v),
  backup,
  business: business(v),
  common,
  corner: corner(v),
  crash,
  csv: csv(v),
  customer,
  customers: customers(v),
  finished,
  firstRun,
  job,
  jobs,
  newJob: newJob(v),
  notice,
  payment: payment(v),
  photos,
  place,
  price: price(v),
  problem: problem(v),
  restore,
  sections,
  settings,
  sheet: sheet(v),
  sign,
  takings,
  threshold,
  units,
  unopened,
  vehicle: vehicle(v),
});
