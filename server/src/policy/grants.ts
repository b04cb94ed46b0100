import {sql, type Expression, type SqlBool} from 'kysely';
import type {Queryable} from '../core/database';

/** Starts a query on the memberships that grant access: those of spaces that are not deleted. */
export function selectActiveMemberships(db: Queryable) {
  return db
    .selectFrom('memberships')
    .innerJoin('spaces', 'spaces.id', 'memberships.spaceId')
    .where('spaces.deletedAt', 'is', null);
}

/** Starts a query on the shares that grant access: those in spaces that are not deleted. */
export function selectActiveShares(db: Queryable) {
  return db
    .selectFrom('noteShares')
    .innerJoin('spaces', 'spaces.id', 'noteShares.spaceId')
    .where('spaces.deletedAt', 'is', null);
}

/** The SQL condition that `userId` can read the note whose id and space are in the given columns. */
export function isNoteReadable(
  db: Queryable,
  userId: string,
  {noteIdColumn = 'notes.id', spaceIdColumn = 'notes.spaceId'} = {},
): Expression<SqlBool> {
  const spaceIds = selectActiveMemberships(db)
    .select('spaceId')
    .where('userId', '=', userId);
  const sharedNoteIds = selectActiveShares(db)
    .select('noteId')
    .where('userId', '=', userId);
  // Unlike IN (subquery), ANY(array) can use an index on each side of the OR.
  return sql`(${sql.ref(spaceIdColumn)} = ANY(ARRAY${spaceIds}) OR ${sql.ref(noteIdColumn)} = ANY(ARRAY${sharedNoteIds}))`;
}

/** Returns the ids of all users who can read `note`. */
export async function listNoteReaderIds(
  db: Queryable,
  note: {id: string; spaceId: string},
): Promise<string[]> {
  const rows = await selectActiveMemberships(db)
    .select('userId')
    .where('spaceId', '=', note.spaceId)
    .union(
      selectActiveShares(db).select('userId').where('noteId', '=', note.id),
    )
    .execute();
  return rows.map(row => row.userId);
}

/** Returns the ids of the spaces that `userId` is a member of. */
export async function listSpaceIds(
  db: Queryable,
  userId: string,
): Promise<string[]> {
  const rows = await selectActiveMemberships(db)
    .select('spaceId')
    .where('userId', '=', userId)
    .execute();
  return rows.map(row => row.spaceId);
}
