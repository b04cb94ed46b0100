import MarkdownIt, {
  type Env,
  type StateBlock,
  type StateInline,
  type Token,
} from 'markdown-it';
import type {Block} from '../../blocks';
import {getPlainText} from '../../richText';
import {isLiteralTag} from '../html/elements';
import {countFrontMatterLines, FOOTNOTE_DEFINITION_START} from './syntax';

/** Below markdown-it's `maxNesting` of 100, at which it discards the remaining input. */
const MAX_TOKEN_LEVEL = 64;
/** The total length of the URLs that one document's reference links may expand to. */
const REFERENCE_BUDGET = 2_000_000;
/** Differs from the marker of `~~`, so that the two never pair. */
const SINGLE_TILDE_MARKER = -1;

function getLineText(state: StateBlock, lineIndex: number): string {
  return state.src.slice(
    (state.bMarks[lineIndex] ?? 0) + (state.tShift[lineIndex] ?? 0),
    state.eMarks[lineIndex],
  );
}

function consumeLines(
  state: StateBlock,
  tokenType: string,
  startLine: number,
  endLine: number,
): true {
  const token = state.push(tokenType, '', 0);
  token.map = [startLine, endLine];
  token.content = state.getLines(startLine, endLine, state.blkIndent, false);
  state.line = endLine;
  return true;
}

function tokenizeEmbed(
  state: StateBlock,
  startLine: number,
  _endLine: number,
  isLookahead: boolean,
): boolean {
  const {embedLineIndexes} = state.env;
  return (
    embedLineIndexes instanceof Set &&
    embedLineIndexes.has(startLine) &&
    !getLineText(state, startLine).startsWith('>') &&
    (isLookahead || consumeLines(state, 'embed', startLine, startLine + 1))
  );
}

function tokenizeFrontMatter(state: StateBlock, startLine: number): boolean {
  if (startLine > 0 || !state.src.startsWith('---')) {
    return false;
  }
  const lineCount = countFrontMatterLines(state.src.split('\n'));
  return lineCount > 0 && consumeLines(state, 'front_matter', 0, lineCount);
}

function tokenizeFootnote(
  state: StateBlock,
  startLine: number,
  endLine: number,
): boolean {
  if (!FOOTNOTE_DEFINITION_START.test(getLineText(state, startLine))) {
    return false;
  }
  let lastLine = startLine;
  let nextLine = state.skipEmptyLines(lastLine + 1);
  while (
    nextLine < endLine &&
    (state.sCount[nextLine] ?? 0) > state.blkIndent
  ) {
    lastLine = nextLine;
    nextLine = state.skipEmptyLines(lastLine + 1);
  }
  return consumeLines(state, 'footnote', startLine, lastLine + 1);
}

function tokenizeOvernestedLine(state: StateBlock, startLine: number): boolean {
  if (state.level < MAX_TOKEN_LEVEL) {
    return false;
  }
  state.push('paragraph_open', 'p', 1).map = [startLine, startLine + 1];
  const inlineToken = state.push('inline', '', 0);
  inlineToken.content = getLineText(state, startLine).trimEnd();
  inlineToken.children = [];
  state.push('paragraph_close', 'p', -1);
  state.line = startLine + 1;
  return true;
}

/** GFM strikes through `~text~` as well as `~~text~~`. */
function tokenizeSingleTilde(
  state: StateInline,
  isLookahead: boolean,
): boolean {
  if (isLookahead || state.src[state.pos] !== '~') {
    return false;
  }
  const {can_open: open, can_close: close} = state.scanDelims(state.pos, true);
  state.push('text', '', 0).content = '~';
  state.delimiters.push({
    marker: SINGLE_TILDE_MARKER,
    length: 0,
    token: state.tokens.length - 1,
    end: -1,
    open,
    close,
  });
  state.pos++;
  return true;
}

function pairSingleTildes(state: StateInline): void {
  for (const scope of [state, ...state.tokens_meta]) {
    scope?.delimiters?.forEach((opener, _index, delimiters) => {
      const openToken = state.tokens[opener.token];
      const closeToken = state.tokens[delimiters[opener.end]?.token ?? -1];
      if (opener.marker === SINGLE_TILDE_MARKER && openToken && closeToken) {
        const shared = {tag: 's', content: ''};
        Object.assign(openToken, shared, {type: 's_open', nesting: 1});
        Object.assign(closeToken, shared, {type: 's_close', nesting: -1});
      }
    });
  }
}

function createParser() {
  const parser = new MarkdownIt({html: true, linkify: true, breaks: true});
  parser.normalizeLink = url => url;
  parser.normalizeLinkText = url => url;
  // The inline rule of the same name remains, and links only `scheme://` URLs.
  parser.core.ruler.disable('linkify');
  parser.block.ruler.before('table', 'embed', tokenizeEmbed, {
    alt: ['paragraph', 'reference', 'blockquote'],
  });
  parser.block.ruler.before('table', 'front_matter', tokenizeFrontMatter);
  parser.block.ruler.before('table', 'overnested', tokenizeOvernestedLine);
  parser.block.ruler.before('reference', 'footnote', tokenizeFootnote);
  parser.inline.ruler.after('strikethrough', 'tilde', tokenizeSingleTilde);
  parser.inline.ruler2.after('strikethrough', 'tilde', pairSingleTildes);
  parser.renderer.rules.front_matter = (tokens, index) =>
    `<pre>${parser.utils.escapeHtml(tokens[index]?.content ?? '')}</pre>`;
  parser.renderer.rules.footnote = (tokens, index, _options, env) =>
    `<p>${parser.renderInline(tokens[index]?.content ?? '', env)}</p>`;
  parser.renderer.rules.html_inline = (tokens, index) => {
    const tag = tokens[index]?.content ?? '';
    return isLiteralTag(tag) ? parser.utils.escapeHtml(tag) : tag;
  };
  return parser;
}

/**
 * Conversions parse with markdown-it, not with the preview's `marked`: they need each block's line
 * numbers, and linear time and bounded recursion on any input.
 */
export const markdownParser = createParser();

/** Returns block tokens whose inline content is not parsed yet. Adds link definitions to `env`. */
export function parseBlockTokens(source: string, env: Env): Token[] {
  const tokens: Token[] = [];
  markdownParser.block.parse(source, markdownParser, env, tokens);
  return tokens;
}

export function parseInlineTokens(source: string, env: Env): Token[] {
  const tokens: Token[] = [];
  env.referenceBudget ??= REFERENCE_BUDGET;
  markdownParser.inline.parse(source, markdownParser, env, tokens);
  return tokens;
}

/** Returns a parser environment with the link definitions in the `rawMarkdown` blocks. */
export function collectLinkDefinitions(blocks: readonly Block[]): Env {
  const env: Env = {};
  for (const block of blocks) {
    if (block.type === 'rawMarkdown') {
      parseBlockTokens(getPlainText(block.fields.text), env);
    }
  }
  return env;
}
