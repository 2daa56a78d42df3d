import type { FilePath } from '../ports';
import { bookFacts } from '../storage/allRecords';
import type { Book, BookPorts } from '../storage/book';
import { closeBook, isSound, openSuccessor, takeOver } from '../storage/openBook';
import { replaceBook } from '../storage/replaceBook';
import type { Comparison } from '../storage/staging/compare';
import { checkpoint, type Watcher } from './progress';
import { readBackup } from './readBackup';
import { requireSpace } from './space';

export interface RestorePreview extends Comparison {
  createdAt: string;
}

export interface RestoreOptions extends Watcher {
  /** Asked once the whole file has proved good. Nothing live has changed by then. */
  confirm(preview: RestorePreview): Promise<boolean>;
}

/** The most that records are taken to weigh in a file: about 50,000 jobs. */
const recordBytesCap = 150e6;

/** Media shrink to three quarters out of base64. Records stand twice for a time, beside a journal of the old ones. */
const spaceNeeded = (fileBytes: number, databaseBytes: number): number =>
  fileBytes * 0.75 + Math.min(fileBytes, recordBytesCap) * 1.5 + databaseBytes;

async function restoreInto(
  book: Book,
  path: FilePath,
  { confirm, ...watcher }: RestoreOptions,
): Promise<boolean> {
  const { db, files } = book;
  await requireSpace(
    files,
    spaceNeeded((await files.size(path)) ?? 0, (await bookFacts(db)).databaseBytes),
  );
  let createdAt = '';
  return replaceBook(book, {
    async fill(stage) {
      const header = await readBackup(files, path, stage, watcher);
      createdAt = header.createdAt;
      return header.lastSheetNumber;
    },
    confirm(comparison) {
      checkpoint(watcher, 1);
      return confirm({ ...comparison, createdAt });
    },
  });
}

/**
 * Replaces all data with a backup's, and gives the book that now holds it, or null if that was not
 * confirmed. A damaged book, or one that would not open, is kept, and a successor takes over.
 */
export async function restoreBackup(
  ports: BookPorts,
  current: Book | null,
  path: FilePath,
  options: RestoreOptions,
): Promise<Book | null> {
  if (current && (await isSound(current)))
    return (await restoreInto(current, path, options)) ? current : null;

  const successor = await openSuccessor(ports);
  let unused: Book | null = successor;
  try {
    if (!(await restoreInto(successor, path, options))) return null;
    await takeOver(successor);
    unused = current;
    return successor;
  } finally {
    if (unused) await closeBook(unused);
  }
}
