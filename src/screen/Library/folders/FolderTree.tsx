import type {Folder} from '@inkleaf/model/entities';
import {getFolderPath} from '@inkleaf/model/folderTree';
import {memo, useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {IconButton} from '../../../components/IconButton';
import {
  countNotesByFolder,
  getFolderRows,
  type FolderRow,
} from '../../../components/notes/folderRows';
import {FolderTreeRow} from '../../../components/notes/FolderTreeRow';
import {openActionMenu} from '../../../components/overlay/openActionMenu';
import type {PressHandler} from '../../../components/Touchable';
import {spacing} from '../../../utils/metrics';
import {getFolderMenuActions} from '../actions/folderActions';
import {useActionContext} from '../actions/useActionContext';
import {createFolderDrag} from '../drag/folderDrag';
import {LocationDropTarget} from '../drag/LocationDropTarget';
import {useDragSource} from '../drag/useDragSource';
import {
  expandFolders,
  selectFolderExpansion,
  toggleFolder,
} from '../library.slice';
import {showLocation, useLibraryParams} from '../libraryRoute';
import {useLibraryNotes} from '../useLibraryNotes';

interface FolderTreeProps {
  /** The folders of one space. */
  folders: readonly Folder[];
  /** Called with the row index of the selected folder whenever it changes. */
  onRevealRow?(rowIndex: number): void;
}

interface FolderItemProps {
  row: FolderRow;
  isSelected: boolean;
  noteCount: number | undefined;
}

const FolderItem = memo(function FolderItem({
  row,
  isSelected,
  noteCount,
}: FolderItemProps) {
  const {folder} = row;
  const context = useActionContext();
  const dragSourceRef = useDragSource(() => createFolderDrag(context, folder));
  const actions = getFolderMenuActions(context, folder);
  const openMenu: PressHandler | undefined =
    actions.length > 0
      ? event =>
          openActionMenu(
            {
              title: folder.name,
              actions: getFolderMenuActions(context, folder),
            },
            event,
          )
      : undefined;
  return (
    <LocationDropTarget
      spaceId={folder.spaceId}
      folderId={folder.id}
      onLongHover={() => context.store.dispatch(expandFolders([folder.id]))}>
      <FolderTreeRow
        ref={dragSourceRef}
        row={row}
        isSelected={isSelected}
        noteCount={noteCount}
        trailing={
          isSelected &&
          openMenu && (
            <IconButton
              icon="dots-horizontal"
              label={`Actions for ${folder.name}`}
              size={20}
              color="primary"
              onPress={openMenu}
              style={styles.menuButton}
            />
          )
        }
        onPress={() =>
          showLocation(context.navigation, {
            spaceId: folder.spaceId,
            folderId: folder.id,
          })
        }
        onToggle={() => context.store.dispatch(toggleFolder(folder.id))}
        onContextMenu={openMenu}
      />
    </LocationDropTarget>
  );
});

export function FolderTree({folders, onRevealRow}: FolderTreeProps) {
  const dispatch = useDispatch();
  const selectedFolderId = useLibraryParams(({folderId}) => folderId) ?? null;
  const expansionByFolderId = useSelector(selectFolderExpansion);
  const notes = useLibraryNotes();
  const noteCounts = useMemo(
    () => countNotesByFolder(folders, notes),
    [folders, notes],
  );
  const rows = useMemo(
    () =>
      getFolderRows(
        folders,
        folderId => expansionByFolderId[folderId] ?? false,
      ),
    [folders, expansionByFolderId],
  );

  useEffect(() => {
    dispatch(
      expandFolders(
        getFolderPath(folders, selectedFolderId).map(folder => folder.id),
      ),
    );
  }, [dispatch, folders, selectedFolderId]);

  const selectedRowIndex = rows.findIndex(
    row => row.folder.id === selectedFolderId,
  );
  useEffect(() => {
    if (selectedRowIndex >= 0) {
      onRevealRow?.(selectedRowIndex);
    }
  }, [onRevealRow, selectedRowIndex]);

  return (
    <View role="list" aria-label="Folders">
      {rows.map(row => (
        <FolderItem
          key={row.folder.id}
          row={row}
          isSelected={row.folder.id === selectedFolderId}
          noteCount={noteCounts.get(row.folder.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({menuButton: {marginStart: -spacing.gutter}});
