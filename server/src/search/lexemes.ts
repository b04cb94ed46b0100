import {truncateText} from '@inkleaf/model/names';
import {
  MAX_SHORT_WORD_LENGTH,
  type SearchTerm,
} from '@inkleaf/model/search/query';
import {isUnspacedToken} from '@inkleaf/model/search/tokenizer';

// Lexemes select candidates; token text decides. No token contains a marker, a quote or a backslash.

const MAX_LEXEME_LENGTH = 32;
/** Below PostgreSQL's limit of 1 MB for a tsvector. */
const MAX_LEXEME_BYTES = 900_000;
const TITLE_MARKER = '^';
/** Replaces the body lexemes of a note that has too many, making it a candidate for every query. */
const OVERFLOW_LEXEME = '*';

/** Returns each token, joined with its predecessor when both are of an unspaced script. */
function joinBigrams(tokens: readonly string[]): string[] {
  let previousCharacter = '';
  return tokens.map(token => {
    const isUnspaced = isUnspacedToken(token);
    const lexeme = isUnspaced ? previousCharacter + token : token;
    previousCharacter = isUnspaced ? token : '';
    return truncateText(lexeme, MAX_LEXEME_LENGTH);
  });
}

function listLexemes(tokenText: string): string[] {
  const tokens = tokenText.split(' ').slice(1, -1);
  return [
    ...new Set(joinBigrams(tokens).concat(tokens.filter(isUnspacedToken))),
  ];
}

export function listNoteLexemes(
  titleTokenText: string,
  tokenText: string,
): string[] {
  const titleLexemes = listLexemes(titleTokenText);
  const bodyLexemes = listLexemes(tokenText);
  const byteCount = Buffer.byteLength(bodyLexemes.join(''));
  return titleLexemes.concat(
    titleLexemes.map(lexeme => TITLE_MARKER + lexeme),
    byteCount > MAX_LEXEME_BYTES ? OVERFLOW_LEXEME : bodyLexemes,
  );
}

/** Returns the tsqueries that select the candidates for a match in the title, and anywhere in the note. */
export function createLexemeQueries(terms: readonly SearchTerm[]) {
  const operands = terms.flatMap(({tokens, isPrefix}) =>
    joinBigrams(tokens).map((lexeme, index) => ({
      lexeme,
      isPrefix: isPrefix && index === tokens.length - 1,
    })),
  );
  // A short prefix expands to thousands of lexemes.
  const selectiveOperands = operands.filter(
    ({lexeme, isPrefix}) => !isPrefix || lexeme.length > MAX_SHORT_WORD_LENGTH,
  );
  const formatQuery = (marker: string) =>
    (selectiveOperands.length > 0 ? selectiveOperands : operands)
      .map(
        ({lexeme, isPrefix}) => `'${marker}${lexeme}'${isPrefix ? ':*' : ''}`,
      )
      .join(' & ');
  return {
    titleQuery: formatQuery(TITLE_MARKER),
    noteQuery: `${formatQuery('')} | '${OVERFLOW_LEXEME}'`,
  };
}
