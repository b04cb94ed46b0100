import type {Attachment} from '@inkleaf/model/entities';
import {createAttachmentLink, createNoteLink} from '@inkleaf/model/links';
import type {NoteRecord} from '../../exports/noteRecord';
import type {NewNote} from '../../notes/createNote';
import type {NoteProperties} from '../source';

type FileTarget = Pick<Attachment, 'id' | 'kind' | 'fileName'>;

/** What a reference, such as a relative path or the name in a wiki link, stands for after the import. */
export type LinkTarget = FileTarget | {id: string; kind: 'note'};

export type FindTarget = (reference: string) => LinkTarget | undefined;

export interface ConversionInput {
  text: string;
  path: string;
  properties: NoteProperties;
  findTarget: FindTarget;
}

export type ConvertedNote = Omit<NewNote, 'id' | 'spaceId' | 'folderId'> & {
  /** What Inkleaf's own export recorded. `linksByNewId` has the files' former ids and names. */
  original?: Pick<NoteRecord, 'id' | 'comments'> & {
    linksByNewId: Map<string, NoteRecord['links'][number]>;
  };
};

export function getTargetUrl({kind, id}: LinkTarget): string {
  return kind === 'note' ? createNoteLink(id) : createAttachmentLink(id);
}
