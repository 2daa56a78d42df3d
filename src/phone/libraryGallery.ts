import { type TurboModule, TurboModuleRegistry } from 'react-native';
import { openPhotoPicker, PERMISSIONS, request } from 'react-native-permissions';
import type { LibraryGallery } from '../ports';
import { files } from './files';
import { jpegQuality } from './imagePicker';
import { newCachePath } from './paths';

/** ios/TireJobSheet/PhotoScaler.m */
interface PhotoScaler extends TurboModule {
  jpegBase64(identifier: string, maxSide: number, quality: number): Promise<string>;
}

const pageSize = 60;

export const libraryGallery: LibraryGallery = {
  kind: 'library',

  async requestAccess() {
    const access = await request(PERMISSIONS.IOS.PHOTO_LIBRARY);
    return access === 'granted' || access === 'limited' ? access : 'denied';
  },

  // Resolves once the fitter has finished choosing.
  widenAccess: () => openPhotoPicker(),

  async page(after) {
    // Importing camera-roll throws on Android, where it is not linked.
    const { CameraRoll } = await import('@react-native-camera-roll/camera-roll');
    const { edges, page_info } = await CameraRoll.getPhotos({
      assetType: 'Photos',
      first: pageSize,
      after: after ?? undefined,
      // Left out, this makes iOS look up every detail of every photo.
      include: [],
    });
    return {
      uris: edges.map(({ node }) => node.image.uri),
      next: page_info.has_next_page ? (page_info.end_cursor ?? null) : null,
    };
  },

  async copy(uri, maxSide) {
    const scaler = TurboModuleRegistry.getEnforcing<PhotoScaler>('PhotoScaler');
    const jpeg = await scaler.jpegBase64(uri.replace(/^ph:\/\//, ''), maxSide, jpegQuality);
    const path = await newCachePath();
    await files.writeBase64(path, jpeg);
    return path;
  },
};
