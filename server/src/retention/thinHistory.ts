import {sql} from 'kysely';
import {DAY_MS, getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {lockNoteRows} from '../notes/lockNotes';
import {isAnyOf} from '../utils/sqlConditions';

/** A UTC period that ended `ageDays` ago keeps only its last version. */
const THINNING_RULES = [
  {level: 1, period: 'day', ageDays: 30},
  {level: 2, period: 'month', ageDays: 365},
] as const;
const SESSIONS_PER_TRANSACTION = 200;

type ThinningRule = (typeof THINNING_RULES)[number];

/** Merges the due sessions of some notes, and returns false when none was due. A note's creation stays apart. */
async function thinNoteBatch(
  {clock}: ServerContext,
  transaction: DatabaseTransaction,
  {level, period, ageDays}: ThinningRule,
): Promise<boolean> {
  const isDue = sql<boolean>`content IS NOT NULL AND thinning_level = ${level - 1}
    AND started_at < date_trunc(${period}, ${getTimestamp(clock, -ageDays * DAY_MS)}::timestamptz, 'UTC')`;
  const sessions = await transaction
    .selectFrom('editSessions')
    .select('noteId')
    .where(isDue)
    .limit(SESSIONS_PER_TRANSACTION)
    .execute();
  const noteIds = sessions.map(session => session.noteId);
  await lockNoteRows(transaction, noteIds);
  // The merged range keeps the conflict copies of its versions in history.
  await sql`
    WITH due AS (
      SELECT *, min(first_version) OVER (
        PARTITION BY note_id, version = 0, date_trunc(${period}, started_at, 'UTC')) AS merged_first_version
      FROM edit_sessions WHERE ${isAnyOf('noteId', noteIds)} AND ${isDue}
    ), deleted AS (
      DELETE FROM edit_sessions WHERE (note_id, first_version) IN (
        SELECT note_id, first_version FROM due WHERE first_version > merged_first_version)
    ), merged AS (
      SELECT note_id, merged_first_version, max(version) AS version, array_agg(DISTINCT author_id) AS author_ids
      FROM due, unnest(author_ids) AS author_id GROUP BY note_id, merged_first_version
    )
    UPDATE edit_sessions
    SET thinning_level = ${level}, version = due.version, ended_at = due.ended_at, content = due.content,
      author_ids = merged.author_ids, client_ids = due.client_ids, client_user_ids = due.client_user_ids
    FROM merged JOIN due USING (note_id, version)
    WHERE edit_sessions.note_id = merged.note_id AND edit_sessions.first_version = merged.merged_first_version`.execute(
    transaction,
  );
  return sessions.length > 0;
}

/** Makes the number of stored versions grow with a note's age instead of its edits. */
export async function thinHistory(
  context: ServerContext,
  abortSignal: AbortSignal,
): Promise<void> {
  for (const rule of THINNING_RULES) {
    let hasMore = true;
    while (hasMore && !abortSignal.aborted) {
      hasMore = await context.db
        .transaction()
        .execute(transaction => thinNoteBatch(context, transaction, rule));
    }
  }
}
