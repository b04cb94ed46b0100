import type {Folder} from '@inkleaf/model/entities';
import {TRASH_RETENTION_DAYS} from '@inkleaf/model/limits';
import {canActOnSpace} from '@inkleaf/model/permissions';
import type {SyncClient} from '@inkleaf/sync/types';
import {FolderPickerSheet} from '../../../components/notes/FolderPickerSheet';
import {countNotesByFolder} from '../../../components/notes/folderRows';
import {getSpaceRole} from '../../../components/notes/noteAccess';
import type {NoteLocation} from '../../../components/notes/noteLocation';
import {promptNewFolder} from '../../../components/notes/promptNewFolder';
import {confirmAction} from '../../../components/overlay/confirmAction';
import type {MenuAction} from '../../../components/overlay/openActionMenu';
import {presentOverlay} from '../../../components/overlay/OverlayHost';
import {promptText} from '../../../components/overlay/promptText';
import {formatCount} from '../../../utils/textFormats';
import type {ActionContext} from '../extensions';
import {expandFolders} from '../library.slice';
import {showLocation} from '../libraryRoute';

/** Asks for a name, then creates the folder in `location` and shows it. */
export function createFolder(
  {client, navigation}: ActionContext,
  location: NoteLocation,
): void {
  promptNewFolder(client, location, ({id, spaceId}) =>
    showLocation(navigation, {spaceId, folderId: id}),
  );
}

function promptRenameFolder(client: SyncClient, folder: Folder) {
  promptText({
    title: 'Rename folder',
    label: 'Folder name',
    confirmLabel: 'Rename',
    initialValue: folder.name,
    onSubmit: name => client.updateFolder(folder.id, {name}),
  });
}

export function canManageFolder(client: SyncClient, folder: Folder): boolean {
  return canActOnSpace(getSpaceRole(client, folder.spaceId), 'manageFolders');
}

/** Moves `folder` under `parentId`, and expands that parent so that the folder stays visible. */
export async function moveFolder(
  {client, store}: ActionContext,
  folder: Folder,
  parentId: string | null,
): Promise<void> {
  await client.updateFolder(folder.id, {parentId});
  if (parentId) {
    store.dispatch(expandFolders([parentId]));
  }
}

function promptMoveFolder(context: ActionContext, folder: Folder) {
  presentOverlay(close => (
    <FolderPickerSheet
      title={`Move “${folder.name}”`}
      confirmLabel="Move here"
      initialLocation={{spaceId: folder.spaceId, folderId: folder.parentId}}
      isSpaceListed={space => space.id === folder.spaceId}
      excludedFolderId={folder.id}
      onConfirm={({folderId}) => moveFolder(context, folder, folderId)}
      onClose={close}
    />
  ));
}

async function deleteFolder(client: SyncClient, folder: Folder) {
  const noteCount = countNotesByFolder(
    client.getEntities('folders'),
    client.getEntities('notes'),
  ).get(folder.id);
  const isConfirmed = await confirmAction({
    title: `Delete “${folder.name}”?`,
    message: noteCount
      ? `Its subfolders are deleted too. ${formatCount(noteCount, 'note')} will move to Trash and stay there for ${TRASH_RETENTION_DAYS} days.`
      : 'It holds no notes. Any subfolders are deleted too.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) {
    await client.deleteFolder(folder.id);
  }
}

function getNewFolderActions(
  context: ActionContext,
  location: NoteLocation,
): MenuAction[] {
  return canActOnSpace(
    getSpaceRole(context.client, location.spaceId),
    'createFolder',
  )
    ? [
        {
          label: location.folderId ? 'New subfolder' : 'New folder',
          icon: 'folder-plus-outline',
          onPress: () => createFolder(context, location),
        },
      ]
    : [];
}

export function getFolderMenuActions(
  context: ActionContext,
  folder: Folder,
): MenuAction[] {
  const {client, libraryExtensions} = context;
  const newFolderActions = getNewFolderActions(context, {
    spaceId: folder.spaceId,
    folderId: folder.id,
  });
  const extensionActions = libraryExtensions.flatMap(
    extension => extension.getFolderActions?.(folder, context) ?? [],
  );
  if (!canManageFolder(client, folder)) {
    return [...newFolderActions, ...extensionActions];
  }
  return [
    ...newFolderActions,
    {
      label: 'Rename folder',
      icon: 'pencil-outline',
      onPress: () => promptRenameFolder(client, folder),
    },
    {
      label: 'Move folder',
      icon: 'folder-move-outline',
      onPress: () => promptMoveFolder(context, folder),
    },
    ...extensionActions,
    {
      label: 'Delete folder',
      icon: 'trash-can-outline',
      isDestructive: true,
      hasDividerAbove: true,
      onPress: () => deleteFolder(client, folder),
    },
  ];
}

export function getSpaceMenuActions(
  context: ActionContext,
  spaceId: string,
): MenuAction[] {
  return [
    ...getNewFolderActions(context, {spaceId, folderId: null}),
    ...context.libraryExtensions.flatMap(
      extension => extension.getSpaceActions?.(spaceId, context) ?? [],
    ),
  ];
}
