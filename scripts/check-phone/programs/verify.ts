import assert from 'node:assert/strict';
import { readPdf } from '../../../test/pdf/readPdf';
import { customerName, oneJob } from './job';
import { ruleResults } from './rules';

/** Judges, in Node, what the VM made. */
export async function verify({
  sheet = '',
  rules = '',
  backup = '',
  restored = '',
}: Record<string, string>): Promise<string[]> {
  const expected = oneJob();

  const { text, pages } = readPdf(Buffer.from(sheet, 'base64'), 1);
  for (const words of [
    customerName,
    'Sheet 0007',
    'below the 1.6 mm figure',
    'Photos on arrival',
  ]) {
    assert(text.includes(words), `The sheet lacks "${words}"`);
  }
  for (const page of pages) {
    assert(
      page.pixels().some(({ rgb: [red = 0, , blue = 0] }) => blue - red > 200),
      'A page lacks its picture',
    );
  }

  const { profile, customer, vehicle, job, corners, photos, media } = expected;
  assert.deepEqual(JSON.parse(Buffer.from(backup, 'base64').toString()).jobs, [job]);
  assert.deepEqual(JSON.parse(restored), {
    ...{
      profile: [profile],
      customer: [customer],
      vehicle: [vehicle],
      job: [job],
      corner: corners,
      photo: photos,
    },
    media: Array.from(media.values(), (bytes) => Buffer.from(bytes).toString('base64')),
  });

  assert.deepEqual(JSON.parse(rules), JSON.parse(await ruleResults(expected)));
  return [
    `made a sheet of ${pages.length} pages, with its text, logo and photo`,
    'wrote a backup, and read the same records and files back',
    'read forms, folded names, built SQL and wrote a CSV as Node does',
  ];
}
