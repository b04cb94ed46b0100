import {createShortId, scopeClientId} from '@inkleaf/model/ids';
import type {EditBase, LocalOp, Op} from '@inkleaf/model/ops';
import {dequal} from 'dequal/lite';

/** Gives the ops of one editor instance its `clientId` and increasing sequence numbers. */
export class OpAuthor {
  readonly clientId: string;
  private lastSequence = 0;

  constructor(userId: string) {
    this.clientId = scopeClientId(userId, createShortId());
  }

  createLocalOp(noteId: string, op: Op, base: EditBase): LocalOp {
    const {[this.clientId]: _ownSequence, ...observedSequences} =
      base.observedSequences ?? {};
    return {
      id: createShortId(),
      noteId,
      clientId: this.clientId,
      sequence: ++this.lastSequence,
      op: (op.type === 'group' && op.ops.length === 1 && op.ops[0]) || op,
      baseVersion: base.baseVersion,
      baseFormat: base.baseFormat,
      epoch: base.epoch,
      displacedWrites: base.displacedWrites,
      ...(Object.keys(observedSequences).length > 0 && {observedSequences}),
      createdAt: new Date().toISOString(),
    };
  }
}

function overwritesOp(op: Op, previousOp: Op): boolean {
  if (op.type === 'updateBlock' && previousOp.type === 'updateBlock') {
    return (
      op.blockId === previousOp.blockId &&
      previousOp.blockType === undefined &&
      // Removing a row or a node also removes its cells or its label.
      Object.entries(previousOp.fields).every(
        ([fieldName, value]) => value !== null && fieldName in op.fields,
      )
    );
  }
  return op.type === 'setTitle' && previousOp.type === 'setTitle';
}

/**
 * True when `localOp` has the same result with or without `previousOp` before it. The queue can
 * then drop `previousOp`, whether or not some tab has already sent it.
 */
export function supersedesOp(localOp: LocalOp, previousOp: LocalOp): boolean {
  return (
    localOp.clientId === previousOp.clientId &&
    localOp.baseVersion === previousOp.baseVersion &&
    localOp.baseFormat === previousOp.baseFormat &&
    localOp.epoch === previousOp.epoch &&
    dequal(localOp.observedSequences, previousOp.observedSequences) &&
    dequal(localOp.displacedWrites, previousOp.displacedWrites) &&
    overwritesOp(localOp.op, previousOp.op)
  );
}
