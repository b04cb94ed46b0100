import Type from 'typebox';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {EmptyResponseSchema} from '../core/schemas';
import {requestSignInCode, signInWithCode} from './codeSignIn';
import {getDevice} from './device';
import {signInWithPassword, signUp} from './passwordSignIn';
import {
  AuthResponseSchema,
  CodeSchema,
  DeviceNameSchema,
  DisplayNameSchema,
  EmailSchema,
  NewPasswordSchema,
  PasswordSchema,
} from './schemas';
import {revokeSession} from './sessions';

const NEW_SESSION_FIELDS = {
  email: EmailSchema,
  deviceName: Type.Optional(DeviceNameSchema),
};

export function registerAuthRoutes(
  server: HttpServer,
  context: ServerContext,
): void {
  server.post(
    '/auth/signup',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Create an account and mail a confirmation code',
        body: Type.Object({
          ...NEW_SESSION_FIELDS,
          password: NewPasswordSchema,
          displayName: Type.Optional(DisplayNameSchema),
        }),
        response: {200: AuthResponseSchema},
      },
    },
    request => signUp(context, request.body, getDevice(request)),
  );

  server.post(
    '/auth/signin',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Sign in with a password',
        body: Type.Object({...NEW_SESSION_FIELDS, password: PasswordSchema}),
        response: {200: AuthResponseSchema},
      },
    },
    request => signInWithPassword(context, request.body, getDevice(request)),
  );

  server.post(
    '/auth/code/request',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Mail a one-time code',
        body: Type.Object({email: EmailSchema}),
        response: {200: EmptyResponseSchema},
      },
    },
    async request => {
      await requestSignInCode(context, request.body.email, request.ip);
      return {};
    },
  );

  server.post(
    '/auth/code/verify',
    {
      config: {isPublic: true},
      schema: {
        summary: 'Sign in, confirm an address or reset a password with a code',
        body: Type.Object({
          ...NEW_SESSION_FIELDS,
          code: CodeSchema,
          password: Type.Optional(PasswordSchema),
          askForPassword: Type.Optional(Type.Boolean()),
          newPassword: Type.Optional(NewPasswordSchema),
        }),
        response: {200: AuthResponseSchema},
      },
    },
    request => signInWithCode(context, request.body, getDevice(request)),
  );

  server.post(
    '/auth/signout',
    {
      schema: {
        summary: 'Revoke the bearer token',
        response: {200: EmptyResponseSchema},
      },
    },
    async request => {
      await revokeSession(context, request.session);
      return {};
    },
  );
}
