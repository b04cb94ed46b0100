import {getPublicPagePath} from '@inkleaf/model/teamProtocol';
import Type from 'typebox';
import {sendPublicAttachment} from '../attachments/sendAttachment';
import {toHttpError} from '../core/errors';
import type {ServerFeature} from '../core/feature';
import {UuidSchema} from '../core/schemas';
import {renderErrorPage} from './pages';
import {createPageLoader, getPublishedNote} from './publishedNotes';

const PAGE_ROUTE = getPublicPagePath(':publicLink');

const PRIVACY_HEADERS = {
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
};

const PAGE_HEADERS = {
  ...PRIVACY_HEADERS,
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    "style-src 'unsafe-inline'",
    'font-src data:',
    "img-src 'self' data: https:",
    "media-src 'self' https: http:",
    'frame-src https: http:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
};

export const publicPageFeature: ServerFeature = {
  registerFeature(server, context) {
    const loadPage = createPageLoader(context);

    server.get(
      PAGE_ROUTE,
      {
        config: {isPublic: true},
        schema: {
          summary: 'Read the public page of a note, as HTML',
          params: Type.Object({publicLink: Type.String()}),
        },
        errorHandler(error, request, reply) {
          const {status} = toHttpError(error);
          if (status >= 500) {
            request.log.error({err: error}, 'public page rendering failed');
          }
          reply
            .status(status)
            .headers(PAGE_HEADERS)
            .send(renderErrorPage(status));
        },
      },
      async ({params}, reply) =>
        reply.headers(PAGE_HEADERS).send(await loadPage(params.publicLink)),
    );

    server.get(
      `${PAGE_ROUTE}/files/:attachmentId`,
      {
        compress: false,
        config: {isPublic: true},
        schema: {
          summary: 'Download a file that a public page shows',
          params: Type.Object({
            publicLink: Type.String(),
            attachmentId: UuidSchema,
          }),
        },
      },
      async ({params: {publicLink, attachmentId}}, reply) => {
        const {id: noteId} = await getPublishedNote(context.db, publicLink);
        reply.headers(PRIVACY_HEADERS);
        return sendPublicAttachment(context, reply, {noteId, attachmentId});
      },
    );
  },
};
