import type {CommittedOp, NoteState} from '@inkleaf/model/ops';
import type {NoteDelta} from '@inkleaf/model/protocol';
import {sql, type Expression} from 'kysely';
import type {Queryable} from '../core/database';

/** The number of ops that compaction keeps below the snapshot, for devices that are slightly behind. */
export const RETAINED_OP_COUNT = 200;

/**
 * Changes whenever anything but an op changes the note or anyone's access to it, so access that was
 * checked under an equal stamp is still valid. Requires the tables `head` and `spaces` in the query.
 */
export const ACCESS_STAMP = sql<string>`head.revision || ':' || spaces.change_xid::text`;

/** The newest ops of a note, which end at `version`. */
export interface LogTail {
  noteId: string;
  version: number;
  accessStamp: string;
  ops: CommittedOp[];
}

/** Selects the ops of the note `head` after `afterVersion`, for `parseOps`. */
export function selectOpsJson(afterVersion: Expression<unknown>) {
  return sql<string>`(
    SELECT concat('[', string_agg(payload, ',' ORDER BY note_ops.version), ']') FROM note_ops
    WHERE note_ops.note_id = head.id AND note_ops.version > ${afterVersion}
      AND head.version > ${afterVersion})`;
}

export function parseOps(opsJson: string): CommittedOp[] {
  return JSON.parse(opsJson);
}

/** Returns the retained ops after each `afterVersion`. Omits notes that do not exist. */
export async function readLogTails(
  db: Queryable,
  positions: readonly {noteId: string; afterVersion: number}[],
): Promise<LogTail[]> {
  const noteIds = positions.map(position => position.noteId);
  const versions = positions.map(position => position.afterVersion);
  const {rows} = await sql<Omit<LogTail, 'ops'> & {opsJson: string}>`
    SELECT head.id AS note_id, head.version, ${ACCESS_STAMP} AS access_stamp,
      ${selectOpsJson(sql`known.version`)} AS ops_json
    FROM unnest(${noteIds}::uuid[], ${versions}::integer[]) AS known (id, version)
    JOIN note_heads head ON head.id = known.id
    JOIN spaces ON spaces.id = head.space_id`.execute(db);
  return rows.map(({opsJson, ...tail}) => ({...tail, ops: parseOps(opsJson)}));
}

export function includesFormatChange(ops: readonly CommittedOp[]): boolean {
  return ops.some(({op}) => op.type === 'setFormat');
}

/**
 * Returns the ops that lead from `knownVersion` to `tail.version`, or undefined when some are missing
 * or one is `setFormat`, which another release might apply differently.
 */
export function getReplayableOps(
  tail: Pick<LogTail, 'version' | 'ops'>,
  knownVersion: number,
): CommittedOp[] | undefined {
  const ops = tail.ops.filter(
    ({version}) => version > knownVersion && version <= tail.version,
  );
  return ops.length === tail.version - knownVersion &&
    !includesFormatChange(ops)
    ? ops
    : undefined;
}

interface DeltaRequest {
  noteId: string;
  state: NoteState;
  knownVersion: number | undefined;
  historyFloor: number;
  /** Ops that the caller has at hand, which can save the query. */
  recentOps: CommittedOp[];
}

/** Returns what brings a replica from `knownVersion` to `state`, without ops from before `historyFloor`. */
export async function getNoteDelta(
  db: Queryable,
  {noteId, state, knownVersion, historyFloor, recentOps}: DeltaRequest,
): Promise<NoteDelta> {
  const {version} = state;
  if (knownVersion === undefined || knownVersion < historyFloor) {
    return {version, state};
  }
  let ops = getReplayableOps({version, ops: recentOps}, knownVersion);
  if (!ops && version - knownVersion <= RETAINED_OP_COUNT + recentOps.length) {
    const [tail] = await readLogTails(db, [
      {noteId, afterVersion: knownVersion},
    ]);
    ops = tail && getReplayableOps({version, ops: tail.ops}, knownVersion);
  }
  return ops ? {version, ops} : {version, state};
}

/** Deletes the retained ops of notes that were last edited before `idleBefore`. */
export async function compactIdleLogs(
  db: Queryable,
  idleBefore: string,
): Promise<void> {
  await db
    .deleteFrom('noteOps')
    .using('noteHeads as head')
    .whereRef('head.id', '=', 'noteOps.noteId')
    .whereRef('noteOps.version', '<=', 'head.snapshotVersion')
    .where('head.updatedAt', '<', idleBefore)
    .execute();
}
