import { useRef, useState } from 'react';
import { errorText } from '../../i18n/problemText';
import { useSession } from '../../state/context';
import { reportTo } from '../../state/session';
import { useDialogs } from './dialogs';
import { useWords } from './words';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  busy: boolean;
}

/** Work that a tap starts. A second tap while it runs is ignored, and a failure is always shown. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  failureTitle?: string,
): Action<Args> {
  const session = useSession();
  const t = useWords();
  const { tell } = useDialogs();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      reportTo(session)(error);
      void tell({ title: failureTitle ?? t('common.failed'), message: errorText(t, error) });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }
  return { run: (...args) => void run(args), busy };
}
