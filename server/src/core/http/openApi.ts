import swagger from '@fastify/swagger';
import type {Config} from '../config';
import type {HttpServer} from '../feature';
import {ErrorBodySchema} from '../schemas';

/** Serves `/openapi.json`, generated from the schemas of the routes registered after this call. */
export async function registerOpenApi(
  server: HttpServer,
  config: Config,
): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Inkleaf', version: '1'},
      servers: [{url: config.publicUrl}],
      components: {
        securitySchemes: {bearerToken: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: ({schema = {}, url, route}) => ({
      url,
      schema: {
        ...schema,
        security: route.config?.isPublic ? [] : [{bearerToken: []}],
        response: {...(schema.response ?? {200: {}}), '4xx': ErrorBodySchema},
      },
    }),
  });
  server.get(
    '/openapi.json',
    {config: {isPublic: true}, schema: {hide: true}},
    async () => server.swagger(),
  );
}
