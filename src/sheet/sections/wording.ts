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
  const cornerNotes = corners.flatMap(({ position, note }) =>
    note && !fitsOnCard(note)
      ? headed(
          [gap(3), ...text(pen, t(`corner.label.${position}`), type.strong)],
          text(pen, note, type.body),
        )
      : [],
  );
  return headed(heading(pen, t('job.notes')), [...text(pen, jobNotes, type.body), ...cornerNotes]);
}
