import {concatBytes, toBytes, toText} from './encoding';
import {DecryptionError} from './errors';
import type {Bytes, KeyHandle, KeyUsage, WebCrypto} from './WebCrypto';

const ENVELOPE_VERSION = 1;
const KEY_ID_LENGTH = 16;
const NONCE_LENGTH = 12;
const NONCE_OFFSET = 1 + KEY_ID_LENGTH;
const CIPHERTEXT_OFFSET = NONCE_OFFSET + NONCE_LENGTH;
const TAG_LENGTH = 16;
export const ENVELOPE_OVERHEAD_LENGTH = CIPHERTEXT_OFFSET + TAG_LENGTH;
export const KEY_LENGTH = 32;

export function createRandomBytes(crypto: WebCrypto, length: number): Bytes {
  const bytes = new Uint8Array(length);
  crypto.getRandomValues(bytes);
  return bytes;
}

/** Returns the SHA-256 of `bytes` in hexadecimal. */
export async function computeHash(
  crypto: WebCrypto,
  bytes: Bytes,
): Promise<string> {
  return toText(
    new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
    'hex',
  );
}

export function getEnvelopeKeyId(envelope: Bytes): string {
  return toText(envelope.subarray(1, NONCE_OFFSET), 'hex');
}

function getAlgorithm(iv: Bytes, scope: string) {
  const additionalData = toBytes(
    `inkleaf/${ENVELOPE_VERSION}/${scope}`,
    'utf8',
  );
  return {name: 'AES-GCM', iv, additionalData} as const;
}

/** An AES-256-GCM key. An envelope decrypts only under the `scope` that it was encrypted for. */
export class EnvelopeKey {
  private constructor(
    private readonly crypto: WebCrypto,
    private readonly handle: KeyHandle,
    readonly id: string,
  ) {}

  static async importKey(
    crypto: WebCrypto,
    keyBytes: Bytes,
    usages: KeyUsage[] = ['encrypt', 'decrypt'],
  ): Promise<EnvelopeKey> {
    const handle = await crypto.subtle.importKey(
      'raw',
      keyBytes,
      {name: 'AES-GCM'},
      false,
      usages,
    );
    const hash = await computeHash(crypto, keyBytes);
    return new EnvelopeKey(crypto, handle, hash.slice(0, 2 * KEY_ID_LENGTH));
  }

  async encryptBytes(scope: string, plaintext: Bytes): Promise<Bytes> {
    const nonce = createRandomBytes(this.crypto, NONCE_LENGTH);
    const ciphertext = await this.crypto.subtle.encrypt(
      getAlgorithm(nonce, scope),
      this.handle,
      plaintext,
    );
    return concatBytes(
      Uint8Array.of(ENVELOPE_VERSION),
      toBytes(this.id, 'hex'),
      nonce,
      new Uint8Array(ciphertext),
    );
  }

  async decryptBytes(scope: string, envelope: Bytes): Promise<Bytes> {
    if (
      envelope[0] !== ENVELOPE_VERSION ||
      getEnvelopeKeyId(envelope) !== this.id
    ) {
      throw new DecryptionError(
        `envelope does not have version ${ENVELOPE_VERSION} and key id ${this.id}`,
      );
    }
    const nonce = envelope.subarray(NONCE_OFFSET, CIPHERTEXT_OFFSET);
    try {
      return new Uint8Array(
        await this.crypto.subtle.decrypt(
          getAlgorithm(nonce, scope),
          this.handle,
          envelope.subarray(CIPHERTEXT_OFFSET),
        ),
      );
    } catch (cause) {
      throw new DecryptionError(
        `envelope is not authentic under key id ${this.id}`,
        {cause},
      );
    }
  }

  async encryptJson(scope: string, value: unknown): Promise<string> {
    return toText(
      await this.encryptBytes(scope, toBytes(JSON.stringify(value), 'utf8')),
      'base64',
    );
  }

  async decryptJson<Value>(scope: string, envelope: string): Promise<Value> {
    return JSON.parse(
      toText(
        await this.decryptBytes(scope, toBytes(envelope, 'base64')),
        'utf8',
      ),
    );
  }
}
