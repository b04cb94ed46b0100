export type Bytes = Uint8Array<ArrayBuffer>;

/** A `CryptoKey` of the platform. */
export interface KeyHandle {
  readonly type: string;
}

export type KeyUsage = 'encrypt' | 'decrypt' | 'deriveBits';

type CipherAlgorithm =
  {name: 'RSA-OAEP'} | {name: 'AES-GCM'; iv: Bytes; additionalData: Bytes};

/** The part of WebCrypto that encryption uses. Browsers, Node and react-native-quick-crypto implement it. */
export interface WebCrypto {
  getRandomValues(bytes: Bytes): unknown;
  subtle: {
    digest(algorithm: 'SHA-256', data: Bytes): Promise<ArrayBuffer>;
    generateKey(
      algorithm: {
        name: 'RSA-OAEP';
        hash: 'SHA-256';
        modulusLength: number;
        publicExponent: Bytes;
      },
      isExtractable: boolean,
      usages: KeyUsage[],
    ): Promise<{publicKey: KeyHandle; privateKey: KeyHandle}>;
    importKey(
      format: 'raw' | 'spki' | 'pkcs8',
      keyData: Bytes,
      algorithm:
        {name: 'AES-GCM' | 'PBKDF2'} | {name: 'RSA-OAEP'; hash: 'SHA-256'},
      isExtractable: boolean,
      usages: KeyUsage[],
    ): Promise<KeyHandle>;
    exportKey(format: 'spki' | 'pkcs8', key: KeyHandle): Promise<ArrayBuffer>;
    deriveBits(
      algorithm: {
        name: 'PBKDF2';
        hash: 'SHA-256';
        salt: Bytes;
        iterations: number;
      },
      key: KeyHandle,
      bitCount: number,
    ): Promise<ArrayBuffer>;
    encrypt(
      algorithm: CipherAlgorithm,
      key: KeyHandle,
      data: Bytes,
    ): Promise<ArrayBuffer>;
    decrypt(
      algorithm: CipherAlgorithm,
      key: KeyHandle,
      data: Bytes,
    ): Promise<ArrayBuffer>;
  };
}
