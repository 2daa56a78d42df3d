import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, type Colour } from './tokens';

const tones = {
  accent: ['accent', 'ink'],
  neutral: ['sunken', 'text'],
  danger: ['dangerWash', 'danger'],
} satisfies Record<string, [fill: Colour, ink: Colour]>;

export interface TagProps {
  text: string;
  tone: keyof typeof tones;
}

export function Tag({ text, tone }: TagProps): ReactNode {
  const [fill, ink] = tones[tone];
  return (
    <View
      style={{
        backgroundColor: usePalette()[fill],
        borderRadius: radius.s,
        paddingHorizontal: 6,
        paddingVertical: 3,
        maxWidth: '100%',
      }}
    >
      <Text kind="caps" colour={ink} centred maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </View>
  );
}
