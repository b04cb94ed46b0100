import {createId} from '@inkleaf/model/ids';
import type {Static} from 'typebox';
import {HttpError} from '../core/errors';
import {parseNoteCipher} from '../encryption/noteCipher';
import type {NewNote} from './createNote';
import {assertShallowJson} from './noteErrors';
import {parseBody} from './parseBody';
import type {CreateNoteRequestSchema} from './schemas';

/** Applies the defaults of `POST /notes`. Throws 400 or 413 for invalid content. */
export function parseNewNote({
  id = createId(),
  spaceId,
  folderId = null,
  title = '',
  format = 'rich',
  tags,
  journalDate,
  cipher,
  body = '',
  blocks,
}: Static<typeof CreateNoteRequestSchema>): NewNote {
  const properties = {id, spaceId, folderId, title, format, tags, journalDate};
  if (cipher === undefined) {
    const noteBlocks = blocks ?? parseBody(format, body);
    assertShallowJson(noteBlocks);
    return {...properties, blocks: noteBlocks};
  }
  parseNoteCipher(cipher);
  if (body || blocks?.length) {
    throw new HttpError(
      400,
      'invalid_request',
      'An encrypted note cannot have readable content.',
    );
  }
  return {...properties, blocks: [], cipher};
}
