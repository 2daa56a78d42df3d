import { toBase64 } from '@exodus/bytes/base64.js';
import { makeSheet } from '../../../src/sheet/makeSheet';
import { roundTrip } from './backup';
import { oneJob } from './job';
import { ruleResults } from './rules';

/** What runs on the Hermes VM. */
export async function run(): Promise<Record<string, string>> {
  const job = oneJob();
  return {
    sheet: toBase64(await makeSheet(job, job.media)),
    rules: await ruleResults(job),
    ...(await roundTrip(job)),
  };
}
