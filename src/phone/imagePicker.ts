import { Platform, type TurboModule, TurboModuleRegistry } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { type Asset, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import { limits } from '../domain/limits';
import type { Camera, FilePath, PickedImages, SystemGallery } from '../ports';
import { absolutePath, newCachePath, pathOfFileUri } from './paths';

const { fs } = BlobUtil;

/** Aims a sheet with eight photos at under 3 MB. Any value below 1 also turns HEIC into JPEG. */
export const jpegQuality = 0.7;

/**
 * On Android the picker leaves a full-size copy of each gallery photo in the platform's cache, and
 * the camera's original if the app is killed behind it. Those may hold a customer's location.
 */
export async function removePickerLeftovers(): Promise<void> {
  const names = await fs.ls(fs.dirs.CacheDir).catch(() => []);
  const leftovers = names.filter((name) => name.startsWith('rn_image_picker_lib_temp_'));
  // What cannot be removed now is tried again after the next pick or launch.
  await Promise.allSettled(leftovers.map((name) => fs.unlink(`${fs.dirs.CacheDir}/${name}`)));
}

/** JpegWriterModule.kt */
interface JpegWriter extends TurboModule {
  rewrite(path: string, quality: number): Promise<void>;
}

async function moveToCache(asset: Asset, maxSide: number): Promise<FilePath> {
  const { uri, width = 0, height = 0 } = asset;
  // When scaling fails, Android hands back the original without an error.
  if (!uri || Math.max(width, height) > maxSide) throw new Error('A photo could not be scaled');
  const path = await newCachePath();
  await fs.mv(pathOfFileUri(uri), absolutePath(path));
  // A screenshot stays a PNG, which at this size would hold JavaScript up for seconds.
  if (Platform.OS === 'android' && asset.type === 'image/png' && maxSide > limits.logoSide) {
    await TurboModuleRegistry.getEnforcing<JpegWriter>('JpegWriter').rewrite(
      absolutePath(path),
      jpegQuality,
    );
  }
  return path;
}

async function pickWith(
  launch: typeof launchImageLibrary,
  maxSide: number,
  limit: number,
): Promise<PickedImages> {
  try {
    const { didCancel, errorCode, errorMessage, assets } = await launch({
      mediaType: 'photo',
      maxWidth: maxSide,
      maxHeight: maxSide,
      quality: jpegQuality,
      selectionLimit: limit,
      presentationStyle: 'fullScreen',
    });
    if (didCancel) return { status: 'cancelled' };
    // Android has no error code for a camera or gallery app that is missing or switched off.
    if (errorCode === 'camera_unavailable' || errorMessage?.startsWith('No Activity found')) {
      return { status: 'unavailable' };
    }
    if (!assets) throw new Error(errorMessage ?? errorCode);
    const paths = await Promise.all(assets.map((asset) => moveToCache(asset, maxSide)));
    return { status: 'picked', paths };
  } finally {
    await removePickerLeftovers();
  }
}

export const camera: Camera = {
  async takePhoto(maxSide) {
    // The picker never reports a refused camera on iOS. Android's camera app needs no permission.
    if (Platform.OS === 'ios') {
      const access = await request(PERMISSIONS.IOS.CAMERA);
      if (access !== 'granted') return { status: access === 'unavailable' ? access : 'denied' };
    }
    return pickWith(launchCamera, maxSide, 1);
  },
};

export const systemGallery: SystemGallery = {
  kind: 'system',
  pick: (maxSide, limit) => pickWith(launchImageLibrary, maxSide, limit),
};
