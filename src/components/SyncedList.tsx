import {useState, type ReactNode} from 'react';
import {FlatList, View, type FlatListProps, type ViewStyle} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {useLayout} from '../hooks/useLayout';
import {useSyncClient} from '../hooks/useSyncClient';
import {spacing} from '../utils/metrics';
import {ToastSpacer} from './overlay/ToastSpacer';

interface SyncedListProps<Item> extends Omit<
  FlatListProps<Item>,
  'ListFooterComponent'
> {
  footer?: ReactNode;
}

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
export function SyncedList<Item>({
  footer,
  ...listProps
}: SyncedListProps<Item>) {
  const client = useSyncClient();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshReplica() {
    setIsRefreshing(true);
    await client.syncNow();
    setIsRefreshing(false);
  }

  // FlashList 2.3 throws when its data shrinks: https://github.com/Shopify/flash-list/issues/2440
  return (
    <FlatList
      role="list"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={refreshReplica}
      contentContainerStyle={{paddingBottom: bottomInset + spacing.gutter}}
      ListFooterComponent={
        <View>
          {footer}
          <ToastSpacer padding={bottomInset} />
        </View>
      }
      {...listProps}
    />
  );
}
