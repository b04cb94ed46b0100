import type {StagedFile} from '../attachments/stageFile';
import {createSqlMigration} from '../core/migrations';

declare module '../core/database' {
  interface Database {
    /** The converted content of an attachment, which takes effect with the conversion of its note. */
    stagedFiles: {attachmentId: string; file: StagedFile; createdAt: string};
  }
}

export const encryptionMigration = createSqlMigration(`
  CREATE TABLE staged_files (
    attachment_id uuid PRIMARY KEY REFERENCES attachments ON DELETE CASCADE,
    file jsonb NOT NULL,
    created_at timestamptz NOT NULL
  );

  -- Planner statistics would keep samples of a note's text after it is encrypted.
  ALTER TABLE notes ALTER source_url SET STATISTICS 0;
  ALTER TABLE note_snapshots ALTER state SET STATISTICS 0;
  ALTER TABLE note_ops ALTER payload SET STATISTICS 0;
  ALTER TABLE todos ALTER text SET STATISTICS 0;
  ALTER TABLE edit_sessions ALTER content SET STATISTICS 0;
  ALTER TABLE conflict_copies ALTER value SET STATISTICS 0;
  ALTER TABLE comments ALTER text SET STATISTICS 0;
  ALTER TABLE attachment_versions ALTER file_name SET STATISTICS 0;
`);

/** Ciphertext does not compress, and the attempt would cost time on every save. */
export const cipherStorageMigration = createSqlMigration(`
  ALTER TABLE notes ALTER cipher SET STORAGE EXTERNAL;
`);

export const certificateSuspensionMigration = createSqlMigration(`
  ALTER TABLE users ADD certificate_suspended boolean NOT NULL DEFAULT false;
`);
