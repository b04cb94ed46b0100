import {availableParallelism} from 'node:os';
import {
  getContentPath,
  getPagePath,
  MAX_PREVIEW_PAGE_COUNT,
  PREVIEW_FAILURE_MESSAGES,
  type PreviewsResponse,
} from '@inkleaf/model/attachmentProtocol';
import {range} from 'es-toolkit';
import PQueue from 'p-queue';
import Type from 'typebox';
import {authorizeAttachment} from '../attachments/access';
import {getPageKey} from '../attachments/blobKeys';
import {ensureDerivedBlob} from '../attachments/derivedBlobs';
import type {VersionRow} from '../attachments/queries';
import {VersionQuerySchema} from '../attachments/schemas';
import {sendBlob} from '../attachments/sendBlob';
import {withBlobFile} from '../attachments/temporaryFiles';
import type {ServerContext} from '../core/context';
import {createNotFoundError} from '../core/errors';
import type {HttpServer} from '../core/feature';
import {
  createNullableSchema,
  ErrorBodySchema,
  IdParamsSchema,
  UuidSchema,
} from '../core/schemas';
import {getPdfKey, renderPage} from './pages';

const PreviewsSchema = Type.Unsafe<PreviewsResponse>(
  Type.Object({
    status: Type.Enum(['pending', 'ready', 'failed']),
    version: Type.Integer(),
    pageCount: Type.Integer(),
    pageUrls: Type.Array(Type.String()),
    failure: createNullableSchema(ErrorBodySchema),
  }),
);

function countPreviewPages({pageCount}: VersionRow): number {
  return Math.min(pageCount ?? 0, MAX_PREVIEW_PAGE_COUNT);
}

function describePreviews(row: VersionRow): PreviewsResponse {
  const {version, previewStatus} = row;
  if (row.kind === 'image') {
    const pageUrls = [getContentPath(row, 'large')];
    return {status: 'ready', version, pageCount: 1, pageUrls, failure: null};
  }
  const code = previewStatus ? row.previewFailure : 'unsupported';
  return {
    status: previewStatus ?? 'failed',
    version,
    pageCount: row.pageCount ?? 0,
    pageUrls: range(countPreviewPages(row)).map(index =>
      getPagePath(row, index + 1),
    ),
    failure: code && {code, message: PREVIEW_FAILURE_MESSAGES[code]},
  };
}

export function registerPreviewRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db, blobStore} = context;
  const renderQueue = new PQueue({concurrency: availableParallelism()});

  async function renderStoredPage(
    row: VersionRow,
    pageNumber: number,
  ): Promise<Uint8Array> {
    const {image} = await renderQueue.add(() =>
      withBlobFile(blobStore, getPdfKey(row), pdfPath =>
        renderPage(row, pdfPath, pageNumber),
      ),
    );
    return image;
  }

  server.get(
    '/attachments/:id/previews',
    {
      schema: {
        summary: 'Read the state of a preview and the paths of its pages',
        params: IdParamsSchema,
        querystring: VersionQuerySchema,
        response: {200: PreviewsSchema},
      },
    },
    async ({session, params: {id}, query: {version}}) =>
      describePreviews(
        await authorizeAttachment(db, session.userId, {id, version}, 'read'),
      ),
  );

  server.get(
    '/attachments/:id/pages/:pageNumber',
    {
      compress: false,
      schema: {
        summary: 'Download a page of a document as a JPEG image',
        params: Type.Object({
          id: UuidSchema,
          pageNumber: Type.Integer({minimum: 1}),
        }),
        querystring: VersionQuerySchema,
      },
    },
    async ({session, params: {id, pageNumber}, query: {version}}, reply) => {
      const row = await authorizeAttachment(
        db,
        session.userId,
        {id, version},
        'read',
      );
      if (pageNumber > countPreviewPages(row)) {
        throw createNotFoundError('This page is not available.');
      }
      const key = getPageKey(row.storageKey, pageNumber);
      return sendBlob(blobStore, reply, {
        key,
        sizeBytes: await ensureDerivedBlob(context, row, key, () =>
          renderStoredPage(row, pageNumber),
        ),
        mime: 'image/jpeg',
        fileName: `page-${pageNumber}.jpg`,
        disposition: 'inline',
      });
    },
  );
}
