import {expect, it} from 'vitest';
import {findThread, getThreads} from './threads';

function createComment(id, minute, fields = {}) {
  return {
    id,
    noteId: 'note',
    parentId: null,
    blockId: null,
    text: id,
    cipher: null,
    resolved: false,
    createdAt: `2027-01-07T10:0${minute}:00Z`,
    ...fields,
  };
}

it('keeps the replies of a deleted comment and omits empty threads', () => {
  const threads = getThreads(
    [
      createComment('late', 3, {parentId: 'root'}),
      createComment('early', 2, {parentId: 'root'}),
      createComment('root', 1, {text: ''}),
      createComment('deleted', 4, {text: ''}),
      createComment('other', 5, {noteId: 'other'}),
    ],
    'note',
  );
  expect(threads).toMatchObject([
    {root: {id: 'root'}, comments: [{id: 'early'}, {id: 'late'}]},
  ]);
  for (const commentId of ['root', 'late']) {
    expect(findThread(threads, commentId)).toBe(threads[0]);
  }
  expect(findThread(threads, undefined)).toBeUndefined();
});
