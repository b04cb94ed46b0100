import type {ErrorBody} from '@inkleaf/model/protocol';

/** The server answered with an error. `message` is worded for the app's users. */
export class ApiError extends Error {
  readonly code: string;

  constructor(
    readonly status: number,
    {code, message}: ErrorBody,
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** The server did not answer; the request may or may not have been applied. */
export class NetworkError extends Error {
  constructor(path: string, cause?: unknown) {
    super(`request to ${path} received no response`, {cause});
    this.name = 'NetworkError';
  }
}

const RETRYABLE_STATUSES = [401, 408, 429];

/** True when sending the same request again cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_STATUSES.includes(error.status)
  );
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
