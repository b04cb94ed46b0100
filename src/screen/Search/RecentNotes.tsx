import {
  SEARCH_PAGE_SIZE,
  type SearchFilters,
} from '@inkleaf/model/search/protocol';
import {filterNotes} from '@inkleaf/sync/search/searchDevice';
import {useMemo} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {useEntities} from '../../hooks/useEntities';
import {useSyncClient} from '../../hooks/useSyncClient';
import {SearchResultList} from './SearchResultList';
import {searchTitles} from './searchTitles';

export function RecentNotes({space, folder, tag}: SearchFilters) {
  const client = useSyncClient();
  const notes = useEntities('notes');
  const results = useMemo(
    () =>
      searchTitles(
        filterNotes(client, notes, {space, folder, tag}),
        '',
        SEARCH_PAGE_SIZE,
      ),
    [client, notes, space, folder, tag],
  );
  return results.length > 0 ? (
    <SearchResultList caption="Recent notes" results={results} />
  ) : (
    <EmptyState message="Find words in titles, notes and files. Put a phrase in quotes." />
  );
}
