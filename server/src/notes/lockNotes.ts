import type {NoteMetadata} from '@inkleaf/model/entities';
import type {DatabaseTransaction} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';
import {createNoteNotFoundError} from '../policy/authorization';

export type LockedNote = Pick<
  NoteMetadata,
  'id' | 'spaceId' | 'version' | 'encrypted' | 'deletedAt'
>;

/** Locks the `notes` rows, in id order to prevent deadlock. Ops can still be committed. */
export async function lockNoteRows(
  transaction: DatabaseTransaction,
  noteIds: readonly string[],
): Promise<void> {
  await transaction
    .selectFrom('notes')
    .select('id')
    .where(isAnyOf('id', noteIds))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Blocks ops, snapshots and every other change until the transaction ends. Returns the notes that exist. */
export async function lockNotes(
  transaction: DatabaseTransaction,
  noteIds: readonly string[],
): Promise<LockedNote[]> {
  await lockNoteRows(transaction, noteIds);
  return transaction
    .selectFrom('noteHeads as head')
    .innerJoin('notes', 'notes.id', 'head.id')
    .select(['head.id', 'head.spaceId', 'version', 'encrypted', 'deletedAt'])
    .where(isAnyOf('head.id', noteIds))
    .forNoKeyUpdate('head')
    .execute();
}

/** Locks one note like `lockNotes`. Throws 404 when it does not exist. */
export async function lockNote(
  transaction: DatabaseTransaction,
  noteId: string,
): Promise<LockedNote> {
  const [note] = await lockNotes(transaction, [noteId]);
  if (!note) {
    throw createNoteNotFoundError();
  }
  return note;
}
