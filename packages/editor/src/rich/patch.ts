import type {Block} from '@inkleaf/model/blocks';
import {diffText} from '@inkleaf/model/diffText';
import type {Node} from '@tiptap/pm/model';
import type {EditorState, Transaction} from '@tiptap/pm/state';
import {alignSequences} from '../shared/diff';
import {
  cacheBlocks,
  createBlockNode,
  readBlock,
  readPlainText,
} from './blockMapping';
import {setAttributes} from './transforms';

const PATCH_META = 'remotePatch';

export function isPatch(transaction: Transaction): boolean {
  return transaction.getMeta(PATCH_META) === true;
}

/** Text and marks are patched separately, so a change of marks displaces no cursor or undo step. */
function patchInlineContent(
  transaction: Transaction,
  before: Node,
  after: Node,
  contentStart: number,
): void {
  const {start, beforeEnd, afterEnd} = diffText(
    readPlainText(before),
    readPlainText(after),
  );
  transaction.replace(
    contentStart + start,
    contentStart + beforeEnd,
    after.slice(start, afterEnd),
  );
  const {content} = transaction.doc.resolve(contentStart).parent;
  after.forEach((child, offset) => {
    const end = offset + child.nodeSize;
    if (!content.cut(offset, end).firstChild?.eq(child)) {
      transaction.removeMark(contentStart + offset, contentStart + end);
      child.marks.forEach(mark =>
        transaction.addMark(contentStart + offset, contentStart + end, mark),
      );
    }
  });
}

function patchNode(
  transaction: Transaction,
  before: Node,
  after: Node,
  position: number,
): void {
  if (before.eq(after)) {
    return;
  }
  if (before.type === after.type) {
    setAttributes(transaction, before, position, after.attrs);
  } else if (
    before.isTextblock &&
    before.type.spec.content === after.type.spec.content
  ) {
    transaction.setNodeMarkup(position, after.type, after.attrs);
  } else {
    transaction.replaceWith(position, position + before.nodeSize, after);
    return;
  }
  if (after.isTextblock) {
    patchInlineContent(transaction, before, after, position + 1);
  } else if (!after.isLeaf) {
    patchChildren(transaction, before, after.children, position + 1);
  }
}

/** Matches blocks, rows or cells by id. Works backwards, so earlier positions stay valid. */
function patchChildren(
  transaction: Transaction,
  parent: Node,
  afterNodes: readonly Node[],
  contentStart: number,
  movedIds?: ReadonlySet<string>,
): void {
  const segments = alignSequences(
    parent.children.map(node => node.attrs.id),
    afterNodes.map(node => node.attrs.id),
    movedIds,
  );
  let from = contentStart + parent.content.size;
  for (const {
    isMatch,
    beforeStart,
    beforeEnd,
    afterStart,
    afterEnd,
  } of segments.reverse()) {
    const to = from;
    for (let index = beforeStart; index < beforeEnd; index++) {
      from -= parent.child(index).nodeSize;
    }
    const afterNode = afterNodes[afterStart];
    if (isMatch && afterNode) {
      patchNode(transaction, parent.child(beforeStart), afterNode, from);
    } else {
      transaction.replaceWith(from, to, afterNodes.slice(afterStart, afterEnd));
    }
  }
}

/** Returns the minimal transaction that makes the document show `blocks`. */
export function createPatchTransaction(
  state: EditorState,
  blocks: readonly Block[],
  movedIds: ReadonlySet<string>,
): Transaction {
  const nodesByBlock = new Map(
    state.doc.children.map(node => [readBlock(node), node]),
  );
  const nodes = blocks.map(
    block => nodesByBlock.get(block) ?? createBlockNode(state.schema, block),
  );
  const transaction = state.tr;
  patchChildren(transaction, state.doc, nodes, 0, movedIds);
  cacheBlocks(transaction.doc, blocks);
  return transaction
    .setStoredMarks(state.storedMarks)
    .setMeta(PATCH_META, true)
    .setMeta('addToHistory', false)
    .setMeta('preventAutolink', true)
    .setMeta('preventClearDocument', true);
}
