import { useState, type ReactNode } from 'react';
import { formatSheetNumber } from '../../../domain/labels';
import type { DuplicateMeaning } from '../../../domain/newJob';
import { usePorts } from '../../../state/context';
import { useCorrection, useStartJob } from '../../../state/jobs';
import { useSheet } from '../../../state/sheets';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/layout';
import { EmptyState } from '../../../ui/Notice';
import { usePalette } from '../../../ui/theme';
import { useDialogs } from '../../shared/dialogs';
import { Page } from '../../shared/Page';
import { useAction } from '../../shared/useAction';
import { useGoToJob } from '../../shared/useGoToJob';
import { Waiting } from '../../shared/Waiting';
import { useWords } from '../../shared/words';
import { SheetLinks } from './SheetLinks';
import { useFinishedJob } from './useFinishedJob';

export function SheetScreen(): ReactNode {
  const t = useWords();
  const { PdfView } = usePorts();
  const { sunken } = usePalette();
  const { choose } = useDialogs();
  const record = useFinishedJob();
  const { id, sheetNumber, frozen } = record.job;
  const sheet = useSheet(record);
  const correction = useCorrection(id).data ?? null;
  const [unviewable, setUnviewable] = useState(false);
  const share = useAction(sheet.share);
  const print = useAction(sheet.print);
  const startJob = useStartJob();
  const goToJob = useGoToJob();

  const duplicate = useAction(async () => {
    const meaning = await choose<DuplicateMeaning>({ title: t('finished.duplicate') }, [
      {
        value: 'correction',
        icon: 'correct',
        title: t('finished.correct'),
        detail: t(correction ? 'finished.alreadyCorrected' : 'finished.correctDetail'),
      },
      {
        value: 'visit',
        icon: 'visit',
        title: t('finished.visit'),
        detail: t('finished.visitDetail'),
      },
    ]);
    if (meaning === 'correction' && correction) goToJob(correction.id);
    else if (meaning) goToJob(await startJob({ duplicateOf: id, meaning }));
  }, t('newJob.notStarted'));

  const footer = (
    <>
      <Row wrap>
        <Button grow icon="print" label={t('finished.print')} onPress={print.run} />
        <Button grow label={t('finished.duplicate')} onPress={duplicate.run} />
      </Row>
      <Button kind="main" icon="share" label={t('finished.share')} onPress={share.run} />
    </>
  );
  return (
    <Page
      title={t('sheet.number', { number: formatSheetNumber(sheetNumber) })}
      subtitle={`${frozen.vehicle.plate} · ${frozen.customer.name}`}
      footer={footer}
    >
      <SheetLinks correction={correction} />
      {unviewable && (
        <EmptyState
          icon="alert"
          title={t('finished.unviewable')}
          text={t('finished.unviewableHint')}
        />
      )}
      {!sheet.file.data && <Waiting read={sheet.file} />}
      {sheet.file.data && !unviewable && (
        <PdfView
          path={sheet.file.data}
          label={t('finished.preview')}
          backgroundColor={sunken}
          onError={() => setUnviewable(true)}
        />
      )}
    </Page>
  );
}
