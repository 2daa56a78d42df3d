import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates';
import { groupThousands } from '../../domain/decimal';
import type { RestorePreview } from '../../state/backups';
import { Alert } from '../../ui/Alert';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useRegion, useWords } from '../shared/words';

const counted = ['jobs', 'customers', 'vehicles', 'photos', 'payments'] as const;
const cell = { flex: 1, textAlign: 'right' } as const;

/** What the file holds, beside what it would replace. */
export function RestoreDialog({
  preview,
  close,
}: {
  preview: RestorePreview;
  close(confirmed: boolean): void;
}): ReactNode {
  const t = useWords();
  const { incoming, current, jobsOnlyHere, createdAt } = preview;
  return (
    <Dialog
      title={t('restore.confirmTitle')}
      message={t('restore.made', { date: formatDate(createdAt, useRegion(), 'long') })}
      dismiss={{ label: t('common.cancel'), onPress: () => close(false) }}
    >
      <Card gap="s">
        <Row aria-hidden>
          <Text style={cell} />
          <Text kind="caps" colour="muted" style={cell}>
            {t('restore.inBackup')}
          </Text>
          <Text kind="caps" colour="muted" style={cell}>
            {t('restore.hereNow')}
          </Text>
        </Row>
        {counted.map((what) => (
          <Row
            key={what}
            accessible
            role="group"
            aria-label={t('restore.comparison', {
              what: t(`restore.counts.${what}`),
              incoming: incoming[what],
              current: current[what],
            })}
          >
            <Text style={{ flex: 1.2 }}>{t(`restore.counts.${what}`)}</Text>
            <Text kind="heading" style={cell}>
              {groupThousands(String(incoming[what]))}
            </Text>
            <Text kind="heading" colour="muted" style={cell}>
              {groupThousands(String(current[what]))}
            </Text>
          </Row>
        ))}
      </Card>
      {jobsOnlyHere > 0 && <Alert message={t('restore.newerJobs', { count: jobsOnlyHere })} />}
      <Button
        kind={current.customers > 0 ? 'danger' : 'main'}
        label={t('restore.replace')}
        onPress={() => close(true)}
      />
    </Dialog>
  );
}
