import {expect, it} from 'vitest';
import {completeMention, suggestMentions} from './mentionQuery';

const PEOPLE = Object.entries({zoe: 'Zoë Lin', sam1: 'Sam', sam2: 'Sam'}).map(
  ([id, displayName]) => ({id, displayName, email: `${id}@example.com`}),
);

it.each([
  ['@', ['zoe', 'sam1', 'sam2']],
  ['Hi @ZOE L', ['zoe']],
  ['@li', ['zoe']],
  ['@sam', ['sam1', 'sam2']],
  ['@zoë lin', []],
  ['mail@z', []],
  ['@ ', []],
  ['zoe', []],
])('suggests people for %j', (text, expectedIds) => {
  expect(suggestMentions(text, text.length, PEOPLE).map(({id}) => id)).toEqual(
    expectedIds,
  );
});

it('completes at the cursor, with the address when the name is ambiguous', () => {
  expect(completeMention('Hi @z there', 5, PEOPLE[0], PEOPLE)).toEqual({
    text: 'Hi @Zoë Lin there',
    cursorIndex: 12,
  });
  expect(completeMention('@s', 2, PEOPLE[2], PEOPLE).text).toBe(
    '@sam2@example.com ',
  );
});
