import { stages, type Photo } from '../../domain/records/photo';
import { gap, headed, type Block } from '../blocks';
import { rule, text, type Pen } from '../pen';
import { picture, type SheetMedia } from '../picture';
import { ink, type } from '../style';

const between = 8;
const headingHeight = 28;

/** Two across and four down, so that eight photos and both headings share a page. */
export function photos(pen: Pen, all: Photo[], media: SheetMedia, pageHeight: number): Block[] {
  const width = (pen.width - between) / 2;
  const height = Math.floor((pageHeight - 2 * headingHeight) / 4) - between;
  const row = (pair: Photo[]): Block => ({
    height: height + between,
    draw: (x, y) =>
      pair.forEach(({ path }, index) => {
        const left = x + index * (width + between);
        pen.doc.rect(left, y, width, height).fill(ink.wash);
        picture(pen, media, path, { width, height, centred: true }).draw(left, y);
      }),
  });
  return stages.flatMap((stage) => {
    const own = all.filter((photo) => photo.stage === stage);
    const rows = own.flatMap((_, index) => (index % 2 ? [] : [row(own.slice(index, index + 2))]));
    const title = text(pen, pen.t(`photos.${stage}`), { ...type.figure, size: 14, leading: 20 });
    return headed(
      [...title, rule(pen, pen.width, 1.5, ink.black), gap(headingHeight - 21.5)],
      rows,
    );
  });
}
