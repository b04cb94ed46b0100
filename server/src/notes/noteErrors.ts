import {OpError} from '@inkleaf/model/merge/validation';
import {HttpError} from '../core/errors';

const MAX_JSON_DEPTH = 32;

/** Returns the result of `mergeFunction`, and rethrows an `OpError` as 400 or 413. */
export function translateOpErrors<Result>(mergeFunction: () => Result): Result {
  try {
    return mergeFunction();
  } catch (error) {
    if (!(error instanceof OpError)) {
      throw error;
    }
    throw error.code === 'limit_exceeded'
      ? new HttpError(
          413,
          error.code,
          `This note is too large to save: ${error.message}.`,
        )
      : new HttpError(
          400,
          error.code,
          `This change cannot be saved: ${error.message}.`,
        );
  }
}

/** Throws 409 unless a client of `clientEpoch` can exchange plaintext ops with the note. */
export function assertAcceptsOps(
  {epoch, encrypted}: {epoch: string; encrypted: boolean},
  clientEpoch: string | undefined,
): void {
  if (clientEpoch !== undefined && clientEpoch !== epoch) {
    throw new HttpError(
      409,
      'epoch_mismatch',
      'The server was restored from a backup. Sync again first.',
    );
  }
  if (encrypted) {
    throw new HttpError(
      409,
      'note_encrypted',
      'This note is encrypted. Unlock it to edit it.',
    );
  }
}

/** Throws 400 for JSON that is nested deeply enough to overflow the stack of a replica. */
export function assertShallowJson(value: unknown, depth = 0): void {
  if (depth > MAX_JSON_DEPTH) {
    throw new HttpError(
      400,
      'invalid_op',
      `This change cannot be saved: JSON depth exceeds the limit of ${MAX_JSON_DEPTH}.`,
    );
  }
  if (typeof value === 'object' && value !== null) {
    for (const child of Array.isArray(value) ? value : Object.values(value)) {
      assertShallowJson(child, depth + 1);
    }
  }
}
