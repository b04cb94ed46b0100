import type {NoteMetadata, Todo} from '@inkleaf/model/entities';
import type {Generated, GeneratedAlways} from 'kysely';
import {createSqlMigration} from '../core/migrations';

/** The properties that ops do not change. A trigger puts every update into the change feed. */
interface NotesTable extends Pick<
  NoteMetadata,
  | 'id'
  | 'spaceId'
  | 'folderId'
  | 'createdAt'
  | 'createdBy'
  | 'deletedAt'
  | 'publicLink'
  | 'sourceUrl'
  | 'journalDate'
  | 'propertiesChangedAt'
> {
  source: Generated<NoteMetadata['source']>;
  pinned: Generated<boolean>;
  isTemplate: Generated<boolean>;
  encrypted: Generated<boolean>;
  cipher: string | null;
  /** The version at which the note entered its space. */
  historyFloor: Generated<number>;
  /** By user id: the earlier floor of a member who had access before the note moved. */
  memberHistoryFloors: Generated<Record<string, number>>;
}

/** The narrow row that each commit updates. No indexed column changes between snapshots, so updates are HOT. */
interface NoteHeadsTable extends Pick<
  NoteMetadata,
  'id' | 'spaceId' | 'updatedAt' | 'updatedBy'
> {
  version: Generated<number>;
  snapshotVersion: Generated<number>;
  /** Counts the changes to the `notes` row and to the note's shares. */
  revision: Generated<number>;
  changeXid: Generated<string>;
  /** The last write to a note-scoped row, such as a comment. */
  childXid: Generated<string>;
  /** The transaction that put the note into its space. */
  grantXid: Generated<string>;
  /** An indexed upper bound of `changeXid` and `childXid`. */
  xidBound: GeneratedAlways<string>;
  needsSnapshot: GeneratedAlways<boolean>;
}

declare module '../core/database' {
  interface Database {
    notes: NotesTable;
    noteHeads: NoteHeadsTable;
    /** `state` is the JSON of the `NoteState` at `snapshotVersion`. */
    noteSnapshots: {noteId: string; title: string; state: string};
    /** `payload` is the JSON of a `CommittedOp`. */
    noteOps: {noteId: string; version: number; payload: string};
    /** The ids of committed ops that have no `sequence`. Outlives log compaction. */
    noteOpReceipts: {
      noteId: string;
      opId: string;
      createdAt: Generated<string>;
    };
    todos: Omit<Todo, 'id' | 'state'>;
  }
}

export const notesMigration = createSqlMigration(`
  CREATE TABLE notes (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces,
    folder_id uuid REFERENCES folders ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    created_by uuid NOT NULL,
    deleted_at timestamptz,
    public_link text UNIQUE,
    source text NOT NULL DEFAULT 'manual',
    source_url text,
    pinned boolean NOT NULL DEFAULT false,
    is_template boolean NOT NULL DEFAULT false,
    journal_date date,
    encrypted boolean NOT NULL DEFAULT false,
    cipher text,
    history_floor integer NOT NULL DEFAULT 0,
    member_history_floors jsonb NOT NULL DEFAULT '{}'
  );
  CREATE INDEX ON notes (space_id);
  CREATE INDEX ON notes (folder_id) WHERE folder_id IS NOT NULL;
  CREATE INDEX ON notes (deleted_at) WHERE deleted_at IS NOT NULL;

  CREATE TABLE note_heads (
    id uuid PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    space_id uuid NOT NULL,
    version integer NOT NULL DEFAULT 0,
    snapshot_version integer NOT NULL DEFAULT 0,
    revision integer NOT NULL DEFAULT 0,
    updated_at timestamptz(3) NOT NULL,
    updated_by uuid NOT NULL,
    change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
    child_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
    grant_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
    xid_bound xid8 GENERATED ALWAYS AS (
      CASE WHEN version > snapshot_version THEN '18446744073709551615'::xid8
      ELSE greatest(change_xid, child_xid) END) STORED,
    needs_snapshot boolean GENERATED ALWAYS AS (version > snapshot_version) STORED
  ) WITH (fillfactor = 70);
  CREATE INDEX ON note_heads (space_id, xid_bound);
  CREATE INDEX ON note_heads (space_id, id);
  CREATE INDEX ON note_heads (id) WHERE needs_snapshot;

  CREATE TABLE note_snapshots (
    note_id uuid PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    title text NOT NULL,
    state text NOT NULL
  );
  DO $$ BEGIN
    ALTER TABLE note_snapshots ALTER state SET COMPRESSION lz4;
  EXCEPTION WHEN feature_not_supported THEN NULL; -- A build without LZ4 keeps the slower default.
  END $$;

  -- No foreign key, whose check would run for each op: ops are inserted under their head's row lock.
  CREATE TABLE note_ops (
    note_id uuid,
    version integer,
    payload text NOT NULL,
    PRIMARY KEY (note_id, version)
  );
  CREATE FUNCTION delete_note_ops() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    DELETE FROM note_ops WHERE note_id = OLD.id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER delete_ops AFTER DELETE ON note_heads
    FOR EACH ROW EXECUTE FUNCTION delete_note_ops();

  CREATE TABLE note_op_receipts (
    note_id uuid REFERENCES note_heads ON DELETE CASCADE,
    op_id text,
    PRIMARY KEY (note_id, op_id)
  );

  CREATE TABLE todos (
    note_id uuid REFERENCES notes ON DELETE CASCADE,
    block_id text,
    text text NOT NULL,
    done boolean NOT NULL,
    assignee_id uuid,
    due_date date,
    PRIMARY KEY (note_id, block_id)
  );

  CREATE FUNCTION update_note_head() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE note_heads
    SET space_id = NEW.space_id, revision = revision + 1, change_xid = DEFAULT,
      grant_xid = CASE WHEN space_id = NEW.space_id THEN grant_xid ELSE pg_current_xact_id() END
    WHERE id = NEW.id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER update_head AFTER UPDATE ON notes
    FOR EACH ROW EXECUTE FUNCTION update_note_head();

  CREATE FUNCTION publish_note_change() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM publish_id('feedChanged', NEW.space_id);
    PERFORM publish_id('feedChanged', user_id) FROM note_shares WHERE note_id = NEW.id;
    RETURN NULL;
  END $$;
  -- Ops are announced with their snapshot, not one by one.
  CREATE TRIGGER publish_feed_change
    AFTER INSERT OR UPDATE OF snapshot_version, revision, child_xid ON note_heads
    FOR EACH ROW EXECUTE FUNCTION publish_note_change();
  CREATE TRIGGER publish_access_change AFTER UPDATE OF revision OR DELETE ON note_heads
    FOR EACH ROW EXECUTE FUNCTION publish_column('accessChanged', 'id');
`);
