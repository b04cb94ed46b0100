import type {Env, Token} from 'markdown-it';
import {createContent, type BlockContent} from '../blockContent';
import {isListTag} from '../html/elements';
import {applyNesting, type ContainerKind} from '../nesting';
import {parseBlockTokens} from './parser';
import {
  createRawContent,
  readCode,
  readHeading,
  readListItemText,
  readParagraph,
  readTableTokens,
} from './readLeafBlocks';
import {getTrailingSpaces, removeContainerMarkers} from './syntax';

interface PositionedContent {
  content: BlockContent;
  /** The source line on which the block starts. */
  lineIndex: number;
}

function getLineRange(token: Token | undefined): [start: number, end: number] {
  return token?.map ?? [-1, -1];
}

class BlockReader {
  private readonly results: PositionedContent[] = [];
  private readonly ancestors: ContainerKind[] = [];
  /** By nesting depth: whether the last block at that depth is an ordered item. */
  private readonly orderedRuns: boolean[] = [];
  private readonly env: Env;
  private readonly tokens: Token[];
  private tokenIndex = 0;
  /** The end of the last code block, whose blank lines are not empty paragraphs. */
  private codeEndLine = 0;

  constructor(
    private readonly lines: readonly string[],
    private readonly embeds: ReadonlyMap<number, BlockContent>,
  ) {
    this.env = {embedLineIndexes: new Set(embeds.keys())};
    this.tokens = parseBlockTokens(lines.join('\n'), this.env);
  }

  readDocument(): PositionedContent[] {
    for (let token = this.peekToken(0); token; token = this.peekToken(0)) {
      const startsBlock = token.type !== 'inline' && !isListTag(token.tag);
      if (token.map && startsBlock && this.ancestors.length === 0) {
        this.addEmptyParagraphs(token.map[0]);
      }
      this.readToken(token);
      this.tokenIndex++;
    }
    this.addEmptyParagraphs(this.lines.length + 1);
    return this.results;
  }

  private peekToken(offset: number): Token | undefined {
    return this.tokens[this.tokenIndex + offset];
  }

  private addBlock(content: BlockContent, lineIndex: number): void {
    this.orderedRuns.length = this.ancestors.length;
    this.orderedRuns.push(content.type === 'orderedItem');
    this.results.push({
      content: applyNesting(content, this.ancestors),
      lineIndex,
    });
  }

  /** Opens a container that has no block of its own. */
  private openContainer(kind: ContainerKind): void {
    this.orderedRuns.length = this.ancestors.length;
    this.ancestors.push(kind);
  }

  /** In the blank lines before `nextLine`, empty paragraphs alternate with separator lines. */
  private addEmptyParagraphs(nextLine: number): void {
    let firstBlankLine = nextLine;
    while (
      firstBlankLine > this.codeEndLine &&
      /^[ \t]*$/.test(this.lines[firstBlankLine - 1] ?? '')
    ) {
      firstBlankLine--;
    }
    const firstLine = firstBlankLine === 0 ? 0 : firstBlankLine + 1;
    for (let lineIndex = firstLine; lineIndex < nextLine - 1; lineIndex += 2) {
      this.addBlock(createContent('paragraph', {text: ''}), lineIndex);
    }
  }

  private readToken(token: Token): void {
    const [startLine] = getLineRange(token);
    switch (token.type) {
      case 'blockquote_open':
        this.openContainer('quote');
        if (this.peekToken(1)?.type === 'blockquote_close') {
          this.addParagraph('', startLine);
        }
        break;
      case 'list_item_open':
        this.readListItem(token);
        break;
      case 'blockquote_close':
      case 'list_item_close':
        this.ancestors.pop();
        break;
      case 'paragraph_open':
        this.addParagraph(this.getParagraphSource(), startLine);
        break;
      default: {
        const content = this.readLeafBlock(token);
        if (content) {
          this.addBlock(content, startLine);
        }
      }
    }
  }

