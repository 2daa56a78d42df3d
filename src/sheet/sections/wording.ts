import { fittedTire } from '../../domain/labels';
import type { Corner } from '../../domain/records/corner';
import type { ThresholdRule } from '../../domain/records/thresholdRule';
import { gap, headed, type Block } from '../blocks';
import { heading, text, type Pen } from '../pen';
import { type } from '../style';
import { fitsOnCard } from './cornerCard';

export const threshold = (pen: Pen, rule: ThresholdRule): Block[] =>
  headed(
    heading(pen, pen.t('sheet.threshold')),
    text(pen, `${rule.wording} ${pen.t('threshold.singlePoint')}`, type.prose),
  );

export function notes(pen: Pen, jobNotes: string, corners: Corner[]): Block[] {
  const { t } = pen;
  const cornerNotes = corners.flatMap((corner) => {
    const overflow = (title: string, words: string): Block[] =>
      fitsOnCard(words)
        ? []
        : headed(
            [
              gap(3),
              ...text(pen, `${t(`corner.label.${corner.position}`)} · ${title}`, type.strong),
            ],
            text(pen, words, type.body),
          );
    return [
      ...overflow(t('sheet.fitted'), fittedTire(corner)),
      ...overflow(t('corner.note'), corner.note ?? ''),
    ];
  });
  return headed(heading(pen, t('job.notes')), [...text(pen, jobNotes, type.body), ...cornerNotes]);
}
