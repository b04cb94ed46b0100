import type {BlockType} from '@inkleaf/model/blocks';
import type {
  HistoryVersion,
  SavedConflictCopy,
} from '@inkleaf/model/historyProtocol';
import type {Generated} from 'kysely';
import {createSqlMigration} from '../core/migrations';

/** Consecutive versions, from `firstVersion` to `version`, that history shows as one. */
export interface EditSession extends HistoryVersion {
  noteId: string;
  firstVersion: number;
  /** Everyone who has edited since the last pause, in this session or before it. */
  participantIds: string[];
  /** Parallel to `clientUserIds`. Names the author of a write stamp after the log is compacted. */
  clientIds: string[];
  clientUserIds: string[];
  /** The JSON of `VersionContent`. Null in the newest session, whose content is the note's snapshot. */
  content: string | null;
}

declare module '../core/database' {
  interface Database {
    editSessions: EditSession;
    conflictCopies: Omit<SavedConflictCopy, 'value' | 'text'> & {
      id: Generated<number>;
      noteId: string;
      blockId: string | null;
      blockType: BlockType | null;
      /** The JSON of the `RichText`. */
      value: string;
    };
  }
}

export const historyMigration = createSqlMigration(`
  CREATE TABLE edit_sessions (
    note_id uuid REFERENCES notes ON DELETE CASCADE,
    first_version integer,
    version integer NOT NULL,
    started_at timestamptz NOT NULL,
    ended_at timestamptz NOT NULL,
    author_ids uuid[] NOT NULL,
    participant_ids uuid[] NOT NULL,
    client_ids text[] NOT NULL,
    client_user_ids uuid[] NOT NULL,
    content text,
    PRIMARY KEY (note_id, first_version)
  );
  CREATE INDEX ON edit_sessions (note_id) WHERE content IS NULL;

  CREATE TABLE conflict_copies (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    version integer NOT NULL,
    block_id text,
    block_type text,
    field_name text NOT NULL,
    value text NOT NULL,
    author_id uuid NOT NULL,
    displaced_by uuid NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX ON conflict_copies (note_id, version);
`);
