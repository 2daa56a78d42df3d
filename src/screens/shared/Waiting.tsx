import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { errorText } from '../../i18n/problemText';
import type { Read } from '../../state/reads';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/Notice';
import { usePalette } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useElapsed } from '../../ui/useElapsed';
import { Page } from './Page';
import { useWords } from './words';

/** Most reads end sooner than this, and a spinner would only flicker. */
const patienceMs = 250;

function Spinner(): ReactNode {
  const t = useWords();
  const { muted } = usePalette();
  const slow = useElapsed(patienceMs);
  return (
    slow && (
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={muted}
        style={{ margin: space.xxl }}
      />
    )
  );
}

/** Stands in for a read that has not arrived: why it failed, or that it is on its way. */
export function Waiting({ read }: { read: Read<unknown> }): ReactNode {
  const t = useWords();
  if (!read.error) return <Spinner />;
  return (
    <Stack role="alert">
      <EmptyState icon="alert" title={t('common.notLoaded')} text={errorText(t, read.error)}>
        <Button label={t('common.tryAgain')} onPress={read.retry} />
      </EmptyState>
    </Stack>
  );
}

export const WaitingPage = ({ read }: { read: Read<unknown> }): ReactNode => (
  <Page title="">
    <Waiting read={read} />
  </Page>
);
