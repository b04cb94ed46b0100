import {expect, it} from 'vitest';
import {formatDaysLeft} from './noteLabels';

it.each([
  ['2026-12-30T12:00:00Z', '30 days left'],
  ['2027-01-01T13:00:00Z', '30 days left'],
  ['2027-01-29T13:00:00Z', '2 days left'],
  ['2027-01-30T13:00:00Z', 'Last day'],
  ['2027-02-05T13:00:00Z', 'Last day'],
])('at %s, a note trashed on 1 January shows "%s"', (now, expectedLabel) => {
  expect(formatDaysLeft('2027-01-01T12:00:00Z', new Date(now))).toBe(
    expectedLabel,
  );
});
