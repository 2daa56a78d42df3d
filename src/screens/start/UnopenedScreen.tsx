import type { ReactNode } from 'react';
import { Refusal } from '../../domain/refusal';
import { problemText } from '../../i18n/problemText';
import { useBookState, useSession } from '../../state/context';
import { openSessionBook } from '../../state/session';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/layout';
import { EmptyState, Notice } from '../../ui/Notice';
import { Body, Screen } from '../../ui/Screen';
import { RestoreRow } from '../backup/RestoreRow';
import { useAction } from '../shared/useAction';
import { useWords } from '../shared/words';

/** Shown in place of the app when the database will not open, so that it never starts empty. */
export function UnopenedScreen(): ReactNode {
  const t = useWords();
  const session = useSession();
  const error = useBookState((state) => state.error);
  const retry = useAction(() => openSessionBook(session));
  return (
    <Screen
      title={t('appName')}
      footer={
        <Button kind="main" label={t('common.tryAgain')} busy={retry.busy} onPress={retry.run} />
      }
    >
      <Body>
        <EmptyState icon="alert" title={t('unopened.title')} text={t('unopened.kept')} />
        <Notice text={error instanceof Refusal ? problemText(t, error.problem) : String(error)} />
        <RowCard>
          <RestoreRow detail={t('unopened.restoreHint')} />
        </RowCard>
      </Body>
    </Screen>
  );
}
