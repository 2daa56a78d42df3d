import PDFDocument from 'pdfkit';
import { toBytes } from 'pdfkit/output';
import { formatSheetNumber } from '../domain/labels';
import { joinPresent } from '../domain/text';
import { languages, wordsFor } from '../i18n/words';
import { columns, gap, section, stack, type Block } from './blocks';
import { paginate } from './paginate';
import { text, type Pen } from './pen';
import type { SheetMedia } from './picture';
import { cardWidth, diagram } from './sections/diagram';
import { parties, title } from './sections/header';
import { photos } from './sections/photos';
import { priceLines, totals } from './sections/price';
import { businessFoot, customerSignature } from './sections/signatures';
import { notes, threshold } from './sections/wording';
import type { SheetRecord } from './sheetFiles';
import { type } from './style';
import { typefaces } from './typefaces';

/** A4 and Letter, in points. */
const paper = { UK: { width: 595.28, height: 841.89 }, US: { width: 612, height: 792 } };
const margin = { side: 36, top: 28, bottom: 36 };

function body(pen: Pen, { job, corners }: SheetRecord, media: SheetMedia): Block[] {
  const half = cardWidth(pen);
  const right = pen.width - half;
  const signed = [gap(12), ...customerSignature(pen, job, media, half)];
  const closing = columns(
    [right, [gap(job.breakdown?.tax ? 4 : 22), ...totals(pen, job, half)]],
    [0, signed],
  );
  const sections = [
    [parties(pen, job, right)],
    [diagram(pen, corners, job.thresholdSnapshot)],
    threshold(pen, job.thresholdSnapshot),
    notes(pen, job.notes, corners),
    [...priceLines(pen, job), closing],
    [
      ...text(pen, job.frozen.business.footer, type.prose),
      stack([gap(2), ...text(pen, pen.t('notice'), type.small)]),
    ],
  ];
  return [...title(pen, job), ...sections.flatMap(section)];
}

/** A function of the frozen job and its media alone: the same record gives the same bytes. */
export function makeSheet(record: SheetRecord, media: SheetMedia): Promise<Uint8Array> {
  const { job } = record;
  const t = wordsFor(job.region);
  const { width, height } = paper[job.region];
  const name = t('sheet.number', { number: formatSheetNumber(job.sheetNumber) });
  const doc = new PDFDocument({
    size: [width, height],
    margin: 0,
    font: '',
    autoFirstPage: false,
    // Deflating in JavaScript costs more time than the few kilobytes are worth.
    compress: false,
    lang: languages[job.region],
    info: { Title: `${t('sheet.title')}, ${name}`, CreationDate: new Date(job.finishedAt) },
  });
  const bytes = toBytes(doc);
  for (const [face, { font }] of Object.entries(typefaces)) doc.registerFont(face, font);

  const pen: Pen = { doc, t, width: width - 2 * margin.side };
  const room = height - margin.top - margin.bottom;
  const pages = [
    ...paginate(body(pen, record, media), room, businessFoot(pen, job.frozen.business, media)),
    ...paginate(photos(pen, record.photos, media, room), room),
  ];
  pages.forEach((blocks, index) => {
    doc.addPage();
    stack(blocks).draw(margin.side, margin.top);
    if (pages.length === 1) return;
    const folio = joinPresent(
      [name, job.frozen.vehicle.plate, t('sheet.page', { page: index + 1, pages: pages.length })],
      '  ·  ',
    );
    stack(text(pen, folio, { ...type.small, align: 'right' })).draw(
      margin.side,
      height - margin.bottom + 5,
    );
  });
  doc.end();
  return bytes;
}
