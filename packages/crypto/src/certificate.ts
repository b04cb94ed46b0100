import type {Certificate} from '@inkleaf/model/encryptionProtocol';
import {toBytes, toText} from './encoding';
import {
  computeHash,
  createRandomBytes,
  EnvelopeKey,
  KEY_LENGTH,
} from './envelope';
import {DecryptionError} from './errors';
import type {Bytes, KeyHandle, WebCrypto} from './WebCrypto';

const RSA_OAEP = {name: 'RSA-OAEP', hash: 'SHA-256'} as const;
const MODULUS_BIT_COUNT = 2048;
export const WRAPPED_KEY_LENGTH = MODULUS_BIT_COUNT / 8;
const PBKDF2_ITERATION_COUNT = 200_000;
const SALT_LENGTH = 16;

/** The JSON in `encPrivateKeyWrapped`. */
interface WrappedPrivateKey {
  version: 1;
  salt: string;
  privateKey: string;
  /** Increases with each certificate and password of an account. */
  serialNumber: number;
}

/** An unlocked certificate. Its public key is authenticated by the password. */
export interface KeyPair {
  encPublicKey: string;
  fingerprint: string;
  privateKey: KeyHandle;
}

async function derivePasswordKey(
  crypto: WebCrypto,
  password: string,
  salt: Bytes,
): Promise<EnvelopeKey> {
  // Keyboards differ in how they compose accents and in the width of Latin letters.
  const passwordBytes = toBytes(password.normalize('NFKC'), 'utf8');
  const keyBytes = await crypto.subtle.deriveBits(
    {name: 'PBKDF2', hash: 'SHA-256', salt, iterations: PBKDF2_ITERATION_COUNT},
    await crypto.subtle.importKey(
      'raw',
      passwordBytes,
      {name: 'PBKDF2'},
      false,
      ['deriveBits'],
    ),
    8 * KEY_LENGTH,
  );
  return EnvelopeKey.importKey(crypto, new Uint8Array(keyBytes));
}

export function getFingerprint(
  crypto: WebCrypto,
  encPublicKey: string,
): Promise<string> {
  return computeHash(crypto, toBytes(encPublicKey, 'base64'));
}

/** Returns 0 without a certificate. */
export function getSerialNumber(certificate: Certificate | undefined): number {
  return certificate
    ? (JSON.parse(certificate.encPrivateKeyWrapped) as WrappedPrivateKey)
        .serialNumber
    : 0;
}

async function getScope(
  crypto: WebCrypto,
  encPublicKey: string,
): Promise<string> {
  return `certificate/${await getFingerprint(crypto, encPublicKey)}`;
}

async function wrapPrivateKey(
  crypto: WebCrypto,
  {encPublicKey, pkcs8}: {encPublicKey: string; pkcs8: Bytes},
  password: string,
  previous: Certificate | undefined,
): Promise<Certificate> {
  const salt = createRandomBytes(crypto, SALT_LENGTH);
  const key = await derivePasswordKey(crypto, password, salt);
  const wrapped: WrappedPrivateKey = {
    version: 1,
    salt: toText(salt, 'base64'),
    privateKey: toText(
      await key.encryptBytes(await getScope(crypto, encPublicKey), pkcs8),
      'base64',
    ),
    serialNumber: Math.max(Date.now(), getSerialNumber(previous) + 1),
  };
  return {encPublicKey, encPrivateKeyWrapped: JSON.stringify(wrapped)};
}

async function unwrapPrivateKey(
  crypto: WebCrypto,
  {encPublicKey, encPrivateKeyWrapped}: Certificate,
  password: string,
): Promise<Bytes> {
  const {salt, privateKey}: WrappedPrivateKey =
    JSON.parse(encPrivateKeyWrapped);
  const key = await derivePasswordKey(
    crypto,
    password,
    toBytes(salt, 'base64'),
  );
  return key.decryptBytes(
    await getScope(crypto, encPublicKey),
    toBytes(privateKey, 'base64'),
  );
}

/** Generates a key pair. `previous` is the certificate that it replaces. */
export async function createCertificate(
  crypto: WebCrypto,
  password: string,
  previous?: Certificate,
): Promise<Certificate> {
  const {subtle} = crypto;
  const {publicKey, privateKey} = await subtle.generateKey(
    {
      ...RSA_OAEP,
      modulusLength: MODULUS_BIT_COUNT,
      publicExponent: Uint8Array.of(1, 0, 1),
    },
    true,
    ['encrypt', 'decrypt'],
  );
  const spki = new Uint8Array(await subtle.exportKey('spki', publicKey));
  const pkcs8 = new Uint8Array(await subtle.exportKey('pkcs8', privateKey));
  return wrapPrivateKey(
    crypto,
    {encPublicKey: toText(spki, 'base64'), pkcs8},
    password,
    previous,
  );
}

/** Throws `DecryptionError` for an incorrect `password`. */
export async function unlockCertificate(
  crypto: WebCrypto,
  certificate: Certificate,
  password: string,
): Promise<KeyPair> {
  const {encPublicKey} = certificate;
  const pkcs8 = await unwrapPrivateKey(crypto, certificate, password);
  return {
    encPublicKey,
    fingerprint: await getFingerprint(crypto, encPublicKey),
    privateKey: await crypto.subtle.importKey('pkcs8', pkcs8, RSA_OAEP, false, [
      'decrypt',
    ]),
  };
}

/** Keeps the key pair. Throws `DecryptionError` for an incorrect `password`. */
export async function changeCertificatePassword(
  crypto: WebCrypto,
  certificate: Certificate,
  password: string,
  newPassword: string,
): Promise<Certificate> {
  const pkcs8 = await unwrapPrivateKey(crypto, certificate, password);
  return wrapPrivateKey(
    crypto,
    {...certificate, pkcs8},
    newPassword,
    certificate,
  );
}

export async function wrapKey(
  {subtle}: WebCrypto,
  encPublicKey: string,
  keyBytes: Bytes,
): Promise<string> {
  const publicKey = await subtle.importKey(
    'spki',
    toBytes(encPublicKey, 'base64'),
    RSA_OAEP,
    false,
    ['encrypt'],
  );
  return toText(
    new Uint8Array(
      await subtle.encrypt({name: 'RSA-OAEP'}, publicKey, keyBytes),
    ),
    'base64',
  );
}

export async function unwrapKey(
  {subtle}: WebCrypto,
  {privateKey, fingerprint}: KeyPair,
  wrappedKey: string,
): Promise<Bytes> {
  try {
    return new Uint8Array(
      await subtle.decrypt(
        {name: 'RSA-OAEP'},
        privateKey,
        toBytes(wrappedKey, 'base64'),
      ),
    );
  } catch (cause) {
    throw new DecryptionError(
      `wrappedKey is not for fingerprint ${fingerprint}`,
      {cause},
    );
  }
}
