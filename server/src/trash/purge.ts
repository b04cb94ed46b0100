import {TRASH_RETENTION_DAYS} from '@inkleaf/model/limits';
import {sql, type Expression, type SqlBool} from 'kysely';
import {DAY_MS, getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';
import {recordRemovals} from '../feed/removals';
import {recordPurgedNotes} from '../retention/purgedNotes';

declare module '../core/hooks' {
  interface HookEvents {
    /** Runs before the rows of these notes are deleted. A handler enqueues the deletion of their blobs. */
    notesPurging: {noteIds: readonly string[]};
  }
}

const PURGE_BATCH_SIZE = 500;

/** Deletes one batch of the notes that match `condition`. Returns their number. */
export async function purgeNoteBatch(
  {hooks}: ServerContext,
  transaction: DatabaseTransaction,
  condition: Expression<SqlBool>,
  {isSpacePurged = false} = {},
): Promise<number> {
  const notes = await transaction
    .selectFrom('notes')
    .select(['id as entityId', 'spaceId'])
    .where(condition)
    .orderBy('id')
    .limit(PURGE_BATCH_SIZE)
    .forUpdate()
    .execute();
  const noteIds = notes.map(note => note.entityId);
  if (noteIds.length > 0) {
    await hooks.runHandlers(transaction, 'notesPurging', {noteIds});
    const shares = await transaction
      .deleteFrom('noteShares')
      .where(isAnyOf('noteId', noteIds))
      .returning(['noteId as entityId', 'userId'])
      .execute();
    await recordPurgedNotes(transaction, noteIds);
    await transaction
      .deleteFrom('notes')
      .where(isAnyOf('id', noteIds))
      .execute();
    // The removals of a space are deleted with it.
    await recordRemovals(
      transaction,
      'notes',
      isSpacePurged ? shares : [...notes, ...shares],
    );
  }
  return noteIds.length;
}

/** Deletes the notes that match `condition`, one transaction a batch so that locks are short. */
export async function purgeNotes(
  context: ServerContext,
  condition: Expression<SqlBool>,
): Promise<void> {
  let purgedCount;
  do {
    purgedCount = await context.db
      .transaction()
      .execute(transaction => purgeNoteBatch(context, transaction, condition));
  } while (purgedCount > 0);
}

/** Deletes the spaces that match `condition` with all their content. Access must have been revoked before. */
export async function purgeSpaces(
  context: ServerContext,
  transaction: DatabaseTransaction,
  condition: Expression<SqlBool>,
): Promise<void> {
  const spaces = await transaction
    .selectFrom('spaces')
    .select('id')
    .where(condition)
    .orderBy('id')
    .forUpdate()
    .execute();
  const spaceIds = spaces.map(space => space.id);
  let purgedCount;
  do {
    purgedCount = await purgeNoteBatch(
      context,
      transaction,
      isAnyOf('spaceId', spaceIds),
      {isSpacePurged: true},
    );
  } while (purgedCount > 0);
  await transaction
    .deleteFrom('spaces')
    .where(isAnyOf('id', spaceIds))
    .execute();
}

/** Deletes the notes and groups whose retention period has ended. */
export async function purgeExpiredTrash(context: ServerContext): Promise<void> {
  const isExpired = sql<SqlBool>`deleted_at <= ${getTimestamp(context.clock, -TRASH_RETENTION_DAYS * DAY_MS)}`;
  await purgeNotes(context, isExpired);
  await context.db
    .transaction()
    .execute(transaction => purgeSpaces(context, transaction, isExpired));
}
