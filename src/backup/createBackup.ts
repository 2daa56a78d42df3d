import { format } from 'date-fns/format';
import { sum } from '../domain/money';
import type { FilePath } from '../ports';
import { bookFacts, countRecords, forEachBatch } from '../storage/allRecords';
import type { Book } from '../storage/book';
import { forEachMediaBatch, mediaPath } from '../storage/media';
import { getProfile } from '../storage/profile';
import { formatVersion } from './format';
import { checkpoint, type Watcher } from './progress';
import { requireSpace } from './space';
import { writeBackup } from './writeBackup';

export interface Backup {
  path: FilePath;
  /** Photos, signatures or logos that were gone from the phone, and are marked as lost. */
  lostFiles: number;
}

interface Options extends Watcher {
  rulesVersion: string;
  adFree: boolean;
}

const folder = 'cache/backup';

async function surveyMedia(
  book: Book,
  watcher: Watcher,
): Promise<{ count: number; bytes: number }> {
  const survey = { count: 0, bytes: 0 };
  await forEachMediaBatch(book.db, async (names) => {
    checkpoint(watcher, 0);
    const sizes = await Promise.all(names.map((name) => book.files.size(mediaPath(book, name))));
    survey.count += names.length;
    survey.bytes += sum(sizes.map(Number));
  });
  return survey;
}

async function writeBook(
  book: Book,
  { rulesVersion, adFree, ...watcher }: Options,
): Promise<Backup> {
  const { db, files } = book;
  const { lastSheetNumber, databaseBytes } = await bookFacts(db);
  const media = await surveyMedia(book, watcher);
  await requireSpace(files, (media.bytes * 4) / 3 + databaseBytes * 2);

  // For the progress bar, a file is one step, and so is a job with all its records.
  const steps = media.count + (await countRecords(db)).jobs + 1;
  let done = 0;
  const step = (count: number): void => checkpoint(watcher, (done += count) / steps);

  const now = book.now();
  const path: FilePath = `${folder}/job-sheet-backup-${format(now, 'yyyy-MM-dd-HHmm')}.json`;
  const profile = await getProfile(db);
  const lost = await writeBackup(files, path, {
    header: { formatVersion, createdAt: now.toISOString(), rulesVersion, lastSheetNumber, profile },
    adFree,
    eachBatch: (table, take) =>
      forEachBatch(db, table, (records) => {
        step(table === 'job' ? records.length : 0);
        return take(records);
      }),
    eachMedia: (take) =>
      forEachMediaBatch(db, async (names) => {
        for (const name of names) {
          step(1);
          await take(name, mediaPath(book, name));
        }
      }),
  });
  return { path, lostFiles: lost.length };
}

/**
 * Writes the whole book to one file for sharing, or leaves no file. It holds the media and one
 * transaction throughout, so the file is one state of the book.
 */
export const createBackup = (book: Book, options: Options): Promise<Backup> =>
  book.withMedia(async () => {
    await book.files.remove(folder);
    try {
      return await book.db.transaction().execute((db) => writeBook({ ...book, db }, options));
    } catch (error) {
      await book.files.remove(folder).catch(() => undefined);
      throw error;
    }
  });
