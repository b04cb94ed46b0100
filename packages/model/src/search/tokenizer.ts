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

export function tokenizeText(text: string): string[] {
  return foldText(text).match(TOKEN_PATTERN) ?? [];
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
