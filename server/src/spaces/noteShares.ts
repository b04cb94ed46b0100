import type {NoteShare} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import type {ExpressionOrFactory, SqlBool} from 'kysely';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {Database, DatabaseTransaction} from '../core/database';
import {recordRemovals} from '../feed/removals';
import {lockNote} from '../notes/lockNotes';
import {writeSnapshots} from '../notes/snapshot/writeSnapshots';

export const NOTE_SHARE_COLUMNS = [
  'id',
  'noteId',
  'userId',
  'role',
  'createdAt',
] as const;

export type Invitee = Pick<NoteShare, 'noteId' | 'userId'>;

/** Grants a share, with history from the current version on, or changes its role. The caller authorizes the change. */
export async function setShareRole(
  context: ServerContext,
  transaction: DatabaseTransaction,
  {noteId, userId, role}: Invitee & Pick<NoteShare, 'role'>,
): Promise<NoteShare> {
  const {spaceId, version} = await lockNote(transaction, noteId);
  // Records the removal of a file's block, so that the new reader is not sent that file.
  await writeSnapshots(context, transaction, [noteId]);
  return transaction
    .insertInto('noteShares')
    .values({
      id: createId(),
      noteId,
      spaceId,
      userId,
      role,
      historyFloor: version,
      createdAt: getTimestamp(context.clock),
    })
    .onConflict(conflict =>
      conflict.columns(['userId', 'noteId']).doUpdateSet({role}),
    )
    .returning(NOTE_SHARE_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Removes a share, if present. The caller authorizes the change. */
export async function revokeShare(
  transaction: DatabaseTransaction,
  {noteId, userId}: Invitee,
): Promise<void> {
  await lockNote(transaction, noteId);
  const share = await transaction
    .deleteFrom('noteShares')
    .where('noteId', '=', noteId)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (share) {
    await recordRemovals(transaction, 'noteShares', [
      {entityId: share.id, noteId},
    ]);
    await recordRemovals(transaction, 'notes', [{entityId: noteId, userId}]);
  }
}

/** Removes the shares that match `condition`, in note id order to prevent deadlock. */
export async function revokeShares(
  transaction: DatabaseTransaction,
  condition: ExpressionOrFactory<Database, 'noteShares', SqlBool>,
): Promise<void> {
  const shares = await transaction
    .selectFrom('noteShares')
    .select(['noteId', 'userId'])
    .where(condition)
    .orderBy('noteId')
    .execute();
  for (const share of shares) {
    await revokeShare(transaction, share);
  }
}
