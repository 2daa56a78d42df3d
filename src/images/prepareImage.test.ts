import { createCanvas } from '@napi-rs/canvas';
import { decode } from 'jpeg-js';
import { plainJpeg } from '../../test/builders';
import { withCameraTags } from '../../test/cameraTags';
import { orientationIn } from './exif';
import { prepareImage } from './prepareImage';

function halfTransparentPng() {
  const canvas = createCanvas(32, 16);
  canvas.getContext('2d').fillRect(0, 0, 16, 16);
  return canvas.toBuffer('image/png');
}

test('a JPEG loses its location and whatever trails it, and keeps its pixels and orientation', async () => {
  const original = await plainJpeg('teal');
  const tagged = Buffer.concat([
    withCameraTags(original, 6),
    Buffer.from('a video, shot at GPS 53.8'),
  ]);
  const clean = prepareImage(tagged, 'photo');
  expect(tagged.toString('latin1').match(/GPS/g)).toHaveLength(3);
  expect(Buffer.from(clean).includes('GPS')).toBe(false);
  expect(orientationIn(clean.subarray(2))).toBe(6);
  expect(decode(clean).data).toEqual(decode(original).data);
});

test('a transparent PNG becomes a JPEG on white', () => {
  const { data, width } = decode(prepareImage(halfTransparentPng(), 'artwork'));
  expect([width, data[0], data[31 * 4]]).toEqual([32, 0, 255]);
});

test.each([
  ['HEIC bytes', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 'heicImage'],
  ['text', Buffer.from('Dear customer'), 'notAnImage'],
  ['an empty file', Buffer.alloc(0), 'notAnImage'],
  ['half a PNG', halfTransparentPng().subarray(0, 60), 'damagedImage'],
])('not what its name says: %s is refused when added', (_, bytes, code) => {
  expect(() => prepareImage(bytes, 'photo')).toThrow(code);
});

test('a JPEG cut at any byte is refused', async () => {
  const jpeg = withCameraTags(await plainJpeg('teal'), 1);
  for (let length = 3; length < jpeg.length; length += 1) {
    expect(() => prepareImage(jpeg.subarray(0, length), 'photo')).toThrow('damagedImage');
  }
});
