import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { loadSample } from '../../dev/sample/loadSample';
import { backUp, backupText, restore, restoreFile, smallBook } from '../../test/backups';
import { addDraft, addVehicle, newBook, sign } from '../../test/builders';
import { contentOf, filesOf } from '../../test/contentOf';
import { readLine } from '../domain/text';
import { mediaPath } from '../storage/media';
import { deleteAllData } from '../storage/replaceBook';

test('generated data round-trips to equal records and bytes', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('007', '1e5', 'null', '{"a":1}', '"\\', '\ufeffx'),
  );
  const bytes = fc.uint8Array({ maxLength: 300 });
  const sample = fc.record({
    region: fc.constantFrom('UK', 'US'),
    seed: fc.nat(),
    jobs: fc.integer({ min: 1, max: 12 }),
    photos: fc.array(bytes, { minLength: 1, maxLength: 3 }),
    logo: bytes,
  });
  await fc.assert(
    fc.asyncProperty(
      sample,
      fc.array(fc.tuple(text, text, fc.boolean()), { maxLength: 4 }),
      async (options, typedJobs) => {
        const book = await newBook();
        await loadSample(book, options);
        for (const [name, notes, signed] of typedJobs) {
          const vehicle = await addVehicle(book, { name: readLine(name, 200) ?? 'X' });
          const id = await addDraft(book, {
            vehicle,
            notes,
            orderReference: name,
            price: signed ? '5' : notes,
          });
          if (signed) await sign(book, id);
        }
        const newPhone = await newBook();
        await restore(newPhone, await backupText(book));
        expect(await contentOf(newPhone)).toEqual(await contentOf(book));
      },
    ),
    { seed: 7, numRuns: 25 },
  );
});

test('backup too big: 100 jobs with four 300 KB photos, and no read or write over 4 MB', async () => {
  const book = await newBook();
  const photos = Array.from({ length: 8 }, () => randomBytes(300_000));
  await loadSample(book, {
    region: 'UK',
    seed: 8,
    jobs: 100,
    ownPhotos: 4,
    photos,
    logo: photos[0],
  });
  const content = await contentOf(book);

  let largest = 0;
  const measured = ([name, call]) => [
    name,
    async (path, data) => {
      const result = await call(path, data);
      largest = Math.max(largest, data?.length ?? 0, result?.length ?? 0);
      return result;
    },
  ];
  book.files = Object.fromEntries(Object.entries(book.files).map(measured));
  const { path } = await backUp(book);
  await deleteAllData(book);
  expect(await filesOf(book)).toEqual([]);
  await restoreFile(book, path);

  expect(await book.files.size(path)).toBeGreaterThan(160e6);
  expect(largest).toBeLessThan(4e6);
  expect(await contentOf(book)).toEqual(content);
});

test('Zoë 王 survives a chunk boundary at each of its bytes', async () => {
  const book = await smallBook();
  const [content, bytes] = [await contentOf(book), Buffer.from(await backupText(book))];
  const reads = jest.spyOn(book.files, 'readBase64');
  await restore(book, ' '.repeat(4e6) + bytes);
  const boundary = reads.mock.calls[0][1].end;

  for (let into = 1; into < Buffer.byteLength('Zoë 王'); into += 1) {
    await restore(book, ' '.repeat(boundary - bytes.indexOf('Zoë 王') - into) + bytes);
    expect(await contentOf(book)).toEqual(content);
  }
});

const withKeys = (order) => (text) =>
  JSON.stringify(JSON.parse(text), (_, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(order(Object.entries(value)))
      : value,
  );

test.each([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['CRLF', (text) => `${text}\n`.replaceAll('\n', '\r\n')],
  ['indents', (text) => JSON.stringify(JSON.parse(text), null, '\t')],
  ['no white space', (text) => JSON.stringify(JSON.parse(text))],
  ['keys reversed', withKeys((entries) => entries.reverse())],
  ['keys sorted', withKeys((entries) => entries.sort(([a], [b]) => a.localeCompare(b)))],
  [
    'escapes',
    (text) =>
      text
        .replaceAll('/', '\\/')
        .replace(/[+ë王]/g, (it) => `\\u${it.charCodeAt(0).toString(16).padStart(4, '0')}`),
  ],
])('re-saved backup: with %s, it holds the same data', async (_, resave) => {
  const [book, newPhone] = [await smallBook(), await newBook()];
  await restore(newPhone, resave(await backupText(book)));
  expect(await contentOf(newPhone)).toEqual(await contentOf(book));
});

test('one photo gone: the backup counts it, marks it as lost, and restores', async () => {
  const [book, newPhone] = [await smallBook(), await newBook()];
  const [{ path }] = (await contentOf(book)).photo;
  await book.files.remove(mediaPath(book, path));

  expect((await backUp(book)).lostFiles).toBe(1);
  const text = await backupText(book);
  expect(JSON.parse(text).media).toContainEqual({ path, lost: true });
  await restore(newPhone, text);
  expect(await contentOf(newPhone)).toEqual(await contentOf(book));
});
