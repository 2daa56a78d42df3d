import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import type { FilePath, Files } from '../../src/ports';
import { beforeWrite } from '../standIns/storage';

async function folderAt(
  names: string[],
  create: boolean = false,
): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names.filter(Boolean))
    folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export const fileName = (path: FilePath): string => path.slice(path.lastIndexOf('/') + 1);

const parentOf = (path: FilePath, create?: boolean): Promise<FileSystemDirectoryHandle> =>
  folderAt(path.split('/').slice(0, -1), create);

const handleOf = async (path: FilePath, create?: boolean): Promise<FileSystemFileHandle> =>
  (await parentOf(path, create)).getFileHandle(fileName(path), { create });

/** Opening a stream copies the whole file, so one that is appended to stays open until the file is next used. */
const appending = new Map<string, FileSystemWritableFileStream>();

async function settle(pathOrFolder: FilePath): Promise<void> {
  for (const [path, stream] of appending) {
    if (path.startsWith(pathOrFolder) && appending.delete(path)) await stream.close();
  }
}

export async function fileAt(path: FilePath): Promise<File> {
  await settle(path);
  return (await handleOf(path)).getFile();
}

export async function writeFile(path: FilePath, content: Blob | Uint8Array): Promise<void> {
  await beforeWrite();
  const stream = await (await handleOf(path, true)).createWritable();
  await stream.write(content as FileSystemWriteChunkType);
  await stream.close();
}

async function appendText(path: FilePath, text: string): Promise<void> {
  await beforeWrite();
  let stream = appending.get(path);
  if (!stream) {
    const handle = await handleOf(path, true);
    stream = await handle.createWritable({ keepExistingData: true });
    await stream.seek((await handle.getFile()).size);
    appending.set(path, stream);
  }
  await stream.write(text);
}

const bytesOf = async (blob: Blob): Promise<Uint8Array<ArrayBuffer>> =>
  new Uint8Array(await blob.arrayBuffer());

const ifMissing =
  <T>(value: T) =>
  (error: Error): T => {
    if (error.name === 'NotFoundError') return value;
    throw error;
  };

/** The browser's private file system, which survives a reload. */
export const files: Files = {
  read: async (path) => bytesOf(await fileAt(path)),
  readBase64: async (path, range) =>
    toBase64(await bytesOf((await fileAt(path)).slice(range?.start, range?.end))),
  write: writeFile,
  writeBase64: async (path, base64) => writeFile(path, fromBase64(base64)),
  appendText,
  size: (path) => fileAt(path).then(({ size }) => size, ifMissing(null)),
  sha256: async (path) =>
    toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', await bytesOf(await fileAt(path))))),
  list: (folder) =>
    folderAt(folder.split('/')).then(
      (handle) => Array.fromAsync(handle.keys()),
      ifMissing<string[]>([]),
    ),
  async remove(path) {
    await settle(path);
    await parentOf(path)
      .then((folder) => folder.removeEntry(fileName(path), { recursive: true }))
      .catch(ifMissing(undefined));
  },
  freeBytes: () => navigator.storage.estimate().then(({ quota = 0, usage = 0 }) => quota - usage),
  uri: async (path) => URL.createObjectURL(await fileAt(path)),
};
