import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { shieldFromSecondTap } from './TapShield';
import { target } from './tokens';

export interface TouchProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  /** For a control that is meant to be tapped several times in a row. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  target: { minHeight: target.any, minWidth: target.any },
  pressed: { opacity: 0.6 },
});

/** The base of every control: named, big enough for a glove, and visibly pressed. */
export const Touch = ({
  label,
  onPress,
  repeatable,
  style,
  role = 'button',
  ...props
}: TouchProps): ReactNode => (
  <Pressable
    role={role}
    aria-label={label}
    onPress={(event) => {
      if (!repeatable) shieldFromSecondTap(event);
      onPress();
    }}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    {...props}
  />
);
