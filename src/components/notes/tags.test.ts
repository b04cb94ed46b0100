import {MAX_TAG_COUNT} from '@inkleaf/model/limits';
import {expect, it} from 'vitest';
import {createAddTagOps, listSpaceTags, parseTags} from './tags';
import {createNoteSummary} from './testing/createNoteSummary';

it('parses tags as people type them', () => {
  expect(parseTags(' #work,, to  read，预算、C#, WORK', ['Work'])).toEqual([
    'Work',
    'to read',
    '预算',
    'C#',
  ]);
});

it('lists each tag of a space once, whatever its case', () => {
  const notes = [
    createNoteSummary('first', {tags: ['travel', 'books']}),
    createNoteSummary('second', {tags: ['Travel']}),
    createNoteSummary('foreign', {tags: ['team'], spaceId: 'group'}),
    createNoteSummary('trashed', {
      tags: ['old'],
      deletedAt: '2027-01-02T00:00:00.000Z',
    }),
  ];
  expect(listSpaceTags(notes, 'personal')).toEqual(['books', 'Travel']);
});

it('adds only missing tags, and refuses more than MAX_TAG_COUNT', () => {
  expect(createAddTagOps(['Work'], ['work', 'home'])).toEqual([
    {type: 'addTag', tag: 'home'},
  ]);
  const tags = Array.from({length: MAX_TAG_COUNT}, (_, index) => `tag${index}`);
  expect(() => createAddTagOps(tags, ['extra'])).toThrow('at most 100 tags');
});
