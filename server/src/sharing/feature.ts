import {getPublicPagePath, SHARE_ROLES} from '@inkleaf/model/teamProtocol';
import Type from 'typebox';
import {EmailSchema} from '../auth/schemas';
import type {ServerContext} from '../core/context';
import type {HttpServer, ServerFeature} from '../core/feature';
import {commitChange} from '../core/http/commitChange';
import {EmptyResponseSchema, IdParamsSchema, UuidSchema} from '../core/schemas';
import {InvitationSchema, UserParamsSchema} from '../invitations/schemas';
import {sendInvitation} from '../invitations/sendInvitation';
import {TARGET_HANDLERS} from '../invitations/targets';
import {disablePublicLink, enablePublicLink} from './publicLinks';
import {changeShareRole, removeShare} from './shares';

const ShareRoleSchema = Type.Enum(SHARE_ROLES);

const NoteShareSchema = Type.Object({
  id: UuidSchema,
  noteId: UuidSchema,
  userId: UuidSchema,
  role: ShareRoleSchema,
  createdAt: Type.String(),
});

function registerShareRoutes(server: HttpServer, context: ServerContext) {
  const {db} = context;

  server.post(
    '/notes/:id/shares',
    {
      schema: {
        summary: 'Invite someone to one note',
        params: IdParamsSchema,
        body: Type.Object({email: EmailSchema, role: ShareRoleSchema}),
        response: {200: Type.Union([NoteShareSchema, InvitationSchema])},
      },
    },
    request => sendInvitation(context, TARGET_HANDLERS.note, request),
  );

  server.patch(
    '/notes/:id/shares/:userId',
    {
      schema: {
        summary: 'Change the role of an invitee',
        params: UserParamsSchema,
        body: Type.Object({role: ShareRoleSchema}),
        response: {200: NoteShareSchema},
      },
    },
    ({session, params: {id: noteId, userId}, body: {role}}) =>
      db.transaction().execute(transaction =>
        changeShareRole(context, transaction, session.userId, {
          noteId,
          userId,
          role,
        }),
      ),
  );

  server.delete(
    '/notes/:id/shares/:userId',
    {
      schema: {
        summary: 'Revoke a share, or leave a shared note',
        params: UserParamsSchema,
        response: {200: EmptyResponseSchema},
      },
    },
    ({session, params: {id: noteId, userId}}) =>
      commitChange(db, transaction =>
        removeShare(context, transaction, session.userId, {noteId, userId}),
      ),
  );
}

function registerPublicLinkRoutes(
  server: HttpServer,
  {config, db}: ServerContext,
) {
  server.put(
    '/notes/:id/public-link',
    {
      schema: {
        summary: 'Switch the public read link on',
        params: IdParamsSchema,
        response: {
          200: Type.Object({publicLink: Type.String(), url: Type.String()}),
        },
      },
    },
    async ({session, params}) => {
      const {publicLink} = await db
        .transaction()
        .execute(transaction =>
          enablePublicLink(transaction, session.userId, params.id),
        );
      return {
        publicLink,
        url: config.publicUrl + getPublicPagePath(publicLink),
      };
    },
  );

  server.delete(
    '/notes/:id/public-link',
    {
      schema: {
        summary: 'Switch the public read link off',
        params: IdParamsSchema,
        response: {200: EmptyResponseSchema},
      },
    },
    ({session, params}) =>
      commitChange(db, transaction =>
        disablePublicLink(transaction, session.userId, params.id),
      ),
  );
}

export const sharingFeature: ServerFeature = {
  registerFeature(server, context) {
    registerShareRoutes(server, context);
    registerPublicLinkRoutes(server, context);
  },
};
