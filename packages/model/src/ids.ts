import {customAlphabet} from 'nanoid';
import {v7 as createUuid} from 'uuid';

/** Creates the UUID of an entity. Devices generate ids, so entities can be created offline. */
export function createId(): string {
  return createUuid();
}

const generateShortId = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  12,
);

/** Creates an id that is unique within one note: of a block, op, client, table row or diagram node. */
export function createShortId(): string {
  return generateShortId();
}

/** The end of a UUID is random, and only the server generates the ids of users. */
const USER_ID_SUFFIX_LENGTH = 8;

/** Returns `clientId` in the namespace of `userId`, in which no other user can write. Idempotent. */
export function scopeClientId(userId: string, clientId: string): string {
  const prefix = `${userId.slice(-USER_ID_SUFFIX_LENGTH)}:`;
  return clientId.startsWith(prefix) ? clientId : prefix + clientId;
}
