import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from './dialogs';
import { useNav } from './routes';
import { useWords } from './words';

/** Asks before a screen with unsaved text is left. Gives a function that lets it go unasked. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const t = useWords();
  const nav = useNav();
  const { confirm } = useDialogs();
  const released = useRef(false);
  usePreventRemove(unsaved, ({ data }) => {
    if (released.current) return nav.dispatch(data.action);
    const question = {
      title: t('common.leaveTitle'),
      message: t('common.leaveMessage'),
      yes: t('common.discard'),
    };
    void confirm(question).then((leave) => leave && nav.dispatch(data.action));
  });
  return () => void (released.current = true);
}
