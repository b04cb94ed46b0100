import type {Comment} from '@inkleaf/model/entities';
import {findMentionedIds} from '@inkleaf/model/mentions';
import {intersection, union} from 'es-toolkit';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';
import type {LockedNote} from '../notes/lockNotes';
import {listNoteReaderIds} from '../policy/grants';
import {isAnyOf} from '../utils/sqlConditions';
import type {ContentRequest} from './schemas';

function assertContentMatchesNote(
  {encrypted}: LockedNote,
  text: string,
  cipher: string | null,
): void {
  if (encrypted && text !== '') {
    throw new HttpError(
      409,
      'note_encrypted',
      'This note is encrypted. Unlock it to comment.',
    );
  }
  if (!encrypted && cipher !== null) {
    throw new HttpError(
      409,
      'note_not_encrypted',
      'This note is no longer encrypted. Send your comment again.',
    );
  }
  if (text.trim() === '' && cipher === null) {
    throw new HttpError(400, 'invalid_request', 'Write a comment first.');
  }
}

/** Returns the columns to store. `note` is locked, so it cannot become encrypted before they are. */
export async function resolveContent(
  transaction: DatabaseTransaction,
  note: LockedNote,
  {text = '', cipher = null, mentions = []}: ContentRequest,
): Promise<Pick<Comment, 'text' | 'cipher' | 'mentions'>> {
  assertContentMatchesNote(note, text, cipher);
  const readerIds = await listNoteReaderIds(transaction, note);
  const readers = await transaction
    .selectFrom('users')
    .select(['id', 'displayName', 'email'])
    .where(isAnyOf('id', readerIds))
    .execute();
  return {
    text,
    cipher,
    mentions: union(
      intersection(mentions, readerIds),
      findMentionedIds(text, readers),
    ),
  };
}
