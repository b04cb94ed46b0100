import type {Generated} from 'kysely';
import {createSqlMigration} from '../core/migrations';

declare module '../core/database' {
  interface Database {
    /** The last version of each purged note, which devices may still have. */
    purgedNotes: {id: string; version: number; createdAt: Generated<string>};
  }
}

export const retentionMigration = createSqlMigration(`
  ALTER TABLE sync_epoch ADD COLUMN pruned_xid xid8;

  ALTER TABLE removals ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();
  CREATE INDEX ON removals (created_at);

  ALTER TABLE note_op_receipts ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();
  CREATE INDEX ON note_op_receipts (created_at);

  ALTER TABLE edit_sessions ADD COLUMN thinning_level smallint NOT NULL DEFAULT 0;
  CREATE INDEX ON edit_sessions (thinning_level, started_at) WHERE content IS NOT NULL;
`);

export const purgedNotesMigration = createSqlMigration(`
  CREATE TABLE purged_notes (
    id uuid PRIMARY KEY,
    version integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now()
  );
  CREATE INDEX ON purged_notes (created_at);
`);
