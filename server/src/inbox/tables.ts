import type {InboxImport} from '@inkleaf/model/entities';
import {createSqlMigration} from '../core/migrations';
import {createFeedTrackingSql, type FeedColumns} from '../feed/tables';

declare module '../core/database' {
  interface Database {
    /** Only an accepted message has a `messageHash`. */
    inboxImports: InboxImport & FeedColumns & {messageHash: string | null};
    /** Confirmed addresses whose mail counts as the user's. */
    inboxSenders: {userId: string; email: string};
  }
}

export const INBOX_IMPORT_COLUMNS = [
  'id',
  'spaceId',
  'fromAddress',
  'subject',
  'noteId',
  'status',
  'reason',
  'createdAt',
] as const;

export const inboxMigration = createSqlMigration(`
  CREATE TABLE inbox_imports (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    from_address text NOT NULL,
    subject text NOT NULL,
    note_id uuid REFERENCES notes ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    status text NOT NULL CHECK (status IN ('ok', 'rejected')),
    reason text,
    message_hash text,
    created_at timestamptz NOT NULL,
    UNIQUE (space_id, message_hash)
  );
  CREATE INDEX ON inbox_imports (note_id);
  ${createFeedTrackingSql('inbox_imports', 'space')}

  CREATE TABLE inbox_senders (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    email text,
    PRIMARY KEY (user_id, email)
  );
  CREATE INDEX ON inbox_senders (email);
`);
