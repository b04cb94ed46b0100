import {useEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View, type TextInput} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {useListCardStyle} from '../../components/SyncedList';
import type {ScreenProps} from '../../core/AppFeature';
import {useCurrentSpace} from '../../hooks/useCurrentSpace';
import {useEntity} from '../../hooks/useEntity';
import {useLayout} from '../../hooks/useLayout';
import {sizes, spacing} from '../../utils/metrics';
import {SearchField} from './SearchField';
import {SearchFilterBar} from './SearchFilterBar';
import {SearchResults} from './SearchResults';

const URL_UPDATE_DELAY_MS = 400;

/** Returns the typed query. The route's `q` follows after a pause, since browsers limit the rate of history updates. */
function useTypedQuery({route, navigation}: ScreenProps<'Search'>) {
  const routeQuery = route.params?.q ?? '';
  const [query, setQuery] = useState(routeQuery);
  const syncedQueryRef = useRef(routeQuery);
  useEffect(() => {
    if (routeQuery !== syncedQueryRef.current) {
      syncedQueryRef.current = routeQuery;
      setQuery(routeQuery);
    }
  }, [routeQuery]);
  useEffect(() => {
    const timer = setTimeout(() => {
      syncedQueryRef.current = query;
      navigation.setParams({q: query || undefined});
    }, URL_UPDATE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, query]);
  return [query, setQuery] as const;
}

export default function SearchScreen(props: ScreenProps<'Search'>) {
  const {scope, folderId, tag} = props.route.params ?? {};
  const {setParams} = props.navigation;
  const {isDesktop, isShortLandscape} = useLayout();
  const {spaceId} = useCurrentSpace();
  const folder = useEntity('folders', folderId);
  const inputRef = useRef<TextInput>(null);
  const [query, setQuery] = useTypedQuery(props);
  const filters = {
    space: scope === 'all' ? undefined : spaceId,
    folder:
      scope === 'all' || folder?.spaceId === spaceId ? folder?.id : undefined,
    tag,
  };

  function clearQuery() {
    setQuery('');
    inputRef.current?.focus();
  }

  return (
    <ScreenLayout
      isScrollable={false}
      maxWidth={isDesktop ? undefined : sizes.content}>
      <Card role="region" aria-label="Search" style={useListCardStyle()}>
        <View style={[styles.controls, isShortLandscape && styles.row]}>
          <View style={isShortLandscape && styles.rowField}>
            <SearchField
              ref={inputRef}
              autoFocus={query === ''}
              value={query}
              onChangeText={setQuery}
              onSubmitEditing={isDesktop ? undefined : Keyboard.dismiss}
              trailing={
                query !== '' && (
                  <IconButton
                    icon="close"
                    label="Clear search"
                    size={20}
                    color="textSecondary"
                    onPress={clearQuery}
                  />
                )
              }
            />
          </View>
          <View style={styles.filters}>
            <SearchFilterBar filters={filters} onChange={setParams} />
          </View>
        </View>
        <SearchResults
          request={{q: query, ...filters}}
          onRemoveFilters={() =>
            setParams({scope: 'all', folderId: undefined, tag: undefined})
          }
        />
      </Card>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  rowField: {flexGrow: 1, flexBasis: 200},
  filters: {maxWidth: '100%'},
});
