import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { backUp, backupText, smallBook, unwatched } from '../../test/backups';
import { refusal, sheetOf } from '../../test/builders';
import { contentOf, filesOf } from '../../test/contentOf';
import { nodePorts } from '../../test/nodePorts';
import { tempFolder } from '../../test/tempFolder';
import { restoreBackup } from '../backup/restoreBackup';
import { closeBook, openBook } from './openBook';
import { deleteAllData } from './replaceBook';

const databaseFile = ({ root }) => `${root}/data/book-1.sqlite`;

test('pictures vanish: after the documents folder moves, every image prints and backs up', async () => {
  const book = await smallBook();
  const content = await contentOf(book);
  const sheet = await sheetOf(book, content.job[0].id);
  await closeBook(book);
  const elsewhere = `${tempFolder()}/moved`;
  renameSync(book.root, elsewhere);

  const moved = await openBook(nodePorts(elsewhere));
  expect(await contentOf(moved)).toEqual(content);
  expect(await sheetOf(moved, content.job[0].id)).toEqual(sheet);
  expect((await backUp(moved)).lostFiles).toBe(0);
});

test('a database from a newer version is refused and left as it is', async () => {
  const book = await smallBook();
  await sql`PRAGMA user_version = 99`.execute(book.db);
  await closeBook(book);
  const bytes = readFileSync(databaseFile(book));
  await expect(openBook(book)).rejects.toMatchObject(refusal('newerDatabase'));
  expect(readFileSync(databaseFile(book)).equals(bytes)).toBe(true);
});

test('the app does not start empty when the database is gone and its media are not', async () => {
  const book = await smallBook();
  await closeBook(book);
  rmSync(databaseFile(book));
  await expect(openBook(book)).rejects.toMatchObject(refusal('unreadableDatabase'));
  await expect(openBook(book)).rejects.toMatchObject(refusal('unreadableDatabase'));
});

test.each([
  ['will not open', (bytes) => bytes.fill(7, 0, 200), false],
  ['opens, but is damaged further in', (bytes) => bytes.fill(7, 4096 * 4, 4096 * 6), true],
])(
  'a restore beside a database that %s keeps it and its media, until all data is deleted',
  async (_, damage, opens) => {
    const book = await smallBook();
    const [content, files] = [await contentOf(book), await filesOf(book)];
    await book.files.appendText('cache/picked', await backupText(book));
    await closeBook(book);
    const damaged = damage(readFileSync(databaseFile(book)));
    writeFileSync(databaseFile(book), damaged);
    const current = await openBook(book).catch(() => null);
    expect(current !== null).toBe(opens);

    await closeBook(
      await restoreBackup(book, current, 'cache/picked', {
        ...unwatched,
        confirm: async () => true,
      }),
    );

    const successor = await openBook(book);
    expect(await contentOf(successor)).toEqual(content);
    expect(readFileSync(databaseFile(book)).equals(damaged)).toBe(true);
    expect(await filesOf(book)).toEqual(files);

    await deleteAllData(successor);
    expect([await filesOf(book), existsSync(databaseFile(book))]).toEqual([[], false]);
  },
);
