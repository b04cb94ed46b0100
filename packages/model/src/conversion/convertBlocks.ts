import {dequal} from 'dequal/lite';
import {
  isEmbedBlockType,
  type Block,
  type BlockFields,
  type NoteFormat,
} from '../blocks';
import {createTableFields, readTable} from '../table';
import {createContent, hasSourceLines, type BlockContent} from './blockContent';
import {formatEmbedReference} from './embedReference';
import {readBlocks} from './markdown/readBlocks';
import {removeByteOrderMark, splitLines} from './markdown/syntax';
import {writeBlocks, type WrittenBlock} from './markdown/writeBlocks';
import {isListItem} from './nesting';
import {getSourceLine} from './sourceBlocks';

/** The fields that Markdown expresses. A block's first line carries all others. */
const SYNTAX_FIELD_NAME =
  /^(?:(?:text|level|start|done|language|indent|quoteDepth|url|alt)$|cell:|align:)/;
const TABLE_FIELD_NAME = /^(?:row|column|cell|align):/;
const LINE_ONLY_FIELD_NAME = /^(?:text$|row:|column:)/;

function omitFields(
  fields: Readonly<BlockFields>,
  namePattern: RegExp,
): BlockFields {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([fieldName]) => !namePattern.test(fieldName),
    ),
  );
}

/** Returns a generator of unused ids. Suffixes replace each other, so ids do not grow. */
function createIdGenerator(
  blocks: readonly Block[],
): (baseId: string) => string {
  const usedIds = new Set(blocks.map(block => block.id));
  const lastSuffixes = new Map<string, number>();
  return baseId => {
    const rootId = baseId.replace(/\.\d+$/, '');
    let suffix = (lastSuffixes.get(rootId) ?? 0) + 1;
    while (usedIds.has(`${rootId}.${suffix}`)) {
      suffix++;
    }
    lastSuffixes.set(rootId, suffix);
    return `${rootId}.${suffix}`;
  };
}

function replaceContent(block: Block, content: BlockContent): Block {
  return dequal(block.fields, content.fields)
    ? block
    : {id: block.id, ...content};
}

function createFirstLine({
  block,
  containers,
  linePrefix,
  lines,
}: WrittenBlock): Block {
  const {indent, quoteDepth, ...embedFields} = block.fields;
  const isExternalImage =
    block.type === 'image' && 'url' in embedFields && !embedFields.attachmentId;
  if (isEmbedBlockType(block.type) && !isExternalImage) {
    return replaceContent(
      block,
      createContent(block.type, {
        ...embedFields,
        linePrefix: linePrefix || undefined,
      }),
    );
  }
  // Markdown cannot indent a block that has no list item above it.
  const itemCount = containers.filter(({kind}) => kind === 'item').length;
  return {
    id: block.id,
    ...createContent('sourceLine', {
      text: lines[0],
      ...omitFields(block.fields, SYNTAX_FIELD_NAME),
      indent:
        typeof indent === 'number' && indent > itemCount ? indent : undefined,
    }),
  };
}

function convertToMarkdown(blocks: readonly Block[]): Block[] {
  const generateId = createIdGenerator(blocks);
  const sourceBlocks: Block[] = [];
  const addLine = (text: string) =>
    sourceBlocks.push({
      id: generateId(sourceBlocks.at(-1)?.id ?? ''),
      type: 'sourceLine',
      fields: {text},
    });
  for (const writtenBlock of writeBlocks(blocks, formatEmbedReference)) {
    if (writtenBlock.separatorLine !== undefined) {
      addLine(writtenBlock.separatorLine);
    }
    sourceBlocks.push(createFirstLine(writtenBlock));
    writtenBlock.lines.slice(1).forEach(addLine);
  }
  return sourceBlocks;
}

/** Gives a table of unchanged size its former row and column ids, which queued ops refer to. */
function restoreTableIds(
  block: Block,
  firstLine: Block,
): Readonly<BlockFields> {
  const {rows, columns} = readTable(block);
  const previousTable = readTable(firstLine);
  if (
    previousTable.rows.length !== rows.length ||
    previousTable.columns.length !== columns.length
  ) {
    return block.fields;
  }
  const tableFields = createTableFields({
    columns: previousTable.columns.map((column, index) => ({
      ...column,
      alignment: columns[index]?.alignment,
    })),
    rows: previousTable.rows.map((row, index) => ({
      ...row,
      cells: rows[index]?.cells ?? [],
    })),
  });
  return {...omitFields(block.fields, TABLE_FIELD_NAME), ...tableFields};
}

function restoreCarriedFields(block: Block, firstLine: Block): Block {
  const {indent, ...carriedFields} = omitFields(
    firstLine.fields,
    LINE_ONLY_FIELD_NAME,
  );
  return {
    ...block,
    fields: {
      ...carriedFields,
      ...(block.type === 'table'
        ? restoreTableIds(block, firstLine)
        : block.fields),
      ...(indent && !isListItem(block) ? {indent} : {}),
    },
  };
}

function convertToRich(blocks: readonly Block[]): Block[] {
  const lines: string[] = [];
  const blocksByLine = new Map<number, Block>();
  const embeds = new Map<number, BlockContent>();
  for (const block of blocks) {
    blocksByLine.set(lines.length, block);
    if (isEmbedBlockType(block.type)) {
      embeds.set(
        lines.length,
        createContent(block.type, {...block.fields, linePrefix: undefined}),
      );
    }
    const source = getSourceLine(block).replace(/\r$/, '');
    for (const line of splitLines(source)) {
      lines.push(lines.length === 0 ? removeByteOrderMark(line) : line);
    }
  }

  const generateId = createIdGenerator(blocks);
  let baseId = blocks[0]?.id ?? '';
  return readBlocks(lines, embeds).map(({content, lineIndex}) => {
    const firstLine = blocksByLine.get(lineIndex);
    if (!firstLine) {
      return {id: generateId(baseId), ...content};
    }
    // When several blocks start on one line, the first takes its id.
    blocksByLine.delete(lineIndex);
    baseId = firstLine.id;
    return embeds.has(lineIndex)
      ? replaceContent(firstLine, content)
      : restoreCarriedFields({id: firstLine.id, ...content}, firstLine);
  });
}

/**
 * Converts the blocks of a note to `targetFormat`. Deterministic, so every replica gets the same
 * result. A block and its first line share their id and the fields that Markdown cannot express.
 */
export function convertBlocks(
  blocks: readonly Block[],
  targetFormat: NoteFormat,
): Block[] {
  if (targetFormat === 'markdown') {
    return hasSourceLines(blocks) ? [...blocks] : convertToMarkdown(blocks);
  }
  const isMarkdown = blocks.every(
    ({type}) => type === 'sourceLine' || isEmbedBlockType(type),
  );
  return isMarkdown ? convertToRich(blocks) : [...blocks];
}
