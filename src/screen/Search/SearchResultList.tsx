import type {SearchResult} from '@inkleaf/model/search/protocol';
import {Platform, StyleSheet, View} from 'react-native';
import {RowSeparator} from '../../components/Divider';
import {SyncedList} from '../../components/SyncedList';
import {Text} from '../../components/Text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../utils/metrics';
import {getResultRoute} from './resultRoute';
import {SearchResultRow} from './SearchResultRow';

interface SearchResultListProps {
  caption: string;
  results: readonly SearchResult[];
  onEndReached?(): void;
}

export function SearchResultList({
  caption,
  results,
  onEndReached,
}: SearchResultListProps) {
  const navigation = useAppNavigation();
  const {isShort} = useLayout();
  return (
    <>
      <Text
        aria-live="polite"
        variant="captionLabel"
        color="textSecondary"
        style={styles.inset}>
        {caption}
      </Text>
      <SyncedList
        data={results}
        keyExtractor={result => result.noteId}
        renderItem={({item}) => (
          <View role="listitem" style={styles.item}>
            <SearchResultRow
              result={item}
              isDense={isShort}
              onPress={() => navigation.navigate(...getResultRoute(item))}
            />
          </View>
        )}
        ItemSeparatorComponent={RowSeparator}
        // react-native-web would also blur the field when a shorter result list scrolls itself.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        onEndReached={onEndReached}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: {paddingHorizontal: spacing.sm},
  inset: {paddingHorizontal: spacing.sm + spacing.gutter},
});
