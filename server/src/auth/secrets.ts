import {hash, verify} from '@node-rs/argon2';

/** OWASP's parameters for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

/** Hashes a password or code. NFKC makes the same text match from any keyboard. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without a `secretHash`, so that timing does not reveal whether one exists. */
export async function verifySecret(
  secretHash: string | null | undefined,
  secret: string,
): Promise<boolean> {
  if (!secretHash) {
    await hashSecret(secret);
    return false;
  }
  return verify(secretHash, secret.normalize('NFKC'));
}
