import type {Notification} from './entities';

export type NotificationKind = Notification['kind'];

export const MAX_IDS_PER_READ_REQUEST = 1_000;

/** `GET` and `PATCH /notifications/settings`. A kind that is false is not created. */
export interface NotificationSettings extends Record<
  NotificationKind,
  boolean
> {
  /** Whether a mention that stays unread is mailed. */
  mentionMail: boolean;
  /** The IANA time zone of reminders. */
  timeZone: string;
}

/** An entry of `GET /notifications/unread`: what a system notification shows. */
export interface UnreadNotification extends Pick<
  Notification,
  'id' | 'kind' | 'createdAt'
> {
  actorName: string | null;
  noteTitle: string;
}
