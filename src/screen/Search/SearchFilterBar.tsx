import type {SearchFilters} from '@inkleaf/model/search/protocol';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import type {IconName} from '../../components/Icon';
import {getFolderRows} from '../../components/notes/folderRows';
import {listSpaceTags} from '../../components/notes/tags';
import {openActionMenu} from '../../components/overlay/openActionMenu';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useEntities} from '../../hooks/useEntities';
import {compareNames} from '../../utils/comparators';
import {spacing} from '../../utils/metrics';
import {getSpaceLabel, sortSpaces} from '../../utils/spaces';
import {isolateDirection} from '../../utils/textFormats';
import type {SearchParams} from './feature';

interface SearchFilterBarProps {
  filters: SearchFilters;
  onChange(params: SearchParams): void;
}

interface FilterChipProps {
  name: string;
  icon: IconName;
  selectedLabel: string | undefined;
  listOptions(): {label: string; value: string; level?: number}[];
  onChange(value: string | undefined): void;
}

const SCOPE_OPTIONS = [
  {value: 'space', label: 'This space'},
  {value: 'all', label: 'All spaces'},
] as const;

function FilterChip({
  name,
  icon,
  selectedLabel,
  listOptions,
  onChange,
}: FilterChipProps) {
  if (selectedLabel) {
    return (
      <Chip
        icon={icon}
        trailingIcon="close"
        label={selectedLabel}
        actionLabel={`Remove filter ${selectedLabel}`}
        onPress={() => onChange(undefined)}
      />
    );
  }
  const title = `Filter by ${name.toLowerCase()}`;
  const listActions = () =>
    listOptions().map(({value, ...option}) => ({
      ...option,
      icon,
      onPress: () => onChange(value),
    }));
  return (
    <Chip
      tone="neutral"
      icon={icon}
      trailingIcon="chevron-down"
      label={name}
      actionLabel={title}
      onPress={event => openActionMenu({title, actions: listActions()}, event)}
    />
  );
}

export function SearchFilterBar({filters, onChange}: SearchFilterBarProps) {
  const notes = useEntities('notes');
  const allFolders = useEntities('folders');
  const allSpaces = useEntities('spaces');
  const spaces = useMemo(
    () => allSpaces.filter(({id}) => !filters.space || id === filters.space),
    [allSpaces, filters.space],
  );
  const folders = allFolders.filter(
    ({spaceId}) => !filters.space || spaceId === filters.space,
  );
  const tags = useMemo(
    () =>
      [...new Set(spaces.flatMap(({id}) => listSpaceTags(notes, id)))].sort(
        compareNames,
      ),
    [notes, spaces],
  );

  function listFolderOptions() {
    return sortSpaces(spaces).flatMap(space =>
      getFolderRows(
        folders.filter(({spaceId}) => spaceId === space.id),
        () => true,
      ).map(({folder, level}) => ({
        value: folder.id,
        label:
          level === 0 && spaces.length > 1
            ? `${isolateDirection(folder.name)} · ${getSpaceLabel(space)}`
            : folder.name,
        level,
      })),
    );
  }

  return (
    <View style={styles.bar}>
      <SegmentedControl
        label="Search in"
        options={SCOPE_OPTIONS}
        value={filters.space ? 'space' : 'all'}
        onChange={scope =>
          onChange({scope: scope === 'all' ? scope : undefined})
        }
      />
      <View style={styles.chips}>
        {folders.length > 0 && (
          <FilterChip
            name="Folder"
            icon="folder-outline"
            selectedLabel={folders.find(({id}) => id === filters.folder)?.name}
            listOptions={listFolderOptions}
            onChange={folderId => onChange({folderId})}
          />
        )}
        {(tags.length > 0 || Boolean(filters.tag)) && (
          <FilterChip
            name="Tag"
            icon="tag-outline"
            selectedLabel={filters.tag}
            listOptions={() => tags.map(tag => ({label: tag, value: tag}))}
            onChange={tag => onChange({tag})}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chips: {maxWidth: '100%', flexDirection: 'row', gap: spacing.sm},
});
