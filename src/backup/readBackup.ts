import { Refusal } from '../domain/refusal';
import type { FilePath, Files } from '../ports';
import type { Stage } from '../storage/replaceBook';
import { recordSchemas, type Records, type RecordTable } from '../storage/schema';
import { chunksOf } from './chunks';
import {
  formatVersion,
  headerSchema,
  mediaList,
  recordLists,
  validated,
  type Header,
} from './format';
import { readMembers } from './jsonMembers';
import { mediaEntrySchema, parseMediaEntry, restoreMedia } from './mediaEntry';
import { overlapping } from './overlap';
import type { Watcher } from './progress';

const batchSize = 200;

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
          await writes.add(
            restoreMedia(files, stage.mediaPath, validated(mediaEntrySchema, content, where)),
          );
      } catch (error) {
        if (seen.has('formatVersion') || !(error instanceof Refusal)) throw error;
        held = error;
      }
    }
    await readMembers(chunks, {
      parsers: new Map([[mediaList, parseMediaEntry]]),
      value,
      listStart: meet,
      item,
    });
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
