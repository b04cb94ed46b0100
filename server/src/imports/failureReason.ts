import {HttpError, toHttpError} from '../core/errors';

/** Ends the job's attempt: the import was cancelled, or the server is shutting down. */
export class ImportInterruptedError extends Error {}

/** Returns the text for a fault of one note or file. Rethrows an error that concerns the whole import. */
export function getFailureReason(error: unknown): string {
  if (
    error instanceof ImportInterruptedError ||
    [401, 403, 503].includes(toHttpError(error).status)
  ) {
    throw error;
  }
  return error instanceof HttpError
    ? error.message
    : 'It is damaged or could not be read.';
}
