import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { usePalette } from '../../ui/theme';
import { radius } from '../../ui/tokens';

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: radius.s,
    borderWidth: 1.5,
  },
  letters: { fontSize: 16, lineHeight: 21, letterSpacing: 0.8 },
});

export const Plate = ({ plate }: { plate: string }): ReactNode => (
  <View style={[styles.plate, { borderColor: usePalette().text }]}>
    <Text kind="heading" style={styles.letters}>
      {plate}
    </Text>
  </View>
);
