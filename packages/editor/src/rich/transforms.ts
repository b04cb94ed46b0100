import type {TextBlockType} from '@inkleaf/model/blocks';
import {getNodeType} from '@tiptap/core';
import {Fragment, type Attrs, type Node} from '@tiptap/pm/model';
import {
  TextSelection,
  type Selection,
  type Transaction,
} from '@tiptap/pm/state';
import {getNodeName} from './blockMapping';

export interface PositionedNode {
  node: Node;
  position: number;
}

export function isListItem(node: Node): boolean {
  return ['bulletItem', 'orderedItem', 'todo'].includes(node.type.name);
}

export function getNestingAttributes({attrs}: Node): Attrs {
  return {indent: attrs.indent, quoteDepth: attrs.quoteDepth};
}

export function getSelectedBlocks({
  $from,
  from,
  to,
}: Selection): PositionedNode[] {
  const blocks: PositionedNode[] = [];
  $from.doc.nodesBetween(from, to, (node, position) => {
    // A selection that ends at the start of a block does not include that block.
    if (blocks.length === 0 || node.isLeaf || position + 1 < to) {
      blocks.push({node, position});
    }
    return false;
  });
  return blocks;
}

/** Sets only the attributes that differ, each in a step that maps no position. */
export function setAttributes(
  transaction: Transaction,
  node: Node,
  position: number,
  attributes: Attrs,
): void {
  for (const [name, value] of Object.entries(attributes)) {
    if (node.attrs[name] !== value) {
      transaction.setNodeAttribute(position, name, value);
    }
  }
}

/** The block keeps its id and the attributes that the new type has. */
export function setBlockType(
  transaction: Transaction,
  position: number,
  blockType: TextBlockType,
  attributes: Attrs = {},
): void {
  const nodeType = getNodeType(
    getNodeName(blockType),
    transaction.doc.type.schema,
  );
  transaction.setBlockType(position + 1, position + 1, nodeType, node => ({
    ...node.attrs,
    ...attributes,
  }));
}

/** Inserts an empty paragraph at `position` and puts the cursor in it. */
export function insertParagraph(
  transaction: Transaction,
  position: number,
): Transaction {
  transaction.insert(position, transaction.doc.type.schema.node('paragraph'));
  return transaction.setSelection(
    TextSelection.create(transaction.doc, position + 1),
  );
}

/** Returns the range between blocks that stands for the cursor, splitting its block if needed. */
function openBlockRange(transaction: Transaction): [from: number, to: number] {
  const {$to} = transaction.selection;
  const {parent, parentOffset, depth, pos} = $to;
  if (depth === 0) {
    return [pos, pos];
  }
  if (depth === 1 && parent.content.size === 0) {
    return [$to.before(), $to.after()];
  }
  if (depth > 1 || parentOffset === parent.content.size) {
    return [$to.after(1), $to.after(1)];
  }
  if (parentOffset === 0) {
    return [$to.before(), $to.before()];
  }
  const attrs = {...parent.attrs, id: null, otherFields: null, start: null};
  transaction.split(pos, 1, [{type: parent.type, attrs}]);
  return [pos + 1, pos + 1];
}

/** Inserts whole blocks at the cursor, puts the cursor after them and returns their position. */
export function insertBlockNodes(
  transaction: Transaction,
  nodes: readonly Node[],
): number {
  const [from, to] = openBlockRange(transaction);
  const content = Fragment.from(nodes);
  const end = from + content.size;
  transaction.replaceWith(from, to, content);
  if (content.lastChild?.isTextblock) {
    transaction.setSelection(TextSelection.create(transaction.doc, end - 1));
  } else if (transaction.doc.nodeAt(end)?.isTextblock) {
    transaction.setSelection(TextSelection.create(transaction.doc, end + 1));
  } else {
    insertParagraph(transaction, end);
  }
  return from;
}
