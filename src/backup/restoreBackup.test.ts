import fc from 'fast-check';
import { sql } from 'kysely';
import { backupText, restore, smallBook, unwatched } from '../../test/backups';
import { addFinished, newBook, refusal } from '../../test/builders';
import { contentOf, filesOf } from '../../test/contentOf';
import { Refusal } from '../domain/refusal';
import { getJob } from '../storage/jobs';
import { recordSchemas } from '../storage/schema';
import { recordLists } from './format';
import { Cancelled } from './progress';
import { readBackup } from './readBackup';

let good;
let phone;
let untouched;
const stateOf = async (book) => [
  await contentOf(book),
  await filesOf(book),
  await sql`SELECT name FROM sqlite_schema`.execute(book.db),
];

beforeAll(async () => {
  good = await backupText(await smallBook());
  phone = await smallBook();
  untouched = await stateOf(phone);
});

const edited = (edit) => () => {
  const file = JSON.parse(good);
  edit(file);
  return JSON.stringify(file);
};
const spoil = (base64, letter) =>
  base64.slice(0, 20) + (base64[20] === letter ? 'B' : letter) + base64.slice(21);

test.each(
  [
    ['an empty file', () => '', 'backupEmpty'],
    ['a blank file', () => '\ufeff \r\n', 'backupEmpty'],
    ['a PDF', () => '%PDF-1.3', 'notABackup'],
    ['another app’s JSON', () => '{"customers":[{"firstName":"A"}]}', 'notABackup'],
    ['half a file', () => good.slice(0, good.length / 2), 'backupCutShort'],
    ['bad JSON', () => good.replace('"jobs":[', '"jobs":[,'), 'backupBadJson'],
    ['two files joined', () => good + good, 'backupBadJson'],
    ['a newer format', edited((file) => (file.formatVersion = 2)), 'backupVersion', { value: '2' }],
    [
      'a newer format that says so last',
      () => '{"jobs":[{"wheels":6}],"formatVersion":2}',
      'backupVersion',
    ],
    [
      'a list left out',
      edited((file) => delete file.corners),
      'backupIncomplete',
      { what: 'corners' },
    ],
    [
      'a list that is none',
      edited((file) => (file.payments = null)),
      'backupIncomplete',
      { what: 'payments' },
    ],
    ['missing media', edited((file) => file.media.pop()), 'backupMissingMedia'],
    [
      'media with a changed byte',
      edited(({ media }) => (media[0].base64 = spoil(media[0].base64, 'A'))),
      'backupDamagedMedia',
    ],
    [
      'media that is not base64',
      edited(({ media }) => (media[0].base64 = spoil(media[0].base64, '!'))),
      'backupDamagedMedia',
    ],
    ['media of another size', edited(({ media }) => (media[0].size += 30)), 'backupDamagedMedia'],
    [
      'hostile backup: the media path ../x',
      edited(({ media }) => (media[0].path = '../x')),
      'backupUnsafePath',
      { what: 'media[0].path' },
    ],
    [
      'hostile backup: a photo outside the folder',
      edited(({ photos }) => (photos[0].path = '/etc/a.jpg')),
      'backupUnsafePath',
    ],
    [
      'hostile backup: duplicate ids',
      edited(({ customers }) => customers.push(customers[0])),
      'backupDuplicate',
      { what: 'customer id' },
    ],
    [
      'hostile backup: a job without its vehicle',
      edited((file) => (file.vehicles = [])),
      'backupBrokenReference',
      { what: 'job vehicleId' },
    ],
    [
      'two sheets that correct each other',
      edited(({ jobs }) => (jobs[0].correctsJobId = jobs[1].id)),
      'backupBrokenReference',
    ],
    [
      'a sheet number used twice',
      edited(({ jobs }) => (jobs[1].sheetNumber = 1)),
      'backupDuplicate',
    ],
    [
      'a tread out of range',
      edited(({ corners }) => (corners[0].treadValue = '21')),
      'backupBadValue',
      { what: 'corners[0].treadValue' },
    ],
    [
      'a tread that is no number',
      edited(({ corners }) => (corners[0].treadValue = 'low')),
      'backupBadValue',
    ],
    [
      'a price that is not its lines’ total',
      edited(({ jobs }) => (jobs[1].price += 1)),
      'backupBadValue',
      { what: 'jobs[1].price' },
    ],
    [
      'a finished job with no signature',
      edited(({ jobs }) => (jobs[0].customerSignaturePath = null)),
      'backupBadValue',
    ],
    [
      'an unknown state',
      edited(({ profile }) => Object.assign(profile, { region: 'US', usState: 'ZZ' })),
      'backupBadValue',
    ],
    [
      'a record over the limit',
      edited(({ jobs }) => (jobs[0].notes = 'x'.repeat(2 ** 24))),
      'backupRecordTooLarge',
      { what: 'jobs[0]', max: 16 },
    ],
  ].map(([name, content, code, values]) => [name, content, refusal(code, values)]),
)('refuses %s, and leaves the data untouched', async (_, content, error) => {
  const confirm = jest.fn();
  await expect(restore(phone, content(), { confirm })).rejects.toMatchObject(error);
  expect(confirm).not.toHaveBeenCalled();
  expect(await stateOf(phone)).toEqual(untouched);
});

