export const MAX_IMPORT_BYTES = 10 * 1024 ** 3;
export const IMPORT_TOO_LARGE_MESSAGE =
  'This file is larger than 10 GB. Export your notes in several parts.';

/** A line of an import's summary, worded for the app's users. */
export interface ImportRemark {
  /** The note, folder or file concerned. */
  title: string;
  reason: string;
}

/** `POST /imports`, `GET /imports/:id` and `POST /imports/:id/cancel` */
export interface NoteImport {
  id: string;
  spaceId: string;
  folderId: string | null;
  fileName: string;
  createdAt: string;
  status: 'pending' | 'done' | 'failed' | 'cancelled';
  /** Null until the whole file has been scanned. */
  totalCount: number | null;
  processedCount: number;
  importedCount: number;
  /** The notes that an earlier import has put into the space. */
  skippedCount: number;
  /** The notes and files that were not imported. */
  failures: ImportRemark[];
  /** What was imported under another name or in another location. */
  adaptations: ImportRemark[];
  /** Set when `status` is `failed`. */
  errorMessage: string | null;
}

export const EXPORT_SCOPES = ['note', 'folder', 'space', 'account'] as const;

/** `POST /exports` */
export interface ExportRequest {
  scope: (typeof EXPORT_SCOPES)[number];
  /** The id of the note, folder or space, or the caller's user id. */
  id: string;
}

export interface ExportResponse {
  /** A path that serves the zip once, within a minute, without a bearer token. */
  url: string;
  fileName: string;
}
