import type {NoteSummary} from '@inkleaf/model/entities';
import {endOfMonth} from 'date-fns/endOfMonth';
import {isSameMonth} from 'date-fns/isSameMonth';
import {parseISO} from 'date-fns/parseISO';
import {compareCodeUnits} from '../../utils/comparators';
import {formatIsoDate} from '../../utils/dateFormats';

export type JournalEntry = NoteSummary & {journalDate: string};

/** Returns the entries of a space outside Trash: the latest day first, and a day's entries by their time-ordered ids. */
export function listJournalEntries(
  notes: readonly NoteSummary[],
  spaceId: string,
): JournalEntry[] {
  return notes
    .filter(
      (note): note is JournalEntry =>
        note.journalDate !== null &&
        note.spaceId === spaceId &&
        note.deletedAt === null,
    )
    .sort(
      (first, second) =>
        compareCodeUnits(second.journalDate, first.journalDate) ||
        compareCodeUnits(first.id, second.id),
    );
}

export function findOwnEntry(
  entries: readonly JournalEntry[],
  userId: string,
  date: string,
): JournalEntry | undefined {
  return entries.find(
    entry => entry.journalDate === date && entry.createdBy === userId,
  );
}

/** Returns the day to select in the month of `date`: today, or the day of its last entry, or its last day. */
export function getMonthSelection(
  entries: readonly JournalEntry[],
  date: string,
  today: string,
): string {
  const month = parseISO(date);
  return (
    [today, ...entries.map(entry => entry.journalDate)].find(day =>
      isSameMonth(parseISO(day), month),
    ) ?? formatIsoDate(endOfMonth(month))
  );
}

/** Returns the date of each year's last entry, the latest first. */
export function listYearEndDates(entries: readonly JournalEntry[]): string[] {
  return entries
    .map(entry => entry.journalDate)
    .filter(
      (date, index, dates) =>
        date.slice(0, 4) !== dates[index - 1]?.slice(0, 4),
    );
}
