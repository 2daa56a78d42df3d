import { sql } from 'kysely';
import type { FilePath } from '../ports';
import type { Book } from './book';
import { clearLeftovers } from './collectMedia';
import { mediaPath, mediaReferences } from './media';
import { deleteOtherBooks } from './openBook';
import { refreshOwing } from './owing';
import { recordTables, type Db, type Records, type RecordTable } from './schema';
import { checkStaging } from './staging/check';
import { compareStaging, type Comparison } from './staging/compare';
import { columnsOf, createStaging, staged, stageMediaNames, stageRecords } from './staging/tables';

/** Where the new records and files wait, apart from the live ones. */
export interface Stage {
  addRecords<T extends RecordTable>(table: T, records: Records[T][]): Promise<void>;
  addMediaNames(names: string[]): Promise<void>;
  mediaPath(name: string): FilePath;
}

interface Replacement {
  /** Fills the stage, and gives the last sheet number that the new records have used. */
  fill(stage: Stage): Promise<number>;
  confirm(comparison: Comparison): Promise<boolean>;
}

async function empty(db: Db, mediaFolder: string): Promise<void> {
  for (const table of ['customer', 'profile', 'looseMedia'] as const)
    await db.deleteFrom(table).execute();
  await db.updateTable('book').set({ mediaFolder }).execute();
}

async function copyStagingIn(db: Db, lastSheetNumber: number): Promise<void> {
  // A finished job refuses new corners and photos, so those go in ahead of their jobs.
  await sql`PRAGMA defer_foreign_keys = ON`.execute(db);
  for (const table of [...recordTables.filter((name) => name !== 'job'), 'job' as const]) {
    const columns = columnsOf(table).join();
    await sql
      .raw(
        `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM ${staged(table)} ORDER BY rowid`,
      )
      .execute(db);
  }
  const used = mediaReferences.map(([table, path]) => `SELECT ${path} FROM ${table}`);
  await sql
    .raw(
      `INSERT INTO looseMedia SELECT path FROM ${staged('media')} EXCEPT ${used.join(' EXCEPT ')}`,
    )
    .execute(db);
  await sql`UPDATE book SET lastSheetNumber =
    max(lastSheetNumber, ${lastSheetNumber}, (SELECT coalesce(max(sheetNumber), 0) FROM job))`.execute(
    db,
  );
  await refreshOwing(db);
}

/**
 * Runs `change`, which may point the database at a new media folder, then clears away whichever
 * folder lost. If clearing fails, the outcome stands and the next launch's collector finishes.
 */
const withNewMediaFolder = (
  book: Book,
  change: (mediaFolder: string) => Promise<boolean>,
): Promise<boolean> =>
  book.withMedia(async () => {
    const mediaFolder = book.newId();
    try {
      const changed = await change(mediaFolder);
      if (changed) book.mediaFolder = mediaFolder;
      return changed;
    } finally {
      await clearLeftovers(book).catch(() => undefined);
    }
  });

/** Replaces every record and file in one transaction, or nothing. False if not confirmed. */
export const replaceBook = (book: Book, { fill, confirm }: Replacement): Promise<boolean> =>
  withNewMediaFolder(book, async (mediaFolder) => {
    const { db, number } = book;
    await clearLeftovers(book);
    await createStaging(db);
    const lastSheetNumber = await fill({
      addRecords: (table, records) => stageRecords(db, table, records),
      addMediaNames: (names) => stageMediaNames(db, names),
      mediaPath: (name) => mediaPath({ number, mediaFolder }, name),
    });
    await db.transaction().execute(checkStaging);
    if (!(await confirm(await compareStaging(db)))) return false;
    await db.transaction().execute(async (tx) => {
      await empty(tx, mediaFolder);
      await copyStagingIn(tx, lastSheetNumber);
    });
    return true;
  });

/** Keeps only the sheet counter, so that no number is used twice on this phone. */
export async function deleteAllData(book: Book): Promise<void> {
  await deleteOtherBooks(book);
  await withNewMediaFolder(book, async (mediaFolder) => {
    await book.db.transaction().execute((tx) => empty(tx, mediaFolder));
    return true;
  });
}
