import type {Profile} from '@inkleaf/model/entities';
import {sql} from 'kysely';
import {selectVisiblePublicKey} from '../auth/users';
import type {DatabaseTransaction} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';
import {isChangedSince, type FeedAccess} from './scope';

/** Returns the new and changed profiles of the people who have a space or a note in common with the user. */
export async function listProfiles(
  transaction: DatabaseTransaction,
  {userId, since, spaces, sharedNotes}: FeedAccess,
): Promise<Profile[]> {
  const isNewGrant = isChangedSince(since, 'granted.grantXid');
  const {rows} = await sql<Profile>`
    SELECT DISTINCT users.id, email, display_name, ${selectVisiblePublicKey(userId)} FROM users JOIN (
      SELECT user_id, ${isNewGrant} OR ${isAnyOf('spaceId', spaces.grantedIds)} AS is_new
      FROM memberships granted WHERE ${isAnyOf('spaceId', spaces.ids)}
      UNION ALL
      SELECT user_id, ${isChangedSince(since)} OR ${isAnyOf('spaceId', spaces.grantedIds)}
        OR ${isAnyOf('noteId', sharedNotes.grantedIds)}
      FROM note_shares WHERE ${isAnyOf('spaceId', spaces.ids)} OR ${isAnyOf('noteId', sharedNotes.ids)}
      UNION ALL
      SELECT user_id, ${isNewGrant} OR ${isChangedSince(since, 'head.grantXid')}
        OR ${isAnyOf('head.id', sharedNotes.grantedIds)}
      FROM note_heads head JOIN memberships granted USING (space_id)
      WHERE ${isAnyOf('head.id', sharedNotes.ids)}
    ) contact ON contact.user_id = users.id
    WHERE is_new OR ${isChangedSince(since)}`.execute(transaction);
  return rows;
}
