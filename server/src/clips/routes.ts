import {findClipUrl, MAX_CLIP_URL_LENGTH} from '@inkleaf/model/clips';
import {createId} from '@inkleaf/model/ids';
import {MAX_TITLE_LENGTH} from '@inkleaf/model/limits';
import Type from 'typebox';
import {getUser} from '../auth/users';
import {MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import type {HttpServer} from '../core/feature';
import {IdParamsSchema, NullableIdSchema, UuidSchema} from '../core/schemas';
import {addProjections} from '../notes/projectNote';
import {NoteSchema} from '../notes/schemas';
import {createClip, retryClip} from './createClip';

const MAX_CLIPS_PER_MINUTE = 100;

const CreateClipRequestSchema = Type.Object({
  url: Type.String({maxLength: MAX_CLIP_URL_LENGTH}),
  id: Type.Optional(UuidSchema),
  spaceId: Type.Optional(UuidSchema),
  folderId: Type.Optional(NullableIdSchema),
  title: Type.Optional(Type.String({maxLength: MAX_TITLE_LENGTH})),
});

/** Accepts an address without its scheme, as people type one. */
function parseClipUrl(text: string): string {
  const url = text.includes('://') ? text.trim() : findClipUrl(text);
  if (!url || !/^https?:\/\//i.test(url) || !URL.canParse(url)) {
    throw new HttpError(
      400,
      'invalid_url',
      'Enter a web address that starts with http:// or https://',
    );
  }
  return url;
}

export function registerClipRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db, rateLimiter} = context;
  const countFetch = (userId: string) =>
    rateLimiter.countAttempt([
      {
        key: `clip:${userId}`,
        maxAttempts: MAX_CLIPS_PER_MINUTE,
        windowMs: MINUTE_MS,
      },
    ]);

  server.post(
    '/clips',
    {
      schema: {
        summary:
          'Save a web page as a note, which is filled in when the fetch ends',
        body: CreateClipRequestSchema,
        response: {200: NoteSchema},
      },
    },
    async ({session: {userId}, body}) => {
      const {id = createId(), folderId = null, title} = body;
      const url = parseClipUrl(body.url);
      await countFetch(userId);
      const spaceId =
        body.spaceId ?? (await getUser(context, db, userId)).personalSpaceId;
      const clip = {id, spaceId, folderId, title, url, text: url};
      const note = await db
        .transaction()
        .execute(transaction =>
          createClip(context, transaction, userId, {...clip, source: 'web'}),
        );
      return addProjections(context, note);
    },
  );

  server.post(
    '/clips/:id/retry',
    {
      schema: {
        summary: 'Fetch the page of a failed clip again',
        params: IdParamsSchema,
        response: {200: NoteSchema},
      },
    },
    async ({session: {userId}, params}) => {
      await countFetch(userId);
      const note = await db
        .transaction()
        .execute(transaction =>
          retryClip(context, transaction, {noteId: params.id, userId}),
        );
      return addProjections(context, note);
    },
  );
}
