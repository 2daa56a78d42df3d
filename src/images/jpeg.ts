import { Refusal } from '../domain/refusal';
import { orientationIn, orientationSegment } from './exif';

const marker = { start: 0xd8, end: 0xd9, scan: 0xda, exif: 0xe1, profile: 0xe2, adobe: 0xee };
/** Baseline, extended and progressive: the kinds of frame that PDF viewers draw. */
const frames = [0xc0, 0xc1, 0xc2];
/** Huffman tables, quantization tables, restart interval. */
const tables = [0xc4, 0xdb, 0xdd];

interface Segment {
  kind: number;
  /** From the marker on. A scan includes the picture data after its header. */
  bytes: Uint8Array;
}

/** Inside picture data, 0xFF is followed by 0 or a restart marker. Anything else ends the scan. */
function endOfScan(file: Uint8Array, from: number): number {
  for (let at = file.indexOf(0xff, from); at >= 0; at = file.indexOf(0xff, at + 1)) {
    const next = file[at + 1] ?? 0;
    if (next !== 0 && next !== 0xff && (next < 0xd0 || next > 0xd7)) return at;
  }
  return file.length;
}

function segmentsOf(file: Uint8Array): Segment[] {
  const segments: Segment[] = [];
  for (let at = 2; file[at] === 0xff;) {
    while (file[at + 1] === 0xff) at += 1;
    const [kind = 0, high = 0, low = 0] = file.subarray(at + 1, at + 4);
    if (kind === marker.end) return segments;
    const afterHeader = at + 2 + high * 256 + low;
    const end = kind === marker.scan ? endOfScan(file, afterHeader) : afterHeader;
    segments.push({ kind, bytes: file.subarray(at, end) });
    at = end;
  }
  throw new Refusal('damagedImage');
}

const isColourProfile = ({ kind, bytes }: Segment): boolean =>
  kind === marker.profile && String.fromCharCode(...bytes.subarray(4, 7)) === 'ICC';

const isPicture = (segment: Segment): boolean =>
  [...frames, ...tables, marker.scan, marker.adobe].includes(segment.kind) ||
  isColourProfile(segment);

/**
 * The same picture, the same way up, and nothing else: no location, camera details, comments,
 * thumbnail or appended video. The picture data is not recompressed.
 */
export function cleanJpeg(file: Uint8Array): Uint8Array {
  const segments = segmentsOf(file);
  const has = (kinds: number[]): boolean => segments.some(({ kind }) => kinds.includes(kind));
  if (!has(frames) || !has([marker.scan])) throw new Refusal('damagedImage');

  const orientation = segments
    .map(({ kind, bytes }) => (kind === marker.exif ? orientationIn(bytes) : null))
    .find(Boolean);
  const parts = [
    Uint8Array.of(0xff, marker.start),
    ...(orientation ? [orientationSegment(orientation)] : []),
    ...segments.filter(isPicture).map(({ bytes }) => bytes),
    Uint8Array.of(0xff, marker.end),
  ];
  const clean = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let at = 0;
  for (const part of parts) {
    clean.set(part, at);
    at += part.length;
  }
  return clean;
}
