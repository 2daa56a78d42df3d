import type { FilePath, LibraryGallery } from '../../src/ports';
import { paintJpeg } from '../browser/paintJpeg';
import { samplePictures } from '../sample/pictures';
import { standIns } from './settings';

/** A photo library as iOS offers it, holding the sample photos. */
export function standInLibrary(
  keep: (picture: Blob, maxSide: number) => Promise<FilePath>,
): LibraryGallery {
  let uris: string[] | undefined;
  let shared = 2;
  return {
    kind: 'library',
    async requestAccess() {
      const { gallery } = standIns();
      return gallery === 'denied' || gallery === 'limited' ? gallery : 'granted';
    },
    widenAccess: async () => void (shared += 2),
    async page() {
      uris ??= (await samplePictures(paintJpeg, 'UK')).photos.map((jpeg) =>
        URL.createObjectURL(new Blob([jpeg.slice()])),
      );
      return { uris: standIns().gallery === 'limited' ? uris.slice(0, shared) : uris, next: null };
    },
    copy: async (uri, maxSide) => keep(await (await fetch(uri)).blob(), maxSide),
  };
}
