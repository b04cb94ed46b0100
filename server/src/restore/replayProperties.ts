import type {
  ReplayFolderRequest,
  ReplayNoteRequest,
} from '@inkleaf/model/protocol';
import {sql} from 'kysely';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {lockEnclosingTree, updateFolder} from '../folders/folders';
import {lockTargetFolders} from '../folders/targetFolders';
import {lockNote} from '../notes/lockNotes';
import {updateNote} from '../notes/updateNote';
import {authorizeNote} from '../policy/authorization';
import {restoreNote, trashNotes} from '../trash/trashNotes';
import {isAnyOf} from '../utils/sqlConditions';

interface Target {
  userId: string;
  id: string;
}

/** Keeps the original time, so that the newest copy wins in whichever order devices reconnect. */
async function replayIfNewer(
  transaction: DatabaseTransaction,
  tableName: 'notes' | 'folders',
  {id, changedAt}: {id: string; changedAt: string},
  applyChanges: () => Promise<unknown>,
): Promise<void> {
  const newerRow = await transaction
    .selectFrom(tableName)
    .select('id')
    .where('id', '=', id)
    .where('propertiesChangedAt', '>=', changedAt)
    .executeTakeFirst();
  if (!newerRow) {
    await applyChanges();
    await transaction
      .updateTable(tableName)
      .set({propertiesChangedAt: sql<string>`least(${changedAt}, now())`})
      .where('id', '=', id)
      .execute();
  }
}

export async function replayNoteProperties(
  context: ServerContext,
  transaction: DatabaseTransaction,
  {userId, id}: Target,
  {changedAt, isTrashed, ...changes}: ReplayNoteRequest,
): Promise<void> {
  // Keeps the lock order of `updateNote`.
  await lockTargetFolders(transaction, [changes.folderId]);
  await lockNote(transaction, id);
  await authorizeNote(transaction, userId, id, isTrashed ? 'trash' : 'restore');
  await replayIfNewer(transaction, 'notes', {id, changedAt}, async () => {
    await updateNote(context, transaction, userId, id, changes);
    await (isTrashed
      ? trashNotes(context, transaction, isAnyOf('id', [id]))
      : restoreNote(transaction, id));
  });
}

export async function replayFolderProperties(
  transaction: DatabaseTransaction,
  {userId, id}: Target,
  {changedAt, ...changes}: ReplayFolderRequest,
): Promise<void> {
  await lockEnclosingTree(transaction, userId, id);
  await replayIfNewer(transaction, 'folders', {id, changedAt}, () =>
    updateFolder(transaction, userId, id, {
      ...changes,
      onNameConflict: 'rename',
    }),
  );
}
