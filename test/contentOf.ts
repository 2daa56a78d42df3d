import { forEachBatch } from '../src/storage/allRecords';
import { forEachMediaBatch, mediaPath, mediaRoot } from '../src/storage/media';
import { recordTables } from '../src/storage/schema';

/** Every record, what is owed, and the hash of every file that a record names (null if it is gone). */
export async function contentOf(book) {
  const content = {
    media: {},
    owing: await book.db.selectFrom('owing').selectAll().orderBy('jobId').execute(),
  };
  for (const table of recordTables) {
    content[table] = [];
    await forEachBatch(book.db, table, async (records) => void content[table].push(...records));
  }
  await forEachMediaBatch(book.db, async (names) => {
    for (const name of names)
      content.media[name] = await book.files.sha256(mediaPath(book, name)).catch(() => null);
  });
  return content;
}

/** The names of the media files that are really on the disk, in any of the book's folders. */
export async function filesOf(book) {
  const folders = await book.files.list(mediaRoot(book));
  const names = await Promise.all(
    folders.map((folder) => book.files.list(`${mediaRoot(book)}/${folder}`)),
  );
  return names.flat().sort();
}
