import { utf8fromString } from '@exodus/bytes/utf8.js';
import { limits } from '../domain/limits';
import type { FilePath, Files } from '../ports';
import { recordSchemas, type Records, type RecordTable } from '../storage/schema';
import {
  headerSchema,
  mediaList,
  recordLists,
  recordTooLarge,
  validated,
  type Header,
} from './format';
import { mediaEntryJson } from './mediaEntry';
import { overlapping } from './overlap';

/** What goes into a backup. It must not change while it is being written. */
export interface BackupSource {
  header: Header;
  /** Written for the sake of the format. A restore ignores it. */
  adFree: boolean;
  eachBatch(
    table: RecordTable,
    take: (records: Records[RecordTable][]) => Promise<void>,
  ): Promise<void>;
  eachMedia(take: (name: string, path: FilePath) => Promise<void>): Promise<void>;
}

/** JSON text, and its length as UTF-8. */
interface Piece {
  json: string;
  bytes: number;
}

const piece = (json: string): Piece => ({ json, bytes: utf8fromString(json).length });

const flushBytes = 256 * 1024;

/** Writes one record to a line, and gives the names of the media files that were missing. */
export async function writeBackup(
  files: Files,
  path: FilePath,
  source: BackupSource,
): Promise<string[]> {
  const lost: string[] = [];
  let pending = '';
  let written = 0;

  async function put({ json, bytes }: Piece): Promise<void> {
    pending += json;
    written += bytes;
    if (pending.length < flushBytes) return;
    const text = pending;
    pending = '';
    await files.appendText(path, text);
  }

  async function putList(
    key: string,
    fill: (putItem: (item: Piece) => Promise<void>) => Promise<void>,
  ): Promise<void> {
    let separator = '\n';
    await put(piece(`,\n"${key}":[`));
    await fill(async ({ json, bytes }) => {
      if (bytes > limits.backupRecordBytes) throw recordTooLarge(key);
      await put({ json: separator + json, bytes: separator.length + bytes });
      separator = ',\n';
    });
    await put(piece('\n]'));
  }

  const { profile, ...header } = validated(headerSchema, source.header, '');
  await put(
    piece(
      JSON.stringify({ ...header, profile: { ...profile, adFree: source.adFree } }).slice(0, -1),
    ),
  );

  for (const [key, table] of recordLists) {
    await putList(key, (putItem) =>
      source.eachBatch(table, async (records) => {
        for (const record of records) {
          await putItem(
            piece(JSON.stringify(validated<unknown>(recordSchemas[table], record, key))),
          );
        }
      }),
    );
  }

  async function entryOrLoss(name: string, file: FilePath): Promise<Piece> {
    const json = await mediaEntryJson(files, name, file);
    if (json) return { json, bytes: json.length };
    lost.push(name);
    return piece(JSON.stringify({ path: name, lost: true }));
  }
  await putList(mediaList, (putItem) =>
    overlapping<Piece>(
      (reads) => source.eachMedia((name, file) => reads.add(entryOrLoss(name, file))),
      putItem,
    ),
  );

  await files.appendText(path, `${pending}}`);
  if ((await files.size(path)) !== written + 1)
    throw new Error('The backup did not reach the disk whole');
  return lost;
}
