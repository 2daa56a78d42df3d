import { sql } from 'kysely';
import { Refusal } from '../domain/refusal';
import { takeTurns } from '../domain/turns';
import type { Book, BookPorts } from './book';
import { connect } from './connect';
import { mediaRoot } from './media';
import { migrate, versionOf } from './migrations';

const pragmas = [
  'foreign_keys = ON',
  'synchronous = FULL',
  // Without it, INSERT OR REPLACE would get past the triggers that guard a finished job.
  'recursive_triggers = ON',
  // A deleted customer must not stay readable in the file's free pages.
  'secure_delete = ON',
  // SQLite may find no temporary folder on Android, which fails a large sort or cascade.
  'temp_store = MEMORY',
  // 16 MB keeps the search indexes of a very large book in memory.
  'cache_size = -16000',
];

const databaseName = (number: number): string => `book-${number}.sqlite`;

/** Holds a file named after each book that has taken over from the one before. */
const successors = 'data/successors';

async function currentNumber({ files }: BookPorts): Promise<number> {
  return Math.max(1, ...(await files.list(successors)).map(Number).filter(Number.isInteger));
}

async function openNumbered(ports: BookPorts, number: number, isCurrent: boolean): Promise<Book> {
  const { databases, files, now, newId } = ports;
  const connection = await databases.open(databaseName(number));
  const db = connect(connection);
  try {
    for (const pragma of pragmas) await sql.raw(`PRAGMA ${pragma}`).execute(db);
    const version = await versionOf(db);
    // Media with no database means that the database was lost, not that this is a new install.
    if (isCurrent && version === 0 && (await files.list(mediaRoot({ number }))).length > 0) {
      throw new Refusal('unreadableDatabase');
    }
    await migrate(db, version);
    const { mediaFolder } = await db.selectFrom('book').selectAll().executeTakeFirstOrThrow();
    return { databases, files, now, newId, db, number, mediaFolder, withMedia: takeTurns() };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export const openBook = async (ports: BookPorts): Promise<Book> =>
  openNumbered(ports, await currentNumber(ports), true);

/** A book beside a damaged one, to restore into. The damaged one and its media are left alone. */
export const openSuccessor = async (ports: BookPorts): Promise<Book> =>
  openNumbered(ports, (await currentNumber(ports)) + 1, false);

/** Makes a successor the book that every later launch opens. */
export const takeOver = ({ files, number, now }: Book): Promise<void> =>
  files.appendText(`${successors}/${number}`, now().toISOString());

/** Those that were set aside, and a successor whose restore never ended. */
export async function deleteOtherBooks({ files, number: current }: Book): Promise<void> {
  for (let number = 1; number <= current + 1; number += 1) {
    if (number === current) continue;
    await files.remove(mediaRoot({ number }));
    for (const ending of ['', '-journal'])
      await files.remove(`data/${databaseName(number)}${ending}`);
  }
}

export const closeBook = (book: Book): Promise<void> => book.withMedia(() => book.db.destroy());

/** Reads the whole database, so it is for a restore and not for every launch. */
export const isSound = ({ db }: Book): Promise<boolean> =>
  sql<{ quick_check: string }>`PRAGMA quick_check(1)`.execute(db).then(
    ({ rows }) => rows[0]?.quick_check === 'ok',
    () => false,
  );
