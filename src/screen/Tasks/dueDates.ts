import {addDays} from 'date-fns/addDays';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {formatIsoDate, formatShortDate} from '../../utils/dateFormats';

/** Returns `value` if it is a YYYY-MM-DD date. An API caller can put any JSON in a block's `dueDate`. */
export function parseDueDate(value: unknown): string | undefined {
  return typeof value === 'string' &&
    /^\d{4}-\d\d-\d\d$/.test(value) &&
    isValid(parseISO(value))
    ? value
    : undefined;
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

export function formatDueDate(dueDate: string, today: string): string {
  if (dueDate === today) {
    return 'Today';
  }
  return dueDate === addDaysToDate(today, 1)
    ? 'Tomorrow'
    : formatShortDate(dueDate, parseISO(today));
}
