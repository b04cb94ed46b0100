import type {Keyring} from '@inkleaf/crypto/Keyring';
import type {EncryptedBody} from '@inkleaf/crypto/noteBody';
import {
  CIPHER_FIELD_NAME,
  type NoteCipher,
} from '@inkleaf/model/encryptionProtocol';
import type {
  ConflictEntry,
  HistoryResponse,
  SavedConflictCopy,
  VersionContent,
} from '@inkleaf/model/historyProtocol';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import {getPlainText} from '@inkleaf/model/richText';
import type {ConflictContent} from './saveNote';

async function decryptCopy(keyring: Keyring, copy: SavedConflictCopy) {
  const content = await keyring.decryptJson<ConflictContent>(
    'conflict',
    copy.text,
  );
  return {...copy, ...content, text: getPlainText(content.value)};
}

async function decryptEntry(
  keyring: Keyring,
  entry: ConflictEntry,
): Promise<ConflictEntry> {
  const [newestCopy, ...olderCopies] = entry.copies;
  // The copies of a title are readable, like the title.
  if (newestCopy.fieldName !== CIPHER_FIELD_NAME) {
    return entry;
  }
  const copies = await Promise.all([
    decryptCopy(keyring, newestCopy),
    ...olderCopies.map(copy => decryptCopy(keyring, copy)),
  ]);
  return {...entry, blockType: copies[0].blockType, copies};
}

export async function decryptHistoryPage(
  keyring: Keyring,
  page: HistoryResponse,
): Promise<HistoryResponse> {
  return {
    ...page,
    conflictCopies: await Promise.all(
      page.conflictCopies.map(entry => decryptEntry(keyring, entry)),
    ),
  };
}

export async function decryptVersion(
  keyring: Keyring,
  {cipher, ...content}: VersionContent,
): Promise<VersionContent> {
  const {body = ''}: Partial<NoteCipher> = JSON.parse(cipher ?? '{}');
  const {state} = await keyring.decryptJson<EncryptedBody>('body', body);
  return {...content, format: state.format, blocks: getBlocks(state)};
}
