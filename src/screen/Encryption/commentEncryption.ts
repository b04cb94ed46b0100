import type {EncryptedSession} from '@inkleaf/sync/encryption/EncryptedSession';
import type {EncryptionService} from '@inkleaf/sync/encryption/EncryptionService';
import {ignoreKeyError} from '@inkleaf/sync/encryption/NoteDecryptor';
import type {KeyValueStore} from '@inkleaf/sync/ports';
import type {EncodedComment} from '../../services/comments.api';
import type {CommentCodec} from '../Comments/commentCodec';

export function createCommentCodec(
  service: EncryptionService,
  session: EncryptedSession,
): CommentCodec {
  const {noteId} = session;
  return {
    async encodeText(text) {
      service.emit('activity');
      return {
        text: '',
        cipher: await session.getKeyring().encryptJson('comment', text),
        sealedText: await service.certificates.sealValue(noteId, text),
      };
    },
    async decodeText({text, cipher, sealedText}) {
      const decryptor = service.requireDecryptor();
      if (sealedText) {
        return decryptor.unsealValue(noteId, sealedText);
      }
      return cipher === null
        ? text
        : (await decryptor.readNote(noteId)).keyring.decryptJson(
            'comment',
            cipher,
          );
    },
  };
}

async function convertDraft(
  service: EncryptionService,
  noteId: string,
  {text, sealedText}: EncodedComment,
): Promise<EncodedComment | undefined> {
  const isEncrypted = service.context.client.getEntity(
    'notes',
    noteId,
  )?.encrypted;
  if (isEncrypted && text !== '' && service.certificates.canSealValues()) {
    return {
      text: '',
      cipher: null,
      sealedText: await service.certificates.sealValue(noteId, text),
    };
  }
  if (
    isEncrypted === false &&
    sealedText &&
    service.getStatus() === 'unlocked'
  ) {
    return {
      text: await service.requireDecryptor().unsealValue(noteId, sealedText),
      cipher: null,
      sealedText: undefined,
    };
  }
  return undefined;
}

/** Seals the comment drafts of notes that became encrypted, and unseals those of notes that no longer are. */
export async function convertDrafts(
  service: EncryptionService,
  draftStore: KeyValueStore,
): Promise<void> {
  for (const [key, json] of await draftStore.getEntries('')) {
    const [noteId = ''] = key.split('/');
    const draft: EncodedComment = JSON.parse(json);
    const content = await convertDraft(service, noteId, draft).catch(
      ignoreKeyError,
    );
    if (content && (await draftStore.getItem(key)) === json) {
      await draftStore.writeEntries([
        [key, JSON.stringify({...draft, ...content})],
      ]);
      await draftStore.compactStorage();
    }
  }
}
