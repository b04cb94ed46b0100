import type {Notification} from '@inkleaf/model/entities';
import type {NotificationSettings} from '@inkleaf/model/notificationProtocol';
import {createSqlMigration} from '../core/migrations';
import {createFeedTrackingSql, type FeedColumns} from '../feed/tables';

declare module '../core/database' {
  interface Database {
    /** Rows hold no text: devices read it from the note or comment. */
    notifications: Notification & FeedColumns & {mailed: boolean};
    /** `overrides` holds the settings that the user has set. */
    notificationSettings: {
      userId: string;
      overrides: Partial<NotificationSettings>;
    };
    sentReminders: {
      noteId: string;
      blockId: string;
      userId: string;
      dueDate: string;
    };
  }
}

export const NOTIFICATION_COLUMNS = [
  'id',
  'userId',
  'noteId',
  'kind',
  'actorId',
  'commentId',
  'blockId',
  'read',
  'createdAt',
] as const;

export const notificationsMigration = createSqlMigration(`
  CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    kind text NOT NULL,
    actor_id uuid,
    comment_id uuid,
    block_id text,
    subject_id text NOT NULL GENERATED ALWAYS AS (coalesce(comment_id::text, block_id, '')) STORED,
    read boolean NOT NULL DEFAULT false,
    mailed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (note_id, user_id, kind, subject_id)
  );
  ${createFeedTrackingSql('notifications', 'user')}

  CREATE TABLE notification_settings (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    overrides jsonb NOT NULL
  );

  CREATE TABLE sent_reminders (
    note_id uuid REFERENCES notes ON DELETE CASCADE,
    block_id text,
    user_id uuid,
    due_date date,
    PRIMARY KEY (note_id, block_id, user_id, due_date)
  );
  CREATE INDEX ON todos (due_date) WHERE due_date IS NOT NULL AND NOT done;
`);
