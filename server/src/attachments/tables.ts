import type {PreviewFailure} from '@inkleaf/model/attachmentProtocol';
import type {Attachment} from '@inkleaf/model/entities';
import type {Generated} from 'kysely';
import {createSqlMigration} from '../core/migrations';
import {createFeedTrackingSql, type FeedColumns} from '../feed/tables';

interface AttachmentsTable
  extends FeedColumns, Pick<Attachment, 'id' | 'noteId' | 'removedAt'> {
  currentVersion: number;
  /** Whether a block of the note's snapshot refers to the attachment. */
  isReferenced: Generated<boolean>;
  /** Set with `removedAt`: a version of the note that precedes the removal. */
  removedAfterNoteVersion: number | null;
}

interface AttachmentVersionsTable extends Omit<
  Attachment,
  'id' | 'noteId' | 'removedAt' | 'previewKeys'
> {
  attachmentId: string;
  /** The user whose storage includes the version: its uploader, until they lose access to the note. */
  chargedTo: string;
  /** The idempotency key of the Replace call that added the version. */
  uploadId: string | null;
  previewFailure: PreviewFailure | null;
  replacedAt: string | null;
  replacedAtNoteVersion: number | null;
}

declare module '../core/database' {
  interface Database {
    attachments: AttachmentsTable;
    attachmentVersions: AttachmentVersionsTable;
  }
}

declare module '../core/hooks' {
  interface HookEvents {
    /** A file was uploaded, copied or replaced. Its note is locked. */
    attachmentVersionAdded: {attachment: Attachment};
    /** Attachments of these locked notes were added, replaced or deleted, or their `removedAt` changed. */
    attachmentsChanged: {noteIds: readonly string[]};
  }
}

// No foreign key cascades: deleteAttachments must release the blobs and the charged storage.
export const attachmentsMigration = createSqlMigration(`
  CREATE TABLE attachments (
    id uuid PRIMARY KEY,
    note_id uuid NOT NULL REFERENCES notes,
    current_version integer NOT NULL,
    is_referenced boolean NOT NULL DEFAULT false,
    removed_at timestamptz,
    removed_after_note_version integer
  );
  CREATE INDEX ON attachments (removed_at) WHERE removed_at IS NOT NULL;
  ${createFeedTrackingSql('attachments', 'note')}

  CREATE TABLE attachment_versions (
    attachment_id uuid REFERENCES attachments,
    version integer,
    upload_id uuid,
    storage_key text NOT NULL UNIQUE,
    kind text NOT NULL,
    file_name text NOT NULL,
    mime text NOT NULL,
    size_bytes bigint NOT NULL,
    width integer,
    height integer,
    cipher text,
    preview_status text CHECK (preview_status IN ('pending', 'ready', 'failed')),
    preview_failure text,
    page_count integer,
    uploaded_by uuid NOT NULL,
    charged_to uuid NOT NULL,
    updated_at timestamptz NOT NULL,
    replaced_at timestamptz,
    replaced_at_note_version integer,
    PRIMARY KEY (attachment_id, version)
  );
  CREATE INDEX ON attachment_versions (charged_to, size_bytes);
`);
