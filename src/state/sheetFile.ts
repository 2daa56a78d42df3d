import type { FilePath } from '../ports';
import { mediaOnSheet, sheetFileName, type SheetRecord } from '../sheet/sheetFiles';
import type { Book } from '../storage/book';
import { readMedia } from '../storage/media';

// pdfkit and the fonts are slow to load, so they are imported on demand and stay out of start-up.

export const preloadSheetMaker = (): Promise<unknown> => import('../sheet/makeSheet');

/** Makes a finished job's PDF afresh, where it can be shown and shared. */
export async function writeSheetFile(book: Book, record: SheetRecord): Promise<FilePath> {
  const [{ makeSheet }, media] = await Promise.all([
    import('../sheet/makeSheet'),
    Promise.all(
      mediaOnSheet(record).map(async (name) => [name, await readMedia(book, name)] as const),
    ),
  ]);
  const path: FilePath = `cache/sheets/${sheetFileName(record.job)}`;
  await book.files.write(path, await makeSheet(record, new Map(media)));
  return path;
}
