import { sql } from 'kysely';
import type { FilePath } from '../ports';
import type { Book } from './book';
import type { Db, RecordTable } from './schema';

/** Every place where a record names a media file. Each has an index, but for the one profile. */
export const mediaReferences: [table: RecordTable, expression: string][] = [
  ['photo', 'path'],
  ['job', 'customerSignaturePath'],
  ['job', `frozen ->> '$.business.logoPath'`],
  ['job', `frozen ->> '$.business.signaturePath'`],
  ['profile', 'logoPath'],
  ['profile', 'signaturePath'],
];

export interface NewMedia {
  bytes: Uint8Array;
  extension: 'jpg' | 'json';
}

export const mediaRoot = ({ number }: Pick<Book, 'number'>): FilePath => `data/media-${number}`;

export const mediaPath = (book: Pick<Book, 'number' | 'mediaFolder'>, name: string): FilePath =>
  `${mediaRoot(book)}/${book.mediaFolder}/${name}`;

/** The file's bytes, or null if it is no longer there. */
export async function readMedia(book: Book, name: string): Promise<Uint8Array | null> {
  const path = mediaPath(book, name);
  return (await book.files.size(path)) === null ? null : book.files.read(path);
}

/**
 * Writes a file, then lets `refer` store its name. The name is first noted as loose, so that the
 * collector finds the file if the app dies in between.
 */
export const addMedia = <T>(
  book: Book,
  media: NewMedia,
  refer: (name: string) => Promise<T>,
): Promise<T> =>
  book.withMedia(async () => {
    const path = `${book.newId()}.${media.extension}`;
    await book.db.insertInto('looseMedia').values({ path }).execute();
    await book.files.write(mediaPath(book, path), media.bytes);
    return refer(path);
  });

/** Hands over the names that records refer to, each once and in order, a batch at a time. */
export async function forEachMediaBatch(
  db: Db,
  take: (names: string[]) => Promise<void>,
): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined;) {
    const selects = mediaReferences.map(
      ([table, path]) =>
        sql`SELECT ${sql.raw(path)} AS path FROM ${sql.table(table)} WHERE ${sql.raw(path)} > ${after}`,
    );
    const { rows } = await sql<{
      path: string;
    }>`${sql.join(selects, sql` UNION `)} ORDER BY 1 LIMIT 200`.execute(db);
    await take(rows.map(({ path }) => path));
    after = rows.at(-1)?.path;
  }
}
