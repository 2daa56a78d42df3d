import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PagedRead } from '../../state/reads';
import { column, space } from '../../ui/tokens';
import { Waiting } from './Waiting';

interface Props<Row> extends Pick<FlashListProps<Row>, 'renderItem' | 'numColumns'> {
  read: PagedRead<Row>;
  /** The search or filter that is applied. When it changes, the list goes back to its top. */
  view?: string;
  header?: ReactElement;
  empty: ReactElement;
}

export function PagedList<Row>({ read, view, header, empty, ...list }: Props<Row>): ReactNode {
  const ref = useRef<FlashListRef<Row>>(null);
  useEffect(() => ref.current?.scrollToTop({ animated: false }), [view]);
  return (
    <View aria-busy={read.busy} style={[column, { flex: 1 }]}>
      <FlashList
        ref={ref}
        data={read.data}
        onEndReached={read.loadMore}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a new job at the top would be scrolled out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: space.l }}
        ListHeaderComponent={header}
        ListEmptyComponent={read.data && !read.error ? empty : null}
        ListFooterComponent={read.data && !read.error ? null : <Waiting read={read} />}
        {...list}
      />
    </View>
  );
}
