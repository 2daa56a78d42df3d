import { cpSync } from 'node:fs';
import { sql } from 'kysely';
import { seeded } from '../dev/sample/random';
import { collectMedia } from '../src/storage/collectMedia';
import { deleteCustomer } from '../src/storage/customers';
import { closeBook, openBook } from '../src/storage/openBook';
import { addPhoto } from '../src/storage/photos';
import { deleteAllData } from '../src/storage/replaceBook';
import { backUp, backupText, restoreFile, smallBook } from './backups';
import { addDraft, plainJpeg, sign } from './builders';
import { contentOf, filesOf } from './contentOf';
import { nodePorts } from './nodePorts';
import { tempFolder } from './tempFolder';

/** Ports on a copy of `template` whose writes fail when `fails` says so. A failed file write leaves half a file. */
async function faultyBook(template, fails) {
  const root = tempFolder();
  cpSync(template, root, { recursive: true });
  const { databases, files } = nodePorts(root);
  const connection = await databases.open('book-1.sqlite');
  const run = { root, connection, writes: 0, armed: false };
  const isFault = () => run.armed && fails(run.writes++);

  const faulty = (name) => async (path, content) => {
    if (!isFault()) return files[name](path, content);
    if (content) await files[name](path, content.slice(0, content.length / 2));
    throw new Error('injected fault');
  };
  const execute = async (statement, parameters) => {
    if (!/^\s*(select|pragma)/i.test(statement) && isFault()) throw new Error('injected fault');
    return connection.execute(statement, parameters);
  };
  run.book = await openBook({
    databases: { open: async () => ({ ...connection, execute }) },
    files: {
      ...files,
      ...Object.fromEntries(
        ['write', 'writeBase64', 'appendText', 'remove'].map((name) => [name, faulty(name)]),
      ),
    },
    now: () => new Date('2030-01-01T10:00Z'),
    newId: seeded(9).id,
  });
  return Object.assign(run, { armed: true });
}

/** What the next launch finds, once it has checked the database and run the collector. */
async function afterRelaunch({ root, connection }) {
  await connection.close();
  const book = await openBook(nodePorts(root));
  expect((await sql`PRAGMA integrity_check`.execute(book.db)).rows).toEqual([
    { integrity_check: 'ok' },
  ]);
  expect((await sql`PRAGMA foreign_key_check`.execute(book.db)).rows).toEqual([]);
  await collectMedia(book);
  const content = await contentOf(book);
  expect(await filesOf(book)).toEqual(Object.keys(content.media));
  const counter = await book.db.selectFrom('book').select('lastSheetNumber').execute();
  await closeBook(book);
  return { content, counter };
}

let given;

beforeAll(async () => {
  const book = await smallBook();
  given = {
    template: book.root,
    draft: await addDraft(book, { price: '80' }),
    photo: await plainJpeg('pink'),
  };
  given.customer = (await contentOf(book)).customer[0].id;
  await book.files.appendText('cache/picked', await backupText(await smallBook()));
  await collectMedia(book);
  await closeBook(book);
});

describe.each([
  ['restore', (book) => restoreFile(book, 'cache/picked')],
  ['backup', (book) => backUp(book)],
  ['finish', (book) => sign(book, given.draft)],
  ['adding a photo', (book) => addPhoto(book, given.draft, 'completion', given.photo)],
  ['deleting a customer', (book) => deleteCustomer(book.db, given.customer)],
  ['deleting all data', deleteAllData],
])('a fault at each write of %s', (name, operation) => {
  async function attempt(fails) {
    const run = await faultyBook(given.template, fails);
    const failure = await operation(run.book).then(() => null, String);
    await collectMedia(run.book).catch(() => undefined);
    const partialBackups = await run.book.files.list('cache/backup');
    return { failure, partialBackups, writes: run.writes, state: await afterRelaunch(run) };
  }

  test.each([
    ['alone', (write, fault) => write === fault],
    ['with every later write too', (write, fault) => write >= fault],
  ])(
    '%s leaves the data wholly old if it was reported, and else wholly new',
    async (mode, fails) => {
      const old = await afterRelaunch(await faultyBook(given.template, () => false));
      const clean = await attempt(() => false);
      expect(clean.failure).toBeNull();
      expect(JSON.stringify(clean.state) === JSON.stringify(old)).toBe(name === 'backup');

      const failures = [];
      for (let fault = 0; fault < clean.writes; fault += 1) {
        const { failure, state, partialBackups } = await attempt((write) => fails(write, fault));
        expect(state).toEqual(failure ? old : clean.state);
        if (failure) failures.push(failure);
        if (failure && mode === 'alone') expect(partialBackups).toEqual([]);
      }
      expect(new Set(failures)).toEqual(new Set(['Error: injected fault']));
    },
  );
});
