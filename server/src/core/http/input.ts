import AjvCompiler from '@fastify/ajv-compiler';
import type {FastifyRequest, FastifySchemaCompiler} from 'fastify';
import type {HttpServer} from '../feature';
import {parseJson, sanitizeValue} from '../json';
import {normalizeInput} from './normalizeInput';

const PUBLIC_BODY_LIMIT_BYTES = 64 * 1024;

function createSchemaCompiler(coerceTypes: false | 'array') {
  // The package's types describe Ajv's `compile`, but it returns a Fastify schema compiler.
  return AjvCompiler()(
    {},
    {customOptions: {coerceTypes}},
  ) as unknown as FastifySchemaCompiler<unknown>;
}

/** Parses, sanitizes, normalizes and validates the input of every route. */
export function registerInputHandling(server: HttpServer): void {
  // Coercion suits URLs only: in a body it would turn null into an empty string.
  const compileBodySchema = createSchemaCompiler(false);
  const compileUrlSchema = createSchemaCompiler('array');
  server.setValidatorCompiler(route =>
    route.httpPart === 'body'
      ? compileBodySchema(route)
      : compileUrlSchema(route),
  );

  server.addContentTypeParser(
    'application/json',
    {parseAs: 'buffer'},
    async (_request: FastifyRequest, body: Buffer) =>
      body.length > 0 ? parseJson(body.toString()) : undefined,
  );

  server.addHook('onRoute', route => {
    if (route.config?.isPublic) {
      route.bodyLimit ??= PUBLIC_BODY_LIMIT_BYTES;
    }
  });

  server.addHook('preValidation', async request => {
    const {querystring, params, body} = request.routeOptions.schema ?? {};
    request.query = normalizeInput(
      querystring,
      sanitizeValue(request.query),
      '',
    );
    request.params = normalizeInput(params, sanitizeValue(request.params), '');
    if (body) {
      request.body = normalizeInput(body, request.body ?? {}, null);
    }
  });
}
