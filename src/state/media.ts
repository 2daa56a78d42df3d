import { decodeStrokes, isStrokesFile, type Stroke } from '../domain/signature';
import type { LibraryGallery } from '../ports';
import { mediaPath } from '../storage/media';
import { usePages, useReadOnce, type PagedRead, type Read } from './reads';

export type Picture = { uri: string } | { strokes: Stroke[] };

export const usePicture = (name: string): Read<Picture> =>
  useReadOnce<Picture>(['picture', name], async (book) => {
    const path = mediaPath(book, name);
    return isStrokesFile(name)
      ? { strokes: decodeStrokes(await book.files.read(path)) }
      : { uri: await book.files.uri(path) };
  });

export const useLibraryPhotos = (library: LibraryGallery): PagedRead<string> =>
  usePages<string, string>(['library'], async (after) => {
    const { uris, next } = await library.page(after);
    return { rows: uris, next };
  });
