import {difference} from 'es-toolkit';
import {sql} from 'kysely';
import type {ServerContext} from '../../core/context';
import type {DatabaseTransaction} from '../../core/database';
import {loadNotes, type LoadedNote} from '../loadNotes';
import {lockNoteRows} from '../lockNotes';
import {RETAINED_OP_COUNT} from '../opLog';
import {loadMergedNotes, type MergedOps} from './mergedOps';

declare module '../../core/hooks' {
  interface HookEvents {
    /**
     * The hook for projections. Runs when notes are created, with empty `tailOps`, and shortly after
     * edits, with each op in `tailOps` exactly once. The `notes` rows are locked.
     */
    snapshotsWritten: {loadedNotes: readonly LoadedNote[]};
  }
}

/** Stores the newest state of each note that has unsnapshotted ops, updates its projections and compacts its log. */
export async function writeSnapshots(
  {hooks}: ServerContext,
  transaction: DatabaseTransaction,
  noteIds: readonly string[],
  mergedOpsByNoteId: ReadonlyMap<string, MergedOps> = new Map(),
): Promise<void> {
  await lockNoteRows(transaction, noteIds);
  const mergedNotes = await loadMergedNotes(transaction, mergedOpsByNoteId);
  const otherNotes = await loadNotes(
    transaction,
    difference(
      noteIds,
      mergedNotes.map(({note}) => note.id),
    ),
  );
  const loadedNotes = [...mergedNotes, ...otherNotes].filter(
    ({tailOps}) => tailOps.length > 0,
  );
  if (loadedNotes.length === 0) {
    return;
  }
  const notes = loadedNotes.map(({note}) => note);
  await transaction
    .insertInto('noteSnapshots')
    .values(
      notes.map(({id, title, state}) => ({
        noteId: id,
        title,
        state: JSON.stringify(state),
      })),
    )
    .onConflict(conflict =>
      conflict.column('noteId').doUpdateSet(({ref}) => ({
        title: ref('excluded.title'),
        state: ref('excluded.state'),
      })),
    )
    .execute();

  const snapshots = sql`unnest(
    ${notes.map(note => note.id)}::uuid[], ${notes.map(note => note.version)}::integer[],
    ${loadedNotes.map(({snapshotState}) => snapshotState.version)}::integer[]
  ) AS snapshot (id, version, previous_version)`;
  await sql`
    DELETE FROM note_ops USING ${snapshots}
    WHERE note_id = snapshot.id
      AND note_ops.version > snapshot.previous_version - ${RETAINED_OP_COUNT}
      AND note_ops.version <= snapshot.version - ${RETAINED_OP_COUNT}`.execute(
    transaction,
  );
  await hooks.runHandlers(transaction, 'snapshotsWritten', {loadedNotes});
  // Last, because ops to these notes wait from here until the commit.
  await sql`
    UPDATE note_heads SET snapshot_version = snapshot.version
    FROM ${snapshots} WHERE note_heads.id = snapshot.id`.execute(transaction);
}
