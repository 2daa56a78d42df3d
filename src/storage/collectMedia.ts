import { sql } from 'kysely';
import type { Book } from './book';
import { mediaPath, mediaReferences, mediaRoot } from './media';
import { dropStaging } from './staging/tables';

const batchSize = 200;

// The + takes away the column's affinity, which would stop SQLite using an index on an expression.
const isUsed = sql<number>`(${sql.join(
  mediaReferences.map(
    ([table, path]) =>
      sql`EXISTS (SELECT 1 FROM ${sql.table(table)} WHERE ${sql.raw(path)} = +looseMedia.path)`,
  ),
  sql` OR `,
)})`;

/** True if there may be more. */
async function collectBatch(book: Book): Promise<boolean> {
  const { db, files } = book;
  const loose = await db
    .selectFrom('looseMedia')
    .select(['path', isUsed.as('used')])
    .limit(batchSize)
    .execute();
  if (loose.length === 0) return false;
  await Promise.all(
    loose.filter(({ used }) => !used).map(({ path }) => files.remove(mediaPath(book, path))),
  );
  const paths = loose.map(({ path }) => path);
  await db.deleteFrom('looseMedia').where('path', 'in', paths).execute();
  return loose.length === batchSize;
}

/** Clears what a restore replaced, or left half done. The caller holds the media. */
export async function clearLeftovers(book: Book): Promise<void> {
  const { mediaFolder } = await book.db.selectFrom('book').selectAll().executeTakeFirstOrThrow();
  for (const folder of await book.files.list(mediaRoot(book))) {
    if (folder !== mediaFolder) await book.files.remove(`${mediaRoot(book)}/${folder}`);
  }
  await dropStaging(book.db);
}

/**
 * The one place that deletes media. It looks only at the names that were noted as loose, so its
 * cost does not grow with the book, and it gives way between batches to a photo being added.
 */
export async function collectMedia(book: Book): Promise<void> {
  await book.withMedia(() => clearLeftovers(book));
  while (await book.withMedia(() => collectBatch(book)));
}
