import { sql } from 'kysely';
import { backUp, backupText, smallBook } from '../../test/backups';
import { refusal } from '../../test/builders';
import { setBusinessMark } from '../storage/profile';
import { Cancelled } from './progress';

test('is one JSON file with the specified names, and the logos of frozen sheets too', async () => {
  const file = JSON.parse(await backupText(await smallBook()));
  expect(file).toMatchObject({
    formatVersion: 1,
    rulesVersion: '2027.1',
    profile: { name: 'Kerbside Tyres', adFree: false },
  });
  expect(
    [file.customers, file.vehicles, file.jobs, file.corners].map(({ length }) => length),
  ).toEqual([1, 1, 3, 5]);
  const logos = [file.profile.logoPath, file.jobs[0].frozen.business.logoPath];
  expect(file.media.filter(({ path }) => logos.includes(path))).toHaveLength(2);
  for (const { size, base64 } of file.media)
    expect(Buffer.from(base64, 'base64')).toHaveLength(size);
});

test.each([
  [
    'there is too little space',
    (book) => (book.files.freeBytes = async () => 1e6),
    refusal('noSpace'),
  ],
  [
    'the disk fills and says nothing',
    (book) => {
      const { appendText } = book.files;
      book.files.appendText = (path, text) => appendText(path, text.slice(0, 100));
    },
    { message: 'The backup did not reach the disk whole' },
  ],
  [
    'a record is one that a restore would refuse',
    (book) => sql`UPDATE customer SET name = ''`.execute(book.db),
    refusal('backupBadValue'),
  ],
  [
    'a file is over the limit of one record',
    (book) => setBusinessMark(book, 'logoPath', { bytes: new Uint8Array(13e6), extension: 'jpg' }),
    refusal('backupRecordTooLarge'),
  ],
])('empty backup: when %s, it fails and leaves no file', async (_, prepare, error) => {
  const book = await smallBook();
  await prepare(book);
  await expect(backUp(book)).rejects.toMatchObject(error);
  expect(await book.files.list('cache/')).toEqual([]);
});

test('reports progress, and can be cancelled on the way', async () => {
  const book = await smallBook();
  const [controller, fractions] = [new AbortController(), []];
  const onProgress = (fraction) => fractions.push(fraction) && fraction > 0.5 && controller.abort();
  await expect(backUp(book, { signal: controller.signal, onProgress })).rejects.toBeInstanceOf(
    Cancelled,
  );
  expect(fractions).toEqual(fractions.toSorted());
  expect(await book.files.list('cache/')).toEqual([]);
});
