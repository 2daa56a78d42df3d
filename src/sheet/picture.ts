import {
  boundsOf,
  curvesOf,
  decodeStrokes,
  isStrokesFile,
  type Box,
  type Stroke,
} from '../domain/signature';
import { stack, type Block } from './blocks';
import { text, type Pen } from './pen';
import { ink, type } from './style';

/** The bytes of each media file that the sheet shows, by name. Null for one that is gone. */
export type SheetMedia = Map<string, Uint8Array | null>;

export interface Frame {
  width: number;
  height: number;
}

function drawStrokes({ doc }: Pen, strokes: Stroke[], frame: Box): void {
  const bounds = boundsOf(strokes);
  const scale = Math.min(frame.width / bounds.width, frame.height / bounds.height, 0.6);
  doc
    .save()
    .translate(
      frame.x - bounds.x * scale,
      frame.y + frame.height - (bounds.y + bounds.height) * scale,
    )
    .scale(scale);
  for (const stroke of strokes) {
    if (stroke[0]) doc.moveTo(...stroke[0]);
    for (const curve of curvesOf(stroke)) doc.quadraticCurveTo(...curve);
  }
  doc
    .lineWidth(1.2 / scale)
    .lineCap('round')
    .lineJoin('round')
    .stroke(ink.black)
    .restore();
}

/** A photo's or logo's width over its height, the right way up. That of a usual photo if it is lost. */
export function aspectOf({ doc }: Pen, media: SheetMedia, name: string): number {
  try {
    const { width, height, orientation } = doc.openImage(media.get(name) ?? new Uint8Array());
    return orientation > 4 ? height / width : width / height;
  } catch {
    return 4 / 3;
  }
}

/** A photo, logo or signature fitted to a frame. A lost or unreadable file costs only itself. */
export const picture = (
  pen: Pen,
  media: SheetMedia,
  name: string,
  { width, height }: Frame,
): Block => ({
  height,
  draw(x, y) {
    const bytes = media.get(name) ?? new Uint8Array();
    try {
      if (isStrokesFile(name)) drawStrokes(pen, decodeStrokes(bytes), { x, y, width, height });
      else
        pen.doc.image(bytes, x, y, {
          fit: [width, height],
          valign: 'center',
        });
    } catch {
      const note = stack(
        text(pen, pen.t('sheet.lostPicture'), { ...type.small, align: 'center' }, width),
      );
      note.draw(x, y + (height - note.height) / 2);
    }
  },
});