  private readLeafBlock(token: Token): BlockContent | undefined {
    const [startLine, endLine] = getLineRange(token);
    switch (token.type) {
      case 'heading_open':
        return readHeading(
          this.peekToken(1)?.content ?? '',
          Number(token.tag.slice(1)),
          this.env,
        );
      case 'fence':
      case 'code_block':
        this.codeEndLine = endLine;
        return readCode(token);
      case 'hr':
        return createContent('divider');
      case 'embed':
        return this.embeds.get(startLine);
      case 'table_open':
        return readTableTokens(
          this.takeTokensWhile(next => next.level > token.level),
          this.getSourceLines(startLine, endLine),
          this.env,
        );
      case 'reference_definition': {
        const others = this.takeTokensWhile(next => next.type === token.type);
        const [, lastEndLine] = getLineRange(others.at(-1) ?? token);
        return createRawContent(
          this.getSourceLines(startLine, lastEndLine).join('\n'),
        );
      }
      case 'html_block':
      case 'front_matter':
      case 'footnote':
        return createRawContent(token.content);
      default:
        return undefined;
    }
  }

  private takeTokensWhile(predicate: (token: Token) => boolean): Token[] {
    const tokens: Token[] = [];
    for (
      let next = this.peekToken(1);
      next && predicate(next);
      next = this.peekToken(1)
    ) {
      tokens.push(next);
      this.tokenIndex++;
    }
    return tokens;
  }

  private getSourceLines(startLine: number, endLine: number): string[] {
    return this.lines.slice(startLine, endLine).map(removeContainerMarkers);
  }

  /** Includes the trailing spaces that the parser trims, so that they need no escape. */
  private getParagraphSource(): string {
    const [, endLine] = getLineRange(this.peekToken(0));
    return (
      (this.peekToken(1)?.content ?? '') +
      getTrailingSpaces(this.lines[endLine - 1] ?? '')
    );
  }

  private addParagraph(source: string, startLine: number): void {
    const parts = readParagraph(source, this.env) ?? [
      {content: createRawContent(source), lineOffset: 0},
    ];
    for (const {content, lineOffset} of parts) {
      this.addBlock(content, startLine + lineOffset);
    }
  }

  /** Returns the number of an ordered item, unless the preceding blocks imply it. */
  private getItemStart(itemToken: Token): number | undefined {
    const number = Number(itemToken.info);
    const isImplied = this.orderedRuns[this.ancestors.length]
      ? this.peekToken(-1)?.type === 'list_item_close'
      : number === 1;
    return isImplied ? undefined : number;
  }

  private readListItem(itemToken: Token): void {
    const [startLine] = getLineRange(itemToken);
    const nextToken = this.peekToken(1);
    const childTag =
      getLineRange(nextToken)[0] === startLine ? nextToken?.tag : undefined;
    if (itemToken.markup === '*' && isListTag(childTag)) {
      // A placeholder for the missing parent of an indented item.
      this.openContainer('item');
      return;
    }
    const start = this.getItemStart(itemToken);
    let source = '';
    if (childTag === 'p') {
      this.tokenIndex++;
      source = this.getParagraphSource();
    }
    const {item, children} = readListItemText(
      itemToken,
      source,
      start,
      this.env,
    );
    this.addBlock(item, startLine);
    this.ancestors.push('item');
    for (const {content, lineOffset} of children) {
      this.addBlock(content, startLine + lineOffset);
    }
  }
}

/** Reads Markdown `lines` as rich blocks. `embeds` holds the block of each reference line. */
export function readBlocks(
  lines: readonly string[],
  embeds: ReadonlyMap<number, BlockContent> = new Map(),
): PositionedContent[] {
  const results = new BlockReader(lines, embeds).readDocument();
  // A reference line inside code or HTML yields no token; its block follows the enclosing one.
  const startLines = new Set(results.map(result => result.lineIndex));
  for (const [lineIndex, content] of embeds) {
    if (!startLines.has(lineIndex)) {
      results.push({content, lineIndex});
    }
  }
  return results.sort((left, right) => left.lineIndex - right.lineIndex);
}
