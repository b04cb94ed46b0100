import {expect, it} from 'vitest';
import {findMentionedIds, findMentions} from './mentions';

const PEOPLE = Object.entries({
  ann: 'Ann',
  annLee: 'Ann Lee',
  mei: 'Mei Lin',
  sam1: 'Sam Okafor',
  sam2: 'Sam Okafor',
  zoe: 'Zoë (QA)',
  li: '李明',
  ipek: 'İpek Öz',
}).map(([id, displayName]) => ({id, displayName, email: `${id}@example.com`}));

it.each([
  ['@mei lin, please', ['mei']],
  ['(@MEI\u00a0 LIN) and @Mei', ['mei']],
  ['@Ann Lee', ['annLee']],
  ['@Ann Leeds', ['ann']],
  ['@Anna @Anné', []],
  ['@Sam', []],
  ['@Sam Okafor', ['sam1', 'sam2']],
  ['@sam2@example.com.', ['sam2']],
  ['@zoe\u0308 (qa)', ['zoe']],
  ['请@李明看一下', ['li']],
  ['@İpek Öz', ['ipek']],
  ['bob@ann.org https://example.com/@mei', []],
  ['@ @@', []],
])('finds the people mentioned in %j', (text, expectedIds) => {
  expect(findMentionedIds(text, PEOPLE)).toEqual(expectedIds);
});

it('returns the range of each mention', () => {
  expect(findMentions('Hi @mei lin!', PEOPLE)).toEqual([
    {userIds: ['mei'], start: 3, end: 11},
  ]);
  expect(findMentions('Hi @ you', [])).toEqual([]);
});
