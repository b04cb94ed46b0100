import {sql} from 'kysely';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {SNAPSHOT_IDLE_DELAY_MS} from '../notes/snapshot/SnapshotScheduler';
import {isNoteReadable} from '../policy/grants';
import {runPreparedQuery} from './runPreparedQuery';

export interface StaleNote {
  noteId: string;
  /** Changes with each change to what is indexed of the note. */
  contentKey: string;
  sizeBytes: number;
}

/** The notes must be locked. */
export async function markNotesStale(
  transaction: DatabaseTransaction,
  noteIds: readonly string[],
): Promise<void> {
  await sql`
    INSERT INTO search_states (note_id) SELECT DISTINCT unnest(${noteIds}::uuid[])
    ON CONFLICT (note_id) DO UPDATE SET revision = search_states.revision + 1`.execute(
    transaction,
  );
}

/** Returns the outdated notes that `userId` can read, newest first, including those whose edits have no snapshot yet. */
export async function listReadableStaleIds(
  context: ServerContext,
  userId: string,
  limit: number,
): Promise<string[]> {
  const rows = await runPreparedQuery(
    context,
    sql<{id: string}>`
    SELECT id FROM (
      SELECT id, space_id, updated_at FROM note_heads
      WHERE id = ANY(ARRAY(SELECT note_id FROM search_states WHERE is_stale))
      UNION
      SELECT id, space_id, updated_at FROM note_heads
      WHERE needs_snapshot AND version > (SELECT indexed_version FROM search_states WHERE note_id = id)
    ) notes
    WHERE ${isNoteReadable(context.db, userId)}
    ORDER BY updated_at DESC LIMIT ${sql.lit(limit)}`,
  );
  return rows.map(row => row.id);
}

/** Returns outdated notes that nobody is editing. */
export async function listIdleStaleIds(
  {db, clock}: ServerContext,
  limit: number,
): Promise<string[]> {
  const idleSince = getTimestamp(clock, -SNAPSHOT_IDLE_DELAY_MS);
  const rows = await db
    .selectFrom('searchStates')
    .innerJoin('noteHeads', 'id', 'noteId')
    .select('id')
    .where('isStale', '=', true)
    .where('needsSnapshot', '=', false)
    // A note that is being edited also needs no snapshot for a moment after each one.
    .where(eb => eb('updatedAt', '<=', idleSince).or('version', '=', 0))
    .limit(limit)
    .execute();
  return rows.map(row => row.id);
}

export async function describeStaleNotes(
  db: Queryable,
  noteIds: readonly string[],
): Promise<StaleNote[]> {
  if (noteIds.length === 0) {
    return [];
  }
  const {rows} = await sql<StaleNote>`
    SELECT note_id, concat_ws(':', note_id, search_states.revision, version) AS content_key,
      octet_length(state) + (
        SELECT coalesce(sum(pg_column_size(page_texts)), 0)
        FROM attachments JOIN attachment_texts ON attachment_id = attachments.id
        WHERE attachments.note_id = note_heads.id) AS size_bytes
    FROM search_states JOIN note_snapshots USING (note_id) JOIN note_heads ON id = note_id
    WHERE note_id = ANY(${noteIds}::uuid[])`.execute(db);
  return rows;
}
