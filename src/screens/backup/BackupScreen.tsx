import type { ReactNode } from 'react';
import { formatDate } from '../../domain/dates';
import { useBackupActions, useBackupIsDue } from '../../state/backups';
import { useDevice } from '../../state/context';
import { Button } from '../../ui/Button';
import { Card, RowCard, Section } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { LinkRow } from '../../ui/rows';
import { Body } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useDialogs } from '../shared/dialogs';
import { SectionPage } from '../shared/Page';
import { useAction } from '../shared/useAction';
import { useRegion, useWords } from '../shared/words';
import { useLongWork } from './useLongWork';
import { RestoreRow } from './RestoreRow';

export function BackupScreen(): ReactNode {
  const t = useWords();
  const region = useRegion();
  const { tell, confirm } = useDialogs();
  const backups = useBackupActions();
  const longWork = useLongWork();
  const due = useBackupIsDue();
  const lastBackupAt = useDevice((device) => device.lastBackupAt);

  const create = useAction(async () => {
    const backup = await longWork(t('backup.creating'), backups.create);
    if (!backup) return;
    if (backup.lostFiles > 0)
      await tell({
        title: t('backup.lostTitle', { count: backup.lostFiles }),
        message: t('backup.lostMessage'),
      });
    if (!(await backups.share(backup)))
      await tell({ title: t('backup.notShared'), message: t('backup.notSharedMessage') });
  }, t('backup.failed'));

  const deleteAll = useAction(async () => {
    if (
      !(await confirm({
        title: t('backup.deleteTitle'),
        message: t('backup.deleteMessage'),
        yes: t('backup.deleteAll'),
      }))
    )
      return;
    await longWork(t('backup.deleting'), (_, commit) => {
      commit(t('backup.deleting'));
      return backups.deleteAll();
    });
  });

  return (
    <SectionPage
      title={t('sections.Backup')}
      footer={<Button kind="main" icon="backup" label={t('backup.create')} onPress={create.run} />}
    >
      <Body>
        <Card gap="m">
          <Section title={t('backup.last')}>
            <Text kind="hero">
              {lastBackupAt ? formatDate(lastBackupAt, region, 'medium') : t('backup.never')}
            </Text>
          </Section>
          {due && <Notice text={t('backup.dueDetail')} />}
          <Text colour="muted">{t('backup.why')}</Text>
        </Card>
        <RowCard>
          <RestoreRow detail={t('restore.hint')} />
          <LinkRow
            icon="delete"
            title={t('backup.deleteAll')}
            detail={t('backup.deleteHint')}
            onPress={deleteAll.run}
          />
        </RowCard>
      </Body>
    </SectionPage>
  );
}
