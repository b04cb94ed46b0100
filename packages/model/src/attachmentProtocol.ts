import type {Attachment, AttachmentKind} from './entities';

/** How long an attachment whose block was removed can be restored from the note's history. */
export const REMOVED_ATTACHMENT_RETENTION_DAYS = 30;

/** The maximum widths of an image's resized WebP copies, in pixels. */
export const IMAGE_WIDTHS = {small: 480, large: 2048} as const;
export type ImageSize = keyof typeof IMAGE_WIDTHS;

/** True for the kinds that are previewed as page images. */
export function isDocumentKind(kind: AttachmentKind): boolean {
  return kind === 'pdf' || kind === 'doc' || kind === 'xls' || kind === 'ppt';
}

/**
 * The multipart fields of `POST /attachments` and `POST /attachments/:id/replace`, besides `file`.
 * Fields that precede `file` let the server answer before it has received the content.
 */
export interface UploadFields {
  /** Ignored by Replace. */
  noteId?: string;
  /** Makes the call idempotent. For a new attachment it is also the attachment's id. */
  id?: string;
  /** The encrypted name and type. Marks `file` as ciphertext, and must precede it. */
  cipher?: string;
}

/** `POST /attachments/:id/copy`: `id` and `noteId` are those of the copy. */
export interface CopyAttachmentRequest {
  id: string;
  noteId: string;
}

/** `POST /attachments/:id/signed-url`, whose body can select a `version` and an image `size`. */
export interface SignedUrlResponse {
  /** A path on the server that needs no bearer token. */
  url: string;
  expiresAt: string;
}

/** `GET /attachments/:id/versions`, newest first. */
export interface VersionsResponse {
  versions: Attachment[];
}

/** Later pages of a document are neither previewed nor searched. */
export const MAX_PREVIEW_PAGE_COUNT = 1000;

export const PREVIEW_FAILURE_MESSAGES = {
  password_protected: 'This file is protected by a password.',
  corrupt: 'This file is damaged, or is not the type that its name says.',
  timeout: 'This file took too long to preview.',
  unsupported: 'This type of file has no preview.',
  unavailable: 'This server is not set up to preview this type of file.',
} as const;

export type PreviewFailure = keyof typeof PREVIEW_FAILURE_MESSAGES;

/** `GET /attachments/:id/previews` */
export interface PreviewsResponse {
  status: 'pending' | 'ready' | 'failed';
  version: number;
  /** 0 unless ready. Exceeds the length of `pageUrls` for a document above the page limit. */
  pageCount: number;
  /** Paths on the server, which need the bearer token. */
  pageUrls: string[];
  failure: {code: PreviewFailure; message: string} | null;
}

export function getContentPath(
  {id, version}: Pick<Attachment, 'id' | 'version'>,
  size?: ImageSize,
): string {
  return `/attachments/${id}?version=${version}${size ? `&size=${size}` : ''}`;
}

/** Returns the path of a document's page as a JPEG image. `pageNumber` starts at 1. */
export function getPagePath(
  {id, version}: Pick<Attachment, 'id' | 'version'>,
  pageNumber: number,
): string {
  return `/attachments/${id}/pages/${pageNumber}?version=${version}`;
}
