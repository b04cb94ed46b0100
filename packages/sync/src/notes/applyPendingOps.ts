import {MAX_DISPLACED_WRITE_COUNT} from '@inkleaf/model/limits';
import {applyOps, type ApplyResult} from '@inkleaf/model/merge/applyOps';
import {OpError} from '@inkleaf/model/merge/validation';
import type {ClientOp, NoteState, WriteId} from '@inkleaf/model/ops';

/** Skips the ops that remote changes have made invalid. They stay queued until the server refuses them. */
export function applyPendingOps(
  state: NoteState,
  ops: readonly ClientOp[],
): ApplyResult<ClientOp> {
  try {
    return applyOps(state, ops);
  } catch (error) {
    if (!(error instanceof OpError)) {
      throw error;
    }
  }
  const result: ApplyResult<ClientOp> = {
    state,
    appliedOps: [],
    conflictCopies: [],
  };
  for (const op of ops.length > 1 ? ops : []) {
    const opResult = applyPendingOps(result.state, [op]);
    result.state = opResult.state;
    result.appliedOps.push(...opResult.appliedOps);
    opResult.conflictCopies.forEach(copy => result.conflictCopies.push(copy));
  }
  return result;
}

/**
 * Returns the pending writes whose text another one displaced. Two tabs can send concurrent writes in
 * either order, so a later op must not count the hidden text as seen.
 */
export function getDisplacedWrites({
  appliedOps,
  conflictCopies,
}: ApplyResult<ClientOp>): WriteId[] | undefined {
  const versions = new Set(conflictCopies.map(copy => copy.sourceVersion));
  const writes = appliedOps
    .filter(op => versions.has(op.version))
    .slice(-MAX_DISPLACED_WRITE_COUNT)
    .map(({clientId, sequence = 0}) => ({clientId, sequence}));
  return writes.length > 0 ? writes : undefined;
}
