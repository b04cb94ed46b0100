import type {OffsetRange} from './foldText';
import {findHighlightRanges} from './matcher';
import type {SearchTerm} from './query';
import {isInsideWord} from './tokenizer';

const LEADING_CONTEXT_LENGTH = 36;
const SNIPPET_LENGTH = 180;
const MAX_BOUNDARY_DISTANCE = 100;
const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/;

/** Returns the first offset from `offset` that splits neither a surrogate pair nor a word of ordinary length. */
export function findWordBoundary(text: string, offset: number): number {
  let boundary = Math.min(offset, text.length);
  while (
    boundary < offset + MAX_BOUNDARY_DISTANCE &&
    isInsideWord(text, boundary)
  ) {
    boundary++;
  }
  return LOW_SURROGATE_PATTERN.test(text.charAt(boundary))
    ? boundary + 1
    : boundary;
}

function findFirstMatch(
  text: string,
  terms: readonly SearchTerm[],
): OffsetRange | undefined {
  for (const term of terms) {
    const [range] = findHighlightRanges(text, [term]);
    if (range) {
      return range;
    }
  }
  return undefined;
}

/** Returns one line of `text` around the first of `terms` that it contains, or undefined without a match. */
export function buildSnippet(
  text: string,
  terms: readonly SearchTerm[],
): string | undefined {
  const match = findFirstMatch(text, terms);
  if (!match) {
    return undefined;
  }
  const start = Math.min(
    match.start,
    findWordBoundary(text, Math.max(0, match.start - LEADING_CONTEXT_LENGTH)),
  );
  const end = findWordBoundary(
    text,
    Math.max(match.end, start + SNIPPET_LENGTH),
  );
  const line = text
    .slice(start, end)
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();
  return `${start > 0 ? '…' : ''}${line}${end < text.length ? '…' : ''}`;
}
