import type {Role} from '@inkleaf/model/entities';
import {
  canActOnNote,
  canActOnSpace,
  type NoteAction,
  type NoteRoles,
  type SpaceAction,
} from '@inkleaf/model/permissions';
import {sql} from 'kysely';
import type {Queryable} from '../core/database';
import {
  createForbiddenError,
  createNotFoundError,
  type HttpError,
} from '../core/errors';
import {selectActiveMemberships, selectActiveShares} from './grants';

interface NoteUser {
  noteId: string;
  userId: string;
}

export interface NoteAccess extends NoteUser, NoteRoles {
  spaceId: string;
  /** The oldest version that the user may see. Earlier ones can hold text deleted before the grant. */
  historyFloor: number;
}

export function createNoteNotFoundError(): HttpError {
  return createNotFoundError('This note no longer exists.');
}

/** Returns one row for each pair whose note exists, with null roles for a user without access. */
export async function listNoteAccess(
  db: Queryable,
  pairs: readonly NoteUser[],
): Promise<NoteAccess[]> {
  const noteIds = pairs.map(pair => pair.noteId);
  const userIds = pairs.map(pair => pair.userId);
  const {rows} = await sql<NoteAccess>`
    SELECT pair.note_id, pair.user_id, notes.space_id,
      membership.role AS space_role, share.role AS share_role,
      notes.created_by = pair.user_id AS is_author,
      coalesce(least(
        share.history_floor,
        CASE WHEN membership.role IS NOT NULL THEN coalesce(
          (notes.member_history_floors ->> pair.user_id::text)::integer, notes.history_floor)
        END), 0) AS history_floor
    FROM unnest(${noteIds}::uuid[], ${userIds}::uuid[]) AS pair (note_id, user_id)
    JOIN notes ON notes.id = pair.note_id
    LEFT JOIN ${selectActiveMemberships(db).selectAll('memberships')} AS membership
      ON membership.space_id = notes.space_id AND membership.user_id = pair.user_id
    LEFT JOIN ${selectActiveShares(db).selectAll('noteShares')} AS share
      ON share.note_id = notes.id AND share.user_id = pair.user_id`.execute(db);
  return rows;
}

/** Throws 404 when the note does not exist, and 403 when `access` does not allow `action`. */
export function assertNoteAction(
  access: NoteAccess | undefined,
  action: NoteAction,
): asserts access {
  if (!access) {
    throw createNoteNotFoundError();
  }
  if (!canActOnNote(access, action)) {
    throw createForbiddenError(
      canActOnNote(access, 'read')
        ? 'Your role does not allow this.'
        : 'You do not have access to this note.',
    );
  }
}

/** Returns the access of `userId` to `noteId`. Throws 403 or 404 unless it allows `action`. */
export async function authorizeNote(
  db: Queryable,
  userId: string,
  noteId: string,
  action: NoteAction,
): Promise<NoteAccess> {
  const [access] = await listNoteAccess(db, [{noteId, userId}]);
  assertNoteAction(access, action);
  return access;
}

/** Returns the role of `userId` in `spaceId`. Throws 403 unless it allows `action`. */
export async function authorizeSpace(
  db: Queryable,
  userId: string,
  spaceId: string,
  action: SpaceAction,
): Promise<Role> {
  const membership = await selectActiveMemberships(db)
    .select('role')
    .where('spaceId', '=', spaceId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!membership) {
    throw createForbiddenError('You are not a member of this space.');
  }
  if (!canActOnSpace(membership.role, action)) {
    throw createForbiddenError('Your role does not allow this.');
  }
  return membership.role;
}
