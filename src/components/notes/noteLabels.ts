import type {NoteSummary} from '@inkleaf/model/entities';
import {TRASH_RETENTION_DAYS} from '@inkleaf/model/limits';
import {differenceInDays} from 'date-fns/differenceInDays';

export function getNoteTitle({title}: Pick<NoteSummary, 'title'>): string {
  return title.trim() || 'Untitled';
}

export function formatDaysLeft(deletedAt: string, now = new Date()): string {
  const elapsedDayCount = Math.max(differenceInDays(now, deletedAt), 0);
  const dayCount = TRASH_RETENTION_DAYS - elapsedDayCount;
  return dayCount > 1 ? `${dayCount} days left` : 'Last day';
}
