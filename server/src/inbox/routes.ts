import Type from 'typebox';
import {parseEmail} from '../auth/emailAddress';
import {CodeSchema, EmailSchema} from '../auth/schemas';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {EmptyResponseSchema, IdParamsSchema} from '../core/schemas';
import {regenerateInboxAddress} from './inboxes';
import {confirmSender, listSenders, requestSenderCode} from './senders';

const SenderSchema = Type.Object({email: EmailSchema});

export function registerInboxRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.post(
    '/spaces/:id/inbox-address',
    {
      schema: {
        summary: "Replace a space's inbox address",
        params: IdParamsSchema,
        response: {200: Type.Object({inboxAddress: Type.String()})},
      },
    },
    ({session, params}) =>
      regenerateInboxAddress(context, session.userId, params.id),
  );

  server.get(
    '/inbox/senders',
    {
      schema: {
        summary: "List the further addresses whose mail counts as the user's",
        response: {200: Type.Object({emails: Type.Array(Type.String())})},
      },
    },
    ({session}) => listSenders(context.db, session.userId),
  );

  server.post(
    '/inbox/senders/request',
    {
      schema: {
        summary: 'Mail a code to a further sender address',
        body: SenderSchema,
        response: {200: EmptyResponseSchema},
      },
    },
    async ({session: {userId}, ip, body}) => {
      await requestSenderCode(context, {
        userId,
        ip,
        email: parseEmail(body.email),
      });
      return {};
    },
  );

  server.post(
    '/inbox/senders/verify',
    {
      schema: {
        summary: 'Add a sender address with its code',
        body: Type.Object({
          ...SenderSchema.properties,
          code: CodeSchema,
        }),
        response: {200: EmptyResponseSchema},
      },
    },
    async ({session: {userId}, ip, body}) => {
      await confirmSender(
        context,
        {userId, ip, email: parseEmail(body.email)},
        body.code,
      );
      return {};
    },
  );

  server.delete(
    '/inbox/senders',
    {
      schema: {
        summary: 'Remove a sender address',
        body: SenderSchema,
        response: {200: EmptyResponseSchema},
      },
    },
    async ({session, body}) => {
      await context.db
        .deleteFrom('inboxSenders')
        .where('userId', '=', session.userId)
        .where('email', '=', parseEmail(body.email))
        .execute();
      return {};
    },
  );
}
