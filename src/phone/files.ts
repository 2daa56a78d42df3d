import BlobUtil from 'react-native-blob-util';
import { byteLength, fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { ByteRange, FilePath, Files } from '../ports';
import { absolutePath, fileUri, newCachePath } from './paths';

const { fs } = BlobUtil;

/** blob-util's errors have no dependable code for a missing file, so this asks. */
function ifMissing<T>(path: FilePath, value: T): (error: unknown) => Promise<T> {
  return async (error) => {
    if (await fs.exists(absolutePath(path))) throw error;
    return value;
  };
}

function size(path: FilePath): Promise<number | null> {
  return fs.stat(absolutePath(path)).then((stat) => stat.size, ifMissing(path, null));
}

function remove(path: FilePath): Promise<void> {
  return fs.unlink(absolutePath(path)).catch(ifMissing(path, undefined));
}

function readWhole(path: FilePath): Promise<string> {
  return fs.readFile(absolutePath(path), 'base64');
}

/** blob-util can only copy a range to another file. Each call has its own, so calls may overlap. */
async function readRange(path: FilePath, { start, end }: ByteRange): Promise<string> {
  const slice = await newCachePath();
  try {
    await fs.slice(absolutePath(path), absolutePath(slice), start, end);
    const base64 = await readWhole(slice);
    // On iOS a slice succeeds even when the disk is too full to hold it.
    if (byteLength(base64) !== end - start) throw new Error('Part of a file could not be read');
    return base64;
  } finally {
    await remove(slice);
  }
}

/** Not `writeStream`, which on iOS only logs a failed write. */
async function writeBase64(path: FilePath, base64: string): Promise<void> {
  await fs.writeFile(absolutePath(path), base64, 'base64');
}

async function appendText(path: FilePath, text: string): Promise<void> {
  const before = (await size(path)) ?? 0;
  const length = await fs.appendFile(absolutePath(path), text, 'utf8');
  // On iOS an append succeeds even when the file could not be opened.
  if (((await size(path)) ?? 0) < before + length) throw new Error('A file could not be written');
}

async function freeBytes(): Promise<number> {
  // iOS gives a number under the first name, Android a string under the second.
  const { free, internal_free } = await fs.df();
  return free ?? Number(internal_free);
}

export const files: Files = {
  read: async (path) => toByteArray(await readWhole(path)),
  readBase64: (path, range) => (range ? readRange(path, range) : readWhole(path)),
  write: async (path, bytes) => writeBase64(path, fromByteArray(bytes)),
  writeBase64,
  appendText,
  size,
  sha256: (path) => fs.hash(absolutePath(path), 'sha256'),
  list: (folder) => fs.ls(absolutePath(folder)).catch(ifMissing<string[]>(folder, [])),
  remove,
  freeBytes,
  uri: async (path) => fileUri(path),
};
