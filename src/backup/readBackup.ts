import { Refusal } from '../domain/refusal';
import type { FilePath, Files } from '../ports';
import type { Stage } from '../storage/replaceBook';
import { recordSchemas, type Records, type RecordTable } from '../storage/schema';
import {
  formatVersion,
  headerSchema,
  mediaEntrySchema,
  mediaList,
  recordLists,
  validated,
  type Header,
  type MediaEntry,
} from './format';
import { readMembers } from './jsonMembers';
import type { NextChunk } from './jsonScanner';
import { overlapping } from './overlap';
import { checkpoint, type Watcher } from './progress';

const chunkBytes = 768 * 1024;
const batchSize = 200;

/** Reads one chunk ahead. `atob` is native on Hermes, so no JavaScript touches each byte. */
function chunksOf(files: Files, path: FilePath, size: number, watcher: Watcher): NextChunk {
  let start = 0;
  const read = (): Promise<string> | null => {
    if (start >= size) return null;
    const reading = files.readBase64(path, { start, end: Math.min(start + chunkBytes, size) });
    // If the file is refused first, nobody waits for this.
    reading.catch(() => undefined);
    return reading;
  };
  let ahead = read();
  return async () => {
    if (!ahead) return null;
    const base64 = await ahead;
    checkpoint(watcher, start / size);
    start += chunkBytes;
    ahead = read();
    return atob(base64);
  };
}

function batched<T>(store: (items: T[]) => Promise<void>): {
  add(item: T): Promise<void>;
  flush(): Promise<void>;
} {
  const items: T[] = [];
  const flush = async (): Promise<void> => {
    if (items.length > 0) await store(items.splice(0));
  };
  return { flush, add: async (item) => (items.push(item) < batchSize ? undefined : flush()) };
}

/** The hash is of the file as it lies on the disk, so it catches a bad write too. */
async function restoreMedia(files: Files, stage: Stage, entry: MediaEntry): Promise<string> {
  if (entry.lost) return entry.path;
  const damaged = (): Refusal => new Refusal('backupDamagedMedia', { value: entry.path });
  if (entry.base64.length !== Math.ceil(entry.size / 3) * 4) throw damaged();
  const path = stage.mediaPath(entry.path);
  await files.writeBase64(path, entry.base64).catch((error: unknown) => {
    throw /[^A-Za-z\d+/=]|=[^=]/.test(entry.base64) ? damaged() : error;
  });
  if ((await files.sha256(path)) !== entry.sha256) throw damaged();
  return entry.path;
}

/** Validates each record and file of a backup onto the stage, and gives its header. */
export async function readBackup(
  files: Files,
  path: FilePath,
  stage: Stage,
  watcher: Watcher,
): Promise<Header> {
  const header: Record<string, unknown> = {};
  const seen = new Set<string>();
  const mediaNames = batched(stage.addMediaNames);
  const lists = new Map(
    Array.from(recordLists, ([key, table]) => [
      key,
      { table, ...batched<Records[RecordTable]>((records) => stage.addRecords(table, records)) },
    ]),
  );
  const isList = (key: string): boolean => key === mediaList || lists.has(key);
  // Until the version has been seen, a bad record may only mean a newer format, or no backup at all.
  let held: Refusal | null = null;

  function meet(key: string): void {
    if (seen.has(key)) throw new Refusal('backupDuplicate', { what: 'key', value: key });
    seen.add(key);
  }

  function value(key: string, content: unknown): void {
    if (!isList(key)) meet(key);
    if (Object.hasOwn(headerSchema.shape, key)) header[key] = content;
    if (key !== 'formatVersion') return;
    if (content !== formatVersion)
      throw new Refusal('backupVersion', { value: JSON.stringify(content).slice(0, 20) });
    if (held) throw held;
  }

  const chunks = chunksOf(files, path, (await files.size(path)) ?? 0, watcher);
  await overlapping<string>(async (writes) => {
    async function item(key: string, content: unknown, where: string): Promise<void> {
      if (held) return;
      const list = lists.get(key);
      try {
        if (list)
          await list.add(
            validated<Records[RecordTable]>(recordSchemas[list.table], content, where),
          );
        if (key === mediaList)
          await writes.add(restoreMedia(files, stage, validated(mediaEntrySchema, content, where)));
      } catch (error) {
        if (seen.has('formatVersion') || !(error instanceof Refusal)) throw error;
        held = error;
      }
    }
    await readMembers(chunks, { asciiList: mediaList, value, listStart: meet, item });
  }, mediaNames.add);

  if (!('formatVersion' in header)) throw new Refusal('notABackup');
  const missing = [...Object.keys(headerSchema.shape), ...lists.keys(), mediaList].find(
    (key) => !seen.has(key),
  );
  if (missing) throw new Refusal('backupIncomplete', { what: missing });
  const whole = validated(headerSchema, header, '');
  for (const list of [...lists.values(), mediaNames]) await list.flush();
  await stage.addRecords('profile', [whole.profile]);
  return whole;
}
