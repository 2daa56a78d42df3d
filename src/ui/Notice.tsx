import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, space } from './tokens';

/** Something to know before going on. */
export const Notice = ({ text }: { text: string }): ReactNode => (
  <Row
    gap="m"
    style={{
      backgroundColor: usePalette().noticeWash,
      borderRadius: radius.m,
      padding: space.m,
      alignItems: 'flex-start',
    }}
  >
    <Icon name="info" size={20} />
    <Text kind="small" role="status" style={{ flex: 1 }}>
      {text}
    </Text>
  </Row>
);

interface EmptyProps {
  icon: IconName;
  title: string;
  text?: string;
  children?: ReactNode;
}

/** Stands where content would be, and says what to do about that. */
export const EmptyState = ({ icon, title, text, children }: EmptyProps): ReactNode => (
  <Stack
    gap="m"
    style={{
      alignItems: 'center',
      paddingHorizontal: space.xl,
      paddingVertical: space.xxl + space.s,
    }}
  >
    <Stack style={{ backgroundColor: usePalette().sunken, borderRadius: 40, padding: 20 }}>
      <Icon name={icon} size={32} />
    </Stack>
    <Text kind="heading" centred>
      {title}
    </Text>
    {!!text && (
      <Text colour="muted" centred style={{ maxWidth: 360 }}>
        {text}
      </Text>
    )}
    {children}
  </Stack>
);
