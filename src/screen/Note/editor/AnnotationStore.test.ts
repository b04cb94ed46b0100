import {expect, it, vi} from 'vitest';
import {AnnotationStore} from './AnnotationStore';

it('merges sources and reports only the blocks whose annotation changed', () => {
  const store = new AnnotationStore();
  const listener = vi.fn();
  store.subscribe(listener);
  const embed = {title: 'a.pdf'};

  store.setSource('files', {first: {embed}});
  store.setSource('comments', {
    first: {commentCount: 1},
    second: {commentCount: 2},
  });
  store.setSource('files', {first: {embed: {...embed}}});
  store.setSource('comments', {});

  expect(listener.mock.calls.flat()).toEqual([
    {first: {embed}},
    {first: {embed, commentCount: 1}, second: {commentCount: 2}},
    {first: {embed}, second: null},
  ]);
});
