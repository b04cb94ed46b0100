import {unwrapKey, wrapKey, type KeyPair} from './certificate';
import {createRandomBytes, EnvelopeKey, KEY_LENGTH} from './envelope';
import type {WebCrypto} from './WebCrypto';

// A sealed value is encrypted for a public key: writing it needs no password, but reading it does.

const SEPARATOR = '.';

export type Sealer = (noteId: string, value: unknown) => Promise<string>;
export type Unsealer = <Value>(
  noteId: string,
  sealedValue: string,
) => Promise<Value>;

function getScope(noteId: string): string {
  return `${noteId}/sealed`;
}

export async function createSealer(
  crypto: WebCrypto,
  encPublicKey: string,
): Promise<Sealer> {
  const keyBytes = createRandomBytes(crypto, KEY_LENGTH);
  const wrappedKey = await wrapKey(crypto, encPublicKey, keyBytes);
  const key = await EnvelopeKey.importKey(crypto, keyBytes, ['encrypt']);
  return async (noteId, value) =>
    wrappedKey + SEPARATOR + (await key.encryptJson(getScope(noteId), value));
}

export function createUnsealer(crypto: WebCrypto, keyPair: KeyPair): Unsealer {
  const keys = new Map<string, EnvelopeKey>();
  return async (noteId, sealedValue) => {
    const [wrappedKey = '', envelope = ''] = sealedValue.split(SEPARATOR);
    const key =
      keys.get(wrappedKey) ??
      (await EnvelopeKey.importKey(
        crypto,
        await unwrapKey(crypto, keyPair, wrappedKey),
      ));
    keys.set(wrappedKey, key);
    return key.decryptJson(getScope(noteId), envelope);
  };
}
