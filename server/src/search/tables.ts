import type {Generated, GeneratedAlways} from 'kysely';
import {createSqlMigration} from '../core/migrations';

/** What a note's row in `search_documents` was built from. */
interface SearchStatesTable {
  noteId: string;
  /** Counts snapshots and changes to the note's attachments and encryption. */
  revision: Generated<number>;
  indexedRevision: Generated<number>;
  indexedVersion: Generated<number>;
  isStale: GeneratedAlways<boolean>;
}

declare module '../core/database' {
  interface Database {
    searchStates: SearchStatesTable;
    attachmentTexts: {
      attachmentId: string;
      version: number;
      pageTexts: readonly string[];
    };
  }
}

export const searchMigration = createSqlMigration(`
  CREATE TABLE search_states (
    note_id uuid PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    revision integer NOT NULL DEFAULT 1,
    indexed_revision integer NOT NULL DEFAULT 0,
    indexed_version integer NOT NULL DEFAULT 0,
    is_stale boolean GENERATED ALWAYS AS (revision > indexed_revision) STORED
  );
  CREATE INDEX ON search_states (note_id) WHERE is_stale;
  INSERT INTO search_states (note_id) SELECT id FROM notes;

  CREATE TABLE attachment_texts (
    attachment_id uuid PRIMARY KEY REFERENCES attachments ON DELETE CASCADE,
    version integer NOT NULL,
    page_texts text[] NOT NULL
  );

  -- The large columns are stored out of line, so that sorting the candidates reads few pages.
  CREATE TABLE search_documents (
    note_id uuid PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    space_id uuid NOT NULL,
    updated_at timestamptz(3) NOT NULL,
    is_trashed boolean NOT NULL,
    folder_id uuid,
    tag_keys text[] NOT NULL,
    title text NOT NULL,
    title_token_text text COLLATE "C" NOT NULL,
    passage_positions integer[] NOT NULL,
    lexemes tsvector NOT NULL,
    token_text text COLLATE "C" NOT NULL,
    passages jsonb NOT NULL
  ) WITH (toast_tuple_target = 128);
  ALTER TABLE search_documents
    ALTER tag_keys SET STORAGE MAIN,
    ALTER title SET STORAGE MAIN,
    ALTER title_token_text SET STORAGE MAIN,
    ALTER passage_positions SET STORAGE MAIN,
    ALTER lexemes SET STORAGE EXTERNAL,
    ALTER token_text SET STORAGE EXTERNAL,
    ALTER passages SET STORAGE EXTERNAL;

  -- Planner statistics would keep samples of a note's text after it is encrypted.
  ALTER TABLE search_documents
    ALTER lexemes SET STATISTICS 0,
    ALTER token_text SET STATISTICS 0,
    ALTER passages SET STATISTICS 0;
  ALTER TABLE attachment_texts ALTER page_texts SET STATISTICS 0;

  CREATE INDEX ON search_documents (space_id, updated_at);
  -- Every search scans the pending list, so it is kept short.
  CREATE INDEX search_documents_lexemes ON search_documents USING gin (lexemes)
    WITH (gin_pending_list_limit = 512);

  CREATE FUNCTION move_search_document() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    UPDATE search_documents
    SET space_id = NEW.space_id, folder_id = NEW.folder_id, is_trashed = NEW.deleted_at IS NOT NULL
    WHERE note_id = NEW.id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER move_search_document AFTER UPDATE OF space_id, folder_id, deleted_at ON notes
    FOR EACH ROW EXECUTE FUNCTION move_search_document();

  CREATE FUNCTION erase_search_text() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    DELETE FROM search_documents WHERE note_id = NEW.id;
    DELETE FROM attachment_texts USING attachments
    WHERE attachment_id = attachments.id AND note_id = NEW.id;
    UPDATE search_states SET revision = revision + 1 WHERE note_id = NEW.id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER erase_search_text AFTER UPDATE OF encrypted ON notes
    FOR EACH ROW WHEN (OLD.encrypted <> NEW.encrypted) EXECUTE FUNCTION erase_search_text();
`);

/** Reindexes the notes with text in an unspaced script, whose token text lacks break tokens. */
export const breakTokensMigration = createSqlMigration(String.raw`
  UPDATE search_states SET revision = revision + 1 FROM search_documents
  WHERE search_documents.note_id = search_states.note_id
    AND title_token_text || token_text ~ '[\u0e00-\u17ff\u3005-\ud7af\U00020000-\U0003ffff]';
`);
