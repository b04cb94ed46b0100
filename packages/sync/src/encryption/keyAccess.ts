import {getFingerprint} from '@inkleaf/crypto/certificate';
import {Keyring} from '@inkleaf/crypto/Keyring';
import type {NoteCipher} from '@inkleaf/model/encryptionProtocol';
import type {Profile} from '@inkleaf/model/entities';
import {changeNote} from './api';
import type {EncryptionContext} from './context';
import type {NoteDecryptor} from './NoteDecryptor';

/** Someone who can reach a note, and whether they can open it. */
export interface ReaderAccess extends Profile {
  /** `changedKey`: the public key differs from the one that this device has pinned. */
  status: 'keyHolder' | 'grantable' | 'changedKey' | 'noCertificate';
  fingerprint: string | null;
}

/** Pins each public key that the device sees for the first time. Omit `keyring` for a note that has none yet. */
export async function listReaderAccess(
  {crypto, pinStore, client}: EncryptionContext,
  readers: readonly Profile[],
  keyring?: Keyring,
): Promise<ReaderAccess[]> {
  const grantedFingerprints = await keyring?.getVerifiedFingerprints();

  async function getStatus(
    userId: string,
    fingerprint: string,
  ): Promise<ReaderAccess['status']> {
    const grantedFingerprint = grantedFingerprints?.get(userId);
    let pinnedFingerprint = await pinStore.getItem(userId);
    if (pinnedFingerprint === null) {
      pinnedFingerprint = grantedFingerprint ?? fingerprint;
      await pinStore.writeEntries([[userId, pinnedFingerprint]]);
    }
    // The password authenticates the user's own key.
    if (pinnedFingerprint !== fingerprint && userId !== client.getUser().id) {
      return 'changedKey';
    }
    return grantedFingerprint === fingerprint ? 'keyHolder' : 'grantable';
  }

  return Promise.all(
    readers.map(async reader => {
      const fingerprint =
        reader.encPublicKey &&
        (await getFingerprint(crypto, reader.encPublicKey));
      return {
        ...reader,
        fingerprint,
        status: fingerprint
          ? await getStatus(reader.id, fingerprint)
          : 'noCertificate',
      };
    }),
  );
}

/** Accepts a changed key. */
export function pinFingerprint(
  {pinStore}: EncryptionContext,
  {id, fingerprint}: ReaderAccess,
): Promise<void> {
  return pinStore.writeEntries([[id, fingerprint]]);
}

/** Generates a note's first key for the user, and for those of `readers` whose key is the pinned one. */
export function createFirstKeyring(
  {crypto, client}: EncryptionContext,
  {keyPair: {encPublicKey}}: NoteDecryptor,
  noteId: string,
  readers: readonly ReaderAccess[],
): Promise<Keyring> {
  const {id} = client.getUser();
  const otherOwners = readers.filter(
    reader => reader.status === 'grantable' && reader.id !== id,
  );
  return Keyring.createKeyring(crypto, noteId, [
    {id, encPublicKey},
    ...otherOwners,
  ]);
}

/** Wraps the note's key for the public key in `reader`, whose fingerprint the user was shown. */
export async function grantAccess(
  context: EncryptionContext,
  decryptor: NoteDecryptor,
  noteId: string,
  {id, encPublicKey, status}: ReaderAccess,
): Promise<void> {
  if (status !== 'grantable' || encPublicKey === null) {
    throw new Error(`reader ${id} has status ${status}, not grantable`);
  }
  const {keyring, cipher} = await decryptor.readNote(noteId);
  const {keyId}: NoteCipher = JSON.parse(cipher);
  await changeNote(context, noteId, 'recipients', {
    ...(await keyring.createRecipient(id, encPublicKey)),
    keyId,
  });
}
