import { stages, type Photo } from '../../domain/records/photo';
import { gap, headed, type Block } from '../blocks';
import { rule, text, type Pen } from '../pen';
import { aspectOf, picture, type SheetMedia } from '../picture';
import { ink, type } from '../style';

const between = 8;
const headingHeight = 28;

const inPairs = (all: Photo[]): Photo[][] =>
  all.flatMap((_, index) => (index % 2 ? [] : [all.slice(index, index + 2)]));

/** Two across, and as tall as lets up to four rows and both headings share a page. */
export function photos(pen: Pen, all: Photo[], media: SheetMedia, pageHeight: number): Block[] {
  const groups = stages.map((stage) => ({
    stage,
    pairs: inPairs(all.filter((photo) => photo.stage === stage)),
  }));
  const rowsOnPage = Math.min(4, groups.flatMap(({ pairs }) => pairs).length);
  const width = (pen.width - between) / 2;
  const tallest = Math.floor((pageHeight - 2 * headingHeight) / rowsOnPage) - between;

  function row(pair: Photo[]): Block {
    const height = Math.min(
      tallest,
      Math.max(...pair.map(({ path }) => width / aspectOf(pen, media, path))),
    );
    return {
      height: height + between,
      draw: (x, y) =>
        pair.forEach(({ path }, index) => {
          const left = x + index * (width + between);
          picture(pen, media, path, { width, height }).draw(left, y);
        }),
    };
  }

  return groups.flatMap(({ stage, pairs }) => {
    const title = text(pen, pen.t(`photos.${stage}`), { ...type.figure, size: 14, leading: 20 });
    return headed(
      [...title, rule(pen, pen.width, 1.5, ink.black), gap(headingHeight - 21.5)],
      pairs.map(row),
    );
  });
}
