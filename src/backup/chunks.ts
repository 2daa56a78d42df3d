import type { FilePath, Files } from '../ports';
import type { NextChunk } from './jsonScanner';
import { checkpoint, type Watcher } from './progress';

const chunkBytes = 768 * 1024;

/** Reads one chunk ahead. `atob` is native on Hermes, so no JavaScript touches each byte. */
export function chunksOf(files: Files, path: FilePath, size: number, watcher: Watcher): NextChunk {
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
