import Type from 'typebox';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {IdParamsSchema, UuidSchema} from '../core/schemas';
import {VersionSchema} from '../notes/schemas';
import {authorizeAttachment} from './access';
import {ContentQuerySchema} from './schemas';
import {sendAttachment} from './sendAttachment';
import {createSignedUrl, verifySignedUrl} from './signedUrls';

const SignedQuerySchema = Type.Object({
  ...ContentQuerySchema.properties,
  version: VersionSchema,
  sessionId: UuidSchema,
  expires: Type.Integer(),
  signature: Type.String({pattern: '^[0-9a-f]{64}$'}),
});

export function registerDownloadRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db} = context;

  server.get(
    '/attachments/:id',
    {
      compress: false,
      schema: {
        summary: 'Download a file',
        params: IdParamsSchema,
        querystring: ContentQuerySchema,
      },
    },
    async ({session, params: {id}, query: {version, size}}, reply) => {
      const row = await authorizeAttachment(
        db,
        session.userId,
        {id, version},
        'read',
      );
      return sendAttachment(context, reply, row, size);
    },
  );

  server.post(
    '/attachments/:id/signed-url',
    {
      schema: {
        summary: 'Create a short-lived URL for a media element',
        params: IdParamsSchema,
        body: ContentQuerySchema,
        response: {
          200: Type.Object({url: Type.String(), expiresAt: Type.String()}),
        },
      },
    },
    async ({session, params: {id}, body}) => {
      const {version} = await authorizeAttachment(
        db,
        session.userId,
        {id, version: body.version},
        'read',
      );
      return createSignedUrl(context, session.id, {
        id,
        version,
        size: body.size,
      });
    },
  );

  server.get(
    '/attachments/:id/signed',
    {
      compress: false,
      config: {isPublic: true},
      schema: {
        summary: 'Download a file by a signed URL',
        params: IdParamsSchema,
        querystring: SignedQuerySchema,
      },
    },
    async ({params: {id}, query}, reply) => {
      const userId = await verifySignedUrl(context, {...query, id});
      const row = await authorizeAttachment(
        db,
        userId,
        {id, version: query.version},
        'read',
      );
      return sendAttachment(context, reply, row, query.size);
    },
  );
}
