import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../themes/metrics';
import type { Remote } from '../../types/remote';
import { isStale, LastUpdated } from '../feedback/LastUpdated';
import { Unloaded } from '../feedback/Unloaded';
import { useContentPadding } from '../layout/useContentPadding';
import { usePullToRefresh } from '../layout/usePullToRefresh';

interface Props<Item> {
  remote: Remote<unknown>;
  items: readonly Item[] | undefined;
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** Tells unlike rows apart, such as titles among cards, for recycling. */
  kindOf?(item: Item): string;
  /** A `Message` for a list that has loaded with nothing in it. */
  empty: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?(): void;
}

/** A screen's body as a list of any length, with the states of `RemotePage`. */
export function List<Item>({
  remote,
  items,
  keyOf,
  renderItem,
  kindOf,
  empty,
  header,
  footer,
  onEndReached,
}: Props<Item>) {
  const loaded = remote.data !== undefined && remote.data !== null;
  const stale = loaded && isStale(remote);
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) => (
        <View style={styles.block}>{renderItem(item)}</View>
      )}
      ListHeaderComponent={
        header || stale ? (
          <View style={styles.block}>
            {stale && <LastUpdated remote={remote} />}
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={loaded ? empty : <Unloaded remote={remote} />}
      ListFooterComponent={
        loaded ? (
          <View style={styles.block}>
            {footer}
            {!stale && <LastUpdated remote={remote} />}
          </View>
        ) : null
      }
      onEndReached={onEndReached}
      // A new first row must come into view, not hide above the old one.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={usePullToRefresh(remote)}
      contentContainerStyle={[styles.content, useContentPadding()]}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  block: { gap: GAP, paddingBottom: GAP },
});
