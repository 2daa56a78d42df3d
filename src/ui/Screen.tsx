import { createContext, use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { Asphalt, usePalette } from './theme';
import { column, space } from './tokens';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** The button that leaves the screen, or opens the menu. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Stays under the title: a filter or a search box. */
  tools?: ReactNode;
  /** Stays at the bottom, within thumb reach and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  bar: { ...column, minHeight: 68, paddingHorizontal: space.xs, paddingVertical: space.s },
  tools: { ...column, paddingHorizontal: space.l, paddingBottom: space.m },
  footer: { ...column, paddingHorizontal: space.l, paddingVertical: space.m },
  content: { ...column, padding: space.l, paddingBottom: space.xl, gap: 20 },
});

const FooterHeight = createContext(0);

export function Screen({
  title,
  subtitle,
  leading,
  actions,
  tools,
  footer,
  children,
}: ScreenProps): ReactNode {
  const { ground, surface, line } = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const sides = { paddingLeft: left, paddingRight: right };
  return (
    <Stack fill style={{ backgroundColor: ground }}>
      <Asphalt style={[sides, { paddingTop: top }]}>
        <Row gap="xs" style={styles.bar}>
          {leading}
          <Stack
            fill
            style={{ paddingLeft: leading ? 0 : space.m, paddingRight: actions ? 0 : space.m }}
          >
            <Text kind="title" role={title ? 'heading' : undefined} numberOfLines={1}>
              {title}
            </Text>
            {!!subtitle && (
              <Text kind="small" colour="muted" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </Stack>
          {actions}
        </Row>
        {!!tools && <View style={styles.tools}>{tools}</View>}
      </Asphalt>
      <Stack fill style={[sides, !footer && { paddingBottom: bottom }]}>
        <FooterHeight value={footerHeight}>{children}</FooterHeight>
      </Stack>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={[
              sides,
              {
                backgroundColor: surface,
                borderTopWidth: 1,
                borderColor: line,
                paddingBottom: bottom,
              },
            ]}
          >
            <Stack
              gap="s"
              style={styles.footer}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </Stack>
          </View>
        </KeyboardStickyView>
      )}
    </Stack>
  );
}

export type Scroller = KeyboardAwareScrollViewRef;

interface BodyProps {
  /** Above the content, from edge to edge. */
  banner?: ReactNode;
  children: ReactNode;
  ref?: Ref<Scroller>;
}

/** Room under a focused field for its error or hint. */
const messageRoom = 88;

/** A screen's scrolling content, which keeps the field being typed in clear of keyboard and footer. */
export const Body = ({ banner, children, ref }: BodyProps): ReactNode => (
  <KeyboardAwareScrollView
    ref={ref}
    bottomOffset={use(FooterHeight) + messageRoom}
    keyboardShouldPersistTaps="handled"
  >
    {banner}
    <View style={styles.content}>{children}</View>
  </KeyboardAwareScrollView>
);
