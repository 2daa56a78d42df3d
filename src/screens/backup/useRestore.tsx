import { useBackupActions } from '../../state/backups';
import { usePorts } from '../../state/context';
import { useOverlay } from '../../ui/overlays';
import { useDialogs } from '../shared/dialogs';
import { useAction, type Action } from '../shared/useAction';
import { useWords } from '../shared/words';
import { RestoreDialog } from './RestoreDialog';
import { useLongWork } from './useLongWork';

export function useRestore(): Action<[]> {
  const t = useWords();
  const { documents } = usePorts();
  const backups = useBackupActions();
  const longWork = useLongWork();
  const show = useOverlay();
  const { tell } = useDialogs();

  return useAction(async () => {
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
}
