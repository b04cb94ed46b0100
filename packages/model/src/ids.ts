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
