import {expect, it} from 'vitest';
import {formatRelativeTime, formatShortDate} from './dateFormats';

const now = new Date(2027, 0, 7, 15, 0);

it.each([
  [new Date(2027, 0, 7, 15, 20), 'Just now'],
  [new Date(2027, 0, 7, 14, 59, 30), 'Just now'],
  [new Date(2027, 0, 7, 14, 55), '5 min ago'],
  [new Date(2027, 0, 7, 9, 5), '09:05'],
  [new Date(2027, 0, 6, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 5), '5 Jan'],
  [new Date(2026, 11, 31), '31 Dec 2026'],
])('formats %s as %s', (date, expectedText) => {
  expect(formatRelativeTime(date.toISOString(), now)).toBe(expectedText);
});

it('reads a date without a time in the local time zone', () => {
  expect(formatShortDate('2027-01-12', now)).toBe('12 Jan');
});
