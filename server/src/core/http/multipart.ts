import type {MultipartFile} from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import type {Static, TSchema} from 'typebox';
import {Check} from 'typebox/value';
import {HttpError} from '../errors';
import {normalizeInput} from './normalizeInput';

export function createFormError(problem: string): HttpError {
  return new HttpError(
    400,
    'invalid_request',
    `The upload is not valid: ${problem}.`,
  );
}

/** The parser reports malformed and aborted forms as errors without a status. */
export async function* translateFormErrors<Item>(items: AsyncIterable<Item>) {
  try {
    yield* items;
  } catch {
    throw createFormError('send a complete multipart form with one file');
  }
}

/** Returns the normalized `fields`. Throws 400 with `requirement` unless they match `schema`. */
export function parseFormFields<Schema extends TSchema>(
  schema: Schema,
  fields: Record<string, unknown>,
  requirement: string,
): Static<Schema> {
  const normalizedFields = normalizeInput(schema, fields, '');
  if (!Check(schema, normalizedFields)) {
    throw createFormError(requirement);
  }
  return normalizedFields;
}

/** Forms percent-encode the quotation marks in a file name. */
export function getPartFileName(part: MultipartFile): string {
  return (part.filename ?? '').replaceAll('%22', '"');
}

/** Browsers read an early response only after they have sent the whole request. */
export function discardRequestBody(request: FastifyRequest): void {
  request.raw.unpipe().resume();
}
