import type { Region } from '../../src/domain/region';
import type { Point, Stroke } from '../../src/domain/signature';
import { seeded, type Random } from './random';

export type Brush = OffscreenCanvasRenderingContext2D;

/** The browser and Node each have their own canvas. */
export type PaintJpeg = (
  width: number,
  height: number,
  paint: (brush: Brush) => void,
) => Promise<Uint8Array>;

export interface SamplePictures {
  photos: Uint8Array[];
  logo: Uint8Array;
}

function disc(brush: Brush, radius: number, fill: string | CanvasGradient): void {
  brush.fillStyle = fill;
  brush.beginPath();
  brush.arc(0, 0, radius, 0, 2 * Math.PI);
  brush.fill();
}

function around(
  brush: Brush,
  count: number,
  fill: string | CanvasGradient,
  ...box: [number, number, number, number]
): void {
  brush.fillStyle = fill;
  for (let turn = 0; turn < count; turn += 1) {
    brush.rotate((2 * Math.PI) / count);
    brush.fillRect(...box);
  }
}

/** A wheel in its arch, with enough grain to weigh about 300 KB, as a photo of this size does. */
function paintWheel(brush: Brush, random: Random): void {
  const paintwork = brush.createLinearGradient(0, 0, 300, 900);
  paintwork.addColorStop(0, random.pick(['#b5382e', '#3c6ea8', '#cfd4d9', '#4b6b5a', '#6b727c']));
  paintwork.addColorStop(1, '#22262b');
  brush.fillStyle = '#56595d';
  brush.fillRect(0, 0, 1600, 1200);
  brush.fillStyle = paintwork;
  brush.fillRect(0, 0, 1600, 860);

  brush.save();
  brush.translate(random.between(680, 920), 600);
  disc(brush, 510, '#0a0b0c');
  brush.translate(0, 50);
  brush.rotate(random.next());
  disc(brush, 460, '#232528');
  around(brush, 64, '#0a0b0c', 425, -5, 40, 10);
  const alloy = brush.createRadialGradient(0, 0, 40, 0, 0, 320);
  alloy.addColorStop(0, '#8d939b');
  alloy.addColorStop(1, '#e3e6ea');
  disc(brush, 315, alloy);
  disc(brush, 290, '#101113');
  disc(brush, 205, '#45484d');
  around(brush, random.pick([5, 7, 10]), alloy, 0, -24, 300, 48);
  disc(brush, 95, alloy);
  around(brush, 5, '#2b2e32', 50, -11, 22, 22);
  brush.restore();

  for (let speck = 0; speck < 80_000; speck += 1) {
    brush.fillStyle = speck % 2 ? '#ffffff1c' : '#00000030';
    brush.fillRect(random.between(0, 1600), random.between(0, 1200), 3, 3);
  }
}

function paintLogo(brush: Brush, region: Region): void {
  brush.fillStyle = '#fff';
  brush.fillRect(0, 0, 400, 400);
  brush.translate(200, 200);
  const colour = region === 'UK' ? '#1d4e89' : '#b3261e';
  disc(brush, 196, colour);
  around(brush, 20, '#fff', 168, -7, 32, 14);
  disc(brush, 128, '#fff');
  around(brush, 5, colour, 0, -17, 112, 34);
  disc(brush, 44, colour);
  disc(brush, 16, '#fff');
}

export async function samplePictures(
  paintJpeg: PaintJpeg,
  region: Region,
  seed: number = 1,
): Promise<SamplePictures> {
  const random = seeded(seed);
  return {
    photos: await Promise.all(
      Array.from({ length: 8 }, () => paintJpeg(1600, 1200, (brush) => paintWheel(brush, random))),
    ),
    logo: await paintJpeg(400, 400, (brush) => paintLogo(brush, region)),
  };
}

/** Loops that shrink from left to right, and a line under them. */
export function sampleSignature(random: Random): Stroke[] {
  const [pace, sway] = [0.42 + random.next() / 6, random.next() * 6];
  const point = (step: number): Point => {
    const size = 10 + 42 * Math.exp(-step / 22) + 9 * Math.sin(step / 9 + sway);
    const rise = Math.sin(step * pace) * size;
    return [
      Math.round(40 + step * 2.1 + Math.cos(step * pace) * 10 + rise / 3),
      Math.round(90 - rise),
    ];
  };
  return [
    Array.from({ length: 110 }, (_, step) => point(step)),
    [
      [70, 126],
      [180, 116],
      [290, 118],
    ],
  ];
}
