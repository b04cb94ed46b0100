import {
  foldText,
  mapFoldedRanges,
  type OffsetRange,
} from '@inkleaf/model/search/foldText';
import type {TextRange, TextRun} from '../Surface';

function findOccurrences(text: string, substring: string): OffsetRange[] {
  const ranges: OffsetRange[] = [];
  let start = text.indexOf(substring);
  while (start !== -1) {
    const end = start + substring.length;
    ranges.push({start, end});
    start = text.indexOf(substring, end);
  }
  return ranges;
}

/** Returns the non-overlapping occurrences of `query`, ignoring case and accents. */
export function findMatches(
  runs: readonly TextRun[],
  query: string,
): TextRange[] {
  const foldedQuery = foldText(query);
  const matches: TextRange[] = [];
  for (const {text, from} of foldedQuery === '' ? [] : runs) {
    const foldedRanges = findOccurrences(foldText(text), foldedQuery);
    for (const {start, end} of mapFoldedRanges(text, foldedRanges)) {
      if (from + start >= (matches.at(-1)?.to ?? 0)) {
        matches.push({from: from + start, to: from + end});
      }
    }
  }
  return matches;
}
