import type {Note, SyncedNote} from '@inkleaf/model/entities';
import {applyOps} from '@inkleaf/model/merge/applyOps';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import type {CommittedOp, ConflictCopy, NoteState} from '@inkleaf/model/ops';
import {sql} from 'kysely';
import type {Queryable} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';
import {createNoteNotFoundError} from '../policy/authorization';
import {ACCESS_STAMP, parseOps, selectOpsJson} from './opLog';

export type NoteWithBlocks = Omit<Note, 'body' | 'bodyText'>;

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

/** Starts a query for everything about the notes but their content. */
export function selectNotes(db: Queryable, noteIds: readonly string[]) {
  return db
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
      'propertiesChangedAt',
      'encrypted',
      'cipher',
      ACCESS_STAMP.as('accessStamp'),
      sql<string>`(SELECT epoch FROM sync_epoch)`.as('epoch'),
    ])
    .where(isAnyOf('head.id', noteIds));
}

export function attachState(
  metadata: Omit<SyncedNote, keyof NoteState | 'state'>,
  state: NoteState,
): SyncedNote {
  const {title, format, tags, version} = state;
  return {...metadata, title, format, tags, version, state};
}

/** Loads the notes that exist, most recently updated first. Does not check access. */
export async function loadNotes(
  db: Queryable,
  noteIds: readonly string[],
): Promise<LoadedNote[]> {
  if (noteIds.length === 0) {
    return [];
  }
  const rows = await selectNotes(db, noteIds)
    .select([
      'state as stateJson',
      selectOpsJson(sql`head.snapshot_version`).as('opsJson'),
    ])
    .orderBy('updatedAt', 'desc')
    .execute();

  return rows.map(({stateJson, opsJson, accessStamp, epoch, ...metadata}) => {
    const snapshotState: NoteState = JSON.parse(stateJson);
    const tailOps = parseOps(opsJson);
    const {state, conflictCopies} = applyOps(snapshotState, tailOps);
    const note = attachState(metadata, state);
    return {note, snapshotState, tailOps, conflictCopies, accessStamp, epoch};
  });
}

/** Returns the note at its newest version. Throws 404; does not check access. */
export async function getNote(
  db: Queryable,
  noteId: string,
): Promise<NoteWithBlocks> {
  const [loadedNote] = await loadNotes(db, [noteId]);
  if (!loadedNote) {
    throw createNoteNotFoundError();
  }
  return {...loadedNote.note, blocks: getBlocks(loadedNote.note.state)};
}
