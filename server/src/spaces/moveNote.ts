import {sql} from 'kysely';
import type {DatabaseTransaction} from '../core/database';
import {recordRemovals} from '../feed/removals';
import type {LockedNote} from '../notes/lockNotes';

/**
 * Moves `note` to the root of another space with its shares, files and comments. Members of both
 * spaces keep their history; for the others it starts at the current version. The caller authorizes
 * the change.
 */
export async function moveNoteToSpace(
  transaction: DatabaseTransaction,
  note: LockedNote,
  spaceId: string,
): Promise<void> {
  const memberHistoryFloors = sql<Record<string, number>>`(
    SELECT coalesce(jsonb_object_agg(
      user_id, coalesce(member_history_floors -> user_id::text, to_jsonb(history_floor))), '{}')
    FROM memberships source JOIN memberships destination USING (user_id)
    WHERE source.space_id = ${note.spaceId} AND destination.space_id = ${spaceId})`;
  await transaction
    .updateTable('notes')
    .set({
      spaceId,
      folderId: null,
      historyFloor: note.version,
      memberHistoryFloors,
    })
    .where('id', '=', note.id)
    .execute();
  await transaction
    .updateTable('noteShares')
    .set({spaceId})
    .where('noteId', '=', note.id)
    .execute();
  await recordRemovals(transaction, 'notes', [
    {entityId: note.id, spaceId: note.spaceId},
  ]);
}
