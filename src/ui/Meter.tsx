import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { usePalette } from './theme';
import { radius } from './tokens';

/** A bar filled from the left. `fraction` runs from 0 to 1. */
export function Meter({ fraction, ...props }: ViewProps & { fraction: number }): ReactNode {
  const { sunken, chosen } = usePalette();
  return (
    <View
      style={{ backgroundColor: sunken, borderRadius: radius.s, overflow: 'hidden' }}
      {...props}
    >
      <View
        style={{ backgroundColor: chosen, height: 8, width: `${Math.min(fraction, 1) * 100}%` }}
      />
    </View>
  );
}
