import { createHash } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FilePath, Files } from '../src/ports';

const ifMissing =
  <T>(value: T) =>
  (error: NodeJS.ErrnoException): T => {
    if (error.code === 'ENOENT') return value;
    throw error;
  };

/** The files port on a real folder. */
export function nodeFiles(root: string): Files {
  const at = (path: FilePath): string => join(root, path);
  const prepared = async (path: FilePath): Promise<string> => {
    await fs.mkdir(dirname(at(path)), { recursive: true });
    return at(path);
  };
  return {
    async read(path) {
      const { buffer, byteOffset, length } = await fs.readFile(at(path));
      return new Uint8Array(buffer, byteOffset, length);
    },
    async readBase64(path, range) {
      if (!range) return fs.readFile(at(path), 'base64');
      const file = await fs.open(at(path));
      try {
        const buffer = Buffer.allocUnsafe(range.end - range.start);
        const { bytesRead } = await file.read(buffer, 0, buffer.length, range.start);
        return buffer.toString('base64', 0, bytesRead);
      } finally {
        await file.close();
      }
    },
    write: async (path, bytes) => fs.writeFile(await prepared(path), bytes),
    writeBase64: async (path, base64) => fs.writeFile(await prepared(path), base64, 'base64'),
    appendText: async (path, text) => fs.appendFile(await prepared(path), text),
    size: (path) => fs.stat(at(path)).then(({ size }) => size, ifMissing(null)),
    sha256: async (path) =>
      createHash('sha256')
        .update(await fs.readFile(at(path)))
        .digest('hex'),
    list: (folder) => fs.readdir(at(folder)).catch(ifMissing<string[]>([])),
    remove: (path) => fs.rm(at(path), { recursive: true, force: true }),
    freeBytes: () => fs.statfs(root).then(({ bavail, bsize }) => bavail * bsize),
    uri: async (path) => pathToFileURL(at(path)).href,
  };
}
