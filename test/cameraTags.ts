const app1 = (content) =>
  Buffer.concat([Buffer.from([0xff, 0xe1, 0, content.length + 2]), Buffer.from(content, 'latin1')]);

/** The JPEG as a camera would save it: with little-endian EXIF, and a location there and in XMP. */
export function withCameraTags(jpeg, orientation) {
  const entries = [
    '\x0f\x01\x02\0\x04\0\0\0Cam\0',
    `\x12\x01\x03\0\x01\0\0\0${String.fromCharCode(orientation)}\0\0\0`,
  ];
  return Buffer.concat([
    jpeg.subarray(0, 2),
    app1(`Exif\0\0II*\0\x08\0\0\0\x02\0${entries.join('')}\0\0\0\0GPS 53.8N`),
    app1('http://ns.adobe.com/xap/1.0/\0<x exif:GPSLatitude="53,48N"/>'),
    jpeg.subarray(2),
  ]);
}
