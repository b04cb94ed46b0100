import {groupBy} from 'es-toolkit';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {loadNotes, type LoadedNote} from '../notes/loadNotes';
import {listReferencedAttachmentIds} from '../notes/projectNote';
import {isAnyOf} from '../utils/sqlConditions';

// An attachment is referenced by a block, or removed, or neither: it never had a block, and is kept.

const REFERENCED_STATE = {
  isReferenced: true,
  removedAt: null,
  removedAfterNoteVersion: null,
};

function createRemovedState({clock}: ServerContext, noteVersion: number) {
  return {
    isReferenced: false,
    removedAt: getTimestamp(clock),
    removedAfterNoteVersion: noteVersion,
  };
}

/** A device inserts the block first, and can remove it again before the upload ends. */
export async function getInitialReferenceState(
  context: ServerContext,
  transaction: DatabaseTransaction,
  {id, noteId}: {id: string; noteId: string},
) {
  const [loadedNote] = await loadNotes(transaction, [noteId]);
  if (!loadedNote || loadedNote.note.encrypted) {
    return undefined;
  }
  if ((await listReferencedAttachmentIds(context, loadedNote.note)).has(id)) {
    return REFERENCED_STATE;
  }
  const referringOp = await transaction
    .selectFrom('noteOps')
    .select('version')
    .where('noteId', '=', noteId)
    .where('payload', 'like', `%${id}%`)
    .orderBy('version', 'desc')
    .executeTakeFirst();
  return referringOp && createRemovedState(context, referringOp.version);
}

/** Records which attachments gained or lost their last block. The blocks of an encrypted note are unknown. */
export async function updateReferences(
  context: ServerContext,
  transaction: DatabaseTransaction,
  loadedNotes: readonly LoadedNote[],
): Promise<void> {
  const noteIds = loadedNotes.flatMap(({note}) =>
    note.encrypted ? [] : note.id,
  );
  const rowsByNoteId = groupBy(
    await transaction
      .selectFrom('attachments')
      .select(['id', 'noteId', 'isReferenced'])
      .where(isAnyOf('noteId', noteIds))
      .execute(),
    row => row.noteId,
  );
  for (const {note, snapshotState, tailOps} of loadedNotes) {
    const rows = rowsByNoteId[note.id];
    if (!rows) {
      continue;
    }
    const referencedIds = await listReferencedAttachmentIds(context, note);
    // Reveals a block that was both inserted and removed between two snapshots.
    const opsJson = JSON.stringify(tailOps);
    const changedRows = rows.filter(({id, isReferenced}) =>
      referencedIds.has(id)
        ? !isReferenced
        : isReferenced || opsJson.includes(id),
    );
    const removedState = createRemovedState(context, snapshotState.version);
    for (const {id} of changedRows) {
      await transaction
        .updateTable('attachments')
        .set(referencedIds.has(id) ? REFERENCED_STATE : removedState)
        .where('id', '=', id)
        .execute();
    }
    if (changedRows.length > 0) {
      await context.hooks.runHandlers(transaction, 'attachmentsChanged', {
        noteIds: [note.id],
      });
    }
  }
}
