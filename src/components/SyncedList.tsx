import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useState} from 'react';
import type {ViewStyle} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {useLayout} from '../hooks/useLayout';
import {useSyncClient} from '../hooks/useSyncClient';
import {spacing} from '../utils/metrics';

// A row that arrives at the top must show; the list must not follow the rows that it pushes down.
const SCROLL_ANCHORING = {disabled: true};

/** Returns the style of a card that a `SyncedList` fills. Under a tab bar it extends to the screen's edge. */
export function useListCardStyle(): ViewStyle {
  const {isDesktop} = useLayout();
  return {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: 0,
    paddingBottom: 0,
    ...(!isDesktop && {
      marginBottom: -spacing.gutter,
      borderBottomLeftRadius: 0,
      borderBottomRightRadius: 0,
    }),
  };
}

/** A virtualized list of replica entities that syncs when pulled and scrolls clear of the tab bar. */
export function SyncedList<Item>(listProps: FlashListProps<Item>) {
  const client = useSyncClient();
  const paddingBottom = useBottomInset() + spacing.gutter;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshReplica() {
    setIsRefreshing(true);
    await client.syncNow();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      role="list"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={refreshReplica}
      contentContainerStyle={{paddingBottom}}
      {...listProps}
    />
  );
}
