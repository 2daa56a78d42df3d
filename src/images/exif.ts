const orientationTag = 0x0112;
const exifName = [0x45, 0x78, 0x69, 0x66, 0, 0];
/** After the segment's marker, length and name. */
const tiffStart = 10;

/** Which way up the picture goes, 2 to 8, or null if it is upright or the segment does not say. */
export function orientationIn(segment: Uint8Array): number | null {
  if (segment.length < tiffStart + 8 || exifName.some((byte, i) => segment[4 + i] !== byte))
    return null;
  const tiff = new DataView(
    segment.buffer,
    segment.byteOffset + tiffStart,
    segment.length - tiffStart,
  );
  const littleEndian = tiff.getUint8(0) === 0x49;
  const directory = tiff.getUint32(4, littleEndian);
  if (directory + 2 > tiff.byteLength) return null;

  const end = Math.min(
    directory + 2 + 12 * tiff.getUint16(directory, littleEndian),
    tiff.byteLength,
  );
  for (let entry = directory + 2; entry + 12 <= end; entry += 12) {
    if (tiff.getUint16(entry, littleEndian) !== orientationTag) continue;
    const orientation = tiff.getUint16(entry + 8, littleEndian);
    return orientation >= 2 && orientation <= 8 ? orientation : null;
  }
  return null;
}

/** An EXIF segment that holds the orientation alone. */
export const orientationSegment = (orientation: number): Uint8Array =>
  Uint8Array.from(
    [
      [0xff, 0xe1, 0, 34],
      exifName,
      [0x4d, 0x4d, 0, 42, 0, 0, 0, 8], // Big-endian TIFF, with its directory at byte 8
      [0, 1], // of one entry:
      [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0], // the tag, as one 16-bit number,
      [0, 0, 0, 0], // and no further directory.
    ].flat(),
  );
