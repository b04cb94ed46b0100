import type {Notification} from '@inkleaf/model/entities';
import type {
  NotificationKind,
  UnreadNotification,
} from '@inkleaf/model/notificationProtocol';
import {sql} from 'kysely';
import {DAY_MS, getTimestamp, MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {recordRemovals} from '../feed/removals';
import {
  isNoteReadable,
  selectActiveMemberships,
  selectActiveShares,
} from '../policy/grants';

const THROTTLED_KINDS: NotificationKind[] = ['update', 'assignment'];
const THROTTLE_WINDOW_MS = 10 * MINUTE_MS;
const RETENTION_MS = 60 * DAY_MS;
const MAX_RETAINED_COUNT = 500;
const MAX_UNREAD_LIST_LENGTH = 50;

export interface NotificationEvent
  extends
    Pick<Notification, 'noteId' | 'kind'>,
    Partial<Pick<Notification, 'actorId' | 'commentId' | 'blockId'>> {
  /** Defaults to everyone who can read the note. */
  userIds?: readonly string[];
}

type Recipient = Pick<Notification, 'userId' | 'noteId'>;

/** A subquery for the `user_id` of each reader of the enclosing query's `notes` row. */
function selectReaders(db: Queryable) {
  return selectActiveMemberships(db)
    .select('userId')
    .where('spaceId', '=', sql.ref<string>('notes.spaceId'))
    .union(
      selectActiveShares(db)
        .select('userId')
        .where('noteId', '=', sql.ref<string>('notes.id')),
    );
}

/**
 * Notifies the users of each event, except its actor and those who lack access or have switched the
 * kind off. A repeated event renews its notification in place. For a throttled kind the caller holds
 * the note's row lock, which makes the throttle hold across processes.
 */
export async function createNotifications(
  {clock}: ServerContext,
  transaction: DatabaseTransaction,
  events: readonly NotificationEvent[],
): Promise<Recipient[]> {
  if (events.length === 0) {
    return [];
  }
  const {rows} = await sql<Recipient>`
    INSERT INTO notifications (user_id, note_id, kind, comment_id, block_id, actor_id, created_at)
    SELECT DISTINCT ON (1, 2, 3, 4, 5)
      reader.user_id, notes.id, event.kind, "commentId", "blockId", "actorId", ${getTimestamp(clock)}::timestamptz
    FROM json_to_recordset(${JSON.stringify(events)}) AS event (
      "noteId" uuid, kind text, "actorId" uuid, "commentId" uuid, "blockId" text, "userIds" uuid[])
    JOIN notes ON notes.id = "noteId"
    CROSS JOIN LATERAL ${selectReaders(transaction)} AS reader
    LEFT JOIN notification_settings settings ON settings.user_id = reader.user_id
    WHERE ("userIds" IS NULL OR reader.user_id = ANY("userIds"))
      AND reader.user_id IS DISTINCT FROM "actorId"
      AND (settings.overrides -> event.kind) IS DISTINCT FROM 'false'
      AND NOT EXISTS (
        SELECT FROM notifications recent
        WHERE (recent.note_id, recent.user_id, recent.kind, recent.subject_id)
            = (notes.id, reader.user_id, event.kind, coalesce("blockId", ''))
          AND recent.kind = ANY(${THROTTLED_KINDS})
          AND recent.created_at > ${getTimestamp(clock, -THROTTLE_WINDOW_MS)})
    ON CONFLICT (note_id, user_id, kind, subject_id) DO UPDATE
    SET actor_id = excluded.actor_id, created_at = excluded.created_at, read = false
    RETURNING user_id, note_id`.execute(transaction);
  return rows;
}

/** Starts a query on the notifications of `userId` whose note the user can still read. */
export function selectVisibleNotifications(db: Queryable, userId: string) {
  return db
    .selectFrom('notifications')
    .where('notifications.userId', '=', userId)
    .where(({exists, selectFrom}) =>
      exists(
        selectFrom('notes')
          .whereRef('notes.id', '=', 'notifications.noteId')
          .where(isNoteReadable(db, userId)),
      ),
    );
}

/** Like `selectVisibleNotifications`, for the unread ones, with `actorName` and `noteTitle`. */
export function selectUnreadNotifications(db: Queryable, userId: string) {
  return selectVisibleNotifications(db, userId)
    .innerJoin('noteSnapshots', 'noteSnapshots.noteId', 'notifications.noteId')
    .leftJoin('users as actor', 'actor.id', 'actorId')
    .select([
      'notifications.id',
      'actor.displayName as actorName',
      'title as noteTitle',
    ])
    .where('read', '=', false);
}

export function listUnreadNotifications(
  db: Queryable,
  userId: string,
): Promise<UnreadNotification[]> {
  return selectUnreadNotifications(db, userId)
    .select(['kind', 'notifications.createdAt'])
    .orderBy('notifications.createdAt', 'desc')
    .limit(MAX_UNREAD_LIST_LENGTH)
    .execute();
}

/** Deletes the notifications that are old, beyond a user's newest, or of a note that the user cannot read. */
export async function pruneNotifications(
  {clock}: ServerContext,
  transaction: DatabaseTransaction,
): Promise<void> {
  const cutoff = getTimestamp(clock, -RETENTION_MS);
  const {rows} = await sql<{entityId: string; userId: string}>`
    DELETE FROM notifications USING notes, (
      SELECT id, row_number() OVER (PARTITION BY user_id ORDER BY created_at DESC) AS rank FROM notifications
    ) ranked
    WHERE notes.id = notifications.note_id AND ranked.id = notifications.id AND (
      notifications.created_at < ${cutoff} OR rank > ${MAX_RETAINED_COUNT} OR NOT EXISTS (
        SELECT FROM ${selectReaders(transaction)} AS reader WHERE reader.user_id = notifications.user_id))
    RETURNING notifications.id AS entity_id, user_id`.execute(transaction);
  await recordRemovals(transaction, 'notifications', rows);
  await transaction
    .deleteFrom('sentReminders')
    .where('dueDate', '<', cutoff)
    .execute();
}
