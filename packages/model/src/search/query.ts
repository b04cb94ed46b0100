import {truncateText} from '../names';
import {isUnspacedToken, joinTokens, tokenizeText} from './tokenizer';

export const MAX_QUERY_LENGTH = 200;
export const MAX_SHORT_WORD_LENGTH = 2;

/** A phrase with its closing quote, if typed yet, or a word. */
const TERM_PATTERN =
  /["“”„«「＂]([^"“”»」＂]*)(["“”»」＂])?|[^\s"“”„«「＂，、。；]+/g;

/** Consecutive tokens that a note must contain. */
export interface SearchTerm {
  tokens: string[];
  /** Whether the last token may be the start of a longer word. */
  isPrefix: boolean;
  /** The substring that matching token text contains. */
  needle: string;
}

/**
 * Returns the terms of the first `MAX_QUERY_LENGTH` characters, longest first. A word is a prefix
 * unless it is quoted, or is short and followed by another word.
 */
export function parseQuery(query: string): SearchTerm[] {
  return [...truncateText(query, MAX_QUERY_LENGTH).matchAll(TERM_PATTERN)]
    .map(([text, phrase, closingQuote]) => ({
      tokens: tokenizeText(phrase ?? text),
      isQuoted: closingQuote !== undefined,
    }))
    .filter(({tokens}) => tokens.length > 0)
    .map(({tokens, isQuoted}, index, {length: termCount}) => {
      const lastToken = tokens.at(-1) ?? '';
      const isPrefix =
        !isQuoted &&
        !isUnspacedToken(lastToken) &&
        (index === termCount - 1 || lastToken.length > MAX_SHORT_WORD_LENGTH);
      const tokenText = joinTokens(tokens);
      return {
        tokens,
        isPrefix,
        needle: isPrefix ? tokenText.trimEnd() : tokenText,
      };
    })
    .sort((first, second) => second.needle.length - first.needle.length);
}
