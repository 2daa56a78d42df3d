import type { Position } from '../../domain/corners';
import { fittedTire, readingText } from '../../domain/labels';
import { formatReading } from '../../domain/readings';
import { readingOf, type Corner } from '../../domain/records/corner';
import type { ThresholdRule } from '../../domain/records/thresholdRule';
import { briefComparison } from '../../i18n/comparison';
import { columns, gap, stack, type Block } from '../blocks';
import { rule, text, type Pen } from '../pen';
import { ink, type } from '../style';

const padding = 7;
const labelWidth = 60;
const headHeight = type.corner.leading;

/** Longer text would stretch the drawing, so it goes under Notes, where it can cross pages. */
export const fitsOnCard = (words: string): boolean =>
  words.length <= 100 && words.split('\n').length <= 3;

function details(pen: Pen, corner: Corner, threshold: ThresholdRule, width: number): Block[] {
  const { t } = pen;
  const row = (label: string, value: string | null): Block[] =>
    value
      ? [
          columns(
            [0, text(pen, label, type.label, labelWidth)],
            [labelWidth, text(pen, value, type.strong, width - labelWidth)],
          ),
        ]
      : [];
  const onCard = (words: string): string => (fitsOnCard(words) ? words : t('sheet.seeNotes'));
  const tread = readingOf(corner, 'tread');
  const comparison = text(pen, tread && briefComparison(t, tread, threshold), type.small, width);
  const removed = tread
    ? t('sheet.removedTread', { reading: formatReading(tread) })
    : t('sheet.treadNotMeasured');

  const tire =
    corner.action === 'replaced'
      ? [
          ...row(t('sheet.removed'), removed),
          ...comparison,
          ...[gap(2), rule(pen, width), gap(2)],
          ...row(t('sheet.fitted'), onCard(fittedTire(corner)) || t('sheet.replacement')),
          ...row(t('sheet.fittedDot'), corner.dotCode),
        ]
      : [
          ...row(
            t('sheet.movedFrom'),
            corner.rotatedFrom && t(`corner.label.${corner.rotatedFrom}`),
          ),
          ...row(t('corner.field.tread'), readingText(corner, 'tread') ?? t('sheet.notMeasured')),
          ...comparison,
          ...row(t('sheet.ownDot'), corner.dotCode),
        ];
  return [
    ...tire,
    ...row(t('corner.pressureSet'), readingText(corner, 'pressure')),
    ...row(t('corner.torqueUsed'), readingText(corner, 'torque')),
    ...text(pen, onCard(corner.note ?? ''), type.prose, width),
  ];
}

export interface Card {
  /** What its content needs. It may be drawn taller, to match its neighbour. */
  height: number;
  draw(x: number, y: number, height: number): void;
}

export function cornerCard(
  pen: Pen,
  position: Position,
  corner: Corner | undefined,
  threshold: ThresholdRule,
  width: number,
): Card {
  const { doc, t } = pen;
  const inner = width - 2 * padding;
  const color = corner ? ink.white : ink.grey;
  const label = t(`corner.label.${position}`);
  const action = corner ? t(`corner.action.${corner.action}`).toUpperCase() : null;
  const content = stack([
    columns(
      [0, text(pen, label, { ...type.corner, color })],
      [
        label.length * 6.5 + 6,
        text(pen, t(`corner.name.${position}`), { ...type.label, leading: headHeight, color }),
      ],
      [0, text(pen, action, { ...type.corner, size: 10, color, align: 'right' }, inner)],
    ),
    gap(4),
    ...(corner
      ? details(pen, corner, threshold, inner)
      : text(pen, t('corner.nothingRecorded'), type.label)),
    gap(4),
  ]);
  return {
    height: content.height,
    draw(x, y, height) {
      const head = corner ? ink.black : ink.wash;
      doc
        .roundedRect(x, y, width, headHeight, 4)
        .rect(x, y + 4, width, headHeight - 4)
        .fill(head);
      doc
        .roundedRect(x, y, width, height, 4)
        .lineWidth(0.6)
        .stroke(corner ? ink.black : ink.rule);
      content.draw(x + padding, y);
    },
  };
}
