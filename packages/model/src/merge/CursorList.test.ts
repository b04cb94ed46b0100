import {expect, it} from 'vitest';
import {CursorList} from './CursorList';

const ITEM_COUNT = 2000;

it('moves every item across the list with a linear number of id reads', () => {
  const items = Array.from({length: ITEM_COUNT}, (_, index) => `item${index}`);
  let readCount = 0;
  const list = new CursorList(items, item => {
    readCount++;
    return item;
  });
  for (const item of items) {
    expect(list.seekItem(item)).toBe(item);
    list.removeItem();
    expect(list.seekItem(item)).toBeUndefined();
    list.seekAnchor(null);
    list.insertItem(item);
  }
  expect(list.toArray()).toEqual(items.toReversed());
  expect(readCount).toBeLessThan(20 * ITEM_COUNT);
});

it('inserts at the end for an unknown anchor, and after skipped items', () => {
  const list = new CursorList(['a', 'b', 'd'], item => item);
  list.seekAnchor('unknown');
  list.insertItem('e');
  list.seekAnchor(null);
  list.skipWhile(item => item < 'c');
  list.insertItem('c');
  expect(list.toArray()).toEqual(['a', 'b', 'c', 'd', 'e']);
});