test('a small file cut at any byte is refused', async () => {
  const book = await newBook();
  await addFinished(book, { notes: 'Zoë 王 "}]}' });
  const bytes = Buffer.from(await backupText(book));
  await book.files.write('cache/whole', bytes);
  const stage = {
    addRecords: async () => undefined,
    addMediaNames: async () => undefined,
    mediaPath: (name) => `cache/${name}`,
  };
  const readFirst = (length) =>
    readBackup({ ...book.files, size: async () => length }, 'cache/whole', stage, unwatched);

  for (let length = 1; length < bytes.length; length += 1) {
    await expect(readFirst(length)).rejects.toMatchObject(refusal('backupCutShort'));
  }
  await expect(readFirst(bytes.length)).resolves.toMatchObject({ formatVersion: 1 });
});

test('a randomly edited backup is refused, or restored just as JSON.parse reads it', async () => {
  const book = await newBook();
  const records = good.indexOf('"media"') + 300;
  const edit = fc.tuple(fc.nat(records), fc.nat(1), fc.constantFrom('', ...'a7"\\,]} é'));
  let restored = 0;
  await fc.assert(
    fc.asyncProperty(fc.noBias(edit), async ([at, remove, insert]) => {
      const text = good.slice(0, at) + insert + good.slice(at + remove);
      const error = await restore(book, text).then(
        () => null,
        (reason) => reason,
      );
      if (error) return expect(error).toBeInstanceOf(Refusal);
      restored += 1;
      const [file, content] = [JSON.parse(text), await contentOf(book)];
      for (const [key, table] of recordLists) {
        expect(content[table]).toEqual(
          file[key].map((record) => recordSchemas[table].parse(record)),
        );
      }
    }),
    { seed: 10, numRuns: 250 },
  );
  expect(restored).toBeGreaterThan(25);
});

test('declining, cancelling or lacking space leaves nothing behind', async () => {
  expect(await restore(phone, good, { confirm: async () => false })).toBeNull();
  const controller = new AbortController();
  await expect(
    restore(phone, good, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toBeInstanceOf(Cancelled);
  await expect(
    restore({ ...phone, files: { ...phone.files, freeBytes: async () => 1e6 } }, good),
  ).rejects.toMatchObject(refusal('noSpace'));
  expect(await stateOf(phone)).toEqual(untouched);
});

test('an older backup shows the newer jobs that it would replace, and frees no sheet number', async () => {
  const book = await smallBook();
  const older = await backupText(book);
  await addFinished(book);
  const confirm = jest.fn(async () => true);
  await restore(book, older, { confirm });
  expect(confirm.mock.calls).toMatchObject([
    [{ incoming: { jobs: 3, customers: 1 }, current: { jobs: 4, customers: 2 }, jobsOnlyHere: 1 }],
  ]);
  expect((await getJob(book.db, await addFinished(book))).sheetNumber).toBe(4);
});
