import type {NoteCipher, Recipient} from '@inkleaf/model/encryptionProtocol';
import type {Profile} from '@inkleaf/model/entities';
import {getFingerprint, unwrapKey, wrapKey, type KeyPair} from './certificate';
import {toBytes, toText} from './encoding';
import {
  createRandomBytes,
  EnvelopeKey,
  getEnvelopeKeyId,
  KEY_LENGTH,
} from './envelope';
import {DecryptionError, MissingKeyError} from './errors';
import type {Bytes, WebCrypto} from './WebCrypto';

export type KeyOwner = Pick<Profile, 'id' | 'encPublicKey'>;

/** What an envelope holds. It is authenticated together with the note's id. */
type Purpose =
  'body' | 'comment' | 'conflict' | `file/${string}` | `description/${string}`;

/** Enough Base64 characters to include an envelope's key id. */
const ENVELOPE_HEADER_LENGTH = 24;

/** The current and earlier keys of one note, and the people who hold the current one. */
export class Keyring {
  private constructor(
    private readonly crypto: WebCrypto,
    private readonly noteId: string,
    private readonly keyBytes: Bytes,
    /** In Base64, oldest first. */
    private readonly previousKeys: readonly string[],
    /** The current key first, then the previous ones, oldest first. */
    private readonly keys: readonly [EnvelopeKey, ...EnvelopeKey[]],
    private readonly recipients: Recipient[],
  ) {}

  /** Generates a key and wraps it for each of `owners` who has a certificate. */
  static async createKeyring(
    crypto: WebCrypto,
    noteId: string,
    owners: readonly KeyOwner[],
    previousKeys: readonly string[] = [],
  ): Promise<Keyring> {
    const keyBytes = createRandomBytes(crypto, KEY_LENGTH);
    const keys = [
      await EnvelopeKey.importKey(crypto, keyBytes),
      ...(await importKeys(crypto, previousKeys)),
    ] as const;
    const keyring = new Keyring(
      crypto,
      noteId,
      keyBytes,
      previousKeys,
      keys,
      [],
    );
    for (const {id, encPublicKey} of owners) {
      if (encPublicKey) {
        keyring.recipients.push(
          await keyring.createRecipient(id, encPublicKey),
        );
      }
    }
    return keyring;
  }

  /** Throws `MissingKeyError` or `DecryptionError`. */
  static async openKeyring(
    crypto: WebCrypto,
    noteId: string,
    cipher: NoteCipher,
    keyPair: KeyPair,
  ): Promise<Keyring> {
    const recipient = cipher.recipients.find(
      ({fingerprint}) => fingerprint === keyPair.fingerprint,
    );
    if (!recipient) {
      throw new MissingKeyError(
        `note ${noteId} has no key for fingerprint ${keyPair.fingerprint}`,
      );
    }
    const keyBytes = await unwrapKey(crypto, keyPair, recipient.wrappedKey);
    const key = await EnvelopeKey.importKey(crypto, keyBytes);
    const previousKeys = await key.decryptJson<string[]>(
      `${noteId}/keys`,
      cipher.previousKeys,
    );
    const keys = [key, ...(await importKeys(crypto, previousKeys))] as const;
    return new Keyring(
      crypto,
      noteId,
      keyBytes,
      previousKeys,
      keys,
      cipher.recipients,
    );
  }

  /** The id of the note's first key. Only someone who held that key can produce a keyring with the same one. */
  getRootKeyId(): string {
    const [currentKey, oldestKey = currentKey] = this.keys;
    return oldestKey.id;
  }

  getRecipientCount(): number {
    return this.recipients.length;
  }

  async createRecipient(
    userId: string,
    encPublicKey: string,
  ): Promise<Recipient> {
    const fingerprint = await getFingerprint(this.crypto, encPublicKey);
    return {
      userId,
      fingerprint,
      wrappedKey: await wrapKey(this.crypto, encPublicKey, this.keyBytes),
      proof: await this.keys[0].encryptJson(
        this.getProofScope({userId, fingerprint}),
        null,
      ),
    };
  }

  /** Returns the fingerprints that a key holder has wrapped the current key for, by user id. */
  async getVerifiedFingerprints(): Promise<Map<string, string>> {
    const results = await Promise.allSettled(
      this.recipients.map(recipient =>
        this.keys[0].decryptJson(
          this.getProofScope(recipient),
          recipient.proof,
        ),
      ),
    );
    return new Map(
      this.recipients
        .filter((_recipient, index) => results[index]?.status === 'fulfilled')
        .map(({userId, fingerprint}) => [userId, fingerprint]),
    );
  }

  /** Returns this keyring, or one with a new key if a recipient is not among `readers` with the same certificate. */
  async retainReaders(readers: readonly KeyOwner[]): Promise<Keyring> {
    const fingerprints = await this.getVerifiedFingerprints();
    const owners: KeyOwner[] = [];
    for (const {id, encPublicKey} of readers) {
      if (
        encPublicKey &&
        fingerprints.get(id) ===
          (await getFingerprint(this.crypto, encPublicKey))
      ) {
        owners.push({id, encPublicKey});
      }
    }
    return owners.length === this.recipients.length
      ? this
      : Keyring.createKeyring(this.crypto, this.noteId, owners, [
          ...this.previousKeys,
          toText(this.keyBytes, 'base64'),
        ]);
  }

  /** Returns the value of `Note.cipher`. */
  async createCipher(body: unknown): Promise<string> {
    const [key] = this.keys;
    const cipher: NoteCipher = {
      version: 1,
      keyId: key.id,
      recipients: this.recipients,
      previousKeys: await key.encryptJson(
        `${this.noteId}/keys`,
        this.previousKeys,
      ),
      body: await this.encryptJson('body', body),
    };
    return JSON.stringify(cipher);
  }

  encryptBytes(purpose: Purpose, plaintext: Bytes): Promise<Bytes> {
    return this.keys[0].encryptBytes(`${this.noteId}/${purpose}`, plaintext);
  }

  async decryptBytes(purpose: Purpose, envelope: Bytes): Promise<Bytes> {
    return this.findKey(envelope).decryptBytes(
      `${this.noteId}/${purpose}`,
      envelope,
    );
  }

  encryptJson(purpose: Purpose, value: unknown): Promise<string> {
    return this.keys[0].encryptJson(`${this.noteId}/${purpose}`, value);
  }

  async decryptJson<Value>(purpose: Purpose, envelope: string): Promise<Value> {
    const header = toBytes(envelope.slice(0, ENVELOPE_HEADER_LENGTH), 'base64');
    return this.findKey(header).decryptJson(
      `${this.noteId}/${purpose}`,
      envelope,
    );
  }

  private findKey(envelope: Bytes): EnvelopeKey {
    const keyId = getEnvelopeKeyId(envelope);
    const key = this.keys.find(({id}) => id === keyId);
    if (!key) {
      throw new DecryptionError(
        `note ${this.noteId} has no key with id ${keyId}`,
      );
    }
    return key;
  }

  private getProofScope({
    userId,
    fingerprint,
  }: Pick<Recipient, 'userId' | 'fingerprint'>): string {
    return `${this.noteId}/recipient/${userId}/${fingerprint}`;
  }
}

function importKeys(
  crypto: WebCrypto,
  keys: readonly string[],
): Promise<EnvelopeKey[]> {
  return Promise.all(
    keys.map(key => EnvelopeKey.importKey(crypto, toBytes(key, 'base64'))),
  );
}
