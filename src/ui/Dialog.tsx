import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { useBackButton } from './useBackButton';
import { Text } from './Text';
import { usePalette } from './theme';
import { column, radius, space } from './tokens';

interface Props {
  title: string;
  message?: string;
  /** The way out, which Android's back button takes too. Null while there is none. */
  dismiss: { label: string; onPress(): void } | null;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    ...column,
    flexShrink: 1,
    borderTopLeftRadius: radius.l * 1.5,
    borderTopRightRadius: radius.l * 1.5,
  },
  content: { padding: space.l, paddingTop: space.xl, gap: space.m },
});

/** Rises from the bottom, in thumb reach. A stray glove on the backdrop does not dismiss it. */
export function Dialog({ title, message, dismiss, children }: Props): ReactNode {
  const { scrim, surface } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  useBackButton(() => {
    dismiss?.onPress();
    return true;
  });
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${message ?? ''}`),
    [title, message],
  );
  return (
    <View style={[styles.scrim, { backgroundColor: scrim, paddingTop: top + space.xl }]}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, { backgroundColor: surface, paddingBottom: bottom }]}
      >
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
          <Text kind="title" role="heading">
            {title}
          </Text>
          {!!message && <Text style={{ marginBottom: space.xs }}>{message}</Text>}
          {children}
          {dismiss && <Button {...dismiss} />}
        </ScrollView>
      </View>
    </View>
  );
}
