import type {Profile} from './entities';
import {getNameKey} from './names';

export type Mentionable = Pick<Profile, 'id' | 'displayName' | 'email'>;

/** `start` is the index of the `@`. People with the same name share a mention. */
interface Mention {
  userIds: string[];
  start: number;
  end: number;
}

/** A character of a script that separates words by spaces. CJK text may follow a name directly. */
const WORD_CHARACTER = '[\\w\\u00c0-\\u0dff\\u1e00-\\u1fff]';
/** An `@` after one of these is part of an e-mail address or a URL. */
const ADDRESS_CHARACTER = /[\w/]/;

export function isMentionStart(text: string, index: number): boolean {
  return text[index] === '@' && !ADDRESS_CHARACTER.test(text.charAt(index - 1));
}

function groupIdsByKey(
  people: readonly Mentionable[],
  getLabel: (person: Mentionable) => string,
): Map<string, string[]> {
  const idsByKey = new Map<string, string[]>();
  for (const person of people) {
    const key = getNameKey(getLabel(person));
    idsByKey.set(key, [...(idsByKey.get(key) ?? []), person.id]);
  }
  return idsByKey;
}

function createMentionPattern(keys: string[]): RegExp {
  const alternatives = keys
    .flatMap(key => [...new Set([key, key.normalize('NFD')])])
    .sort((first, second) => second.length - first.length)
    .map(key =>
      key
        .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
        .replace(/ /g, '\\s+')
        // U+0130 is the only letter whose lower case has two code points.
        .replace(/i\u0307/g, '(?:$&|\u0130)'),
    );
  return new RegExp(`@(${alternatives.join('|')})(?!${WORD_CHARACTER})`, 'gi');
}

/** Finds each `@` before a full name, an e-mail address or a unique first name, in any case. The longest wins. */
export function findMentions(
  text: string,
  people: readonly Mentionable[],
): Mention[] {
  if (!text.includes('@')) {
    return [];
  }
  const idsByFirstName = groupIdsByKey(people, person =>
    person.displayName.replace(/\s.*/, ''),
  );
  const idsByKey = new Map([
    ...[...idsByFirstName].filter(([, userIds]) => userIds.length === 1),
    ...groupIdsByKey(people, person => person.displayName),
    ...groupIdsByKey(people, person => person.email),
  ]);
  const matches = text.matchAll(createMentionPattern([...idsByKey.keys()]));
  return [...matches].flatMap(({0: label, index: start}) => {
    const userIds = idsByKey.get(getNameKey(label.slice(1)));
    return userIds && isMentionStart(text, start)
      ? {userIds, start, end: start + label.length}
      : [];
  });
}

export function findMentionedIds(
  text: string,
  people: readonly Mentionable[],
): string[] {
  return [
    ...new Set(findMentions(text, people).flatMap(({userIds}) => userIds)),
  ];
}
