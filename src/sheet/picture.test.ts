import { addFinished, newBook, plainJpeg, sheetOf } from '../../test/builders';
import { withCameraTags } from '../../test/cameraTags';
import { paintJpeg } from '../../test/paintJpeg';
import { readPdf } from '../../test/pdf/readPdf';
import { boundsOf } from '../domain/signature';
import { prepareImage } from '../images/prepareImage';
import { getJobDetail } from '../storage/jobs';
import { mediaPath } from '../storage/media';

/** How a camera stores an upright picture of 120 by 60 under each EXIF orientation. */
const stored = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 120, 0],
  3: [-1, 0, 0, -1, 120, 60],
  4: [1, 0, 0, -1, 0, 60],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, -1, 1, 0, 0, 120],
  7: [0, -1, -1, 0, 60, 120],
  8: [0, 1, -1, 0, 60, 0],
};

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'sideways photo: orientation %i prints upright and unstretched',
  async (orientation) => {
    const jpeg = await paintJpeg(...(orientation > 4 ? [60, 120] : [120, 60]), (brush) => {
      brush.setTransform(...stored[orientation]);
      brush.fillStyle = '#00f';
      brush.fillRect(0, 0, 120, 60);
      brush.fillStyle = '#f00';
      brush.fillRect(0, 0, 30, 30);
    });
    const book = await newBook();
    const id = await addFinished(book, {
      photos: [prepareImage(withCameraTags(jpeg, orientation), 'photo')],
    });
    const pixels = readPdf(await sheetOf(book, id), 0.5).pages[1].pixels();
    const where = (channel) =>
      boundsOf([
        pixels.filter(({ rgb }) => rgb[channel] > 200 && rgb[1] < 60).map(({ x, y }) => [x, y]),
      ]);

    const [red, blue] = [where(0), where(2)];
    expect(blue.height / blue.width).toBeCloseTo(0.5, 1);
    expect(Math.hypot(red.x - blue.x, red.y - blue.y)).toBeLessThan(5);
  },
);

test('a photo whose file is gone costs only itself', async () => {
  const book = await newBook();
  const id = await addFinished(book, { photos: [await plainJpeg('red')] });
  await book.files.remove(mediaPath(book, (await getJobDetail(book.db, id)).photos[0].path));
  expect(readPdf(await sheetOf(book, id)).text).toContain(
    'Photos on arrival This picture is no longer on the fitter’s device.',
  );
});
