import type { ReactNode } from 'react';
import { IconButton } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { useBackButton } from '../../ui/useBackButton';
import { Screen, type ScreenProps } from '../../ui/Screen';
import { useWords } from './words';

/** A whole screen shown as an overlay, to pick something and come straight back. */
export function OverlayPage({
  onCancel,
  ...screen
}: ScreenProps & { onCancel(): void }): ReactNode {
  const t = useWords();
  useBackButton(() => {
    onCancel();
    return true;
  });
  return (
    <Stack fill role="dialog" aria-modal aria-label={screen.title}>
      <Screen
        leading={<IconButton icon="close" label={t('common.cancel')} onPress={onCancel} />}
        {...screen}
      />
    </Stack>
  );
}
