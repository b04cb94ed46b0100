import Type from 'typebox';
import {
  CodeSchema,
  DisplayNameSchema,
  EmailSchema,
  NewPasswordSchema,
  PasswordSchema,
  UserSchema,
} from '../auth/schemas';
import {getUser} from '../auth/users';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {EmptyResponseSchema} from '../core/schemas';
import {changePassword, deleteAccount, updateProfile} from './accounts';
import {completeEmailChange, requestEmailChange} from './emailChange';
import {getCredentials} from './reauthentication';

const CurrentPasswordSchema = Type.Optional(PasswordSchema);

export function registerAccountRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.get(
    '/account',
    {
      schema: {
        summary: 'Get the signed-in user',
        response: {
          200: Type.Object({
            ...UserSchema.properties,
            hasPassword: Type.Boolean(),
          }),
        },
      },
    },
    async ({session: {userId}}) => {
      const {passwordHash} = await getCredentials(context, userId);
      const user = await getUser(context, context.db, userId);
      return {...user, hasPassword: passwordHash !== null};
    },
  );

  server.patch(
    '/account',
    {
      schema: {
        summary: 'Change the display name',
        body: Type.Object({displayName: DisplayNameSchema}),
        response: {200: UserSchema},
      },
    },
    request => updateProfile(context, request),
  );

  server.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account and its personal space',
        body: Type.Object({password: CurrentPasswordSchema}),
        response: {200: EmptyResponseSchema},
      },
    },
    async request => {
      await deleteAccount(context, request);
      return {};
    },
  );

  server.post(
    '/account/password',
    {
      schema: {
        summary: 'Change the password and sign out every other device',
        body: Type.Object({
          password: CurrentPasswordSchema,
          newPassword: NewPasswordSchema,
        }),
        response: {200: EmptyResponseSchema},
      },
    },
    async request => {
      await changePassword(context, request);
      return {};
    },
  );

  server.post(
    '/account/email/request',
    {
      schema: {
        summary: 'Mail a code to a new e-mail address',
        body: Type.Object({
          email: EmailSchema,
          password: CurrentPasswordSchema,
        }),
        response: {200: EmptyResponseSchema},
      },
    },
    async request => {
      await requestEmailChange(context, request);
      return {};
    },
  );

  server.post(
    '/account/email/verify',
    {
      schema: {
        summary: 'Change the e-mail address with its code',
        body: Type.Object({email: EmailSchema, code: CodeSchema}),
        response: {200: UserSchema},
      },
    },
    request => completeEmailChange(context, request),
  );
}
