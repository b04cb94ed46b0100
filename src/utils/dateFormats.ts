import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';

/** Formats an ISO timestamp or date as "5 Jan", with the year when it is not that of `now`. */
export function formatShortDate(isoDate: string, now = new Date()): string {
  const date = parseISO(isoDate);
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats an ISO timestamp as "5 Jan, 14:30". */
export function formatDateTime(timestamp: string, now = new Date()): string {
  return `${formatShortDate(timestamp, now)}, ${format(parseISO(timestamp), 'HH:mm')}`;
}

/** Formats an ISO timestamp as "Just now", "5 min ago", "14:30", "Yesterday" or a short date. */
export function formatRelativeTime(
  timestamp: string,
  now = new Date(),
): string {
  const date = parseISO(timestamp);
  const minuteCount = differenceInMinutes(now, date);
  // A timestamp in the near future comes from clock skew between devices.
  if (Math.abs(minuteCount) < 60) {
    return minuteCount < 1 ? 'Just now' : `${minuteCount} min ago`;
  }
  switch (differenceInCalendarDays(now, date)) {
    case 0:
      return format(date, 'HH:mm');
    case 1:
      return 'Yesterday';
    default:
      return formatShortDate(timestamp, now);
  }
}

/** Formats the local day of `date` as YYYY-MM-DD. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats an ISO date as "Tuesday 5 January 2027". */
export function formatLongDate(isoDate: string): string {
  return format(parseISO(isoDate), 'EEEE d MMMM yyyy');
}

/** Returns `value` if it is a valid YYYY-MM-DD date. A URL or an API caller can supply anything. */
export function parseIsoDate(value: unknown): string | undefined {
  return typeof value === 'string' &&
    /^[1-9]\d{3}-\d\d-\d\d$/.test(value) &&
    isValid(parseISO(value))
    ? value
    : undefined;
}
