import type {Env, Token} from 'markdown-it';
import {isRichText, type RichText} from '../../richText';
import {
  createTable,
  createTableFields,
  type ColumnAlignment,
} from '../../table';
import {
  createContent,
  createImageContent,
  type BlockContent,
} from '../blockContent';
import {parseInlineTokens} from './parser';
import {
  getAttribute,
  getTokenText,
  hasInlineTitle,
  isLineBreak,
  readInline,
  readInlineTokens,
} from './readInline';
import {EMPTY_PARAGRAPH_SOURCE, hasEscapesInMath, TASK_MARKER} from './syntax';

interface ParagraphPart {
  content: BlockContent;
  /** Relative to the paragraph's first line. */
  lineOffset: number;
}

const ALIGNMENTS_BY_STYLE: Record<string, ColumnAlignment> = {
  'text-align:left': 'left',
  'text-align:center': 'center',
  'text-align:right': 'right',
};

export function createRawContent(source: string): BlockContent {
  return createContent('rawMarkdown', {text: source.trim()});
}

function getLoneImage(tokens: readonly Token[]): Token | undefined {
  const [token] = tokens;
  return token?.type === 'image' &&
    !hasInlineTitle(token) &&
    tokens.every(other => other === token || isWhitespace(other))
    ? token
    : undefined;
}

function isWhitespace(token: Token): boolean {
  return token.type === 'text' && token.content.trim() === '';
}

/** Splits inline tokens at the line breaks before and after each line that is a single image. */
function splitAroundImages(
  tokens: readonly Token[],
): {tokens: Token[]; lineOffset: number}[] {
  const lineEnds = tokens.flatMap((token, index) =>
    isLineBreak(token) ? index : [],
  );
  const ranges: {
    start: number;
    end: number;
    lineOffset: number;
    isImage: boolean;
  }[] = [];
  let start = 0;
  [...lineEnds, tokens.length].forEach((end, lineOffset) => {
    const isImage = getLoneImage(tokens.slice(start, end)) !== undefined;
    const previousRange = ranges.at(-1);
    if (previousRange && !previousRange.isImage && !isImage) {
      previousRange.end = end;
    } else {
      ranges.push({start, end, lineOffset, isImage});
    }
    start = end + 1;
  });
  return ranges.map(range => ({
    tokens: tokens.slice(range.start, range.end),
    lineOffset: range.lineOffset,
  }));
}

function readParagraphPart(tokens: readonly Token[]): BlockContent | undefined {
  const image = getLoneImage(tokens);
  if (image) {
    return createImageContent(
      getAttribute(image, 'src'),
      getTokenText([image]),
    );
  }
  const text = readInlineTokens(tokens);
  return text === undefined ? undefined : createContent('paragraph', {text});
}

/** Returns the text and image blocks of a paragraph, or undefined when it has no rich form. */
export function readParagraph(
  source: string,
  env: Env,
): ParagraphPart[] | undefined {
  if (hasEscapesInMath(source)) {
    return undefined;
  }
  const inlineTokens =
    source === EMPTY_PARAGRAPH_SOURCE ? [] : parseInlineTokens(source, env);
  const parts: ParagraphPart[] = [];
  for (const {tokens, lineOffset} of splitAroundImages(inlineTokens)) {
    const content = readParagraphPart(tokens);
    if (!content) {
      return undefined;
    }
    parts.push({content, lineOffset});
  }
  return parts;
}

/** Reads a list item from its first paragraph. Image lines in `source` become its children. */
export function readListItemText(
  {info: number, markup}: Token,
  source: string,
  start: number | undefined,
  env: Env,
): {item: BlockContent; children: ParagraphPart[]} {
  const [taskMarker = '', taskState] = TASK_MARKER.exec(source) ?? [];
  const parts = readParagraph(source.slice(taskMarker.length), env);
  if (!parts) {
    const marker = number === '' ? '- ' : `${number}${markup} `;
    const lineStart = `\n${' '.repeat(marker.length)}`;
    return {
      item: createRawContent(marker + source.replace(/\n/g, lineStart)),
      children: [],
    };
  }
  const hasText = parts[0]?.content.type === 'paragraph';
  const text = hasText ? parts.shift()?.content.fields.text : '';
  if (taskState) {
    const done = taskState === ' ' ? undefined : true;
    return {item: createContent('todo', {text, done}), children: parts};
  }
  const item =
    number === ''
      ? createContent('bulletItem', {text})
      : createContent('orderedItem', {text, start});
  return {item, children: parts};
}

export function readHeading(
  source: string,
  level: number,
  env: Env,
): BlockContent {
  const text = readInline(source, env);
  return text === undefined
    ? createRawContent(`${'#'.repeat(level)} ${source.replace(/\n/g, ' ')}`)
    : createContent('heading', {text, level});
}

export function readCode(token: Token): BlockContent {
  return createContent('code', {
    text: token.content.replace(/\n$/, ''),
    language: token.info.trim() || undefined,
  });
}

function countCells(rowSource: string): number {
  return rowSource
    .trim()
    .replace(/\\\|/g, ' ')
    .replace(/^\||\|$/g, '')
    .split('|').length;
}

/** Reads a table from its tokens and the source lines that they cover. */
export function readTableTokens(
  tokens: readonly Token[],
  rowSources: readonly string[],
  env: Env,
): BlockContent {
  const rows: (RichText | undefined)[][] = [];
  const alignments: (ColumnAlignment | undefined)[] = [];
  for (const token of tokens) {
    if (token.type === 'tr_open') {
      rows.push([]);
    } else if (token.type === 'th_open') {
      alignments.push(ALIGNMENTS_BY_STYLE[getAttribute(token, 'style')]);
    } else if (token.type === 'inline') {
      rows.at(-1)?.push(readInline(token.content, env));
    }
  }
  // GFM ignores the cells beyond the header's, so only the source holds their text.
  const hasExcessCells = rowSources.some(
    row => countCells(row) > alignments.length,
  );
  return !hasExcessCells && rows.every(cells => cells.every(isRichText))
    ? {type: 'table', fields: createTableFields(createTable(rows, alignments))}
    : createRawContent(rowSources.join('\n'));
}
