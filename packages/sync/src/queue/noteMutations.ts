import type {NoteSummary} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import {MAX_TITLE_LENGTH} from '@inkleaf/model/limits';
import {
  createNoteState,
  getBlocks,
  type NoteContent,
} from '@inkleaf/model/merge/noteState';
import {truncateText} from '@inkleaf/model/names';
import type {NoteState} from '@inkleaf/model/ops';
import type {
  CreateNoteRequest,
  UpdateNoteRequest,
} from '@inkleaf/model/protocol';
import type {SyncContext} from '../context';
import type {ApiRequest} from '../ports';
import {
  createNoteMetadata,
  getBodyKey,
  projectNoteState,
  type NoteBody,
} from '../replica/noteRecord';
import type {Mutation, NewNote, OptimisticChange} from '../types';
import {getRecoveryReason} from './RecoveredEdits';

export function isNoteCreation({request}: Mutation): boolean {
  return request.method === 'POST' && request.path === '/notes';
}

export function isMoveToSpace({changes}: Mutation): boolean {
  return changes.some(
    change => change.type === 'patch' && 'spaceId' in change.changes,
  );
}

export function buildNoteCreation(
  note: NoteSummary,
  {state, cipher}: NoteBody,
): Mutation {
  const {id, spaceId, folderId, journalDate} = note;
  const {title, format, tags} = state;
  const body: CreateNoteRequest = {
    id,
    spaceId,
    folderId,
    journalDate,
    title,
    format,
    tags,
    ...(cipher === null ? {blocks: getBlocks(state)} : {cipher}),
  };
  return {
    noteId: id,
    request: {method: 'POST', path: '/notes', body},
    changes: [{type: 'put', collection: 'notes', entity: note}],
  };
}

/** Throws `OpError` for invalid or oversized content, after saving it as a recovered edit. */
function createInitialState(
  {recoveredEdits}: SyncContext,
  content: NoteContent,
): NoteState {
  try {
    return createNoteState(content);
  } catch (error) {
    const {title, format, blocks} = content;
    const reason = getRecoveryReason(error);
    recoveredEdits.saveEdit({noteId: null, title, format, blocks, reason});
    throw error;
  }
}

export function createNote(
  context: SyncContext,
  newNote: NewNote,
): NoteSummary {
  const {id = createId(), title = '', format = 'rich', blocks = []} = newNote;
  const existingNote = context.entities.getEntity('notes', id);
  if (existingNote) {
    return existingNote;
  }
  const state = createInitialState(context, {
    title: truncateText(title, MAX_TITLE_LENGTH),
    tags: newNote.tags,
    format,
    blocks,
  });
  const userId = context.replica.feedState.user.id;
  const note = {
    ...createNoteMetadata({...newNote, id}, state, userId),
    ...projectNoteState(id, state),
  };
  const body = {state, cipher: newNote.cipher ?? null};
  context.store.writeValue(getBodyKey(id), body);
  context.queue.appendMutation(buildNoteCreation(note, body));
  return note;
}

export function buildNotePatch(
  id: string,
  changes: Partial<NoteSummary>,
): OptimisticChange {
  return {type: 'patch', collection: 'notes', id, changes};
}

function buildPatchMutation(
  noteId: string,
  request: ApiRequest,
  changes: Partial<NoteSummary>,
): Mutation {
  return {noteId, request, changes: [buildNotePatch(noteId, changes)]};
}

export function buildNoteUpdate(
  noteId: string,
  body: UpdateNoteRequest,
): Mutation {
  const path = `/notes/${noteId}`;
  return buildPatchMutation(noteId, {method: 'PATCH', path, body}, body);
}

export function buildNoteDeletion(noteId: string): Mutation {
  const path = `/notes/${noteId}`;
  const deletedAt = new Date().toISOString();
  return buildPatchMutation(noteId, {method: 'DELETE', path}, {deletedAt});
}

export function buildNoteRestoration(noteId: string): Mutation {
  const path = `/notes/${noteId}/restore`;
  return buildPatchMutation(noteId, {method: 'POST', path}, {deletedAt: null});
}

export function buildNotePurge(noteId: string): Mutation {
  return {
    noteId,
    request: {method: 'DELETE', path: `/trash/${noteId}`},
    changes: [{type: 'remove', collection: 'notes', id: noteId}],
  };
}

/** Names the notes, so that a request that is sent late skips those trashed in the meantime. */
export function buildTrashPurge(
  {entities}: SyncContext,
  spaceId: string,
): Mutation {
  const noteIds = entities
    .getEntities('notes')
    .filter(note => note.spaceId === spaceId && note.deletedAt !== null)
    .map(note => note.id);
  return {
    request: {
      method: 'DELETE',
      path: `/spaces/${spaceId}/trash`,
      body: {noteIds},
    },
    changes: noteIds.map(id => ({type: 'remove', collection: 'notes', id})),
  };
}
