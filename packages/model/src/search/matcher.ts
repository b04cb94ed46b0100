import {foldText, mapFoldedRanges, type OffsetRange} from './foldText';
import type {SearchTerm} from './query';
import {insertBreakTokens, isInsideWord, readToken} from './tokenizer';

/** True when each of `terms` is in one of `tokenTexts`. */
export function containsTerms(
  tokenTexts: readonly string[],
  terms: readonly SearchTerm[],
): boolean {
  return terms.every(({needle}) =>
    tokenTexts.some(tokenText => tokenText.includes(needle)),
  );
}

/** Returns the end of the occurrence of `term` that begins at `start`, if there is one. */
function matchTermAt(
  foldedText: string,
  start: number,
  {tokens, isPrefix}: SearchTerm,
): number | undefined {
  let end = start;
  for (const [index, expectedToken] of tokens.entries()) {
    const next = readToken(foldedText, end);
    const isMatch =
      isPrefix && index === tokens.length - 1
        ? next?.token.startsWith(expectedToken)
        : next?.token === expectedToken;
    if (!next || !isMatch) {
      return undefined;
    }
    end = next.end;
  }
  return end;
}

function findTermRanges(foldedText: string, term: SearchTerm): OffsetRange[] {
  const [firstToken = ' '] = term.tokens;
  const ranges: OffsetRange[] = [];
  let start = foldedText.indexOf(firstToken);
  while (start !== -1) {
    const end = isInsideWord(foldedText, start)
      ? undefined
      : matchTermAt(foldedText, start, term);
    if (end !== undefined) {
      ranges.push({start, end});
    }
    start = foldedText.indexOf(firstToken, end ?? start + 1);
  }
  return ranges;
}

/** Returns the ascending, disjoint ranges of `text` that match any of `terms`, in whole words. */
export function findHighlightRanges(
  text: string,
  terms: readonly SearchTerm[],
): OffsetRange[] {
  const foldedText = insertBreakTokens(foldText(text));
  const ranges = terms
    .flatMap(term => findTermRanges(foldedText, term))
    .sort((first, second) => first.start - second.start);
  const mergedRanges: OffsetRange[] = [];
  for (const range of ranges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && range.start <= previousRange.end) {
      previousRange.end = Math.max(previousRange.end, range.end);
    } else {
      mergedRanges.push(range);
    }
  }
  return mapFoldedRanges(text, mergedRanges);
}
