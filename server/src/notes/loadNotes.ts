import type {Note, SyncedNote} from '@inkleaf/model/entities';
import {applyOps} from '@inkleaf/model/merge/applyOps';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import type {CommittedOp, ConflictCopy, NoteState} from '@inkleaf/model/ops';
import {getBody, getBodyText} from '@inkleaf/model/projections';
import {sql} from 'kysely';
import type {Queryable} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';
import {createNoteNotFoundError} from '../policy/authorization';
import {ACCESS_STAMP, parseOps, selectOpsJson} from './opLog';

export interface LoadedNote {
  /** The note at its newest version: `tailOps` applied to `snapshotState`. */
  note: SyncedNote;
  snapshotState: NoteState;
  tailOps: CommittedOp[];
  /** The text that `tailOps` displaced. */
  conflictCopies: ConflictCopy[];
  accessStamp: string;
  epoch: string;
}

/** Loads the notes that exist, most recently updated first. Does not check access. */
export async function loadNotes(
  db: Queryable,
  noteIds: readonly string[],
): Promise<LoadedNote[]> {
  if (noteIds.length === 0) {
    return [];
  }
  const rows = await db
    .selectFrom('noteHeads as head')
    .innerJoin('notes', 'notes.id', 'head.id')
    .innerJoin('noteSnapshots', 'noteSnapshots.noteId', 'head.id')
    .innerJoin('spaces', 'spaces.id', 'head.spaceId')
    .select([
      'notes.id',
      'notes.spaceId',
      'folderId',
      'notes.createdAt',
      'createdBy',
      'updatedAt',
      'updatedBy',
      'notes.deletedAt',
      'publicLink',
      'source',
      'sourceUrl',
      'pinned',
      'isTemplate',
      'journalDate',
      'encrypted',
      'cipher',
      'state as stateJson',
      selectOpsJson(sql`head.snapshot_version`).as('opsJson'),
      ACCESS_STAMP.as('accessStamp'),
      sql<string>`(SELECT epoch FROM sync_epoch)`.as('epoch'),
    ])
    .where(isAnyOf('head.id', noteIds))
    .orderBy('updatedAt', 'desc')
    .execute();

  return rows.map(({stateJson, opsJson, accessStamp, epoch, ...metadata}) => {
    const snapshotState: NoteState = JSON.parse(stateJson);
    const tailOps = parseOps(opsJson);
    const {state, conflictCopies} = applyOps(snapshotState, tailOps);
    const {title, format, tags, version} = state;
    const note = {...metadata, title, format, tags, version, state};
    return {note, snapshotState, tailOps, conflictCopies, accessStamp, epoch};
  });
}

/** Returns the note at its newest version with its projections. Throws 404; does not check access. */
export async function getNote(db: Queryable, noteId: string): Promise<Note> {
  const [loadedNote] = await loadNotes(db, [noteId]);
  if (!loadedNote) {
    throw createNoteNotFoundError();
  }
  return addProjections(loadedNote.note);
}

export function addProjections(note: SyncedNote): Note {
  const blocks = getBlocks(note.state);
  return {
    ...note,
    blocks,
    body: note.encrypted ? '' : getBody(note.format, blocks),
    bodyText: getBodyText(blocks),
  };
}
