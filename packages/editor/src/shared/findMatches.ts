import type {TextRange, TextRun} from '../Surface';

const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '\u00a0': ' ',
};
/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. */
const ACCENT_PATTERN = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]/g;
const CLUSTER_PATTERN = /[^](?:\p{M}|[\u1160-\u11ff])*/gu;
const NON_ASCII_PATTERN = /\P{ASCII}/u;

function foldCluster(cluster: string): string {
  const letter = cluster
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .normalize('NFC');
  return LETTER_FOLDS[letter] ?? letter;
}

/** `sourceRanges[i]` is the range of `text` behind code unit `i`; absent when they correspond one to one. */
function foldText(text: string): {
  foldedText: string;
  sourceRanges?: TextRange[];
} {
  if (!NON_ASCII_PATTERN.test(text)) {
    return {foldedText: text.toLowerCase()};
  }
  let foldedText = '';
  const sourceRanges: TextRange[] = [];
  for (const {0: cluster, index} of text.matchAll(CLUSTER_PATTERN)) {
    foldedText += foldCluster(cluster);
    while (sourceRanges.length < foldedText.length) {
      sourceRanges.push({from: index, to: index + cluster.length});
    }
  }
  return {foldedText, sourceRanges};
}

/** Returns the non-overlapping occurrences of `query`, ignoring case and accents. */
export function findMatches(
  runs: readonly TextRun[],
  query: string,
): TextRange[] {
  const foldedQuery = foldText(query).foldedText;
  const matches: TextRange[] = [];
  for (const run of foldedQuery === '' ? [] : runs) {
    const {foldedText, sourceRanges} = foldText(run.text);
    let start = foldedText.indexOf(foldedQuery);
    while (start !== -1) {
      const end = start + foldedQuery.length;
      const from = run.from + (sourceRanges?.[start]?.from ?? start);
      const to = run.from + (sourceRanges?.[end - 1]?.to ?? end);
      if (from >= (matches.at(-1)?.to ?? 0)) {
        matches.push({from, to});
      }
      start = foldedText.indexOf(foldedQuery, end);
    }
  }
  return matches;
}
