import { isLeft, type Position } from './corners';

/** The car from above, front at the top, as SVG path data for both the screen and the sheet. */
export const carSize = { width: 200, height: 400 };

export type CarPart = 'body' | 'glass' | 'roof' | 'headlamp' | 'tailLamp' | 'crease' | 'arrow';

/** The path and its mirror image. Takes only absolute commands whose numbers come in pairs. */
const bothSides = (path: string): string =>
  path + path.replace(/([\d.]+) ([\d.]+)/g, (_, x, y) => `${carSize.width - Number(x)} ${y}`);

export const carParts: { part: CarPart; path: string }[] = [
  { part: 'body', path: bothSides('M40 139C30 139 20 143 17 149C16 153 18 155 22 154L40 150Z') },
  {
    part: 'body',
    path:
      'M100 6C120 6 138 9 149 18C160 27 164 45 165 66L166 112C166 124 164 134 164 146L164 258' +
      'C164 272 166 282 166 296L165 342C164 366 159 380 147 387C136 393 118 394 100 394' +
      'C82 394 64 393 53 387C41 380 36 366 35 342L34 296C34 282 36 272 36 258L36 146' +
      'C36 134 34 124 34 112L35 66C36 45 40 27 51 18C62 9 80 6 100 6Z',
  },
  {
    part: 'glass',
    path:
      'M100 108C120 108 140 113 153 123L141 170C129 165 115 163 100 163C85 163 71 165 59 170L47 123C60 113 80 108 100 108Z' +
      'M100 313C114 313 127 312 138 308L146 345C134 354 117 357 100 357C83 357 66 354 54 345L62 308C73 312 86 313 100 313Z' +
      bothSides('M43 137L53 178L54 226L43 228ZM43 234L54 232L55 284L47 318C44 296 43 264 43 234Z'),
  },
  {
    part: 'roof',
    path: 'M100 169C114 169 128 171 140 176L138 240L137 302C126 306 113 307 100 307C87 307 74 306 63 302L62 240L60 176C72 171 86 169 100 169Z',
  },
  {
    part: 'headlamp',
    path: bothSides('M42 50C43 37 47 28 55 22C60 18 66 16 72 15L69 24C58 29 49 38 42 50Z'),
  },
  {
    part: 'tailLamp',
    path: bothSides(
      'M42 358C48 371 59 378 74 381L75 387C66 386 59 384 54 381C47 376 44 368 42 358Z',
    ),
  },
  {
    part: 'crease',
    path:
      bothSides('M48 114C48 82 56 52 72 30') +
      'M78 19C92 16 108 16 122 19M66 366C86 373 114 373 134 366',
  },
  { part: 'arrow', path: 'M100 48L116 68L116 79L100 60L84 79L84 68Z' },
];

export interface Tire {
  x: number;
  y: number;
  width: number;
  height: number;
  radius: number;
  /** Path data for the tread's grooves. */
  grooves: string;
}

/** Drawn over the body's edge, and larger than life. */
export function tireAt(position: Position): Tire {
  const [width, height] = [30, 68];
  const x = isLeft(position) ? 14 : carSize.width - 14 - width;
  const y = position.startsWith('F') ? 58 : 274;
  const grooves = [12, 22, 32, 42, 52, 62]
    .map((down) => `M${x + 5} ${y + down}L${x + 15} ${y + down - 6}L${x + 25} ${y + down}`)
    .join('');
  return { x, y, width, height, radius: 8, grooves };
}

/** Path data for an arrow from where a rotated tire was to where it is now. */
export function rotationArrow(from: Position, to: Position): string {
  const anchor = (position: Position): [number, number] => {
    const { y, height } = tireAt(position);
    return [isLeft(position) ? 62 : carSize.width - 62, y + height / 2];
  };
  const [[x1, y1], [x2, y2]] = [anchor(from), anchor(to)];
  const length = Math.hypot(x2 - x1, y2 - y1);
  const [dx, dy] = [(x2 - x1) / length, (y2 - y1) / length];
  // Each arrow keeps to its own side, so that the two of a swap do not lie on each other.
  const at = (along: number, aside: number): string =>
    `${(x1 + dx * along - dy * (aside + 9)).toFixed(1)} ${(y1 + dy * along + dx * (aside + 9)).toFixed(1)}`;
  return `M${at(0, 0)}L${at(length, 0)}M${at(length - 11, -7)}L${at(length, 0)}L${at(length - 11, 7)}`;
}
