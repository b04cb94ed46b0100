import {hash, webcrypto} from 'node:crypto';
import {createCertificate} from '@inkleaf/crypto/certificate';
import {Keyring} from '@inkleaf/crypto/Keyring';
import {memoize} from 'es-toolkit';
import {memoizedCrypto} from '../../../../dev/simulation/memoizedCrypto';
import type {TestUser} from '../../testing/testServer';

export const CERTIFICATE_PASSWORD = 'violet tulip lantern';

/** More than any one test generates. */
const KEY_PAIR_COUNT = 10;
const keyPairs = [];
let generationCount = 0;

/** Cycles through `KEY_PAIR_COUNT` key pairs, since generating one costs more than most tests. */
export const testCrypto = {
  ...memoizedCrypto,
  subtle: {
    ...memoizedCrypto.subtle,
    generateKey: (...parameters) =>
      (keyPairs[generationCount++ % KEY_PAIR_COUNT] ??=
        webcrypto.subtle.generateKey(...parameters)),
  },
};

export const getTestCertificate = memoize((_userId: string) =>
  createCertificate(testCrypto, CERTIFICATE_PASSWORD),
);

export async function setTestCertificate({user, request}: TestUser) {
  return request('PUT', '/account/certificate', {
    ...(await getTestCertificate(user.id)),
    previousPrivateKeyWrapped: null,
  });
}

/** Gives each of `users` a certificate, and returns a cipher under a new key that they all hold. */
export async function createTestCipher(noteId: string, users: TestUser[]) {
  await Promise.all(users.map(setTestCertificate));
  const owners = await Promise.all(
    users.map(async ({user: {id}}) => ({
      id,
      ...(await getTestCertificate(id)),
    })),
  );
  const keyring = await Keyring.createKeyring(webcrypto, noteId, owners);
  return keyring.createCipher({});
}

export function getCipherHash(cipher: string) {
  return hash('sha256', cipher);
}
