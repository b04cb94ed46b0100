import secureJson from 'secure-json-parse';
import {HttpError} from './errors';

/** JSON that was decoded from UTF-8 can hold NUL or a lone surrogate only as an escape. */
const UNSTORABLE_ESCAPE = /\\u(0000|d[89a-f])/i;

/** Removes NUL characters and replaces lone surrogates, neither of which PostgreSQL can store. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}

/** Applies `sanitizeText` to every string and key of a JSON value. */
export function sanitizeValue<Value>(value: Value): Value;
export function sanitizeValue(value: unknown): unknown {
  if (typeof value === 'string') {
    return sanitizeText(value);
  }
  if (Array.isArray(value)) {
    return value.map(item => sanitizeValue(item));
  }
  if (typeof value === 'object' && value !== null) {
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [
        sanitizeText(key),
        sanitizeValue(item),
      ]),
    );
  }
  return value;
}

/** Parses a request body or socket frame into storable values, or throws a 400 error. */
export function parseJson(text: string): unknown {
  try {
    // Sanitize first: removing a NUL character can turn a key into `__proto__`.
    return secureJson.parse(
      UNSTORABLE_ESCAPE.test(text)
        ? JSON.stringify(sanitizeValue(JSON.parse(text)))
        : text,
    );
  } catch {
    throw new HttpError(
      400,
      'invalid_request',
      'The request is not valid JSON',
    );
  }
}
