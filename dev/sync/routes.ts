import type {Folder, SyncedNote, User} from '@inkleaf/model/entities';
import {
  assertFolderRules,
  FolderRuleError,
  getFolderPath,
  getSubtreeLevels,
  getUniqueFolderName,
} from '@inkleaf/model/folderTree';
import {applyOps} from '@inkleaf/model/merge/applyOps';
import {createNoteState} from '@inkleaf/model/merge/noteState';
import {OpError} from '@inkleaf/model/merge/validation';
import type {
  CreateFolderRequest,
  CreateNoteRequest,
  ReplayNoteRequest,
  SubmitOpsRequest,
  SubmitOpsResponse,
  UpdateFolderRequest,
  UpdateNoteRequest,
} from '@inkleaf/model/protocol';
import {ApiError} from '@inkleaf/sync/errors';
import type {ApiRequest} from '@inkleaf/sync/ports';
import {createNoteMetadata} from '@inkleaf/sync/replica/noteRecord';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';
import {createApiError, type InMemoryDatabase} from './InMemoryDatabase';

interface RouteContext<Body = undefined> {
  database: InMemoryDatabase;
  user: User;
  /** The second segment of the path. */
  id: string;
  body: Body;
}

function patchNote(
  database: InMemoryDatabase,
  id: string,
  changes: Partial<SyncedNote>,
) {
  const note = {...database.getEntity('notes', id), ...changes};
  const folderId = database.findEntity('folders', note.folderId)?.id ?? null;
  return database.putEntity('notes', {...note, folderId});
}

function createNote({database, user, body}: RouteContext<CreateNoteRequest>) {
  if (!database.findEntity('notes', body.id)) {
    database.getEntity('spaces', body.spaceId);
    const state = createNoteState({blocks: [], ...body});
    const metadata = createNoteMetadata(body, state, user.id);
    database.putEntity('notes', {
      ...metadata,
      state,
      cipher: body.cipher ?? null,
    });
  }
  return patchNote(database, body.id, {});
}

function submitOps({
  database,
  user,
  id,
  body,
}: RouteContext<SubmitOpsRequest>): SubmitOpsResponse {
  if (body.epoch !== database.epoch) {
    throw createApiError(409, 'epoch_mismatch');
  }
  const note = database.getEntity('notes', id);
  if (note.encrypted) {
    throw createApiError(409, 'note_encrypted');
  }
  const createdAt = new Date().toISOString();
  const {state, appliedOps, conflictCopies} = applyOps(
    note.state,
    body.ops.map(op => ({
      ...op,
      clientId: body.clientId,
      userId: user.id,
      createdAt,
    })),
  );
  if (appliedOps.length > 0) {
    const {version, title, tags, format} = state;
    getOrInsert(database.opLogs, id, () => []).push(...appliedOps);
    database.conflictCopies.push(...conflictCopies);
    patchNote(database, id, {
      state,
      version,
      title,
      tags,
      format,
      updatedAt: createdAt,
    });
    database.emit('opsCommitted', id, {version, ops: appliedOps});
  }
  return {
    ...database.getDelta(id, body.knownVersion ?? state.version),
    conflictCount: conflictCopies.length,
    deletedAt: note.deletedAt,
  };
}

function saveFolder(
  database: InMemoryDatabase,
  {
    id,
    spaceId,
    parentId,
    name,
    sort = 0,
  }: CreateFolderRequest & Partial<Folder>,
) {
  const folders = database.listEntities('folders');
  const path = getFolderPath(folders, parentId);
  const folder = {id, spaceId, name, sort, parentId: path.at(-1)?.id ?? null};
  folder.name = getUniqueFolderName(folders, folder);
  assertFolderRules(folders, folder);
  for (const [folderId, level] of getSubtreeLevels(folders, id)) {
    database.putEntity('folders', {
      ...(folderId === id ? folder : database.getEntity('folders', folderId)),
      depth: path.length + 1 + level,
    });
  }
  return database.getEntity('folders', id);
}

function trashNote({database, id}: Pick<RouteContext, 'database' | 'id'>) {
  patchNote(database, id, {deletedAt: new Date().toISOString()});
}

function deleteFolder({database, id}: RouteContext) {
  for (const folderId of getSubtreeLevels(
    database.listEntities('folders'),
    id,
  ).keys()) {
    database.removeEntity('folders', folderId);
    database
      .listEntities('notes')
      .filter(note => note.folderId === folderId)
      .forEach(note => trashNote({database, id: note.id}));
  }
}

function purgeNotes(database: InMemoryDatabase, noteIds: string[]) {
  noteIds
    .filter(id => database.findEntity('notes', id)?.deletedAt)
    .forEach(id => database.removeEntity('notes', id));
}

const ROUTES: Record<string, (context: RouteContext<never>) => unknown> = {
  'POST /notes': createNote,
  'POST /notes/:id/ops': submitOps,
  'PATCH /notes/:id': ({database, id, body}: RouteContext<UpdateNoteRequest>) =>
    patchNote(database, id, body),
  'PUT /notes/:id/properties': ({
    database,
    id,
    body: {changedAt, isTrashed, ...changes},
  }: RouteContext<ReplayNoteRequest>) =>
    patchNote(database, id, {
      ...changes,
      deletedAt: isTrashed ? changedAt : null,
    }),
  'DELETE /notes/:id': trashNote,
  'POST /notes/:id/restore': ({database, id}) =>
    patchNote(database, id, {deletedAt: null}),
  'DELETE /trash/:id': ({database, id}) => purgeNotes(database, [id]),
  'DELETE /spaces/:id/trash': ({
    database,
    body,
  }: RouteContext<{noteIds: string[]}>) => purgeNotes(database, body.noteIds),
  'POST /folders': ({database, body}: RouteContext<CreateFolderRequest>) =>
    database.findEntity('folders', body.id) ?? saveFolder(database, body),
  'PATCH /folders/:id': ({
    database,
    id,
    body,
  }: RouteContext<UpdateFolderRequest>) =>
    saveFolder(database, {...database.getEntity('folders', id), ...body}),
  'DELETE /folders/:id': deleteFolder,
};

/** Returns the response body, or throws `ApiError`. */
export function routeRequest(
  database: InMemoryDatabase,
  user: User,
  {method, path, body}: ApiRequest,
): unknown {
  if (path.startsWith('/sync')) {
    const since = new URLSearchParams(path.split('?')[1]).get('since') ?? '';
    return {...database.getFeedPage(since), user};
  }
  const id = path.split('/')[2] ?? '';
  const route = ROUTES[`${method} ${id ? path.replace(id, ':id') : path}`];
  if (!route) {
    throw createApiError(404, 'not_found');
  }
  try {
    return route({database, user, id, body: body as never});
  } catch (error) {
    if (error instanceof OpError || error instanceof FolderRuleError) {
      throw new ApiError(error.code === 'limit_exceeded' ? 413 : 400, error);
    }
    throw error;
  }
}
