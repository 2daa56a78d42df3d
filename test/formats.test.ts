// formats/1 holds a database and a backup written by version 1.0.0. They are never remade: every
// later version must open them as they are. A new format gets a new folder beside this one.
import { cpSync, readFileSync } from 'node:fs';
import { finishBlocker } from '../src/domain/finishRules';
import { getJob, getJobDetail } from '../src/storage/jobs';
import { openBook } from '../src/storage/openBook';
import { totalOwed } from '../src/storage/owing';
import { restore } from './backups';
import { addFinished, newBook, sheetOf } from './builders';
import { contentOf } from './contentOf';
import { nodePorts } from './nodePorts';
import { readPdf } from './pdf/readPdf';
import { tempFolder } from './tempFolder';

const backup = readFileSync('test/formats/1/backup.json');

async function fromDatabase() {
  const root = tempFolder();
  cpSync('test/formats/1/data', `${root}/data`, { recursive: true });
  return openBook(nodePorts(root));
}

test.each([
  ['database', fromDatabase],
  ['backup', async () => restore(await newBook(), backup)],
])('the %s of version 1 opens whole', async (_, open) => {
  const book = await open();
  const {
    profile: { adFree, ...profile },
    customers,
    vehicles,
    jobs,
    corners,
    photos,
    payments,
    media,
  } = JSON.parse(backup);
  expect(
    [customers, vehicles, jobs, corners, photos, payments, media].map(({ length }) => length),
  ).toEqual([2, 3, 5, 7, 2, 1, 7]);
  expect(await contentOf(book)).toMatchObject({
    ...{ profile: [profile], customer: customers, vehicle: vehicles, job: jobs },
    ...{ corner: corners, photo: photos, payment: payments },
    media: Object.fromEntries(media.map(({ path, sha256 }) => [path, sha256])),
  });
  expect(await totalOwed(book.db)).toMatchObject([{ amount: 13000 }, { amount: 9500 }]);

  const [uk, us] = [
    readPdf(await sheetOf(book, jobs[1].id)).text,
    readPdf(await sheetOf(book, jobs[3].id)).text,
  ];
  expect(uk).toMatch(
    /Sheet 0002 7 January 2027 This sheet replaces sheet 0001\..*Zoë.*PO-77.*AB12 CDE.*48,200 mi/,
  );
  expect(uk).toMatch(
    /NSF.*1\.5 mm tread below the 1\.6 mm figure.*Avon ZV7 205\/55 R16.*DOT 4B9X ABCD 2324.*32 psi.*120 Nm/,
  );
  expect(uk).toMatch(
    /VAT at 20% £30\.00 Total £180\.00.*Re-torque after 30 miles\..*Kerbside Tyres.*Photos on arrival/,
  );
  expect(us).toMatch(
    /Олена.*RR.*1\/32 in at or above.*2\.25 bar.*90 lb-ft.*California is 1\/32 in.*\$95\.00.*1 High St, Leeds/,
  );
  expect(uk + us).not.toContain('no longer');

  expect(finishBlocker(await getJobDetail(book.db, jobs[4].id))).toMatchObject({
    position: 'FR',
    field: 'torque',
  });
  expect((await getJob(book.db, await addFinished(book))).sheetNumber).toBe(4);
});
