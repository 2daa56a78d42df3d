import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';
import { space, target } from './tokens';
import { Touch, type TouchProps } from './Touch';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: target.main,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  track: { width: 52, padding: 3, borderRadius: 16, borderWidth: 1 },
  knob: { width: 24, height: 24, borderRadius: 12 },
});

/** A full-width line of a list or a card. */
export const TouchRow = ({ style, ...props }: TouchProps): ReactNode => (
  <Touch style={[styles.row, style]} {...props} />
);

interface Described {
  title: string;
  detail?: string | null;
}

const Description = ({ title, detail }: Described): ReactNode => (
  <Stack fill>
    <Text kind="strong">{title}</Text>
    {!!detail && (
      <Text kind="small" colour="muted">
        {detail}
      </Text>
    )}
  </Stack>
);

interface LinkProps extends Described, Pick<TouchProps, 'onPress' | 'style' | 'children'> {
  icon?: IconName;
}

export const LinkRow = ({ title, detail, icon, children, ...touch }: LinkProps): ReactNode => (
  <TouchRow label={detail ? `${title}, ${detail}` : title} {...touch}>
    {icon && <Icon name={icon} />}
    <Description title={title} detail={detail} />
    {children}
    <Icon name="later" colour="muted" />
  </TouchRow>
);

export function SwitchRow({
  on,
  onChange,
  ...described
}: Described & { on: boolean; onChange(on: boolean): void }): ReactNode {
  const { chosen, onChosen, sunken, outline } = usePalette();
  return (
    <TouchRow
      role="switch"
      aria-checked={on}
      label={described.title}
      accessibilityHint={described.detail ?? undefined}
      onPress={() => onChange(!on)}
    >
      <Description {...described} />
      <View
        style={[
          styles.track,
          { backgroundColor: on ? chosen : sunken, borderColor: on ? chosen : outline },
        ]}
      >
        <View
          style={[
            styles.knob,
            { backgroundColor: on ? onChosen : outline, alignSelf: on ? 'flex-end' : 'flex-start' },
          ]}
        />
      </View>
    </TouchRow>
  );
}
