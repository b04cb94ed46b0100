import Type from 'typebox';
import {EmailSchema} from '../auth/schemas';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {commitChange} from '../core/http/commitChange';
import {EmptyResponseSchema, IdParamsSchema, UuidSchema} from '../core/schemas';
import {
  InvitationSchema,
  RoleSchema,
  UserParamsSchema,
} from '../invitations/schemas';
import {sendInvitation} from '../invitations/sendInvitation';
import {TARGET_HANDLERS} from '../invitations/targets';
import {changeMemberRole, removeMember} from './members';

const MembershipSchema = Type.Object({
  id: UuidSchema,
  spaceId: UuidSchema,
  userId: UuidSchema,
  role: RoleSchema,
  joinedAt: Type.String(),
});

export function registerMemberRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  const {db} = context;

  server.post(
    '/spaces/:id/members',
    {
      schema: {
        summary: 'Invite someone to a group',
        params: IdParamsSchema,
        body: Type.Object({email: EmailSchema, role: RoleSchema}),
        response: {200: Type.Union([MembershipSchema, InvitationSchema])},
      },
    },
    request => sendInvitation(context, TARGET_HANDLERS.space, request),
  );

  server.patch(
    '/spaces/:id/members/:userId',
    {
      schema: {
        summary: 'Change the role of a member',
        params: UserParamsSchema,
        body: Type.Object({role: RoleSchema}),
        response: {200: MembershipSchema},
      },
    },
    ({session, params: {id: spaceId, userId}, body: {role}}) =>
      db.transaction().execute(transaction =>
        changeMemberRole(context, transaction, session.userId, {
          spaceId,
          userId,
          role,
        }),
      ),
  );

  server.delete(
    '/spaces/:id/members/:userId',
    {
      schema: {
        summary: 'Remove a member, or leave a group',
        params: UserParamsSchema,
        response: {200: EmptyResponseSchema},
      },
    },
    ({session, params: {id: spaceId, userId}}) =>
      commitChange(db, transaction =>
        removeMember(context, transaction, session.userId, {spaceId, userId}),
      ),
  );
}
