import type { PaintJpeg } from '../sample/pictures';

/** At the quality that the phone's pickers are asked for. */
export const paintJpeg: PaintJpeg = async (width, height, paint) => {
  const canvas = new OffscreenCanvas(width, height);
  paint(canvas.getContext('2d') as OffscreenCanvasRenderingContext2D);
  return new Uint8Array(
    await (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 })).arrayBuffer(),
  );
};
