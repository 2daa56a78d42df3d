import * as z from 'zod';
import { mediaName } from '../domain/records/fields';
import { Refusal } from '../domain/refusal';
import type { FilePath, Files } from '../ports';
import { mediaList, validated } from './format';

// Base64 is nearly all of a backup and needs no escaping, so it goes round JSON's own functions,
// which would look at each character of it.

export const mediaEntrySchema = z.discriminatedUnion('lost', [
  z.object({ path: mediaName, lost: z.literal(true) }),
  z.object({
    path: mediaName,
    lost: z.literal(false).optional(),
    size: z.int().min(0),
    sha256: z.string().regex(/^[\da-f]{64}$/),
    base64: z.string(),
  }),
]);
type MediaEntry = z.infer<typeof mediaEntrySchema>;

const base64Key = '"base64":"';

/** All ASCII. Null if the file is gone. */
export async function mediaEntryJson(
  files: Files,
  name: string,
  path: FilePath,
): Promise<string | null> {
  const size = await files.size(path);
  if (size === null) return null;
  const [base64, sha256] = await Promise.all([files.readBase64(path), files.sha256(path)]);
  const entry = { path: name, size, sha256 };
  validated(mediaEntrySchema, { ...entry, base64 }, mediaList);
  return `${JSON.stringify(entry).slice(0, -1)},${base64Key}${base64}"}`;
}

/** Skips UTF-8 decoding too: every field that is kept must be ASCII to pass its check. */
export function parseMediaEntry(json: string): unknown {
  const start = json.indexOf(base64Key) + base64Key.length;
  const end = json.indexOf('"', start);
  const base64 = json.slice(start, end);
  const isAsWritten = start >= base64Key.length && !base64.includes('\\');
  return isAsWritten
    ? { ...JSON.parse(json.slice(0, start) + json.slice(end)), base64 }
    : JSON.parse(json);
}

/** Gives the entry's name. The hash is of the file as it lies on the disk, so it catches a bad write too. */
export async function restoreMedia(
  files: Files,
  pathFor: (name: string) => FilePath,
  entry: MediaEntry,
): Promise<string> {
  if (entry.lost) return entry.path;
  const damaged = (): Refusal => new Refusal('backupDamagedMedia', { value: entry.path });
  if (entry.base64.length !== Math.ceil(entry.size / 3) * 4) throw damaged();
  const path = pathFor(entry.path);
  await files.writeBase64(path, entry.base64).catch((error: unknown) => {
    throw /[^A-Za-z\d+/=]|=[^=]/.test(entry.base64) ? damaged() : error;
  });
  if ((await files.sha256(path)) !== entry.sha256) throw damaged();
  return entry.path;
}
