/** The ciphertext is malformed, was altered, or belongs to another key, note or purpose. */
export class DecryptionError extends Error {
  override name = 'DecryptionError';
}

/** The note's key is not wrapped for the user's certificate. */
export class MissingKeyError extends Error {
  override name = 'MissingKeyError';
}
