import { Refusal } from '../domain/refusal';
import { cleanJpeg } from './jpeg';
import { pngToJpeg } from './png';

export type ImageKind = 'photo' | 'artwork';

/** Lettering and flat colour show JPEG's ripples sooner than a photo does. */
const quality: Record<ImageKind, number> = { photo: 70, artwork: 92 };

/** Turns a picked file into the JPEG that is stored, or refuses it. Its name is not consulted. */
export function prepareImage(file: Uint8Array, kind: ImageKind): Uint8Array {
  const head = String.fromCharCode(...file.subarray(0, 12));
  if (head.startsWith('\xff\xd8\xff')) return cleanJpeg(file);
  if (/^ftyp(hei|hev|mif1|msf1)/.test(head.slice(4))) throw new Refusal('heicImage');
  if (!head.startsWith('\x89PNG')) throw new Refusal('notAnImage');
  try {
    return pngToJpeg(file, quality[kind]);
  } catch {
    throw new Refusal('damagedImage');
  }
}
