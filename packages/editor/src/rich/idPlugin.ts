import {createShortId} from '@inkleaf/model/ids';
import type {TableAxisItem} from '@inkleaf/model/table';
import type {Attrs, Node} from '@tiptap/pm/model';
import {Plugin, type Transaction} from '@tiptap/pm/state';
import {findChangedRange} from './documentDiff';
import {setAttributes} from './transforms';

/** Gives each row or column a unique id and an increasing order, and keeps the valid ones. */
function normalizeAxis(items: readonly Attrs[]): TableAxisItem[] {
  const usedIds = new Set<string>();
  let previous: TableAxisItem | undefined;
  return items.map((item, index) => {
    const id: string =
      item.id && !usedIds.has(item.id) ? item.id : createShortId();
    const isInOrder =
      item.order !== null &&
      (!previous ||
        item.order > previous.order ||
        (item.order === previous.order && id > previous.id));
    usedIds.add(id);
    previous = {
      id,
      order: isInOrder
        ? item.order
        : getOrderBetween(
            previous?.order,
            items[index + 1]?.order ?? undefined,
          ),
    };
    return previous;
  });
}

function getOrderBetween(
  lower: number | undefined,
  upper: number | undefined,
): number {
  if (lower === undefined) {
    return (upper ?? 1) - 1;
  }
  return upper !== undefined && upper - lower > 1e-9
    ? (lower + upper) / 2
    : lower + 1;
}

function assignTableIds(
  transaction: Transaction,
  table: Node,
  position: number,
): void {
  const rows = normalizeAxis(table.children.map(row => row.attrs));
  // A paste replaces cells, so any cell of a column may be the one that still has its id.
  const columnAttributes = table
    .child(0)
    .children.map(
      (cell, index) =>
        (
          table.children
            .find(row => row.maybeChild(index)?.attrs.id)
            ?.child(index) ?? cell
        ).attrs,
    );
  const columns = normalizeAxis(columnAttributes).map((column, index) => ({
    ...column,
    alignment: columnAttributes[index]?.alignment,
  }));
  table.forEach((row, rowOffset, rowIndex) => {
    const rowPosition = position + 1 + rowOffset;
    setAttributes(transaction, row, rowPosition, rows[rowIndex] ?? {});
    row.forEach((cell, cellOffset, columnIndex) =>
      setAttributes(
        transaction,
        cell,
        rowPosition + 1 + cellOffset,
        columns[columnIndex] ?? {},
      ),
    );
  });
}

function assignIds(transaction: Transaction, before: Node): void {
  const {doc} = transaction;
  const {startIndex, beforeNodes, afterNodes} = findChangedRange(before, doc);
  const hasSameIds = afterNodes.every(
    (node, index) => node.attrs.id === beforeNodes[index]?.attrs.id,
  );
  if (hasSameIds && afterNodes.every(node => node.type.name !== 'table')) {
    return;
  }
  const otherNodes = hasSameIds
    ? []
    : [
        ...doc.children.slice(0, startIndex),
        ...doc.children.slice(startIndex + afterNodes.length),
      ];
  const usedIds = new Set(otherNodes.map(node => node.attrs.id));
  let position = doc.resolve(0).posAtIndex(startIndex);
  for (const node of afterNodes) {
    if (node.attrs.id === null || usedIds.has(node.attrs.id)) {
      transaction.setNodeAttribute(position, 'id', createShortId());
    }
    usedIds.add(node.attrs.id);
    if (node.type.name === 'table') {
      assignTableIds(transaction, node, position);
    }
    position += node.nodeSize;
  }
}

/** Keeps the ids of blocks, table rows and table columns present and unique after any edit. */
export function createIdPlugin(): Plugin {
  return new Plugin({
    appendTransaction(_transactions, oldState, newState) {
      if (oldState.doc === newState.doc) {
        return null;
      }
      const transaction = newState.tr;
      assignIds(transaction, oldState.doc);
      return transaction.docChanged
        ? transaction.setStoredMarks(newState.storedMarks)
        : null;
    },
  });
}
