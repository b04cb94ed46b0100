import {
  isEmbedBlockType,
  isTextBlockType,
  type Block,
  type BlockFields,
  type BlockType,
} from '@inkleaf/model/blocks';
import {
  createRichText,
  getPlainText,
  getSpans,
  MARK_NAMES,
  type RichText,
  type Span,
} from '@inkleaf/model/richText';
import {
  createTable,
  createTableFields,
  readTable,
  type Table,
} from '@inkleaf/model/table';
import type {JSONContent} from '@tiptap/core';
import type {Node, Schema} from '@tiptap/pm/model';

const TABLE_FIELD_PATTERN = /^(row|column|align|cell):/;
const TYPE_FIELD_NAMES: Record<string, string> = {
  heading: 'level',
  orderedItem: 'start',
  todo: 'done',
  codeBlock: 'language',
};

/** Nodes are immutable, so an unchanged node is never converted again. */
const blocksByNode = new WeakMap<Node, Block>();

/** Returns the fields that are attributes of their own. The others travel in `otherFields`. */
export function getAttributeFieldNames(nodeName: string): string[] {
  const fieldName = TYPE_FIELD_NAMES[nodeName];
  return fieldName
    ? ['indent', 'quoteDepth', fieldName]
    : ['indent', 'quoteDepth'];
}

function createInlineJson(value: unknown): JSONContent[] {
  const content: JSONContent[] = [];
  for (const span of getSpans(value)) {
    const marks: JSONContent['marks'] = MARK_NAMES.filter(
      name => span[name],
    ).map(type => ({type}));
    if (span.link !== undefined) {
      marks.push({type: 'link', attrs: {href: span.link}});
    }
    span.text.split('\n').forEach((text, lineIndex) => {
      if (lineIndex > 0) {
        content.push({type: 'hardBreak', marks});
      }
      if (text !== '') {
        content.push({type: 'text', text, marks});
      }
    });
  }
  return content;
}

function createRowsJson(block: Block): JSONContent[] {
  // Concurrent deletions can leave a table without rows or columns.
  const table = readTable(block);
  const fallback = createTable([['']]);
  const {rows} = table.rows.length > 0 ? table : fallback;
  const {columns} = table.columns.length > 0 ? table : fallback;
  return rows.map(({id, order, cells}) => ({
    type: 'tableRow',
    attrs: {id, order},
    content: columns.map((column, columnIndex) => ({
      type: 'tableCell',
      attrs: column,
      content: [
        {type: 'cellText', content: createInlineJson(cells[columnIndex])},
      ],
    })),
  }));
}

function createContentJson(block: Block): JSONContent[] {
  if (block.type === 'table') {
    return createRowsJson(block);
  }
  if (block.type === 'code' || block.type === 'rawMarkdown') {
    const text = getPlainText(block.fields.text);
    return text === '' ? [] : [{type: 'text', text}];
  }
  return isTextBlockType(block.type) ? createInlineJson(block.fields.text) : [];
}

function isContentField(type: BlockType, fieldName: string): boolean {
  return type === 'table'
    ? TABLE_FIELD_PATTERN.test(fieldName)
    : fieldName === 'text' && isTextBlockType(type);
}

/** A node and a mark cannot share a name, so the block type `code` is the node `codeBlock`. */
export function getNodeName(type: BlockType): string {
  if (isEmbedBlockType(type)) {
    return 'embed';
  }
  return type === 'code' ? 'codeBlock' : type;
}

export function createNodeJson(block: Block): JSONContent {
  const nodeName = getNodeName(block.type);
  const attributeFieldNames = getAttributeFieldNames(nodeName);
  const attrs: BlockFields =
    nodeName === 'embed'
      ? {id: block.id, embedType: block.type}
      : {id: block.id};
  const otherFields: BlockFields = {};
  for (const [fieldName, value] of Object.entries(block.fields)) {
    if (attributeFieldNames.includes(fieldName)) {
      attrs[fieldName] = value;
    } else if (!isContentField(block.type, fieldName)) {
      otherFields[fieldName] = value;
      attrs.otherFields = otherFields;
    }
  }
  return {type: nodeName, attrs, content: createContentJson(block)};
}

export function createBlockNode(schema: Schema, block: Block): Node {
  return schema.nodeFromJSON(createNodeJson(block));
}

function readRichText(textblock: Node): RichText {
  return createRichText(
    textblock.children.map(child => {
      const span: Span = {text: child.text ?? '\n'};
      for (const mark of child.marks) {
        const markName = MARK_NAMES.find(name => name === mark.type.name);
        if (markName) {
          span[markName] = true;
        } else {
          span.link = mark.attrs.href;
        }
      }
      return span;
    }),
  );
}

/** Returns the text of a textblock, with one character for each document position. */
export function readPlainText(textblock: Node): string {
  return textblock.children.map(child => child.text ?? '\n').join('');
}

export function readTableRows(rows: readonly Node[]): Table {
  return {
    columns: (rows[0]?.children ?? []).map(({attrs}) => ({
      id: attrs.id,
      order: attrs.order,
      alignment: attrs.alignment,
    })),
    rows: rows.map(row => ({
      id: row.attrs.id,
      order: row.attrs.order,
      cells: row.children.map(cell => readRichText(cell.child(0))),
    })),
  };
}

export function getBlockType(node: Node): BlockType {
  return node.type.name === 'codeBlock'
    ? 'code'
    : (node.attrs.embedType ?? node.type.name);
}

function convertNode(node: Node): Block {
  const fields: BlockFields = {...node.attrs.otherFields};
  for (const fieldName of getAttributeFieldNames(node.type.name)) {
    if (node.attrs[fieldName] !== null) {
      fields[fieldName] = node.attrs[fieldName];
    }
  }
  if (node.isTextblock) {
    fields.text = readRichText(node);
  } else if (node.type.name === 'table') {
    Object.assign(fields, createTableFields(readTableRows(node.children)));
  }
  return {id: node.attrs.id, type: getBlockType(node), fields};
}

export function readBlock(node: Node): Block {
  let block = blocksByNode.get(node);
  if (!block) {
    block = convertNode(node);
    blocksByNode.set(node, block);
  }
  return block;
}

/**
 * Records that the children of `doc` show `blocks`. Edits are then compared with the stored blocks,
 * including those that are not in canonical form.
 */
export function cacheBlocks(doc: Node, blocks: readonly Block[]): void {
  blocks.forEach((block, index) => blocksByNode.set(doc.child(index), block));
}
