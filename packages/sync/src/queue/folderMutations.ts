import type {Folder} from '@inkleaf/model/entities';
import {
  assertFolderRules,
  getFolderPath,
  getSubtreeLevels,
} from '@inkleaf/model/folderTree';
import {createId} from '@inkleaf/model/ids';
import {normalizeName} from '@inkleaf/model/names';
import type {
  CreateFolderRequest,
  UpdateFolderRequest,
} from '@inkleaf/model/protocol';
import type {SyncContext} from '../context';
import type {Mutation, OptimisticChange} from '../types';
import {buildNotePatch} from './noteMutations';

export function buildFolderCreation(folder: Folder): Mutation {
  const {id, spaceId, parentId, name} = folder;
  const body: CreateFolderRequest = {
    id,
    spaceId,
    parentId,
    name,
    onNameConflict: 'rename',
  };
  return {
    request: {method: 'POST', path: '/folders', body},
    changes: [{type: 'put', collection: 'folders', entity: folder}],
  };
}

export function createFolder(
  {entities, queue}: SyncContext,
  {spaceId, parentId, name}: Pick<Folder, 'spaceId' | 'parentId' | 'name'>,
): Folder {
  const folders = entities.getEntities('folders');
  const folder: Folder = {
    id: createId(),
    spaceId,
    parentId,
    name: normalizeName(name),
    depth: getFolderPath(folders, parentId).length + 1,
    sort: 0,
  };
  assertFolderRules(folders, folder);
  queue.appendMutation(buildFolderCreation(folder));
  return folder;
}

function buildFolderPatch(
  id: string,
  changes: Partial<Folder>,
): OptimisticChange {
  return {type: 'patch', collection: 'folders', id, changes};
}

export function buildFolderUpdate(
  {entities}: SyncContext,
  folderId: string,
  {onNameConflict = 'rename', ...update}: UpdateFolderRequest,
): Mutation {
  if (update.name !== undefined) {
    update.name = normalizeName(update.name);
  }
  const changes = [buildFolderPatch(folderId, update)];
  const folders = entities.getEntities('folders');
  const currentFolder = entities.getEntity('folders', folderId);
  if (currentFolder) {
    const folder = {...currentFolder, ...update};
    assertFolderRules(folders, folder);
    const depth = getFolderPath(folders, folder.parentId).length + 1;
    for (const [id, level] of getSubtreeLevels(folders, folderId)) {
      changes.push(buildFolderPatch(id, {depth: depth + level}));
    }
  }
  const body = {...update, onNameConflict};
  return {
    request: {method: 'PATCH', path: `/folders/${folderId}`, body},
    changes,
  };
}

export function buildFolderDeletion(
  {entities}: SyncContext,
  folderId: string,
): Mutation {
  const subtree = getSubtreeLevels(entities.getEntities('folders'), folderId);
  const deletedAt = new Date().toISOString();
  const noteChanges = entities
    .getEntities('notes')
    .filter(note => note.folderId !== null && subtree.has(note.folderId))
    .map(note =>
      buildNotePatch(note.id, {
        folderId: null,
        deletedAt: note.deletedAt ?? deletedAt,
      }),
    );
  const folderChanges = [...subtree.keys()].map((id): OptimisticChange => ({
    type: 'remove',
    collection: 'folders',
    id,
  }));
  return {
    request: {method: 'DELETE', path: `/folders/${folderId}`},
    changes: [...noteChanges, ...folderChanges],
  };
}
