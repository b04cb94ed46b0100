import type {SearchResult} from '@inkleaf/model/search/protocol';
import {useImperativeHandle, useMemo, type Ref} from 'react';
import {ScrollView} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {NavigationRow} from '../../components/NavigationRow';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEntities} from '../../hooks/useEntities';
import {useShortcut} from '../../hooks/useShortcut';
import {getResultRoute} from './resultRoute';
import {SearchResultRow} from './SearchResultRow';
import {removeDuplicateResults} from './searchNotes';
import {searchTitles} from './searchTitles';
import {useActiveIndex} from './useActiveIndex';
import {useSearchResults} from './useSearchResults';

export interface OptionsHandle {
  openActiveOption(): void;
}

interface QuickSwitcherOptionsProps {
  query: string;
  onClose(): void;
  ref: Ref<OptionsHandle>;
}

const MAX_RESULT_COUNT = 6;

/** Matching titles at once, then full-text matches, then a row that opens the Search screen. */
export default function QuickSwitcherOptions({
  query,
  onClose,
  ref,
}: QuickSwitcherOptionsProps) {
  const navigation = useAppNavigation();
  const notes = useEntities('notes');
  const titleResults = useMemo(
    () => searchTitles(notes, query, MAX_RESULT_COUNT),
    [notes, query],
  );
  const {data, isPlaceholderData} = useSearchResults({
    q: query,
    limit: MAX_RESULT_COUNT,
  });
  // Enter must not open a result of the previous query.
  const textResults = isPlaceholderData ? undefined : data?.results;
  const results = removeDuplicateResults([
    ...titleResults,
    ...(textResults ?? []),
  ]).slice(0, MAX_RESULT_COUNT);
  const {activeIndex, moveActiveIndex} = useActiveIndex(
    results.length + 1,
    query,
  );

  function openOption(result?: SearchResult) {
    onClose();
    if (result) {
      navigation.navigate(...getResultRoute(result));
    } else {
      navigation.navigate('Search', {q: query, scope: 'all'});
    }
  }

  useShortcut('ArrowDown', () => moveActiveIndex(1));
  useShortcut('ArrowUp', () => moveActiveIndex(-1));
  useImperativeHandle(ref, () => ({
    openActiveOption: () => openOption(results[activeIndex]),
  }));

  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">
        {results.map((result, index) => (
          <SearchResultRow
            key={result.noteId}
            result={result}
            isActive={index === activeIndex}
            onPress={() => openOption(result)}
          />
        ))}
        {textResults && results.length === 0 && (
          <EmptyState message="No notes match." />
        )}
      </ScrollView>
      <NavigationRow
        icon="text-search"
        label={query.trim() ? 'See all results' : 'Search with filters'}
        isSelected={activeIndex === results.length}
        onPress={() => openOption()}
      />
    </>
  );
}
