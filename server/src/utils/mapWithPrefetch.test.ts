import {setTimeout} from 'node:timers/promises';
import {expect, it, vi} from 'vitest';
import {mapWithPrefetch} from './mapWithPrefetch';

it('yields results in input order, and starts only prefetchCount calls ahead', async () => {
  const mapItem = vi.fn(delayMs => setTimeout(delayMs, delayMs));
  const steps = [];
  for await (const result of mapWithPrefetch([9, 1, 5, 2, 3], 2, mapItem)) {
    steps.push(`${result} after ${mapItem.mock.calls.length} calls`);
  }
  expect(steps).toEqual([
    '9 after 3 calls',
    '1 after 4 calls',
    '5 after 5 calls',
    '2 after 5 calls',
    '3 after 5 calls',
  ]);
});

it('throws a prefetched rejection after the earlier results', async () => {
  const results = mapWithPrefetch([0, 1, 2], 2, index =>
    index === 0
      ? setTimeout(5, 'first')
      : Promise.reject(new Error(`index ${index}`)),
  );
  expect((await results.next()).value).toBe('first');
  await expect(results.next()).rejects.toThrow('index 1');
});
