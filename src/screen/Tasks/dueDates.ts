import {addDays} from 'date-fns/addDays';
import {parseISO} from 'date-fns/parseISO';
import {formatIsoDate, formatShortDate} from '../../utils/dateFormats';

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
