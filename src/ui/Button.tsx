import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, space, target, type Colour } from './tokens';
import { Touch, type TouchProps } from './Touch';

const looks = {
  main: { fill: 'accent', edge: 'accent', ink: 'ink' },
  plain: { fill: 'surface', edge: 'outline', ink: 'text' },
  danger: { fill: 'dangerWash', edge: 'danger', ink: 'danger' },
  quiet: { fill: null, edge: null, ink: 'text' },
} satisfies Record<string, { fill: Colour | null; edge: Colour | null; ink: Colour }>;

export type ButtonKind = keyof typeof looks;

interface ButtonProps extends Pick<TouchProps, 'label' | 'onPress'> {
  /** Shown in place of the label, where its surroundings already say the rest. */
  text?: string;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
  /** Shares out a row's width. */
  grow?: boolean;
}

const styles = StyleSheet.create({
  centred: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  button: {
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.m,
    borderWidth: 1,
    maxWidth: '100%',
  },
  main: { minHeight: target.main },
  disabled: { opacity: 0.35 },
  grow: { flexGrow: 1 },
  text: { flexShrink: 1 },
});

export function Button({
  kind = 'plain',
  icon,
  busy,
  grow,
  label,
  text = label,
  onPress,
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const { fill, edge, ink } = looks[kind];
  const colours = {
    backgroundColor: fill ? palette[fill] : 'transparent',
    borderColor: edge ? palette[edge] : 'transparent',
  };
  return (
    <Touch
      label={label}
      onPress={onPress}
      aria-busy={busy}
      style={[
        styles.centred,
        styles.button,
        colours,
        kind === 'main' && styles.main,
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={palette[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} colour={ink} size={20} />
      )}
      <Text kind={kind === 'main' ? 'heading' : 'strong'} colour={ink} centred style={styles.text}>
        {text}
      </Text>
    </Touch>
  );
}

export const IconButton = ({
  icon,
  ...props
}: Pick<TouchProps, 'label' | 'onPress' | 'disabled' | 'repeatable'> & {
  icon: IconName;
}): ReactNode => (
  <Touch style={[styles.centred, props.disabled && styles.disabled]} {...props}>
    <Icon name={icon} size={24} />
  </Touch>
);
