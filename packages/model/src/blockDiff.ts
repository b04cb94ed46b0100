import {dequal} from 'dequal/lite';
import {isTextBlockType, type Block, type BlockFields} from './blocks';
import {CursorList} from './merge/CursorList';
import type {BlockOp} from './ops';

/** Returns `fields` with `changes` written; a `null` change removes the field. */
export function applyFieldChanges(
  fields: Readonly<BlockFields>,
  changes: Readonly<BlockFields>,
): BlockFields {
  const changedFields = {...fields, ...changes};
  return Object.values(changes).includes(null)
    ? Object.fromEntries(
        Object.entries(changedFields).filter(([, value]) => value !== null),
      )
    : changedFields;
}

/** Returns the changes that turn `before` into `after`. */
export function diffFields(
  before: Readonly<BlockFields>,
  after: Readonly<BlockFields>,
): BlockFields {
  const changes: BlockFields = {};
  for (const fieldName of Object.keys({...before, ...after})) {
    if (!dequal(before[fieldName], after[fieldName])) {
      changes[fieldName] = after[fieldName] ?? null;
    }
  }
  return changes;
}

/** Applies ops that were written against exactly `blocks`, so nothing is rebased. */
export function applyBlockOps(
  blocks: readonly Block[],
  ops: readonly BlockOp[],
): Block[] {
  const list = new CursorList(blocks, block => block.id);
  for (const op of ops) {
    const block =
      op.type === 'insertBlock'
        ? op.block
        : list.seekItem(op.blockId) && list.removeItem();
    if (!block || op.type === 'deleteBlock') {
      continue;
    }
    if (op.type === 'updateBlock') {
      list.insertItem({
        id: block.id,
        type: op.blockType ?? block.type,
        fields: applyFieldChanges(block.fields, op.fields),
      });
    } else {
      list.seekAnchor(op.afterBlockId);
      list.insertItem(block);
    }
  }
  return list.toArray();
}

/** Returns a longest increasing subsequence of `values`, in O(n log n). */
function findIncreasingSubsequence(values: readonly number[]): Set<number> {
  const tailValues: number[] = [];
  const predecessors = new Map<number, number | undefined>();
  for (const value of values) {
    let low = 0;
    let high = tailValues.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((tailValues[middle] ?? Infinity) < value) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    predecessors.set(value, low > 0 ? tailValues[low - 1] : undefined);
    tailValues[low] = value;
  }
  const subsequence = new Set<number>();
  for (
    let value = tailValues.at(-1);
    value !== undefined;
    value = predecessors.get(value)
  ) {
    subsequence.add(value);
  }
  return subsequence;
}

function canUpdateInto(before: Block, after: Block): boolean {
  return (
    before.type === after.type ||
    (isTextBlockType(before.type) && isTextBlockType(after.type))
  );
}

/** Returns the fewest ops that turn `before` into `after`. Blocks are matched by id. */
export function diffBlocks(
  before: readonly Block[],
  after: readonly Block[],
): BlockOp[] {
  const sharedLength = Math.min(before.length, after.length);
  let prefixLength = 0;
  while (
    prefixLength < sharedLength &&
    dequal(before[prefixLength], after[prefixLength])
  ) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    dequal(before.at(-1 - suffixLength), after.at(-1 - suffixLength))
  ) {
    suffixLength++;
  }
  return diffBlockRange(
    before.slice(prefixLength, before.length - suffixLength),
    after.slice(prefixLength, after.length - suffixLength),
    after[prefixLength - 1]?.id ?? null,
  );
}

/** Like `diffBlocks`, for a range of a note that follows the block `precedingBlockId`. */
export function diffBlockRange(
  before: readonly Block[],
  after: readonly Block[],
  precedingBlockId: string | null,
): BlockOp[] {
  const ops: BlockOp[] = [];
  const afterById = new Map(after.map(block => [block.id, block]));
  const retainedById = new Map<string, {block: Block; index: number}>();
  before.forEach((block, index) => {
    const afterBlock = afterById.get(block.id);
    if (afterBlock && canUpdateInto(block, afterBlock)) {
      retainedById.set(block.id, {block, index});
    } else {
      ops.push({type: 'deleteBlock', blockId: block.id});
    }
  });
  const unmovedIndexes = findIncreasingSubsequence(
    after.flatMap(block => retainedById.get(block.id)?.index ?? []),
  );

  let afterBlockId = precedingBlockId;
  for (const block of after) {
    const {id: blockId, type} = block;
    const retained = retainedById.get(blockId);
    if (retained) {
      if (!unmovedIndexes.has(retained.index)) {
        ops.push({type: 'moveBlock', blockId, afterBlockId});
      }
      const fields =
        retained.block === block
          ? {}
          : diffFields(retained.block.fields, block.fields);
      if (type !== retained.block.type && isTextBlockType(type)) {
        ops.push({type: 'updateBlock', blockId, fields, blockType: type});
      } else if (Object.keys(fields).length > 0) {
        ops.push({type: 'updateBlock', blockId, fields});
      }
    } else {
      ops.push({type: 'insertBlock', afterBlockId, block});
    }
    afterBlockId = blockId;
  }
  return ops;
}
