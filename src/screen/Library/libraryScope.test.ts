import {expect, it} from 'vitest';
import {createNoteSummary} from '../../components/notes/testing/createNoteSummary';
import {listScopeNotes} from './libraryScope';

const getTimestamp = (day: number) => `2027-01-0${day}T00:00:00.000Z`;

const notes = [
  createNoteSummary('old', {updatedAt: getTimestamp(2), tags: ['Work']}),
  createNoteSummary('pinned', {updatedAt: getTimestamp(1), pinned: true}),
  createNoteSummary('recent', {updatedAt: getTimestamp(3), folderId: 'plans'}),
  createNoteSummary('foreign', {spaceId: 'group', tags: ['work']}),
  createNoteSummary('trashed first', {
    deletedAt: getTimestamp(4),
    pinned: true,
    folderId: 'plans',
  }),
  createNoteSummary('trashed last', {
    deletedAt: getTimestamp(5),
    tags: ['work'],
  }),
];

it.each([
  [{type: 'space'}, ['pinned', 'recent', 'old']],
  [{type: 'folder', folderId: 'plans'}, ['recent']],
  [{type: 'tag', tag: 'work'}, ['old']],
  [{type: 'trash'}, ['trashed last', 'trashed first']],
  [
    {type: 'shared', noteIds: new Set(['foreign', 'trashed last'])},
    ['foreign'],
  ],
])('lists the notes of %j in order', (scope, expectedTitles) => {
  const scopeNotes = listScopeNotes(notes, {spaceId: 'personal', ...scope});
  expect(scopeNotes.map(note => note.title)).toEqual(expectedTitles);
});
