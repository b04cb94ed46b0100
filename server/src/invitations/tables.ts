import type {Invitation} from '@inkleaf/model/teamProtocol';
import type {GeneratedAlways} from 'kysely';
import {createSqlMigration} from '../core/migrations';

declare module '../core/database' {
  interface Database {
    /** Exactly one of `spaceId` and `noteId` is set; `targetId` repeats it. */
    invitations: Invitation & {
      spaceId: string | null;
      noteId: string | null;
      targetId: GeneratedAlways<string>;
    };
  }
}

export const invitationsMigration = createSqlMigration(`
  CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    space_id uuid REFERENCES spaces ON DELETE CASCADE,
    note_id uuid REFERENCES notes ON DELETE CASCADE,
    target_id uuid GENERATED ALWAYS AS (coalesce(space_id, note_id)) STORED,
    email text NOT NULL,
    role text NOT NULL CHECK (role IN ('editor', 'reader') OR role = 'owner' AND note_id IS NULL),
    invited_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    CHECK (num_nonnulls(space_id, note_id) = 1),
    UNIQUE (email, target_id)
  );
  CREATE INDEX ON invitations (space_id);
  CREATE INDEX ON invitations (note_id);
  CREATE INDEX ON invitations (invited_by);
`);
