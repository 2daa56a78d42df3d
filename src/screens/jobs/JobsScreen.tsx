import { useState, type ReactNode } from 'react';
import { formatTotals } from '../../domain/money';
import { useBackupIsDue } from '../../state/backups';
import { useProfile } from '../../state/context';
import type { JobFilter } from '../../state/jobs';
import { useTotalOwed } from '../../state/payments';
import { Button } from '../../ui/Button';
import { Segmented } from '../../ui/choices';
import { Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/Notice';
import { LinkRow } from '../../ui/rows';
import { usePalette } from '../../ui/theme';
import { column } from '../../ui/tokens';
import { AdBanner } from '../shared/AdBanner';
import { JobList } from '../shared/JobList';
import { SectionPage } from '../shared/Page';
import { useNav } from '../shared/routes';
import { useWords } from '../shared/words';

function BackupReminder(): ReactNode {
  const t = useWords();
  const nav = useNav();
  return (
    <Stack style={{ backgroundColor: usePalette().noticeWash }}>
      {useBackupIsDue() && (
        <LinkRow
          icon="backup"
          title={t('backup.due')}
          detail={t('backup.dueDetail')}
          onPress={() => nav.navigate('Backup')}
          style={column}
        />
      )}
    </Stack>
  );
}

export function JobsScreen(): ReactNode {
  const t = useWords();
  const nav = useNav();
  const owed = useTotalOwed();
  const filters: JobFilter[] = [
    'all',
    'draft',
    'finished',
    ...(useProfile().paymentsSince ? (['owed'] as const) : []),
  ];
  const [chosen, setChosen] = useState<JobFilter>('all');
  const filter = filters.includes(chosen) ? chosen : 'all';
  return (
    <SectionPage
      title={t('sections.Jobs')}
      subtitle={
        owed.length > 0 ? t('payment.stillOwed', { amount: formatTotals(owed) }) : undefined
      }
      tools={
        <Segmented<JobFilter>
          label={t('jobs.show')}
          options={filters.map((value) => ({ value, label: t(`jobs.filter.${value}`) }))}
          value={filter}
          onChange={setChosen}
        />
      }
      footer={
        <Button
          kind="main"
          icon="add"
          label={t('newJob.title')}
          onPress={() => nav.navigate('NewJob', {})}
        />
      }
    >
      <JobList
        scope={{ kind: filter }}
        header={<BackupReminder />}
        empty={
          <EmptyState
            icon="jobs"
            title={t(`jobs.empty.${filter}`)}
            text={t(`jobs.emptyHint.${filter}`)}
          />
        }
      />
      <AdBanner />
    </SectionPage>
  );
}
