import type {Readable} from 'node:stream';
import {HttpError} from '../core/errors';
import type {NewNote} from '../notes/createNote';

/** Bytes that stay on disk until they are needed. */
export interface SourceContent {
  sizeBytes: number;
  openStream(): Promise<Readable>;
}

export interface SourceFile {
  /** The name by which notes refer to the file. It is never used as a path on disk. */
  path: string;
  fileName: string;
  content: SourceContent;
}

/** The uploaded file, or a file in an uploaded zip. */
export interface SourceEntry extends SourceFile {
  checksum: string;
  modifiedAt?: string;
}

/** Sibling folders with one `name` differ in `key`. */
export type FolderPath = {key: string; name: string}[];

export type NoteSyntax =
  | 'markdown'
  | 'text'
  | 'html'
  | 'evernote'
  | 'notionMarkdown'
  | 'notionHtml'
  | 'notionDatabase';

export type NoteProperties = Pick<
  NewNote,
  'title' | 'tags' | 'createdAt' | 'updatedAt' | 'sourceUrl'
>;

export interface SourceNote {
  /** Equal for the same note with the same content in another upload. */
  identity: string;
  /** The names by which other notes refer to it. Its own relative links start from the first. */
  paths: string[];
  folderPath: FolderPath;
  /** Defaults, which the content can override. */
  properties: NoteProperties;
  syntax: NoteSyntax;
  content: SourceContent;
  /** The `NoteRecord` that accompanies a note in Inkleaf's own export. */
  record?: SourceContent;
  /** Files that are attached even if the content does not refer to them. */
  ownFiles?: SourceFile[];
}

/** What every reader yields. */
export type SourceItem =
  | ({type: 'note'} & SourceNote)
  | ({type: 'file'} & SourceFile)
  | {type: 'folder'; folderPath: FolderPath}
  | {type: 'failure'; title: string; reason: string};

/** A fault in the uploaded file, which a retry cannot correct. */
export function createSourceError(message: string): HttpError {
  return new HttpError(400, 'invalid_import', message);
}

/** Returns `value` in ISO 8601, or undefined unless it is a date that starts with a four-digit year. */
export function parseTimestamp(value: unknown): string | undefined {
  const text = String(value)
    .trim()
    .replace(/^(\d{4})(\d\d)(\d\dT\d\d)(\d\d)(\d\d)Z$/, '$1-$2-$3:$4:$5Z');
  const time = /^[12]\d{3}-\d\d-\d\d/.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(time) ? undefined : new Date(time).toISOString();
}

export function parseWebUrl(
  value: string | null | undefined,
): string | undefined {
  return value?.trim().match(/^https?:\/\/\S+$/i)?.[0];
}
