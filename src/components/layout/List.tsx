import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '../../themes';
import {
  FIT_CONTENT_PROPS,
  SCROLL_VIEW_PROPS,
  useBodyStyle,
} from './body-layout';
import { useRefreshControl, type RefreshProps } from './useRefreshControl';

interface ListProps<Item>
  extends
    RefreshProps,
    Pick<
      FlatListProps<Item>,
      'data' | 'extraData' | 'onEndReached' | 'renderItem'
    > {
  keyExtractor: (item: Item, index: number) => string;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown under the header when `data` is empty. */
  empty?: ReactNode;
  /** Removes the gap between rows, for rows that are not cards. */
  dense?: boolean;
  /** Renders fewer rows at a time, for cards about twice the height of a status row. */
  tallRows?: boolean;
  /** Takes only the height of its rows, as it must inside a `Sheet`. */
  fitContent?: boolean;
  ref?: Ref<FlatList<Item>>;
}

// Twelve status rows fill the tallest phone.
const ROWS_PER_BATCH = 12;
// Three cards with buttons or figures fill a typical phone; the next batch follows at once.
const TALL_ROWS_PER_BATCH = 3;
// Two screens each side of the visible one; the default mounts ten each side.
const WINDOW_SIZE = 5;

export function List<Item>({
  header,
  footer,
  empty,
  dense,
  tallRows,
  fitContent,
  onRefresh,
  ...listProps
}: ListProps<Item>) {
  const bodyStyle = useBodyStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const batchSize = tallRows ? TALL_ROWS_PER_BATCH : ROWS_PER_BATCH;
  return (
    <FlatList
      {...SCROLL_VIEW_PROPS}
      {...(fitContent && FIT_CONTENT_PROPS)}
      {...listProps}
      contentContainerStyle={bodyStyle}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      initialNumToRender={batchSize}
      maxToRenderPerBatch={batchSize}
      windowSize={WINDOW_SIZE}
      ItemSeparatorComponent={dense ? undefined : RowGap}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : undefined
      }
      ListFooterComponent={
        footer ? <View style={styles.footer}>{footer}</View> : undefined
      }
      ListEmptyComponent={
        empty ? <View style={styles.empty}>{empty}</View> : undefined
      }
    />
  );
}

function RowGap() {
  return <View style={styles.rowGap} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  empty: { flexGrow: 1 },
  rowGap: { height: spacing.md },
});
