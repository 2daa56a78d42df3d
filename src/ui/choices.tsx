import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, space } from './tokens';
import { Touch, type TouchProps } from './Touch';

export interface Option<T> {
  value: T;
  label: string;
  icon?: IconName;
}

interface GroupProps<T> {
  label: string;
  options: Option<T>[];
  value: T | null;
  onChange(value: T): void;
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: radius.m },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    maxWidth: '100%',
  },
  segment: { minWidth: 62, borderRadius: radius.m - 2 },
  tile: {
    minWidth: '28%',
    gap: 2,
    paddingVertical: space.s,
    borderRadius: radius.m,
    borderWidth: 1,
  },
  check: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: space.s,
    paddingHorizontal: space.m,
  },
  text: { flexShrink: 1 },
});

interface SegmentedProps<T> extends GroupProps<T> {
  /** For a track that shares a line: on a phone, growing options would swell it to the full width. */
  snug?: boolean;
}

/** A few short options in one track. */
export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
  snug,
}: SegmentedProps<T>): ReactNode {
  const { sunken, chosen } = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: sunken }]}>
      {options.map((option) => {
        const checked = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={checked}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              styles.segment,
              snug && { flexGrow: 0 },
              checked && { backgroundColor: chosen },
            ]}
          >
            <Text kind="label" colour={checked ? 'onChosen' : 'text'} centred>
              {option.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

function Tile({
  checked,
  icon,
  text,
  style,
  ...touch
}: TouchProps & { checked: boolean; icon?: IconName; text?: string }): ReactNode {
  const { chosen, surface, outline } = usePalette();
  const colour = checked ? 'onChosen' : 'text';
  const colours = {
    backgroundColor: checked ? chosen : surface,
    borderColor: checked ? chosen : outline,
  };
  return (
    <Touch aria-checked={checked} style={[styles.option, styles.tile, colours, style]} {...touch}>
      {icon && <Icon name={icon} colour={colour} />}
      <Text kind="label" colour={colour} style={styles.text}>
        {text ?? touch.label}
      </Text>
    </Touch>
  );
}

/** Options as large tiles, up to three to a line. */
export const Tiles = <T extends string>({
  label,
  options,
  value,
  onChange,
}: GroupProps<T>): ReactNode => (
  <Row wrap role="radiogroup" aria-label={label}>
    {options.map(({ value: own, ...option }) => (
      <Tile
        key={own}
        role="radio"
        checked={own === value}
        onPress={() => onChange(own)}
        {...option}
      />
    ))}
  </Row>
);

interface CheckProps {
  label: string;
  /** Shown in place of the label. */
  text?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export const Check = ({ checked, onChange, ...names }: CheckProps): ReactNode => (
  <Tile
    role="checkbox"
    {...names}
    checked={checked}
    icon={checked ? 'ticked' : 'unticked'}
    onPress={() => onChange(!checked)}
    style={styles.check}
  />
);
