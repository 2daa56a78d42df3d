import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { formatVersion } from '../../../src/backup/format';
import { readBackup } from '../../../src/backup/readBackup';
import { writeBackup } from '../../../src/backup/writeBackup';
import type { FilePath, Files } from '../../../src/ports';
import type { OneJob } from './job';

/** The VM has no disk. These are the calls that the writer and the reader make. */
function memoryFiles(): Files {
  const disk = new Map<FilePath, Uint8Array>();
  const at = (path: FilePath): Uint8Array => disk.get(path) ?? new Uint8Array();
  const files: Partial<Files> = {
    size: async (path) => disk.get(path)?.length ?? null,
    sha256: async (path) => toHex(sha256(at(path))),
    readBase64: async (path, range) => toBase64(at(path).subarray(range?.start, range?.end)),
    writeBase64: async (path, base64) => void disk.set(path, fromBase64(base64)),
    appendText: async (path, text) =>
      void disk.set(path, Uint8Array.from([...at(path), ...utf8fromString(text)])),
  };
  return files as Files;
}

/** Writes a backup of the job and reads it back. Gives the file, and what the reader found in it. */
export async function roundTrip({
  profile,
  customer,
  vehicle,
  job,
  corners,
  photos,
  media,
}: OneJob): Promise<{ backup: string; restored: string }> {
  const files = memoryFiles();
  const records = {
    profile: [profile],
    customer: [customer],
    vehicle: [vehicle],
    job: [job],
    corner: corners,
    photo: photos,
    payment: [],
  };
  await writeBackup(files, 'cache/backup', {
    header: {
      formatVersion,
      createdAt: job.finishedAt,
      rulesVersion: job.thresholdSnapshot.version,
      lastSheetNumber: 7,
      profile,
    },
    adFree: false,
    eachBatch: (table, take) => take(records[table]),
    async eachMedia(take) {
      for (const [name, bytes] of media) {
        await files.writeBase64(`data/${name}`, toBase64(bytes));
        await take(name, `data/${name}`);
      }
    },
  });

  const restored: Record<string, unknown> = {};
  await readBackup(
    files,
    'cache/backup',
    {
      mediaPath: (name) => `data/new/${name}`,
      addRecords: async (table, found) => void (restored[table] = found),
      addMediaNames: async (names) =>
        void (restored.media = await Promise.all(
          names.map((name) => files.readBase64(`data/new/${name}`)),
        )),
    },
    { signal: { aborted: false }, onProgress: () => undefined },
  );
  return { backup: await files.readBase64('cache/backup'), restored: JSON.stringify(restored) };
}
