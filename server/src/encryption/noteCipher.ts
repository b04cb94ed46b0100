import type {NoteCipher} from '@inkleaf/model/encryptionProtocol';
import {attempt} from 'es-toolkit';
import {Check} from 'typebox/value';
import type {Queryable} from '../core/database';
import {HttpError} from '../core/errors';
import {computeSha256} from '../core/hash';
import {NoteCipherSchema} from './schemas';

export function createNoteChangedError(): HttpError {
  return new HttpError(
    409,
    'note_changed',
    'This note has just changed. Please try again.',
  );
}

/** Throws 400 unless `cipher` is a valid value of `Note.cipher`. */
export function parseNoteCipher(cipher: string): NoteCipher {
  const [, value] = attempt((): unknown => JSON.parse(cipher));
  if (!Check(NoteCipherSchema, value)) {
    throw new HttpError(
      400,
      'invalid_request',
      'This is not an encrypted note.',
    );
  }
  return value;
}

/** Returns the cipher of a locked note. Throws 409 if it has none, or one whose hash is not `expectedHash`. */
export async function readNoteCipher(
  db: Queryable,
  noteId: string,
  expectedHash?: string,
): Promise<NoteCipher> {
  const {cipher} = await db
    .selectFrom('notes')
    .select('cipher')
    .where('id', '=', noteId)
    .executeTakeFirstOrThrow();
  if (
    cipher === null ||
    (expectedHash && computeSha256(cipher).toString('hex') !== expectedHash)
  ) {
    throw createNoteChangedError();
  }
  return parseNoteCipher(cipher);
}
