import type { ReactNode } from 'react';
import { useBackupActions } from '../../state/backups';
import { usePorts } from '../../state/context';
import { useOverlay } from '../../ui/overlays';
import { LinkRow } from '../../ui/rows';
import { useDialogs } from '../shared/dialogs';
import { useAction } from '../shared/useAction';
import { useWords } from '../shared/words';
import { RestoreDialog } from './RestoreDialog';
import { useLongWork } from './useLongWork';

export function RestoreRow({ detail }: { detail: string }): ReactNode {
  const t = useWords();
  const { documents } = usePorts();
  const backups = useBackupActions();
  const longWork = useLongWork();
  const show = useOverlay();
  const { tell } = useDialogs();

  const restore = useAction(async () => {
    const restored = await longWork(t('restore.checking'), async (watcher, commit) => {
      // Inside the dialog, because taking a copy of a large file from a drive is itself slow.
      const path = await documents.pick();
      if (!path) return false;
      return backups.restore(path, {
        ...watcher,
        async confirm(preview) {
          const confirmed = await show<boolean>((close) => (
            <RestoreDialog preview={preview} close={close} />
          ));
          if (confirmed) commit(t('restore.replacing'));
          return confirmed === true;
        },
      });
    });
    if (restored) void tell({ title: t('restore.done'), message: t('restore.doneMessage') });
  }, t('restore.failed'));

  return (
    <LinkRow icon="restore" title={t('restore.action')} detail={detail} onPress={restore.run} />
  );
}
