import {
  unwrapKey,
  wrapKey,
  WRAPPED_KEY_LENGTH,
  type KeyPair,
} from './certificate';
import {concatBytes, toBytes, toText} from './encoding';
import {
  createRandomBytes,
  ENVELOPE_OVERHEAD_LENGTH,
  EnvelopeKey,
  KEY_LENGTH,
} from './envelope';
import type {Bytes, WebCrypto} from './WebCrypto';

// A sealed value is encrypted for a public key: writing it needs no password, but reading it does.

const SEPARATOR = '.';

/** How many bytes `sealBytes` adds. */
export const SEAL_OVERHEAD_LENGTH =
  WRAPPED_KEY_LENGTH + ENVELOPE_OVERHEAD_LENGTH;

export type Sealer = (noteId: string, value: unknown) => Promise<string>;
export type Unsealer = <Value>(
  noteId: string,
  sealedValue: string,
) => Promise<Value>;
export type ByteCipher = (noteId: string, bytes: Bytes) => Promise<Bytes>;

export interface Sealers {
  sealValue: Sealer;
  sealBytes: ByteCipher;
}

function getValueScope(noteId: string): string {
  return `${noteId}/sealed`;
}

function getBytesScope(noteId: string): string {
  return `${noteId}/sealedBytes`;
}

export async function createSealers(
  crypto: WebCrypto,
  encPublicKey: string,
): Promise<Sealers> {
  const keyBytes = createRandomBytes(crypto, KEY_LENGTH);
  const wrappedKey = await wrapKey(crypto, encPublicKey, keyBytes);
  const key = await EnvelopeKey.importKey(crypto, keyBytes, ['encrypt']);
  return {
    sealValue: async (noteId, value) =>
      wrappedKey +
      SEPARATOR +
      (await key.encryptJson(getValueScope(noteId), value)),
    sealBytes: async (noteId, bytes) =>
      concatBytes(
        toBytes(wrappedKey, 'base64'),
        await key.encryptBytes(getBytesScope(noteId), bytes),
      ),
  };
}

export function createUnsealers(
  crypto: WebCrypto,
  keyPair: KeyPair,
): {unsealValue: Unsealer; unsealBytes: ByteCipher} {
  const keys = new Map<string, EnvelopeKey>();

  async function loadKey(wrappedKey: string): Promise<EnvelopeKey> {
    const key =
      keys.get(wrappedKey) ??
      (await EnvelopeKey.importKey(
        crypto,
        await unwrapKey(crypto, keyPair, wrappedKey),
      ));
    keys.set(wrappedKey, key);
    return key;
  }

  return {
    async unsealValue(noteId, sealedValue) {
      const [wrappedKey = '', envelope = ''] = sealedValue.split(SEPARATOR);
      const key = await loadKey(wrappedKey);
      return key.decryptJson(getValueScope(noteId), envelope);
    },
    async unsealBytes(noteId, sealedBytes) {
      const key = await loadKey(
        toText(sealedBytes.subarray(0, WRAPPED_KEY_LENGTH), 'base64'),
      );
      return key.decryptBytes(
        getBytesScope(noteId),
        sealedBytes.subarray(WRAPPED_KEY_LENGTH),
      );
    },
  };
}
