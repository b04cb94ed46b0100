import {sql} from 'kysely';
import type {ServerContext} from '../core/context';
import type {Database, DatabaseTransaction} from '../core/database';
import {createNotifications} from './notifications';
import {DEFAULT_SETTINGS} from './settings';

const REMINDER_TIME = '09:00';
const USER_TIME_ZONE = sql<string>`coalesce(overrides ->> 'timeZone', ${DEFAULT_SETTINGS.timeZone})`;

/** Returns the local date of each user time zone in which it is `REMINDER_TIME` or later. */
async function getReminderDates(
  transaction: DatabaseTransaction,
  now: Date,
): Promise<Record<string, string>> {
  const rows = await transaction
    .selectFrom('notificationSettings')
    .select(USER_TIME_ZONE.as('timeZone'))
    .distinct()
    .execute();
  return Object.fromEntries(
    [DEFAULT_SETTINGS, ...rows].flatMap(({timeZone}) => {
      // The Swedish locale formats as ISO 8601: "2027-01-07 09:00:00".
      const [date = '', time = ''] = now
        .toLocaleString('sv-SE', {timeZone})
        .split(' ');
      return time >= REMINDER_TIME ? [[timeZone, date]] : [];
    }),
  );
}

/** Reminds assignees once of each open to-do due today. In a personal space the owner is the default assignee. */
export async function sendDueReminders(
  context: ServerContext,
  transaction: DatabaseTransaction,
): Promise<void> {
  const datesByTimeZone = await getReminderDates(
    transaction,
    context.clock.now(),
  );
  const {rows} = await sql<Omit<Database['sentReminders'], 'dueDate'>>`
    INSERT INTO sent_reminders (note_id, block_id, user_id, due_date)
    SELECT note_id, block_id, users.id, due_date FROM todos
    JOIN notes ON notes.id = note_id AND notes.deleted_at IS NULL AND NOT is_template
    JOIN spaces ON spaces.id = notes.space_id
    JOIN users ON users.id = coalesce(assignee_id, CASE spaces.type WHEN 'personal' THEN spaces.owner_id END)
    LEFT JOIN notification_settings settings ON settings.user_id = users.id
    WHERE NOT done AND due_date = ANY(${Object.values(datesByTimeZone)}::date[])
      AND due_date = (${JSON.stringify(datesByTimeZone)}::jsonb ->> ${USER_TIME_ZONE})::date
    ON CONFLICT DO NOTHING
    RETURNING note_id, block_id, user_id`.execute(transaction);
  await createNotifications(
    context,
    transaction,
    rows.map(({userId, ...todo}) => ({
      ...todo,
      kind: 'reminder',
      userIds: [userId],
    })),
  );
}
