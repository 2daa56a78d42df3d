import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { DocumentPicker, FilePath } from '../ports';
import { files } from './files';
import { absolutePath, newCachePath, pathOfFileUri } from './paths';

const { fs } = BlobUtil;

/**
 * Android gives an address to read from, iOS a temporary copy. The picker's own `keepLocalCopy`
 * refuses an empty file, and on a full disk leaves a partial one in a folder that it does not name.
 */
async function bringIntoCache(uri: string): Promise<FilePath> {
  const path = await newCachePath();
  try {
    if (Platform.OS === 'ios') await fs.mv(pathOfFileUri(uri), absolutePath(path));
    else await fs.cp(uri, absolutePath(path));
    return path;
  } catch (error) {
    await files.remove(path);
    throw error;
  }
}

export const documents: DocumentPicker = {
  async pick() {
    try {
      const [{ uri }] = await pick({ mode: 'import' });
      return await bringIntoCache(uri);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
