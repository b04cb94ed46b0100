import {TRASH_RETENTION_DAYS} from '@inkleaf/model/limits';
import {canActOnSpace} from '@inkleaf/model/permissions';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Breadcrumbs} from '../../../components/notes/Breadcrumbs';
import {countNotesByFolder} from '../../../components/notes/folderRows';
import {
  openActionMenu,
  type MenuAction,
} from '../../../components/overlay/openActionMenu';
import {showErrorToast} from '../../../components/overlay/toast';
import {Text} from '../../../components/Text';
import {useCurrentSpace} from '../../../hooks/useCurrentSpace';
import {useEntities} from '../../../hooks/useEntities';
import {useEntity} from '../../../hooks/useEntity';
import {useIsOffline} from '../../../hooks/useSyncStatus';
import {sizes, spacing} from '../../../utils/metrics';
import {formatCount} from '../../../utils/textFormats';
import {emptyTrash} from '../actions/trashActions';
import {useActionContext} from '../actions/useActionContext';
import {showLocation} from '../libraryRoute';
import type {LibraryScope} from '../libraryScope';
import {useLibraryNotes} from '../useLibraryNotes';
import type {ScopeActions} from './useScopeActions';

interface NoteListHeaderProps extends ScopeActions {
  scope: LibraryScope;
  noteCount: number;
  onStartSelection(): void;
}

const SCOPE_TITLES = {
  space: 'All notes',
  folder: '',
  trash: 'Trash',
  shared: 'Shared with me',
};

/** Returns the count that the folder tree shows, which includes subfolders. */
function useSubtreeNoteCount(folderId: string | undefined): number {
  const folders = useEntities('folders');
  const notes = useLibraryNotes();
  return useMemo(
    () =>
      folderId ? (countNotesByFolder(folders, notes).get(folderId) ?? 0) : 0,
    [folderId, folders, notes],
  );
}

export function NoteListHeader({
  scope,
  noteCount,
  newNoteButton,
  getMenuActions,
  onStartSelection,
}: NoteListHeaderProps) {
  const {client, navigation} = useActionContext();
  const {spaceId, role} = useCurrentSpace();
  const folder = useEntity(
    'folders',
    scope.type === 'folder' ? scope.folderId : null,
  );
  const isOffline = useIsOffline();
  const title =
    scope.type === 'tag'
      ? `#${scope.tag}`
      : (folder?.name ?? SCOPE_TITLES[scope.type]);
  const hasNotes = noteCount > 0;
  const isTrash = scope.type === 'trash';
  const nestedNoteCount = useSubtreeNoteCount(folder?.id) - noteCount;
  const summary = [
    hasNotes && formatCount(noteCount, 'note'),
    nestedNoteCount > 0 &&
      `${hasNotes ? nestedNoteCount : formatCount(nestedNoteCount, 'note')} in subfolders`,
    isOffline && 'Offline',
  ]
    .filter(Boolean)
    .join(' · ');

  function getActions(): MenuAction[] {
    const selectAction: MenuAction = {
      label: 'Select notes',
      icon: 'checkbox-multiple-marked-circle-outline',
      onPress: onStartSelection,
    };
    return hasNotes ? [selectAction, ...getMenuActions()] : getMenuActions();
  }

  return (
    <View style={styles.header}>
      {folder && (
        <View style={styles.breadcrumbs}>
          <Breadcrumbs
            location={{spaceId, folderId: folder.parentId}}
            onSelect={location => showLocation(navigation, location)}
          />
        </View>
      )}
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {summary ? (
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          ) : null}
        </View>
        {hasNotes && newNoteButton && <Button {...newNoteButton} />}
        {hasNotes && isTrash && canActOnSpace(role, 'emptyTrash') && (
          <Button
            variant="secondary"
            label="Empty Trash"
            onPress={() => emptyTrash(client, spaceId).catch(showErrorToast)}
          />
        )}
        {(hasNotes || getMenuActions().length > 0) && (
          <IconButton
            icon="dots-vertical"
            label="List actions"
            onPress={event =>
              openActionMenu({title, actions: getActions()}, event)
            }
          />
        )}
      </View>
      {isTrash && (
        <Text variant="caption" color="textSecondary">
          Notes are deleted forever after {TRASH_RETENTION_DAYS} days.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingStart: 18,
    paddingEnd: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  breadcrumbs: {
    flexDirection: 'row',
    marginTop: -spacing.gutter,
    marginBottom: -spacing.sm,
    paddingEnd: spacing.lg,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: {flex: 1, paddingEnd: spacing.xs},
});
