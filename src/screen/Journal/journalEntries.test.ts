import {expect, it} from 'vitest';
import {createNoteSummary} from '../../components/notes/testing/createNoteSummary';
import {parseIsoDate} from '../../utils/dateFormats';
import {
  findOwnEntry,
  getMonthSelection,
  listJournalEntries,
} from './journalEntries';

const entries = listJournalEntries(
  Object.entries({
    older: {journalDate: '2026-12-24'},
    colleague: {createdBy: 'mei'},
    own: {},
    trashed: {deletedAt: '2027-01-07T00:00:00.000Z'},
    personal: {spaceId: 'personal'},
    undated: {journalDate: null},
  }).map(([id, fields]) =>
    createNoteSummary(id, {
      spaceId: 'team',
      createdBy: 'ana',
      journalDate: '2027-01-06',
      ...fields,
    }),
  ),
  'team',
);

it('lists the dated notes of one space outside Trash, latest first', () => {
  expect(entries.map(entry => entry.id)).toEqual(['colleague', 'own', 'older']);
});

it('gives each member their own entry for a day', () => {
  expect(findOwnEntry(entries, 'ana', '2027-01-06').id).toBe('own');
  expect(findOwnEntry(entries, 'omar', '2027-01-06')).toBeUndefined();
});

it.each([
  ['2027-01-31', '2027-01-07'],
  ['2026-12-01', '2026-12-24'],
  ['2026-02-07', '2026-02-28'],
])('in the month of %s selects %s', (date, expectedDate) => {
  expect(getMonthSelection(entries, date, '2027-01-07')).toBe(expectedDate);
});

it.each(['2027-02-30', '2027', 'today', undefined])(
  'ignores the date param %s',
  param => {
    expect(parseIsoDate(param)).toBeUndefined();
  },
);
