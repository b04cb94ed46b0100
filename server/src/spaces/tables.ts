import type {
  Membership,
  NoteShare,
  Space,
  ThemeName,
} from '@inkleaf/model/entities';
import type {Generated} from 'kysely';
import {createSqlMigration} from '../core/migrations';
import {createFeedTrackingSql, type FeedColumns} from '../feed/tables';

interface GrantColumns extends FeedColumns {
  /** The transaction that granted access. The feed sends everything under a new grant. */
  grantXid: Generated<string>;
}

declare module '../core/database' {
  interface Database {
    spaces: Omit<Space, 'inboxAddress' | 'theme'> &
      FeedColumns & {
        theme: Generated<ThemeName>;
        inboxLocalPart: string;
        deletedAt: string | null;
      };
    memberships: Membership & GrantColumns;
    /** `spaceId` follows the note. */
    noteShares: NoteShare &
      GrantColumns & {spaceId: string; historyFloor: number};
  }
}

declare module '../core/bus' {
  interface BusMessages {
    /** The id of a space or note whose access stamp has changed. Published by triggers. */
    accessChanged: {id: string};
  }
}

export const spacesMigration = createSqlMigration(`
  CREATE TABLE spaces (
    id uuid PRIMARY KEY,
    type text NOT NULL CHECK (type IN ('personal', 'group')),
    name text NOT NULL,
    owner_id uuid NOT NULL,
    theme text NOT NULL DEFAULT 'cyan',
    inbox_local_part text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    change_xid xid8 NOT NULL DEFAULT pg_current_xact_id()
  );
  CREATE INDEX ON spaces (deleted_at) WHERE deleted_at IS NOT NULL;
  CREATE TRIGGER set_change_xid BEFORE UPDATE ON spaces
    FOR EACH ROW EXECUTE FUNCTION set_change_xid();
  CREATE TRIGGER publish_feed_change AFTER UPDATE ON spaces
    FOR EACH ROW EXECUTE FUNCTION publish_column('feedChanged', 'id');
  CREATE TRIGGER publish_access_change AFTER UPDATE ON spaces
    FOR EACH ROW EXECUTE FUNCTION publish_column('accessChanged', 'id');

  CREATE TABLE memberships (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('owner', 'editor', 'reader')),
    joined_at timestamptz NOT NULL,
    grant_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
    UNIQUE (user_id, space_id)
  );
  ${createFeedTrackingSql('memberships', 'space')}
  CREATE TRIGGER publish_grant AFTER INSERT OR UPDATE ON memberships
    FOR EACH ROW EXECUTE FUNCTION publish_column('feedChanged', 'user_id');

  -- spaces.change_xid is part of the access stamp of every note in the space.
  CREATE FUNCTION change_space_access_stamp() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE spaces SET change_xid = DEFAULT WHERE id = coalesce(NEW.space_id, OLD.space_id);
    RETURN NULL;
  END $$;
  CREATE TRIGGER change_access_stamp AFTER INSERT OR UPDATE OR DELETE ON memberships
    FOR EACH ROW EXECUTE FUNCTION change_space_access_stamp();
`);

export const noteSharesMigration = createSqlMigration(`
  CREATE TABLE note_shares (
    id uuid PRIMARY KEY,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    space_id uuid NOT NULL REFERENCES spaces,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role text NOT NULL CHECK (role IN ('editor', 'reader')),
    history_floor integer NOT NULL,
    created_at timestamptz NOT NULL,
    grant_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
    UNIQUE (user_id, note_id)
  );
  CREATE INDEX ON note_shares (space_id);
  ${createFeedTrackingSql('note_shares', 'note')}

  CREATE FUNCTION change_note_access_stamp() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE note_heads SET revision = revision + 1 WHERE id = coalesce(NEW.note_id, OLD.note_id);
    RETURN NULL;
  END $$;
  CREATE TRIGGER change_access_stamp AFTER INSERT OR UPDATE OR DELETE ON note_shares
    FOR EACH ROW EXECUTE FUNCTION change_note_access_stamp();
`);
