import { Buffer } from 'buffer';
import { encode } from 'jpeg-js';
import PNG from 'png-js';
import { limits } from '../domain/limits';

// jpeg-js hands back its result through Node's global Buffer, which phones and browsers lack.
globalThis.Buffer ??= Buffer;

/** Lays a PNG over white paper, once, so that no sheet has to decode it. */
export function pngToJpeg(file: Uint8Array, quality: number): Uint8Array {
  const png = new PNG(file);
  const { width, height } = png;
  // The pickers scale what they can read, so a size beyond theirs is a header that lies.
  if (Math.max(width, height) > 2 * limits.photoSide) throw new RangeError('Implausible PNG size');

  const data = new Uint8Array(width * height * 4);
  png.copyToImageData(data, png.decodePixelsSync());
  for (let pixel = 0; pixel < data.length; pixel += 4) {
    const alpha = data[pixel + 3] ?? 255;
    if (alpha === 255) continue;
    for (let at = pixel; at < pixel + 3; at += 1)
      data[at] = ((data[at] ?? 0) * alpha) / 255 + 255 - alpha;
  }
  return encode({ width, height, data }, quality).data;
}
