import {toBytes} from '@inkleaf/crypto/encoding';
import {computeHash} from '@inkleaf/crypto/envelope';
import type {
  AddRecipientRequest,
  DecryptNoteRequest,
  EncryptNoteRequest,
  ReadersResponse,
  SaveCipherRequest,
} from '@inkleaf/model/encryptionProtocol';
import type {Note, Profile} from '@inkleaf/model/entities';
import type {EncryptionContext} from './context';

interface NoteRequests {
  encrypt: EncryptNoteRequest;
  decrypt: DecryptNoteRequest;
  cipher: SaveCipherRequest;
  recipients: AddRecipientRequest;
}

export function fetchNote(
  {transport}: EncryptionContext,
  noteId: string,
): Promise<Note> {
  return transport.sendRequest({method: 'GET', path: `/notes/${noteId}`});
}

export async function fetchReaders(
  {transport}: EncryptionContext,
  noteId: string,
): Promise<Profile[]> {
  const {readers} = await transport.sendRequest<ReadersResponse>({
    method: 'GET',
    path: `/notes/${noteId}/readers`,
  });
  return readers;
}

/** Sends the request, then pulls its result or the change that it conflicted with. */
export async function changeNote<Name extends keyof NoteRequests>(
  {transport, client}: EncryptionContext,
  noteId: string,
  name: Name,
  body: NoteRequests[Name],
): Promise<void> {
  try {
    await transport.sendRequest({
      method: name === 'cipher' ? 'PUT' : 'POST',
      path: `/notes/${noteId}/${name}`,
      body,
    });
  } finally {
    await client.syncNow();
  }
}

export function getBaseHash(
  {crypto}: EncryptionContext,
  cipher: string,
): Promise<string> {
  return computeHash(crypto, toBytes(cipher, 'utf8'));
}
