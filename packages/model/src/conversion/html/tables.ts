import {isEmbedBlockType, isTextBlockType} from '../../blocks';
import {createRichText, getSpans, type RichText} from '../../richText';
import {
  createTable,
  createTableFields,
  type ColumnAlignment,
} from '../../table';
import {clampInteger, type BlockContent} from '../blockContent';
import {resolveNesting, type NestedBlock} from '../nesting';
import {createNameSet} from './elements';
import {
  findDescendant,
  getIntegerAttribute,
  getTextContent,
  type HtmlElement,
  type HtmlNode,
} from './parseHtml';
import {getInlineStyle, isHidden} from './styles';

/** A position that a merged cell covers, other than its first, is undefined. */
type GridRow = (HtmlElement | undefined)[];

interface DataTable {
  grid: GridRow[];
  /** The caption, and any content that malformed markup leaves outside the cells. */
  outerNodes: HtmlNode[];
}

const MAX_COLUMN_SPAN = 100;
/** Bounds the grid by the size of its source, which spans and ragged rows could otherwise square. */
const MAX_POSITIONS_PER_CELL = 50;

const ROW_CONTAINERS = createNameSet('thead tbody tfoot form');
const DATA_TABLE_ELEMENTS = createNameSet('th thead caption col');
const PAGE_LAYOUT_ELEMENTS = createNameSet('h1 h2 h3 hr blockquote pre');
const ALIGNMENTS: readonly ColumnAlignment[] = ['center', 'right'];

function collectRows(table: HtmlElement): {
  rows: HtmlElement[][];
  outerNodes: HtmlNode[];
} {
  const rows: HtmlElement[][] = [];
  const outerNodes: HtmlNode[] = [];
  function visitNode(node: HtmlNode): void {
    const row = rows.at(-1);
    if (typeof node === 'string') {
      outerNodes.push(node);
    } else if (node.name === 'tr') {
      if (!isHidden(node, getInlineStyle(node))) {
        rows.push([]);
        node.children.forEach(visitNode);
      }
    } else if (ROW_CONTAINERS.has(node.name)) {
      node.children.forEach(visitNode);
    } else if (row && (node.name === 'td' || node.name === 'th')) {
      row.push(node);
    } else {
      outerNodes.push(node);
    }
  }
  table.children.forEach(visitNode);
  return {rows, outerNodes};
}

function getSpan(
  cell: HtmlElement,
  attributeName: string,
  max: number,
): number {
  return clampInteger(getIntegerAttribute(cell, attributeName) ?? 1, 1, max);
}

/** Returns undefined when the grid would have more than `maxPositionCount` positions. */
function createGrid(
  rows: readonly HtmlElement[][],
  maxPositionCount: number,
): GridRow[] | undefined {
  /** By column: the first row that no merged cell from above covers. */
  const firstFreeRows: number[] = [];
  const grid: GridRow[] = [];
  for (const [rowIndex, cells] of rows.entries()) {
    const gridRow: GridRow = [];
    for (const cell of cells) {
      while ((firstFreeRows[gridRow.length] ?? 0) > rowIndex) {
        gridRow.push(undefined);
      }
      const rowSpan = getSpan(cell, 'rowspan', rows.length);
      const columnSpan = getSpan(cell, 'colspan', MAX_COLUMN_SPAN);
      for (let offset = 0; offset < columnSpan; offset++) {
        firstFreeRows[gridRow.length] = rowIndex + rowSpan;
        gridRow.push(offset === 0 ? cell : undefined);
      }
      if (gridRow.length * rows.length > maxPositionCount) {
        return undefined;
      }
    }
    while (gridRow.length > 0 && !gridRow.at(-1)) {
      gridRow.pop();
    }
    grid.push(gridRow);
  }
  return grid;
}

function containsElement(
  element: HtmlElement,
  names: ReadonlySet<string>,
): boolean {
  return findDescendant(element, ({name}) => names.has(name)) !== undefined;
}

function hasTabularContent(
  table: HtmlElement,
  rows: readonly HtmlElement[][],
): boolean {
  if (
    getIntegerAttribute(table, 'border') ||
    containsElement(table, DATA_TABLE_ELEMENTS)
  ) {
    return true;
  }
  const filledRows = rows.filter(
    cells =>
      cells.filter(cell => getTextContent(cell).trim() !== '').length > 1,
  );
  const isRectangular =
    rows.length > 1 && rows.every(cells => cells.length === rows[0]?.length);
  return (
    filledRows.length >= (isRectangular ? 1 : 2) &&
    !containsElement(table, PAGE_LAYOUT_ELEMENTS)
  );
}

/** Returns the cells of a table of data, or undefined for a table that only lays out a page. */
export function findDataTable(table: HtmlElement): DataTable | undefined {
  const {role} = table.attributes;
  if (
    role === 'presentation' ||
    role === 'none' ||
    findDescendant(table, ({name}) => name === 'table')
  ) {
    return undefined;
  }
  const {rows, outerNodes} = collectRows(table);
  const cellCount = rows.reduce((count, cells) => count + cells.length, 0);
  const grid =
    cellCount > 1 && hasTabularContent(table, rows)
      ? createGrid(rows, cellCount * MAX_POSITIONS_PER_CELL)
      : undefined;
  return grid && {grid, outerNodes};
}

function getItemPrefix({block, containers}: NestedBlock): string {
  const container = containers.at(-1);
  if (container?.kind !== 'item' || container.block !== block) {
    return '';
  }
  if (block.type === 'todo') {
    return block.fields.done ? '☑ ' : '☐ ';
  }
  return container.number === undefined ? '• ' : `${container.number}. `;
}

/** A cell holds only text, so each of its blocks becomes a line. */
function joinCellText(contents: readonly BlockContent[]): RichText {
  const textBlocks = contents.filter(({type}) => isTextBlockType(type));
  return createRichText(
    resolveNesting(textBlocks).flatMap((nestedBlock, index) => [
      {text: (index > 0 ? '\n' : '') + getItemPrefix(nestedBlock)},
      ...getSpans(nestedBlock.block.fields.text),
    ]),
  );
}

function getAlignment(
  cell: HtmlElement | undefined,
): ColumnAlignment | undefined {
  const value =
    cell && (getInlineStyle(cell)['text-align'] ?? cell.attributes.align);
  return ALIGNMENTS.find(alignment => alignment === value);
}

/** Returns a table block, followed by the images and files from its cells. */
export function readGrid(
  grid: readonly GridRow[],
  readCell: (cell: HtmlElement) => BlockContent[],
): BlockContent[] {
  const cellContents = grid.map(row =>
    row.map(cell => (cell ? readCell(cell) : [])),
  );
  const table = createTable(
    cellContents.map(row => row.map(joinCellText)),
    grid.at(-1)?.map(getAlignment),
  );
  return [
    {type: 'table', fields: createTableFields(table)},
    ...cellContents.flat(2).filter(({type}) => isEmbedBlockType(type)),
  ];
}
