import type {CollectionName} from '@inkleaf/model/protocol';
import type {Generated} from 'kysely';
import {createSqlMigration} from '../core/migrations';

/** Who receives a row: the members of its `spaceId`, the readers of its `noteId`, or its `userId`. */
export type Audience = 'space' | 'note' | 'user';

export interface FeedColumns {
  changeXid: Generated<string>;
}

declare module '../core/database' {
  interface Database {
    /** Has one row. `prunedXid` is the newest transaction whose removals have been deleted. */
    syncEpoch: {
      epoch: Generated<string>;
      clusterIdentity: string;
      prunedXid: string | null;
    };
    /** Exactly one of the three audience columns is set. */
    removals: FeedColumns & {
      collection: CollectionName;
      entityId: string;
      spaceId: string | null;
      noteId: string | null;
      userId: string | null;
    };
  }
}

declare module '../core/bus' {
  interface BusMessages {
    /** The id of a space or user whose feed has new rows. */
    feedChanged: {id: string};
  }
}

/**
 * Returns the migration statements that add `change_xid` to a table with a `<audience>_id` column, and
 * make each insert and update reach the feed and `/events`. A write to a note-scoped row locks its
 * note. Applied migrations embed this text, so change the SQL functions instead of it.
 */
export function createFeedTrackingSql(
  tableName: string,
  audience: Audience,
): string {
  const announcement =
    audience === 'note'
      ? 'set_note_child_xid()'
      : `publish_column('feedChanged', '${audience}_id')`;
  return `
    ALTER TABLE ${tableName} ADD COLUMN IF NOT EXISTS change_xid xid8 NOT NULL DEFAULT pg_current_xact_id();
    CREATE INDEX ON ${tableName} (${audience}_id, change_xid);
    CREATE OR REPLACE TRIGGER set_change_xid BEFORE UPDATE ON ${tableName}
      FOR EACH ROW EXECUTE FUNCTION set_change_xid();
    CREATE TRIGGER announce_to_${audience} AFTER INSERT OR UPDATE ON ${tableName}
      FOR EACH ROW WHEN (NEW.${audience}_id IS NOT NULL) EXECUTE FUNCTION ${announcement};`;
}

export const feedMigration = createSqlMigration(`
  -- The SQL counterpart of Bus.publish.
  CREATE FUNCTION publish_message(channel text, payload json) RETURNS void LANGUAGE sql AS $$
    SELECT pg_notify('inkleaf', json_build_array(channel, payload)::text) $$;

  CREATE FUNCTION publish_id(channel text, id uuid) RETURNS void LANGUAGE sql AS $$
    SELECT publish_message(channel, json_build_object('id', id)) $$;

  -- Arguments: the bus channel, and the name of the column that holds the id.
  CREATE FUNCTION publish_column() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM publish_id(TG_ARGV[0], (to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[1])::uuid);
    RETURN NULL;
  END $$;

  CREATE FUNCTION set_note_child_xid() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    -- Keeps the lock order of lockNotes.
    PERFORM FROM notes WHERE id = NEW.note_id FOR NO KEY UPDATE;
    UPDATE note_heads SET child_xid = DEFAULT
    WHERE id = NEW.note_id AND child_xid <> pg_current_xact_id();
    RETURN NULL;
  END $$;

  -- The first eight digits of a WAL file name are the timeline.
  CREATE FUNCTION get_cluster_identity() RETURNS text LANGUAGE sql AS $$
    SELECT concat_ws('/', system_identifier, left(pg_walfile_name(pg_current_wal_lsn()), 8), oid)
    FROM pg_control_system(), pg_database WHERE datname = current_database() $$;

  CREATE TABLE sync_epoch (
    epoch uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    cluster_identity text NOT NULL
  );
  INSERT INTO sync_epoch (cluster_identity) VALUES (get_cluster_identity());
`);

export const removalsMigration = createSqlMigration(`
  CREATE TABLE removals (
    collection text NOT NULL,
    entity_id uuid NOT NULL,
    space_id uuid REFERENCES spaces ON DELETE CASCADE,
    note_id uuid REFERENCES notes ON DELETE CASCADE,
    user_id uuid REFERENCES users ON DELETE CASCADE,
    CHECK (num_nonnulls(space_id, note_id, user_id) = 1)
  );
  ${createFeedTrackingSql('removals', 'space')}
  ${createFeedTrackingSql('removals', 'note')}
  ${createFeedTrackingSql('removals', 'user')}
`);
