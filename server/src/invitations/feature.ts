import Type from 'typebox';
import type {ServerFeature} from '../core/feature';
import {commitChange} from '../core/http/commitChange';
import {EmptyResponseSchema, IdParamsSchema} from '../core/schemas';
import {
  acceptInvitations,
  listInvitations,
  withdrawInvitation,
} from './pendingInvitations';
import {InvitationSchema} from './schemas';
import {invitationsMigration} from './tables';

export const invitationsFeature: ServerFeature = {
  migrations: {'040_invitations': invitationsMigration},
  registerFeature(server, context) {
    const {db, hooks} = context;
    hooks.addHandler('emailConfirmed', (transaction, confirmation) =>
      acceptInvitations(context, transaction, confirmation),
    );
    hooks.addHandler('credentialsRevoked', (transaction, {userId}) =>
      transaction
        .deleteFrom('invitations')
        .where('invitedBy', '=', userId)
        .execute(),
    );

    for (const type of ['space', 'note'] as const) {
      server.get(
        `/${type}s/:id/invitations`,
        {
          schema: {
            summary: `List the pending invitations to a ${type}`,
            params: IdParamsSchema,
            response: {
              200: Type.Object({invitations: Type.Array(InvitationSchema)}),
            },
          },
        },
        async ({session, params: {id}}) => ({
          invitations: await listInvitations(db, session.userId, {type, id}),
        }),
      );
    }

    server.delete(
      '/invitations/:id',
      {
        schema: {
          summary: 'Withdraw a pending invitation',
          params: IdParamsSchema,
          response: {200: EmptyResponseSchema},
        },
      },
      ({session, params}) =>
        commitChange(db, transaction =>
          withdrawInvitation(transaction, session.userId, params.id),
        ),
    );
  },
};
