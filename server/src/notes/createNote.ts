import type {NoteMetadata, SyncedNote} from '@inkleaf/model/entities';
import {
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
} from '@inkleaf/model/limits';
import {
  createNoteState,
  type NoteContent,
} from '@inkleaf/model/merge/noteState';
import {assertWithinLimit} from '@inkleaf/model/merge/validation';
import {getNameKey, normalizeName, truncateText} from '@inkleaf/model/names';
import type {NoteState} from '@inkleaf/model/ops';
import {uniqBy} from 'es-toolkit';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {sanitizeValue} from '../core/json';
import {lockTargetFolders} from '../folders/targetFolders';
import {
  authorizeNote,
  authorizeSpace,
  createNoteNotFoundError,
} from '../policy/authorization';
import {takePurgedVersions} from '../retention/purgedNotes';
import {getNote, loadNotes, type NoteWithBlocks} from './loadNotes';
import {translateOpErrors} from './noteErrors';

/** With `cipher` the note is encrypted, and `blocks` must be empty. */
export type NewNote = NoteContent &
  Pick<NoteMetadata, 'id' | 'spaceId' | 'folderId'> &
  Partial<
    Pick<
      SyncedNote,
      | 'createdAt'
      | 'updatedAt'
      | 'source'
      | 'sourceUrl'
      | 'pinned'
      | 'isTemplate'
      | 'journalDate'
      | 'cipher'
    >
  >;

function createInitialState(newNote: NewNote): NoteState {
  const normalizedTags = (newNote.tags ?? []).map(tag =>
    truncateText(normalizeName(tag), MAX_TAG_LENGTH),
  );
  const tags = uniqBy(
    normalizedTags.filter(tag => tag !== ''),
    getNameKey,
  );
  const title = truncateText(newNote.title, MAX_TITLE_LENGTH);
  return translateOpErrors(() => {
    assertWithinLimit('tag count', tags.length, MAX_TAG_COUNT);
    return createNoteState({...newNote, title, tags});
  });
}

/**
 * Creates up to 1,000 notes as `userId` at version 0, and returns the ids of those created: an id that
 * exists is skipped. A `folderId` that is not in the space means its root. Long titles and tags are
 * truncated. Throws 403, or 400 or 413 for invalid content.
 */
export async function createNotes(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  newNotes: readonly NewNote[],
): Promise<string[]> {
  if (newNotes.length === 0) {
    return [];
  }
  const notes = uniqBy(sanitizeValue(newNotes), note => note.id);
  for (const spaceId of new Set(notes.map(note => note.spaceId))) {
    await authorizeSpace(transaction, userId, spaceId, 'createNote');
  }
  const resolveFolderId = await lockTargetFolders(
    transaction,
    notes.map(note => note.folderId),
  );
  const now = getTimestamp(context.clock);
  const insertedRows = await transaction
    .insertInto('notes')
    .values(
      notes.map(({title, tags, format, blocks, updatedAt, ...columns}) => ({
        ...columns,
        folderId: resolveFolderId(columns),
        createdAt: columns.createdAt ?? updatedAt ?? now,
        createdBy: userId,
        encrypted: columns.cipher != null,
      })),
    )
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .execute();
  const insertedIds = new Set(insertedRows.map(row => row.id));
  const insertedNotes = notes.filter(note => insertedIds.has(note.id));
  if (insertedNotes.length === 0) {
    return [];
  }

  // An import can reuse a purged id, and a device that missed the purge ignores a lower version.
  const purgedVersions = await takePurgedVersions(transaction, [
    ...insertedIds,
  ]);
  const getInitialVersion = (id: string) => (purgedVersions.get(id) ?? -1) + 1;
  await transaction
    .insertInto('noteHeads')
    .values(
      insertedNotes.map(
        ({id, spaceId, createdAt = now, updatedAt = createdAt}) => ({
          id,
          spaceId,
          updatedAt,
          updatedBy: userId,
          version: getInitialVersion(id),
          snapshotVersion: getInitialVersion(id),
        }),
      ),
    )
    .execute();
  await transaction
    .insertInto('noteSnapshots')
    .values(
      insertedNotes.map(note => {
        const state = {
          ...createInitialState(note),
          version: getInitialVersion(note.id),
        };
        return {
          noteId: note.id,
          title: state.title,
          state: JSON.stringify(state),
        };
      }),
    )
    .execute();
  await context.hooks.runHandlers(transaction, 'snapshotsWritten', {
    loadedNotes: await loadNotes(transaction, [...insertedIds]),
  });
  return [...insertedIds];
}

/** Creates one note like `createNotes`. Repeating an id returns the existing note to a user who can read it, or 404 once it is purged. */
export async function createNote(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  newNote: NewNote,
): Promise<NoteWithBlocks> {
  const createdIds = await createNotes(context, transaction, userId, [newNote]);
  if (createdIds.length === 0) {
    await authorizeNote(transaction, userId, newNote.id, 'read');
  }
  const note = await getNote(transaction, newNote.id);
  if (createdIds.length > 0 && note.version > 0) {
    throw createNoteNotFoundError();
  }
  return note;
}
