import {getStringField, type Block, type BlockFields} from './blocks';
import {isRichText, type RichText} from './richText';

export type ColumnAlignment = 'left' | 'center' | 'right';

/** A row or column. `order` is fractional, so an insertion leaves its neighbours unchanged. */
export interface TableAxisItem {
  id: string;
  order: number;
}

/**
 * The grid of a `table` block, whose fields are `row:<id>` and `column:<id>` (the order),
 * `align:<columnId>` and `cell:<rowId>:<columnId>`. The first row is the header.
 */
export interface Table {
  columns: (TableAxisItem & {alignment?: ColumnAlignment})[];
  rows: (TableAxisItem & {cells: RichText[]})[];
}

const ALIGNMENTS: readonly ColumnAlignment[] = ['left', 'center', 'right'];

function readAxis(block: Block, prefix: string): TableAxisItem[] {
  const items: TableAxisItem[] = [];
  for (const [fieldName, order] of Object.entries(block.fields)) {
    if (typeof order === 'number' && fieldName.startsWith(prefix)) {
      items.push({id: fieldName.slice(prefix.length), order});
    }
  }
  return items.sort(
    (left, right) => left.order - right.order || (left.id < right.id ? -1 : 1),
  );
}

export function isAxisField(fieldName: string): boolean {
  return fieldName.startsWith('row:') || fieldName.startsWith('column:');
}

export function getCellFieldName(rowId: string, columnId: string): string {
  return `cell:${rowId}:${columnId}`;
}

/** Returns rows × columns, without allocating the cells. */
export function countTableCells(block: Block): number {
  return readAxis(block, 'row:').length * readAxis(block, 'column:').length;
}

export function readTable(block: Block): Table {
  const columns = readAxis(block, 'column:').map(column => {
    const alignment = getStringField(block, `align:${column.id}`);
    return {
      ...column,
      alignment: ALIGNMENTS.find(value => value === alignment),
    };
  });
  const rows = readAxis(block, 'row:').map(row => ({
    ...row,
    cells: columns.map(column => {
      const value = block.fields[getCellFieldName(row.id, column.id)];
      return isRichText(value) ? value : '';
    }),
  }));
  return {columns, rows};
}

export function createTableFields({columns, rows}: Table): BlockFields {
  const fields: BlockFields = {};
  for (const column of columns) {
    fields[`column:${column.id}`] = column.order;
    if (column.alignment) {
      fields[`align:${column.id}`] = column.alignment;
    }
  }
  for (const row of rows) {
    fields[`row:${row.id}`] = row.order;
    row.cells.forEach((cell, columnIndex) => {
      const column = columns[columnIndex];
      if (column && cell.length > 0) {
        fields[getCellFieldName(row.id, column.id)] = cell;
      }
    });
  }
  return fields;
}

/** Builds a table from rows of cells, with deterministic row and column ids. */
export function createTable(
  cellRows: readonly RichText[][],
  alignments: readonly (ColumnAlignment | null | undefined)[] = [],
): Table {
  const columnCount = cellRows.reduce(
    (count, cells) => Math.max(count, cells.length),
    0,
  );
  return {
    columns: Array.from({length: columnCount}, (_, index) => ({
      id: `c${index}`,
      order: index,
      alignment: alignments[index] ?? undefined,
    })),
    rows: cellRows.map((cells, index) => ({
      id: `r${index}`,
      order: index,
      cells,
    })),
  };
}
