import {hash} from 'node:crypto';
import type {
  AddRecipientRequest,
  NoteCipher,
  Recipient,
} from '@inkleaf/model/encryptionProtocol';
import type {Profile} from '@inkleaf/model/entities';
import type {NoteAction} from '@inkleaf/model/permissions';
import {selectVisiblePublicKey} from '../auth/users';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {createForbiddenError, HttpError} from '../core/errors';
import {lockNote} from '../notes/lockNotes';
import {authorizeNote} from '../policy/authorization';
import {listNoteReaderIds} from '../policy/grants';
import {isAnyOf} from '../utils/sqlConditions';
import {createNoteChangedError, readNoteCipher} from './noteCipher';

export interface NoteActor {
  noteId: string;
  userId: string;
}

export async function listReaders(
  db: Queryable,
  viewerId: string,
  note: {id: string; spaceId: string},
): Promise<Profile[]> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', selectVisiblePublicKey(viewerId)])
    .where(isAnyOf('id', await listNoteReaderIds(db, note)))
    .orderBy('displayName')
    .execute();
}

function createReadersChangedError(): HttpError {
  return new HttpError(
    409,
    'readers_changed',
    'The people who can open this note have changed. Please try again.',
  );
}

/** Checks the recipients of a locked note against the people who can read it now. */
class RecipientPolicy {
  private readonly fingerprintsByUserId: Map<string, string | null>;

  constructor(
    private readonly userId: string,
    readers: readonly Profile[],
  ) {
    this.fingerprintsByUserId = new Map(
      readers.map(({id, encPublicKey}) => [
        id,
        encPublicKey && hash('sha256', Buffer.from(encPublicKey, 'base64')),
      ]),
    );
  }

  isCurrent({userId, fingerprint}: Recipient): boolean {
    return this.fingerprintsByUserId.get(userId) === fingerprint;
  }

  /** Throws 403 unless the key of `cipher` is wrapped for the user's certificate. */
  assertHoldsKey({recipients}: NoteCipher): void {
    const fingerprint = this.fingerprintsByUserId.get(this.userId);
    if (!recipients.some(recipient => recipient.fingerprint === fingerprint)) {
      throw createForbiddenError('You do not have the key of this note.');
    }
  }

  /** Throws 409 if the key of `cipher` is, or in `previousCipher` was, wrapped for anyone but a reader. */
  assertKeyIsPrivate(cipher: NoteCipher, previousCipher?: NoteCipher): void {
    const previousRecipients =
      previousCipher?.keyId === cipher.keyId ? previousCipher.recipients : [];
    if (
      ![...cipher.recipients, ...previousRecipients].every(recipient =>
        this.isCurrent(recipient),
      )
    ) {
      throw createReadersChangedError();
    }
    this.assertHoldsKey(cipher);
  }
}

/** Locks the note. Throws 403 or 404 unless the user may take `action`. */
export async function lockNoteKeys(
  transaction: DatabaseTransaction,
  {noteId, userId}: NoteActor,
  action: NoteAction,
) {
  const note = await lockNote(transaction, noteId);
  await authorizeNote(transaction, userId, noteId, action);
  return {
    note,
    policy: new RecipientPolicy(
      userId,
      await listReaders(transaction, userId, note),
    ),
  };
}

/** Adds `recipient` to the key `keyId`. The entry of someone who already holds the key cannot be replaced. */
export async function addRecipient(
  transaction: DatabaseTransaction,
  actor: NoteActor,
  {keyId, userId, fingerprint, wrappedKey, proof}: AddRecipientRequest,
): Promise<void> {
  const recipient = {userId, fingerprint, wrappedKey, proof};
  const {policy} = await lockNoteKeys(transaction, actor, 'read');
  const cipher = await readNoteCipher(transaction, actor.noteId);
  policy.assertHoldsKey(cipher);
  if (cipher.keyId !== keyId) {
    throw createNoteChangedError();
  }
  if (!policy.isCurrent(recipient)) {
    throw createReadersChangedError();
  }
  if (
    cipher.recipients.some(
      other => other.userId === userId && policy.isCurrent(other),
    )
  ) {
    return;
  }
  // The entry of an earlier certificate stays, so that the next save rotates the key.
  await transaction
    .updateTable('notes')
    .set({
      cipher: JSON.stringify({
        ...cipher,
        recipients: [...cipher.recipients, recipient],
      }),
    })
    .where('id', '=', actor.noteId)
    .execute();
}
