import {foldText} from './foldText';

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: scripts in which spaces do not delimit words. */
const UNSPACED_RANGES = String.raw`\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{3ffff}`;
const WORD_CHARACTER = String.raw`[^\p{P}\p{S}\p{Z}\p{C}${UNSPACED_RANGES}]`;

/** A word, with the suffix of C++ or C#; otherwise one character of an unspaced script, or one emoji. */
const TOKEN_PATTERN = new RegExp(
  String.raw`${WORD_CHARACTER}{1,1000}(?:\+\+|#(?!${WORD_CHARACTER}))?|[\p{L}\p{N}\p{M}\p{So}]`,
  'gu',
);
const WORD_INTERIOR_PATTERN = new RegExp(
  `(?<=${WORD_CHARACTER})${WORD_CHARACTER}`,
  'uy',
);
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED_RANGES}]`, 'u');

const SEPARATOR = String.raw`[\p{P}\p{Sm}\p{Sc}\p{Sk}\p{Z}\p{C}]`;
const UNSPACED_TOKEN = `[${UNSPACED_RANGES}](?<!${SEPARATOR})`;
const UNSPACED_GAP_PATTERN = new RegExp(
  `(${UNSPACED_TOKEN})(${SEPARATOR}{1,5000})(?=${UNSPACED_TOKEN})`,
  'gu',
);
/** Thai and Khmer text delimits words with zero-width spaces, which a query does not have. */
const INVISIBLE_PATTERN = /^\p{Cf}+$/u;
/** A symbol that `foldText` replaces, so that no text contains it. */
const BREAK_TOKEN = '\uffe4';
/** Holds an unspaced token and the start of the separators after it. */
const CHUNK_CONTEXT_LENGTH = 8;

/** Hangul is excluded for spaces, since they delimit its words. */
const LAYOUT_WHITESPACE_PATTERN = new RegExp(
  String.raw`(?<=${UNSPACED_TOKEN})(?:\n| (?![\uac00-\ud7af]))(?=${UNSPACED_TOKEN})`,
  'gu',
);
const HANGUL_WRAP_PATTERN = /[\uac00-\ud7af]\n[\uac00-\ud7af]/;

/**
 * Replaces the separators between two unspaced tokens with a break token, so that a word does not
 * match across them. Offsets are preserved.
 */
export function insertBreakTokens(foldedText: string): string {
  return foldedText.replace(
    UNSPACED_GAP_PATTERN,
    (match, token: string, gap: string) =>
      INVISIBLE_PATTERN.test(gap)
        ? match
        : token + BREAK_TOKEN.padEnd(gap.length),
  );
}

/**
 * Returns the texts to index for a laid-out page, without the line wraps and letter spacing inside words of
 * unspaced scripts. A wrap in Korean may also stand for a space, so such a page is returned in both forms.
 */
export function unwrapPageText(pageText: string): string[] {
  const unwrappedText = pageText.replace(LAYOUT_WHITESPACE_PATTERN, '');
  return HANGUL_WRAP_PATTERN.test(pageText)
    ? [unwrappedText, pageText]
    : [unwrappedText];
}

function listTokens(foldedText: string): string[] {
  return insertBreakTokens(foldedText).match(TOKEN_PATTERN) ?? [];
}

export function tokenizeText(text: string): string[] {
  return listTokens(foldText(text));
}

/** Returns a function that tokenizes the consecutive chunks of a text, with the break tokens between them. */
export function createChunkTokenizer(): (chunk: string) => string[] {
  let context = '';
  return chunk => {
    const foldedText = context + foldText(chunk);
    const tokens = listTokens(foldedText);
    const chunkTokens = context === '' ? tokens : tokens.slice(1);
    const lastToken = tokens.at(-1) ?? '';
    const lastOffset = foldedText.lastIndexOf(lastToken);
    context = isUnspacedToken(lastToken)
      ? foldedText.slice(lastOffset, lastOffset + CHUNK_CONTEXT_LENGTH)
      : '';
    return chunkTokens;
  };
}

/** Returns the first token of `foldedText` at or after `offset`. */
export function readToken(
  foldedText: string,
  offset: number,
): {token: string; end: number} | undefined {
  TOKEN_PATTERN.lastIndex = offset;
  const token = TOKEN_PATTERN.exec(foldedText)?.[0];
  return token ? {token, end: TOKEN_PATTERN.lastIndex} : undefined;
}

export function isInsideWord(text: string, offset: number): boolean {
  WORD_INTERIOR_PATTERN.lastIndex = offset;
  return WORD_INTERIOR_PATTERN.test(text);
}

export function isUnspacedToken(token: string): boolean {
  return token.length <= 2 && UNSPACED_PATTERN.test(token);
}

/** Returns token text: `tokens` with a space on each side of each, so that a phrase or a prefix is a substring. */
export function joinTokens(tokens: readonly string[]): string {
  return ['', ...tokens, ''].join(' ');
}
