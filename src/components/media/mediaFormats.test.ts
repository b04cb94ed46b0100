import {expect, it} from 'vitest';
import {formatPlaybackTime} from './mediaFormats';

it.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [605, '10:05'],
  [3661, '1:01:01'],
  [36000, '10:00:00'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatPlaybackTime(seconds)).toBe(expectedText);
});
