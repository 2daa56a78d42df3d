import { memo, type ReactElement, type ReactNode } from 'react';
import { formatDate } from '../../domain/dates';
import { formatSheetNumber } from '../../domain/labels';
import { formatMoney } from '../../domain/money';
import type { Words } from '../../i18n/words';
import { useProfile } from '../../state/context';
import { useJobList, type JobRow, type JobScope } from '../../state/jobs';
import { Divider, Row, Stack } from '../../ui/layout';
import { TouchRow } from '../../ui/rows';
import { Tag, type TagProps } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { PagedList } from './PagedList';
import { Plate } from './Plate';
import { useGoToJob } from './useGoToJob';
import { useRegion, useWords } from './words';

function statusOf(t: Words, job: JobRow, withPayments: boolean): TagProps {
  if (job.status === 'draft') return { text: t('jobs.draft'), tone: 'accent' };
  if (job.replaced) return { text: t('jobs.replaced'), tone: 'neutral' };
  if (job.owed)
    return {
      text: t('payment.owed', { amount: formatMoney(job.owed, job.currency) }),
      tone: 'danger',
    };
  if (withPayments && job.paid > job.price)
    return {
      text: t('payment.overpaid', { amount: formatMoney(job.paid - job.price, job.currency) }),
      tone: 'danger',
    };
  return {
    text: t(withPayments && job.paid > 0 ? 'payment.paid' : 'jobs.finished'),
    tone: 'neutral',
  };
}

const JobLine = memo(function JobLine({ job }: { job: JobRow }): ReactNode {
  const t = useWords();
  const goToJob = useGoToJob();
  const status = statusOf(t, job, useProfile().paymentsSince !== null);
  const date = formatDate(job.sortKey, useRegion(), 'medium');
  const price = formatMoney(job.price, job.currency);
  const counts = job.status === 'finished' && !job.replaced;
  return (
    <Stack style={{ backgroundColor: usePalette().surface }}>
      <TouchRow
        label={[job.customerName, job.plate, date, price, status.text].join(', ')}
        onPress={() => goToJob(job.id)}
      >
        <Stack fill gap="s">
          <Row>
            <Text kind="strong" numberOfLines={1} style={{ flexShrink: 1 }}>
              {job.customerName}
            </Text>
            <Text kind="small" colour="muted" style={{ flexGrow: 1, flexShrink: 0 }}>
              {job.sheetNumber && formatSheetNumber(job.sheetNumber)}
            </Text>
            <Text
              kind="heading"
              colour={counts ? 'text' : 'muted'}
              style={!!job.replaced && { textDecorationLine: 'line-through' }}
            >
              {price}
            </Text>
          </Row>
          <Row style={{ flexWrap: 'wrap' }}>
            <Plate plate={job.plate} />
            <Text kind="small" colour="muted" style={{ flexGrow: 1 }}>
              {date}
            </Text>
            <Tag {...status} />
          </Row>
        </Stack>
      </TouchRow>
      <Divider />
    </Stack>
  );
});

interface Props {
  scope: JobScope;
  header?: ReactElement;
  empty: ReactElement;
}

export const JobList = ({ scope, ...list }: Props): ReactNode => (
  <PagedList
    read={useJobList(scope)}
    view={JSON.stringify(scope)}
    row={(job) => <JobLine job={job} />}
    {...list}
  />
);
