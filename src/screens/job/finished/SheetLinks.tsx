import type { ReactNode } from 'react';
import { formatSheetNumber } from '../../../domain/labels';
import type { Job } from '../../../domain/records/job';
import { balanceText } from '../../../i18n/balance';
import { useProfile } from '../../../state/context';
import { usePayments } from '../../../state/payments';
import { Divider, Stack } from '../../../ui/layout';
import { LinkRow } from '../../../ui/rows';
import { usePalette } from '../../../ui/theme';
import { column } from '../../../ui/tokens';
import { useNav } from '../../shared/routes';
import { useGoToJob } from '../../shared/useGoToJob';
import { useWords } from '../../shared/words';
import { useFinishedJob } from './useFinishedJob';

/** What has happened beside the sheet since it was signed: a correction, and payments. */
export function SheetLinks({ correction }: { correction: Job | null }): ReactNode {
  const t = useWords();
  const nav = useNav();
  const goToJob = useGoToJob();
  const { noticeWash, surface } = usePalette();
  const { job } = useFinishedJob();
  const { paymentsSince } = useProfile();
  const { data: payments } = usePayments(job.id);
  const replacedBy = correction?.sheetNumber;
  return (
    <>
      {correction && (
        <Stack style={{ backgroundColor: noticeWash }}>
          <LinkRow
            icon="correct"
            title={
              replacedBy
                ? t('finished.replacedBy', { number: formatSheetNumber(replacedBy) })
                : t('finished.beingCorrected')
            }
            detail={replacedBy ? t('finished.notCounted') : null}
            onPress={() => goToJob(correction.id)}
            style={column}
          />
        </Stack>
      )}
      {!!paymentsSince && payments && !replacedBy && (
        <Stack style={{ backgroundColor: surface }}>
          <LinkRow
            icon="payment"
            title={t('payment.title')}
            detail={balanceText(t, job, payments, paymentsSince)}
            onPress={() => nav.navigate('Payments')}
            style={column}
          />
          <Divider />
        </Stack>
      )}
    </>
  );
}
