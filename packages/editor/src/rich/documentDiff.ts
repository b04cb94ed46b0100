import {diffBlockRange} from '@inkleaf/model/blockDiff';
import type {BlockOp} from '@inkleaf/model/ops';
import type {Node} from '@tiptap/pm/model';
import {readBlock} from './blockMapping';

interface ChangedRange {
  startIndex: number;
  beforeNodes: readonly Node[];
  afterNodes: readonly Node[];
}

/** Returns the blocks in which two documents differ. Unchanged nodes are compared by reference only. */
export function findChangedRange(
  {children: before}: Node,
  {children: after}: Node,
): ChangedRange {
  let beforeEnd = before.length;
  let afterEnd = after.length;
  let startIndex = 0;
  while (startIndex < beforeEnd && before[startIndex] === after[startIndex]) {
    startIndex++;
  }
  while (
    Math.min(beforeEnd, afterEnd) > startIndex &&
    before[beforeEnd - 1] === after[afterEnd - 1]
  ) {
    beforeEnd--;
    afterEnd--;
  }
  return {
    startIndex,
    beforeNodes: before.slice(startIndex, beforeEnd),
    afterNodes: after.slice(startIndex, afterEnd),
  };
}

export function diffDocuments(before: Node, after: Node): BlockOp[] {
  const {startIndex, beforeNodes, afterNodes} = findChangedRange(before, after);
  return diffBlockRange(
    beforeNodes.map(readBlock),
    afterNodes.map(readBlock),
    after.children[startIndex - 1]?.attrs.id ?? null,
  );
}
