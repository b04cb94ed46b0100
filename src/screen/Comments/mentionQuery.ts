import {isMentionStart, type Mentionable} from '@inkleaf/model/mentions';
import {getNameKey} from '@inkleaf/model/names';

const MAX_SUGGESTION_COUNT = 4;

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function getQueryStart(text: string, cursorIndex: number): number {
  return text.slice(0, cursorIndex).lastIndexOf('@');
}

/** Returns the people with a word of the name, or the address, that starts with the text between the last `@` and the cursor. */
export function suggestMentions(
  text: string,
  cursorIndex: number,
  people: readonly Mentionable[],
): Mentionable[] {
  const start = getQueryStart(text, cursorIndex);
  if (!isMentionStart(text, start)) {
    return [];
  }
  const typedText = text.slice(start + 1, cursorIndex);
  const query = foldText(typedText);
  const matches = people.filter(
    ({displayName, email}) =>
      ` ${foldText(displayName)}`.includes(` ${query}`) ||
      email.startsWith(query),
  );
  const isComplete =
    matches.length === 1 &&
    matches.every(
      ({displayName}) => getNameKey(displayName) === getNameKey(typedText),
    );
  return isComplete ? [] : matches.slice(0, MAX_SUGGESTION_COUNT);
}

/** Replaces the query before the cursor with the name of `person`, or with the address when another of `people` has that name. */
export function completeMention(
  text: string,
  cursorIndex: number,
  person: Mentionable,
  people: readonly Mentionable[],
): {text: string; cursorIndex: number} {
  const isAmbiguous = people.some(
    ({id, displayName}) =>
      id !== person.id &&
      getNameKey(displayName) === getNameKey(person.displayName),
  );
  const label = isAmbiguous ? person.email : person.displayName;
  const prefix = `${text.slice(0, getQueryStart(text, cursorIndex))}@${label} `;
  return {
    text: prefix + text.slice(cursorIndex).replace(/^ /, ''),
    cursorIndex: prefix.length,
  };
}
