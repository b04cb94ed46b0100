import type {CommittedOp} from '@inkleaf/model/ops';
import {sql} from 'kysely';
import type {Queryable} from '../../core/database';
import {ACCESS_STAMP} from '../opLog';
import type {CommitPlan, WritableNote} from './planCommit';

declare module '../../core/bus' {
  interface BusMessages {
    /** `writerId` identifies the `OpWriter` that committed, which has informed its own process. */
    opsCommitted: {writerId: string | null; noteIds: string[]};
  }
}

/** Keeps a NOTIFY payload below PostgreSQL's limit of 8,000 bytes. */
const NOTE_IDS_PER_MESSAGE = 150;

interface WriteOptions {
  writerId: string | null;
  /** True when the plans were made under row locks, so that they cannot be stale. */
  isLocked: boolean;
}

/** Binds values without line feeds as a `text[]`, which saves the driver's escaping of each element. */
function bindLines(values: readonly (string | number)[]) {
  return sql`string_to_array(${values.join('\n')}, chr(10))`;
}

/**
 * Appends the ops of all `plans` in one statement, and returns the ids of the notes that were written.
 * Skips a note whose version or access stamp has changed, that already has a receipt for one of the
 * ops, or that another transaction has locked; the statement therefore never waits for a row.
 */
export async function writeCommits(
  db: Queryable,
  plans: readonly CommitPlan[],
  {writerId, isLocked}: WriteOptions,
): Promise<Set<string>> {
  const heads: {note: WritableNote; opCount: number; lastOp: CommittedOp}[] =
    [];
  const entries: {noteId: string; op: CommittedOp}[] = [];
  for (const {note, ops} of plans) {
    const lastOp = ops.at(-1);
    if (lastOp) {
      heads.push({note, opCount: ops.length, lastOp});
      ops.forEach(op => entries.push({noteId: note.noteId, op}));
    }
  }
  if (heads.length === 0) {
    return new Set();
  }
  const receipts = entries.filter(({op}) => op.sequence === undefined);
  const {rows} = await sql<{noteIds: string[]}>`
    WITH entry AS (
      SELECT * FROM unnest(
        ${bindLines(entries.map(({noteId}) => noteId))}::uuid[],
        ${bindLines(entries.map(({op}) => op.version))}::integer[],
        ${bindLines(entries.map(({op}) => JSON.stringify(op)))}
      ) AS entry (note_id, version, payload)
    ), receipt AS (
      SELECT * FROM unnest(
        ${receipts.map(({noteId}) => noteId)}::uuid[], ${receipts.map(({op}) => op.id)}::text[]
      ) AS receipt (note_id, op_id)
    ), matched AS (
      SELECT plan.* FROM unnest(
        ${bindLines(heads.map(({note}) => note.noteId))}::uuid[],
        ${bindLines(heads.map(({note}) => note.accessStamp))},
        ${bindLines(heads.map(({lastOp, opCount}) => lastOp.version - opCount))}::integer[],
        ${bindLines(heads.map(({lastOp}) => lastOp.version))}::integer[],
        ${bindLines(heads.map(({lastOp}) => lastOp.createdAt))}::timestamptz[],
        ${bindLines(heads.map(({lastOp}) => lastOp.userId))}::uuid[]
      ) AS plan (note_id, access_stamp, base_version, version, updated_at, updated_by)
      JOIN note_heads head ON head.id = plan.note_id
      JOIN spaces ON spaces.id = head.space_id
      WHERE head.version = plan.base_version
        AND (${isLocked} OR ${ACCESS_STAMP} = plan.access_stamp)
        AND head.id NOT IN (SELECT note_id FROM receipt JOIN note_op_receipts USING (note_id, op_id))
      FOR NO KEY UPDATE OF head SKIP LOCKED
    ), written AS (
      UPDATE note_heads
      SET version = matched.version, updated_at = matched.updated_at,
        updated_by = matched.updated_by, change_xid = DEFAULT
      FROM matched WHERE id = matched.note_id
      RETURNING matched.note_id
    ), inserted_ops AS (
      INSERT INTO note_ops (note_id, version, payload)
      SELECT note_id, version, payload FROM entry JOIN written USING (note_id)
    ), inserted_receipts AS (
      INSERT INTO note_op_receipts (note_id, op_id)
      SELECT note_id, op_id FROM receipt JOIN written USING (note_id)
    )
    SELECT json_agg(note_id) AS note_ids, publish_message('opsCommitted',
      json_build_object('writerId', ${writerId}::text, 'noteIds', json_agg(note_id)))
    FROM (SELECT note_id, row_number() OVER () / ${NOTE_IDS_PER_MESSAGE} AS message_index FROM written) numbered
    GROUP BY message_index`.execute(db);
  return new Set(rows.flatMap(row => row.noteIds));
}
