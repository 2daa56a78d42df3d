import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { usePalette } from './theme';
import { typeScale, type Colour } from './tokens';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  colour?: Colour;
  centred?: boolean;
}

/** Twice the body size and a little more. Titles start larger, so they grow less. */
const largestText = 40;

const styles = StyleSheet.create({
  ...typeScale,
  digits: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});

export function Text({
  kind = 'body',
  colour = 'text',
  centred,
  style,
  ...props
}: Props): ReactNode {
  const color = usePalette()[colour];
  return (
    <NativeText
      maxFontSizeMultiplier={largestText / typeScale[kind].fontSize}
      style={[styles[kind], styles.digits, centred && styles.centred, { color }, style]}
      {...props}
    />
  );
}
