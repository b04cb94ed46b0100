import type {UpdateNoteRequest} from '@inkleaf/model/protocol';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {lockTargetFolders} from '../folders/targetFolders';
import {
  assertNoteAction,
  authorizeNote,
  authorizeSpace,
} from '../policy/authorization';
import {moveNoteToSpace} from '../spaces/moveNote';
import {lockNote} from './lockNotes';
import {writeSnapshots} from './snapshot/writeSnapshots';

declare module '../core/hooks' {
  interface HookEvents {
    /** `actorId` moved the note to the space `spaceId`. */
    noteMoved: {noteId: string; spaceId: string; actorId: string};
  }
}

/** Moves, pins or marks a note as `userId`. A `folderId` that is not in the space means its root. */
export async function updateNote(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  noteId: string,
  request: UpdateNoteRequest,
): Promise<void> {
  const {folderId, pinned, isTemplate} = request;
  const resolveFolderId = await lockTargetFolders(transaction, [
    folderId ?? null,
  ]);
  const note = await lockNote(transaction, noteId);
  const access = await authorizeNote(transaction, userId, noteId, 'move');
  const spaceId = request.spaceId ?? note.spaceId;
  if (spaceId !== note.spaceId) {
    assertNoteAction(access, 'moveOut');
    await authorizeSpace(transaction, userId, spaceId, 'createNote');
    // Records the removal of a file's block, so that new readers are not sent that file.
    await writeSnapshots(context, transaction, [noteId]);
    await moveNoteToSpace(transaction, note, spaceId);
    await context.hooks.runHandlers(transaction, 'noteMoved', {
      noteId,
      spaceId,
      actorId: userId,
    });
  }
  const changes = {
    folderId: folderId && resolveFolderId({spaceId, folderId}),
    pinned,
    isTemplate,
  };
  if (Object.values(changes).some(value => value !== undefined)) {
    await transaction
      .updateTable('notes')
      .set(changes)
      .where('id', '=', noteId)
      .execute();
  }
}
