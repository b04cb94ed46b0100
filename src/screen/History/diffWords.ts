import {diffArrays} from 'diff';

export interface TextPart {
  type: 'unchanged' | 'added' | 'removed';
  text: string;
}

/** Bounds the quadratic cost. Beyond it, a text counts as replaced entirely. */
const MAX_EDIT_LENGTH = 500;

/** Punctuation, and Chinese and Japanese characters, whose words have no spaces between them. */
const SINGLE_CHARACTERS = '.,;:!?()"“”\\u3001-\\u9fff\\uff01-\\uff65';

/** A token includes the space before it, so that a space alone never counts as a match. */
const TOKEN = new RegExp(
  ` ?(?:[${SINGLE_CHARACTERS}]|[^\\s${SINGLE_CHARACTERS}]+)|\\s`,
  'g',
);

function diffTokens(before: string, after: string): TextPart[] | undefined {
  const [beforeTokens, afterTokens] = [before.match(TOKEN), after.match(TOKEN)];
  if (!beforeTokens || !afterTokens) {
    return undefined;
  }
  return diffArrays(beforeTokens, afterTokens, {
    maxEditLength: MAX_EDIT_LENGTH,
  })?.map(({added, removed, value}) => ({
    type: added ? 'added' : removed ? 'removed' : 'unchanged',
    text: value.join(''),
  }));
}

export function diffWords(before: string, after: string): TextPart[] {
  const parts = diffTokens(before, after) ?? [
    {type: 'removed', text: before},
    {type: 'added', text: after},
  ];
  return parts.filter(({text}) => text !== '');
}
