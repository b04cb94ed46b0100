import type {SyncedNote} from '@inkleaf/model/entities';
import {chunk, uniqBy} from 'es-toolkit';
import type {ServerContext} from '../core/context';
import type {Database, DatabaseTransaction} from '../core/database';
import type {LoadedNote} from '../notes/loadNotes';
import {isAnyOf} from '../utils/sqlConditions';
import {groupSessions, isAfterPause} from './groupSessions';

declare module '../core/hooks' {
  interface HookEvents {
    /** Runs once for each burst of copies on a block. `blockId` is null for the title. */
    conflictCopySaved: {
      note: SyncedNote;
      blockId: string | null;
      authorId: string;
      displacedBy: string;
    };
  }
}

const ROWS_PER_STATEMENT = 1_000;

async function recordSessions(
  transaction: DatabaseTransaction,
  loadedNotes: readonly LoadedNote[],
): Promise<void> {
  const openSessions = await transaction
    .selectFrom('editSessions')
    .selectAll()
    .where(
      isAnyOf(
        'noteId',
        loadedNotes.map(({note}) => note.id),
      ),
    )
    .where('content', 'is', null)
    .execute();
  const openSessionsByNoteId = new Map(
    openSessions.map(session => [session.noteId, session]),
  );
  const sessions = loadedNotes.flatMap(loadedNote =>
    groupSessions(loadedNote, openSessionsByNoteId.get(loadedNote.note.id)),
  );
  for (const batch of chunk(sessions, ROWS_PER_STATEMENT)) {
    await transaction
      .insertInto('editSessions')
      .values(batch)
      .onConflict(conflict =>
        conflict.columns(['noteId', 'firstVersion']).doUpdateSet(({ref}) => ({
          version: ref('excluded.version'),
          endedAt: ref('excluded.endedAt'),
          authorIds: ref('excluded.authorIds'),
          clientIds: ref('excluded.clientIds'),
          clientUserIds: ref('excluded.clientUserIds'),
          content: ref('excluded.content'),
        })),
      )
      .execute();
  }
}

/** Returns the rows of the note's new conflict copies, with the users on both sides. */
async function createConflictRows(
  transaction: DatabaseTransaction,
  {note, snapshotState, tailOps, conflictCopies}: LoadedNote,
) {
  const oldestSourceVersion = conflictCopies.reduce(
    (version, copy) => Math.min(version, copy.sourceVersion),
    note.version,
  );
  const sessions = await transaction
    .selectFrom('editSessions')
    .select(['version', 'authorIds', 'clientIds', 'clientUserIds'])
    .where('noteId', '=', note.id)
    .where('version', '>=', oldestSourceVersion)
    .orderBy('version')
    .execute();
  return conflictCopies.map(
    ({sourceVersion, sourceClientId, text, value, ...copy}) => {
      const {userId: displacedBy = note.updatedBy, createdAt = note.updatedAt} =
        tailOps[copy.version - snapshotState.version - 1] ?? {};
      const session = sessions.find(({version}) => version >= sourceVersion);
      // A format conversion stamps its writes with no client.
      const authorId =
        session?.clientUserIds[session.clientIds.indexOf(sourceClientId)] ??
        session?.authorIds[0] ??
        displacedBy;
      return {
        ...copy,
        noteId: note.id,
        value: JSON.stringify(value),
        authorId,
        displacedBy,
        createdAt,
      };
    },
  );
}

export async function saveConflictCopies(
  {hooks}: ServerContext,
  transaction: DatabaseTransaction,
  note: SyncedNote,
  rows: readonly Omit<Database['conflictCopies'], 'id'>[],
): Promise<void> {
  const previousCopies = await transaction
    .selectFrom('conflictCopies')
    .select(({fn}) => ['blockId', fn.max('createdAt').as('createdAt')])
    .where('noteId', '=', note.id)
    .groupBy('blockId')
    .execute();
  const previousTimestamps = new Map(
    previousCopies.map(copy => [copy.blockId, copy.createdAt]),
  );
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    await transaction.insertInto('conflictCopies').values(batch).execute();
  }
  for (const {blockId, authorId, displacedBy, createdAt} of uniqBy(
    rows,
    row => row.blockId,
  )) {
    const previousTimestamp = previousTimestamps.get(blockId);
    if (!previousTimestamp || isAfterPause(previousTimestamp, createdAt)) {
      await hooks.runHandlers(transaction, 'conflictCopySaved', {
        note,
        blockId,
        authorId,
        displacedBy,
      });
    }
  }
}

/** Adds the ops of new snapshots to the history of their notes. */
export async function recordHistory(
  context: ServerContext,
  transaction: DatabaseTransaction,
  loadedNotes: readonly LoadedNote[],
): Promise<void> {
  await recordSessions(transaction, loadedNotes);
  for (const loadedNote of loadedNotes) {
    if (loadedNote.conflictCopies.length > 0) {
      const rows = await createConflictRows(transaction, loadedNote);
      await saveConflictCopies(context, transaction, loadedNote.note, rows);
    }
  }
}
