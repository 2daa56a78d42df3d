import { createCanvas } from '@napi-rs/canvas';
import type { Brush, PaintJpeg } from '../dev/sample/pictures';

export const paintJpeg: PaintJpeg = async (width, height, paint) => {
  const canvas = createCanvas(width, height);
  paint(canvas.getContext('2d') as unknown as Brush);
  return new Uint8Array(await canvas.encode('jpeg', 70));
};
