import type {NotificationSettings} from '@inkleaf/model/notificationProtocol';
import {sql} from 'kysely';
import type {Queryable} from '../core/database';
import {HttpError} from '../core/errors';

export const DEFAULT_SETTINGS: NotificationSettings = {
  update: true,
  mention: true,
  comment: true,
  share: true,
  conflict: true,
  assignment: true,
  reminder: true,
  mentionMail: true,
  timeZone: 'UTC',
};

function assertTimeZone(timeZone: string | undefined): void {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
  } catch {
    throw new HttpError(400, 'invalid_request', 'This time zone is unknown.');
  }
}

export async function getSettings(
  db: Queryable,
  userId: string,
): Promise<NotificationSettings> {
  const row = await db
    .selectFrom('notificationSettings')
    .select('overrides')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return {...DEFAULT_SETTINGS, ...row?.overrides};
}

export async function updateSettings(
  db: Queryable,
  userId: string,
  overrides: Partial<NotificationSettings>,
): Promise<NotificationSettings> {
  assertTimeZone(overrides.timeZone);
  await db
    .insertInto('notificationSettings')
    .values({userId, overrides})
    .onConflict(conflict =>
      conflict.column('userId').doUpdateSet({
        overrides: sql`notification_settings.overrides || excluded.overrides`,
      }),
    )
    .execute();
  return getSettings(db, userId);
}
