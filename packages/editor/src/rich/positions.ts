import type {TextPosition} from '@inkleaf/model/protocol';
import {getCellFieldName} from '@inkleaf/model/table';
import {minMax} from '@tiptap/core';
import type {Node, ResolvedPos} from '@tiptap/pm/model';
import type {PositionedNode} from './transforms';

/** Finds a block, row or cell. `contentStart` is the position of the first child of `parent`. */
export function findChildById(
  parent: Node,
  id: string | undefined,
  contentStart = 0,
): PositionedNode | undefined {
  let position = contentStart;
  for (const node of parent.children) {
    if (node.attrs.id === id) {
      return {node, position};
    }
    position += node.nodeSize;
  }
  return undefined;
}

/** Returns the block that contains or follows the position, or the last block. */
export function getBlockNodeAt($position: ResolvedPos): Node {
  const {doc} = $position;
  return doc.child(Math.min($position.index(0), doc.childCount - 1));
}

export function getTextPosition($position: ResolvedPos): TextPosition {
  const {parent, parentOffset} = $position;
  const textPosition = {
    blockId: getBlockNodeAt($position).attrs.id,
    offset: parent.isTextblock ? parentOffset : 0,
  };
  return parent.type.name === 'cellText'
    ? {
        ...textPosition,
        fieldName: getCellFieldName(
          $position.node(2).attrs.id,
          $position.node(3).attrs.id,
        ),
      }
    : textPosition;
}

function findCellText(
  table: PositionedNode,
  fieldName: string,
): PositionedNode | undefined {
  const [, rowId, columnId] = fieldName.split(':');
  const row = findChildById(table.node, rowId, table.position + 1);
  const cell = row && findChildById(row.node, columnId, row.position + 1);
  return cell && {node: cell.node.child(0), position: cell.position + 1};
}

/** Returns a position in the text, or the position before a block that has none. */
export function resolveTextPosition(
  doc: Node,
  {blockId, fieldName = 'text', offset}: TextPosition,
): ResolvedPos | undefined {
  const block = findChildById(doc, blockId);
  if (!block) {
    return undefined;
  }
  const {node, position} =
    (block.node.type.name === 'table' && findCellText(block, fieldName)) ||
    block;
  return doc.resolve(
    node.isTextblock
      ? position + 1 + minMax(offset, 0, node.content.size)
      : position,
  );
}
