import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { PagedRead } from '../../state/reads';
import { column, space } from '../../ui/tokens';
import { Waiting } from './Waiting';

interface Props<Row> {
  row(item: Row, index: number): ReactNode;
  numColumns?: number;
  read: PagedRead<Row>;
  /** The search or filter that is applied. When it changes, the list goes back to its top. */
  view?: string;
  header?: ReactElement;
  empty: ReactElement;
}

export function PagedList<Row>({
  read,
  view,
  header,
  empty,
  row,
  numColumns,
}: Props<Row>): ReactNode {
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const ref = useRef<FlashListRef<Row>>(null);
  useEffect(() => ref.current?.scrollToTop({ animated: false }), [view]);
  return (
    <View aria-busy={read.busy} style={{ flex: 1 }}>
      <FlashList
        ref={ref}
        data={read.data}
        onEndReached={read.loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a new job at the top would be scrolled out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: space.l + keyboardHeight }}
        ListHeaderComponent={header}
        ListEmptyComponent={read.data && !read.error ? empty : null}
        ListFooterComponent={read.data && !read.error ? null : <Waiting read={read} />}
        numColumns={numColumns}
        renderItem={({ item, index }) => <View style={column}>{row(item, index)}</View>}
      />
    </View>
  );
}
