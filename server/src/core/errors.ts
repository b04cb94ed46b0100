import type {ErrorBody} from '@inkleaf/model/protocol';
import type {FastifyError} from 'fastify';
import pg from 'pg';

/** A refusal. `message` is shown to the app's users. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return {code: this.code, message: this.message};
  }
}

/** A fault that the operator can correct. Entry points print it without a stack trace. */
export class StartupError extends Error {}

export function createNotFoundError(message = 'Not found'): HttpError {
  return new HttpError(404, 'not_found', message);
}

export function createForbiddenError(
  message = "You don't have permission to do that",
): HttpError {
  return new HttpError(403, 'forbidden', message);
}

export function isUniqueViolation(error: unknown): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code === '23505';
}

/** SQLSTATE classes: data exception, program limit exceeded. */
const INVALID_DATA_CODE = /^(22|54)/;
/** SQLSTATE classes for connection, rollback, resource, shutdown and I/O errors, and the code of a read-only standby. */
const TRANSIENT_SQLSTATE = /^((08|40|53|57|58)\w{3}|25006)$/;
const TRANSIENT_SYSTEM_CODE =
  /^E(CONN\w+|PIPE|TIMEDOUT|(HOST|NET)UNREACH|NOTFOUND|AI_AGAIN|NOSPC|DQUOT)$/;
/** node-postgres reports lost connections and pool timeouts without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect$|^Client .* is not queryable$/;

function isTransientError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const {code = '', message, syscall}: NodeJS.ErrnoException = error;
  return error instanceof pg.DatabaseError
    ? error.severity === 'FATAL' || TRANSIENT_SQLSTATE.test(code)
    : syscall === 'connect' ||
        TRANSIENT_SYSTEM_CODE.test(code) ||
        CONNECTION_ERROR_MESSAGE.test(message);
}

/** Maps any thrown value to the response for it. Internal messages never reach the client. */
export function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const {
    code = '',
    message = '',
    statusCode = 500,
    validationContext,
  }: Partial<FastifyError> = error instanceof Error ? error : {};
  if (validationContext === 'params' || statusCode === 404) {
    return createNotFoundError();
  }
  if (statusCode === 413) {
    return new HttpError(413, 'limit_exceeded', 'That is too large to send');
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new HttpError(statusCode, 'invalid_request', message);
  }
  if (error instanceof pg.DatabaseError && INVALID_DATA_CODE.test(code)) {
    return new HttpError(
      400,
      'invalid_request',
      "The request has a value that can't be saved",
    );
  }
  if (isTransientError(error)) {
    return new HttpError(
      503,
      'unavailable',
      "The server can't do that right now. Try again shortly.",
    );
  }
  return new HttpError(
    500,
    'internal_error',
    'Something went wrong. Try again.',
  );
}
