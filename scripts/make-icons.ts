import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { crc32, deflateSync } from 'node:zlib';
import { type Canvas, createCanvas, loadImage } from '@napi-rs/canvas';

const size = 1024;
const asphaltRed = 0x16;
const yellow = [0xff, 0xd2, 0x1f] as const;
const launchMarkPoints = 160;

const androidResources = 'android/app/src/main/res';
const androidDensities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const iosAssets = 'ios/TireJobSheet/Images.xcassets';

/** The yellow shapes alone, with everything asphalt made transparent. */
function cutOutMark(icon: Canvas): Canvas {
  const pixels = icon.getContext('2d').getImageData(0, 0, size, size);
  for (let at = 0; at < pixels.data.length; at += 4) {
    const coverage = ((pixels.data[at] ?? 0) - asphaltRed) / (yellow[0] - asphaltRed);
    pixels.data.set([...yellow, coverage * 255], at);
  }
  const mark = createCanvas(size, size);
  mark.getContext('2d').putImageData(pixels, 0, 0);
  return mark;
}

/** `fill` is the picture's share of the side, and `rounding` the corner radius's. */
function scaled(picture: Canvas, side: number, { fill = 1, rounding = 0 } = {}): Uint8Array {
  const canvas = createCanvas(side, side);
  const context = canvas.getContext('2d');
  const inner = side * fill;
  const margin = (side - inner) / 2;
  context.roundRect(margin, margin, inner, inner, side * rounding);
  context.clip();
  context.imageSmoothingQuality = 'medium'; // 'high' skips pixels when it shrinks this far.
  context.drawImage(picture, margin, margin, inner, inner);
  return canvas.toBuffer('image/png');
}

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function pngChunk(type: string, ...parts: Uint8Array[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([uint32(body.length - type.length), body, uint32(crc32(body))]);
}

/** The App Store refuses an icon with an alpha channel, and the canvas always writes one. */
function withoutAlpha(icon: Canvas): Uint8Array {
  const noFilter = 0;
  const rows = Array.from({ length: size }, (_, y) => {
    const { data } = icon.getContext('2d').getImageData(0, y, size, 1);
    return Buffer.of(noFilter, ...data.filter((_, index) => index % 4 !== 3));
  });
  const eightBitRgb = Buffer.of(8, 2, 0, 0, 0);
  return Buffer.concat([
    Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
    pngChunk('IHDR', uint32(size), uint32(size), eightBitRgb),
    pngChunk('IDAT', deflateSync(Buffer.concat(rows))),
    pngChunk('IEND'),
  ]);
}

async function save(path: string, png: Uint8Array): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, png);
  console.log(path);
}

async function main(): Promise<void> {
  const icon = createCanvas(size, size);
  icon.getContext('2d').drawImage(await loadImage('assets/icon.svg'), 0, 0);
  const mark = cutOutMark(icon);

  await save(`${iosAssets}/AppIcon.appiconset/icon.png`, withoutAlpha(icon));
  for (const scale of [2, 3]) {
    const png = scaled(mark, launchMarkPoints * scale);
    await save(`${iosAssets}/LaunchMark.imageset/mark@${scale}x.png`, png);
  }

  for (const [density, scale] of Object.entries(androidDensities)) {
    const pictures = {
      [`mipmap-${density}/ic_launcher`]: scaled(icon, 48 * scale, { fill: 44 / 48, rounding: 0.2 }),
      // Of an adaptive icon's 108 dp, launchers promise to show only a circle of 66.
      [`mipmap-${density}/ic_launcher_foreground`]: scaled(mark, 108 * scale, { fill: 64 / 108 }),
      [`drawable-${density}/launch_mark`]: scaled(mark, launchMarkPoints * scale),
    };
    for (const [name, png] of Object.entries(pictures)) {
      await save(`${androidResources}/${name}.png`, png);
    }
  }
}

void main();
