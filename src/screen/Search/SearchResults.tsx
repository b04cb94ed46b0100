import type {SearchRequest} from '@inkleaf/model/search/protocol';
import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {Skeleton} from '../../components/Skeleton';
import {spacing} from '../../utils/metrics';
import {formatCount} from '../../utils/textFormats';
import {RecentNotes} from './RecentNotes';
import {SearchResultList} from './SearchResultList';
import {useSearchResults} from './useSearchResults';

interface SearchResultsProps {
  request: SearchRequest;
  onRemoveFilters(): void;
}

export function SearchResults({request, onRemoveFilters}: SearchResultsProps) {
  const {data, error, refetch, hasNextPage, fetchNextPage} = useSearchResults(
    request,
    useIsFocused(),
  );
  if (request.q.trim() === '') {
    return <RecentNotes {...request} />;
  }
  if (!data) {
    return (
      <View style={styles.inset}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
      </View>
    );
  }
  const {results, isDeviceOnly} = data;
  const isFiltered = Boolean(request.space ?? request.folder ?? request.tag);
  return (
    <>
      {isDeviceOnly && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message="Results from this device. Text inside files needs a connection."
          style={styles.inset}
        />
      )}
      {results.length > 0 ? (
        <SearchResultList
          // A new first result scrolls the list to the top.
          key={results[0]?.noteId}
          caption={
            hasNextPage
              ? `More than ${results.length} notes`
              : formatCount(results.length, 'note')
          }
          results={results}
          onEndReached={() => hasNextPage && fetchNextPage()}
        />
      ) : (
        <EmptyState
          message="No notes match. Try fewer or different words."
          action={
            isFiltered
              ? {label: 'Search everywhere', onPress: onRemoveFilters}
              : undefined
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: spacing.lg, marginBottom: spacing.sm},
});
