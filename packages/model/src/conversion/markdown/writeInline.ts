import {dequal} from 'dequal/lite';
import type {Env} from 'markdown-it';
import {
  createRichText,
  getSpans,
  MARK_NAMES,
  type MarkName,
  type Span,
} from '../../richText';
import {MARK_ELEMENTS} from '../html/elements';
import {
  createFence,
  encodeCharacter,
  escapeBlockSyntax,
  escapeHtmlTags,
  escapeInlineSyntax,
  formatDestination,
} from './escape';
import {readInline} from './readInline';

/** Where the text stands. Only a paragraph can continue on another source line. */
type InlineContext = 'paragraph' | 'heading' | 'cell';

interface Notation {
  escapeText(text: string): string;
  /** A mark without a delimiter is written as an HTML element. */
  delimiters: Partial<Record<MarkName, string>>;
  /** Writes a link whose text is its URL. */
  formatAutolink?(url: string): string;
}

type WrapperName = MarkName | 'link';

/** Code is not a wrapper: a code span cannot contain other syntax, so it is always innermost. */
const WRAPPER_NAMES: readonly WrapperName[] = [
  ...MARK_NAMES.filter(name => name !== 'code'),
  'link',
];
const DELIMITERS = {bold: '**', italic: '*', strike: '~~', code: '`'};

/** Most readable first. The first one that parses back to the same spans is used. */
const PREFERRED_NOTATIONS: readonly Notation[] = [
  {
    escapeText: escapeHtmlTags,
    delimiters: DELIMITERS,
    formatAutolink: url => url,
  },
  {
    escapeText: escapeInlineSyntax,
    delimiters: DELIMITERS,
    formatAutolink: url => `<${url}>`,
  },
];

/** HTML elements are exempt from CommonMark's rules on where a delimiter can open and close. */
const UNAMBIGUOUS_NOTATION: Notation = {
  escapeText: escapeInlineSyntax,
  delimiters: {},
};

function splitEdgeWhitespace(span: Span): Span[] {
  const {text} = span;
  const startIndex = text.length - text.trimStart().length;
  const endIndex = Math.max(startIndex, text.trimEnd().length);
  return [
    text.slice(0, startIndex),
    text.slice(startIndex, endIndex),
    text.slice(endIndex),
  ].flatMap(part => (part === '' ? [] : {...span, text: part}));
}

function removeLeadingEmphasis(spans: readonly Span[]): void {
  spans.forEach((span, index) => {
    if (span.code || span.text.trim() !== '') {
      return;
    }
    if (!spans[index - 1]?.bold) {
      delete span.bold;
    }
    if (!spans[index - 1]?.italic) {
      delete span.italic;
    }
  });
}

/** `**word **` is not emphasis, and a bold or italic space looks like any other. */
function trimEmphasis(spans: readonly Span[]): Span[] {
  const parts = spans.flatMap(splitEdgeWhitespace);
  removeLeadingEmphasis(parts);
  removeLeadingEmphasis([...parts].reverse());
  return parts;
}

function formatCodeSpan(text: string): string {
  const fence = createFence(text, '`', 1);
  const isPadded =
    text.startsWith(' ') && text.endsWith(' ') && /[^ ]/.test(text);
  const padding = isPadded || /^`|`$/.test(text) ? ' ' : '';
  return fence + padding + text + padding + fence;
}

/** Finds the wrapper of `spans[startIndex]` that covers the most spans. */
function findLongestRun(
  spans: readonly Span[],
  startIndex: number,
  wrapperNames: readonly WrapperName[],
): {wrapperName?: WrapperName; endIndex: number} {
  let longestRun: ReturnType<typeof findLongestRun> | undefined;
  for (const wrapperName of wrapperNames) {
    const value = spans[startIndex]?.[wrapperName];
    let endIndex = startIndex;
    while (value !== undefined && spans[endIndex]?.[wrapperName] === value) {
      endIndex++;
    }
    if (endIndex > (longestRun?.endIndex ?? startIndex)) {
      longestRun = {wrapperName, endIndex};
    }
  }
  return longestRun ?? {endIndex: startIndex + 1};
}

function wrapSource(
  source: string,
  wrapperName: WrapperName,
  {link = '', text}: Span,
  notation: Notation,
): string {
  if (wrapperName === 'link') {
    const isAutolink =
      text === link &&
      link.includes('://') &&
      source === notation.escapeText(link);
    return isAutolink && notation.formatAutolink
      ? notation.formatAutolink(link)
      : `[${source}](${formatDestination(link)})`;
  }
  const delimiter = notation.delimiters[wrapperName];
  const elementName = MARK_ELEMENTS[wrapperName];
  return delimiter
    ? delimiter + source + delimiter
    : `<${elementName}>${source}</${elementName}>`;
}

function writeSpanText({text, code}: Span, notation: Notation): string {
  if (!code) {
    return notation.escapeText(text);
  }
  return notation.delimiters.code
    ? formatCodeSpan(text)
    : `<code>${notation.escapeText(text)}</code>`;
}

function writeSpans(
  spans: readonly Span[],
  wrapperNames: readonly WrapperName[],
  notation: Notation,
): string {
  let source = '';
  let index = 0;
  for (let span = spans[0]; span; span = spans[index]) {
    const {wrapperName, endIndex} = findLongestRun(spans, index, wrapperNames);
    if (wrapperName) {
      const innerSource = writeSpans(
        spans.slice(index, endIndex),
        wrapperNames.filter(name => name !== wrapperName),
        notation,
      );
      source += wrapSource(innerSource, wrapperName, span, notation);
    } else {
      source += writeSpanText(span, notation);
    }
    index = endIndex;
  }
  return source;
}

/** The first line is never a lone tag, such as `<br>` or `<u>`, which would open an HTML block. */
function writeParagraphLines(source: string): string {
  if (source.trim() === '') {
    return source.replace(/[^\S\v]/g, encodeCharacter);
  }
  const lines = source
    .replace(/^(<\w+>)\n/, '$1<br>')
    .replace(/^\n+|\n{2,}|\n(?=[ \t]*$)/g, breaks =>
      '<br>'.repeat(breaks.length),
    )
    .replace(
      /(^|\n)([^\S\n\v])/g,
      (_, start, space) => start + encodeCharacter(space),
    )
    .replace(/[^\S\n\v](?=\n)/g, encodeCharacter);
  return escapeBlockSyntax(lines).replace(/\n/g, '  \n');
}

/** Protects the line breaks and the whitespace that the block syntax of `context` would consume. */
function fitToContext(inlineSource: string, context: InlineContext): string {
  const source = inlineSource.replace(/\r/g, encodeCharacter);
  if (context === 'paragraph') {
    return writeParagraphLines(source);
  }
  const line = source
    .replace(/\n/g, '<br>')
    .replace(/^[^\S\v]|[^\S\v]$/g, encodeCharacter);
  return context === 'heading' ? line.replace(/(^|\s)(#+)$/, '$1\\$2') : line;
}

/** Writes a rich text value as inline Markdown. `env` holds the note's link definitions. */
export function writeInline(
  value: unknown,
  context: InlineContext,
  env: Env,
): string {
  const richText = createRichText(trimEmphasis(getSpans(value)));
  const writeInNotation = (notation: Notation) =>
    fitToContext(
      writeSpans(getSpans(richText), WRAPPER_NAMES, notation),
      context,
    );
  for (const notation of PREFERRED_NOTATIONS) {
    const source = writeInNotation(notation);
    if (dequal(readInline(source, {references: env.references}), richText)) {
      return source;
    }
  }
  return writeInNotation(UNAMBIGUOUS_NOTATION);
}
