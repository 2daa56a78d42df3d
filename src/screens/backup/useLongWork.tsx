import type { ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Watcher } from '../../state/backups';
import { Dialog } from '../../ui/Dialog';
import { Meter } from '../../ui/Meter';
import { useOverlay } from '../../ui/overlays';
import { Text } from '../../ui/Text';
import { useWords } from '../shared/words';

interface Progress {
  title: string;
  percent: number;
  cancel: (() => void) | null;
}

function ProgressDialog({ store }: { store: StoreApi<Progress> }): ReactNode {
  const t = useWords();
  const { title, percent, cancel } = useStore(store);
  return (
    <Dialog
      title={title}
      message={t('backup.keepOpen')}
      dismiss={cancel && { label: t('common.cancel'), onPress: cancel }}
    >
      <Meter
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        fraction={percent / 100}
      />
      <Text kind="heading" centred>{`${percent}%`}</Text>
    </Dialog>
  );
}

/** `commit` marks the point from which the work can no longer be cancelled. */
type Work<T> = (watcher: Watcher, commit: (title: string) => void) => Promise<T>;

/** Runs work behind a dialog with progress and Cancel, so that nothing is edited meanwhile. */
export function useLongWork(): <T>(title: string, work: Work<T>) => Promise<T> {
  const show = useOverlay();
  return async (title, work) => {
    const controller = new AbortController();
    const store = createStore<Progress>(() => ({
      title,
      percent: 0,
      cancel: () => controller.abort(),
    }));
    let hide: ((answer: null) => void) | undefined;
    void show((close) => {
      hide = close;
      return <ProgressDialog store={store} />;
    });
    function onProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent !== store.getState().percent) store.setState({ percent });
    }
    try {
      return await work({ signal: controller.signal, onProgress }, (next) =>
        store.setState({ title: next, cancel: null }),
      );
    } finally {
      hide?.(null);
    }
  };
}
