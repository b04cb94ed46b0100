import {randomBytes} from 'node:crypto';
import {sql, type NotNull} from 'kysely';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';
import {authorizeNote} from '../policy/authorization';
import {lockShareableNote} from './shares';

const PUBLIC_LINK_BYTES = 16;

/** Keeps the note's link if it has one. */
export async function enablePublicLink(
  transaction: DatabaseTransaction,
  userId: string,
  noteId: string,
): Promise<{publicLink: string}> {
  const note = await lockShareableNote(transaction, userId, noteId, 'publish');
  if (note.encrypted) {
    throw new HttpError(
      409,
      'note_encrypted',
      'An encrypted note can’t have a public link.',
    );
  }
  // Hexadecimal, since messaging apps cut a trailing `-` or `_` off a URL.
  const publicLink = randomBytes(PUBLIC_LINK_BYTES).toString('hex');
  return transaction
    .updateTable('notes')
    .set({publicLink: sql`coalesce(public_link, ${publicLink})`})
    .where('id', '=', noteId)
    .returning('publicLink')
    .$narrowType<{publicLink: NotNull}>()
    .executeTakeFirstOrThrow();
}

/** The address is never reused: enabling the link again creates another. */
export async function disablePublicLink(
  transaction: DatabaseTransaction,
  userId: string,
  noteId: string,
): Promise<void> {
  await authorizeNote(transaction, userId, noteId, 'publish');
  await transaction
    .updateTable('notes')
    .set({publicLink: null})
    .where('id', '=', noteId)
    .execute();
}
