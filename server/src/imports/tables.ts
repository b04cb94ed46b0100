import type {ImportRemark, NoteImport} from '@inkleaf/model/transferProtocol';
import type {ColumnType, Generated, Selectable} from 'kysely';
import {createSqlMigration} from '../core/migrations';

type RemarksColumn = ColumnType<ImportRemark[], undefined, string>;

interface ImportsTable extends Pick<
  NoteImport,
  | 'id'
  | 'spaceId'
  | 'folderId'
  | 'fileName'
  | 'createdAt'
  | 'totalCount'
  | 'errorMessage'
> {
  userId: string;
  storageKey: string;
  sizeBytes: number;
  /** The SHA-256 of the upload. */
  checksum: string;
  status: Generated<NoteImport['status']>;
  processedCount: Generated<number>;
  importedCount: Generated<number>;
  skippedCount: Generated<number>;
  failures: RemarksColumn;
  adaptations: RemarksColumn;
}

export type ImportRow = Selectable<ImportsTable>;

declare module '../core/database' {
  interface Database {
    imports: ImportsTable;
    /** The id that is reserved for a source note in a space. `importId` is set when the note is saved. */
    importedNotes: {
      spaceId: string;
      sourceKey: string;
      noteId: string;
      importId: string | null;
    };
  }
}

declare module '../core/jobs' {
  interface JobPayloads {
    runImport: {importId: string};
    purgeImports: object;
  }
}

export const importsMigration = createSqlMigration(`
  CREATE TABLE imports (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    folder_id uuid,
    file_name text NOT NULL,
    storage_key text NOT NULL,
    size_bytes bigint NOT NULL,
    checksum text NOT NULL,
    created_at timestamptz NOT NULL,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'done', 'failed', 'cancelled')),
    total_count integer,
    processed_count integer NOT NULL DEFAULT 0,
    imported_count integer NOT NULL DEFAULT 0,
    skipped_count integer NOT NULL DEFAULT 0,
    failures jsonb NOT NULL DEFAULT '[]',
    adaptations jsonb NOT NULL DEFAULT '[]',
    error_message text
  );
  CREATE INDEX ON imports (user_id, created_at);

  CREATE TABLE imported_notes (
    space_id uuid REFERENCES spaces ON DELETE CASCADE,
    source_key text COLLATE "C",
    note_id uuid NOT NULL UNIQUE,
    import_id uuid,
    PRIMARY KEY (source_key, space_id)
  );
  CREATE INDEX ON imported_notes (space_id);
`);
