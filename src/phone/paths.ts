import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';
import type { FilePath } from '../ports';

const { fs } = BlobUtil;

/**
 * Each root is a folder of the same name. AppDelegate.swift excludes data/ from iCloud, and
 * shared_paths.xml lets other Android apps be handed files from cache/.
 */
export function absolutePath(path: FilePath): string {
  return `${path.startsWith('data/') ? fs.dirs.DocumentDir : fs.dirs.CacheDir}/${path}`;
}

export function fileUri(path: FilePath): string {
  return `file://${absolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

export function pathOfFileUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** An unused name in a cache folder that exists: moves, copies and slices do not create it. */
export async function newCachePath(): Promise<FilePath> {
  const folder = absolutePath('cache/');
  await fs.mkdir(folder).catch(async (error: unknown) => {
    if (!(await fs.isDir(folder))) throw error;
  });
  return `cache/${uuid()}`;
}
