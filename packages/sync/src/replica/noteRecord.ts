import type {NoteMetadata, NoteSummary, Todo} from '@inkleaf/model/entities';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import type {NoteState} from '@inkleaf/model/ops';
import {getExcerpt, getTodos} from '@inkleaf/model/projections';
import type {NewNote} from '../types';

/** The in-memory part of a note. Its content, `version` and `epoch` are those of the stored body. */
export interface NoteRecord extends NoteSummary {
  /** Absent until the feed has delivered the note. */
  epoch?: string;
  todos?: readonly Todo[];
}

/** The committed content of a note, stored under its own key. */
export interface NoteBody {
  /** Absent until the server has created the note. */
  epoch?: string;
  state: NoteState;
  cipher: string | null;
}

export const BODY_KEY_PREFIX = 'body/';

export function getBodyKey(noteId: string): string {
  return BODY_KEY_PREFIX + noteId;
}

/** Returns the fields of a note record that derive from `state`. */
export function projectNoteState(noteId: string, state: NoteState) {
  const blocks = getBlocks(state);
  return {
    title: state.title,
    tags: state.tags,
    format: state.format,
    excerpt: getExcerpt(blocks),
    todos: getTodos(noteId, blocks),
  } satisfies Partial<NoteRecord>;
}

/** Returns the metadata that the server gives a new note. */
export function createNoteMetadata(
  {
    id,
    spaceId,
    folderId = null,
    journalDate = null,
    cipher,
  }: NewNote & {id: string},
  {title, tags, format, version}: NoteState,
  userId: string,
): NoteMetadata {
  const createdAt = new Date().toISOString();
  return {
    id,
    spaceId,
    folderId,
    journalDate,
    title,
    tags,
    format,
    version,
    createdAt,
    createdBy: userId,
    updatedAt: createdAt,
    updatedBy: userId,
    deletedAt: null,
    encrypted: cipher !== undefined,
    publicLink: null,
    source: 'manual',
    sourceUrl: null,
    pinned: false,
    isTemplate: false,
  };
}
