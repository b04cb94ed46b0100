import type {Env} from 'markdown-it';
import {getStringField, isEmbedBlockType, type Block} from '../../blocks';
import {getPlainText} from '../../richText';
import {readTable} from '../../table';
import {getHeadingLevel} from '../blockContent';
import {
  getRawItemMarker,
  isListItem,
  resolveNesting,
  type Container,
  type NestedBlock,
} from '../nesting';
import {createFence} from './escape';
import {collectLinkDefinitions} from './parser';
import {EMPTY_PARAGRAPH_SOURCE, splitLines} from './syntax';
import {writeInline} from './writeInline';

export interface WrittenBlock extends NestedBlock<Block> {
  /** The blank line that precedes the block, if one is needed. */
  separatorLine: string | undefined;
  /** The quote markers and indentation that continue the block's containers. */
  linePrefix: string;
  lines: string[];
}

const ALIGNMENT_DELIMITERS = {left: ':--', center: ':-:', right: '--:'};

function writeCode(block: Block): string {
  const text = getPlainText(block.fields.text);
  const language = (getStringField(block, 'language') ?? '').replace(
    /[\r\n]/g,
    ' ',
  );
  const fence = createFence(text, language.includes('`') ? '~' : '`', 3);
  const openingLine = fence + language.replace(/^~/, ' ~');
  return [openingLine, ...(text === '' ? [] : [text]), fence].join('\n');
}

function writeTable(block: Block, env: Env): string {
  const {columns, rows} = readTable(block);
  const [headerCells = [], ...bodyRows] = rows.map(row =>
    row.cells.map(cell => writeInline(cell, 'cell', env).replace(/\|/g, '\\|')),
  );
  if (headerCells.length === 0) {
    return '';
  }
  const delimiters = columns.map(({alignment}) =>
    alignment ? ALIGNMENT_DELIMITERS[alignment] : '---',
  );
  return [headerCells, delimiters, ...bodyRows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');
}

/** Writes a block without the markers of its containers. */
function writeContent(
  {block, containers}: NestedBlock<Block>,
  env: Env,
): string {
  const {text, done} = block.fields;
  switch (block.type) {
    case 'heading':
      return `${'#'.repeat(getHeadingLevel(block))} ${writeInline(text, 'heading', env)}`;
    case 'bulletItem':
    case 'orderedItem':
      return writeInline(text, 'paragraph', env);
    case 'todo':
      return `[${done === true ? 'x' : ' '}] ${writeInline(text, 'paragraph', env)}`;
    case 'code':
      return writeCode(block);
    case 'table':
      return writeTable(block, env);
    case 'divider':
      return '---';
    case 'rawMarkdown':
      return getPlainText(text);
    default:
      return (
        writeInline(text, 'paragraph', env) ||
        (containers.length > 0 ? EMPTY_PARAGRAPH_SOURCE : '')
      );
  }
}

function getOpeningMarker(container: Container): string {
  if (container.kind === 'quote') {
    return '> ';
  }
  const {block, number, restartCount = 0} = container;
  if (!block) {
    return '* ';
  }
  // A change of delimiter is the only way to start a new list directly after another.
  return number === undefined
    ? (getRawItemMarker(block) ?? '- ')
    : `${number}${restartCount % 2 === 0 ? '.' : ')'} `;
}

function getContinuationPrefix(containers: readonly Container[]): string {
  return containers
    .map(container =>
      container.kind === 'quote'
        ? '> '
        : ' '.repeat(getOpeningMarker(container).length),
    )
    .join('');
}

function isBareMarker({type, fields}: Block): boolean {
  return (
    (type === 'bulletItem' || type === 'orderedItem') &&
    getPlainText(fields.text) === ''
  );
}

function needsSeparator(
  previous: NestedBlock<Block>,
  {block, containers, sharedCount}: NestedBlock<Block>,
): boolean {
  const isFirstChild = sharedCount === previous.containers.length;
  if (isFirstChild && isBareMarker(previous.block)) {
    // A blank line would end the empty item.
    return false;
  }
  const openedContainer = containers[sharedCount];
  if (!isListItem(previous.block) || openedContainer?.kind !== 'item') {
    return true;
  }
  // Neither an empty item nor a number other than 1 can interrupt its parent's text.
  return isFirstChild
    ? isBareMarker(block) || (openedContainer.number ?? 1) !== 1
    : previous.containers[sharedCount]?.kind === 'quote';
}

function addContainerMarkers(
  content: string,
  {block, containers, sharedCount}: NestedBlock<Block>,
): string[] {
  // The source of a raw list item includes its own marker and indentation.
  const ancestors = getRawItemMarker(block)
    ? containers.slice(0, -1)
    : containers;
  const firstPrefix =
    getContinuationPrefix(ancestors.slice(0, sharedCount)) +
    ancestors.slice(sharedCount).map(getOpeningMarker).join('');
  const prefix = getContinuationPrefix(ancestors);
  return splitLines(content).map((line, index) => {
    if (index === 0) {
      return firstPrefix + line;
    }
    return line === '' ? prefix.trimEnd() : prefix + line;
  });
}

/** Writes each rich block as lines of Markdown. */
export function writeBlocks(
  blocks: readonly Block[],
  formatEmbed: (block: Block) => string,
): WrittenBlock[] {
  const env = collectLinkDefinitions(blocks);
  return resolveNesting(blocks).map((nestedBlock, index, nestedBlocks) => {
    const {block, containers, sharedCount} = nestedBlock;
    const previous = nestedBlocks[index - 1];
    const content = isEmbedBlockType(block.type)
      ? formatEmbed(block)
      : writeContent(nestedBlock, env);
    return {
      ...nestedBlock,
      separatorLine:
        previous && needsSeparator(previous, nestedBlock)
          ? getContinuationPrefix(containers.slice(0, sharedCount)).trimEnd()
          : undefined,
      linePrefix: getContinuationPrefix(containers),
      lines: addContainerMarkers(content, nestedBlock),
    };
  });
}
