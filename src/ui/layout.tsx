import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { usePalette } from './theme';
import { radius, space, type Space } from './tokens';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', alignItems: 'stretch' },
  card: { borderRadius: radius.l, borderWidth: 1, overflow: 'hidden' },
});

export const Stack = ({ gap, fill, style, ...props }: Props): ReactNode => (
  <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...props} />
);

export const Row = ({
  gap = 's',
  wrap,
  style,
  ...props
}: Props & { wrap?: boolean }): ReactNode => (
  <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />
);

export function Card({ gap = 'l', style, ...props }: Props): ReactNode {
  const { surface, line } = usePalette();
  return (
    <Stack
      gap={gap}
      style={[
        styles.card,
        { backgroundColor: surface, borderColor: line, padding: space.l },
        style,
      ]}
      {...props}
    />
  );
}

export const Divider = (): ReactNode => (
  <View style={{ height: 1, backgroundColor: usePalette().line }} />
);

/** A card of rows that reach its edges, with a line between each two. */
export const RowCard = ({ children }: { children: ReactNode }): ReactNode => (
  <Card style={{ padding: 0, gap: 0 }}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={index}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export const Section = ({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode => (
  <Stack gap="s">
    <Text kind="caps" colour="muted" role="heading" aria-level={2}>
      {title}
    </Text>
    {children}
  </Stack>
);
