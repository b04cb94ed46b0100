import type {Expression, SqlBool} from 'kysely';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';

/** Moves the notes that match `condition` to Trash. A note that is already there keeps its date. */
export async function trashNotes(
  {clock}: ServerContext,
  transaction: DatabaseTransaction,
  condition: Expression<SqlBool>,
): Promise<void> {
  const lockedIds = transaction
    .selectFrom('notes')
    .select('id')
    .where(condition)
    .orderBy('id')
    .forNoKeyUpdate();
  await transaction
    .updateTable('notes')
    .set({deletedAt: getTimestamp(clock)})
    .where('id', 'in', lockedIds)
    .where('deletedAt', 'is', null)
    .execute();
}

export async function restoreNote(
  transaction: DatabaseTransaction,
  noteId: string,
): Promise<void> {
  await transaction
    .updateTable('notes')
    .set({deletedAt: null})
    .where('id', '=', noteId)
    .execute();
}
