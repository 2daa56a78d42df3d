import { Button, type ButtonKind } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import type { IconName } from '../../ui/Icon';
import { RowCard } from '../../ui/layout';
import { useOverlay } from '../../ui/overlays';
import { LinkRow } from '../../ui/rows';
import { useWords } from './words';

interface Question {
  title: string;
  message?: string;
}

export interface Choice<T> {
  value: T;
  title: string;
  detail?: string;
  icon?: IconName;
}

interface Dialogs {
  tell(question: Question): Promise<unknown>;
  confirm(question: Question & { yes: string; kind?: ButtonKind }): Promise<boolean>;
  /** Null if cancelled. */
  choose<T>(question: Question, choices: Choice<T>[]): Promise<T | null>;
}

export function useDialogs(): Dialogs {
  const show = useOverlay();
  const t = useWords();
  const cancel = t('common.cancel');
  return {
    tell: (question) =>
      show((close) => (
        <Dialog {...question} dismiss={{ label: t('common.ok'), onPress: () => close(null) }} />
      )),

    confirm: ({ yes, kind = 'danger', ...question }) =>
      show<true>((close) => (
        <Dialog {...question} dismiss={{ label: cancel, onPress: () => close(null) }}>
          <Button label={yes} kind={kind} onPress={() => close(true)} />
        </Dialog>
      )).then(Boolean),

    choose: (question, choices) =>
      show((close) => (
        <Dialog {...question} dismiss={{ label: cancel, onPress: () => close(null) }}>
          <RowCard>
            {choices.map(({ value, ...row }) => (
              <LinkRow key={row.title} {...row} onPress={() => close(value)} />
            ))}
          </RowCard>
        </Dialog>
      )),
  };
}
