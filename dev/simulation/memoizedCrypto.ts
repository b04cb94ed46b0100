import {KeyObject, webcrypto} from 'node:crypto';
import type {WebCrypto} from '@inkleaf/crypto/WebCrypto';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';

const {subtle}: WebCrypto = webcrypto;
const derivedBits = new Map<string, Promise<ArrayBuffer>>();

/** Runs PBKDF2 once for each password and salt, since devices unlock after every restart. */
export const memoizedCrypto: WebCrypto = {
  getRandomValues: bytes => webcrypto.getRandomValues(bytes),
  subtle: {
    digest: subtle.digest.bind(subtle),
    generateKey: subtle.generateKey.bind(subtle),
    importKey: subtle.importKey.bind(subtle),
    exportKey: subtle.exportKey.bind(subtle),
    encrypt: subtle.encrypt.bind(subtle),
    decrypt: subtle.decrypt.bind(subtle),
    deriveBits(algorithm, key, bitCount) {
      const password = KeyObject.from(key as webcrypto.CryptoKey).export();
      return getOrInsert(
        derivedBits,
        JSON.stringify([algorithm, password, bitCount]),
        () => subtle.deriveBits(algorithm, key, bitCount),
      );
    },
  },
};
