import type {VerifyCodeRequest} from '@inkleaf/model/accountProtocol';
import {normalizeEmail} from '@inkleaf/model/names';
import type {AuthResponse} from '@inkleaf/model/protocol';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';
import {getSignInTarget, issueCode, verifyCode} from './codes';
import type {Device} from './device';
import {parseEmail} from './emailAddress';
import {
  assertPasswordMatches,
  createIncorrectPasswordError,
  replacePassword,
} from './passwords';
import {getCodeRequestLimits} from './rateLimits';
import {hashSecret} from './secrets';
import {createSession, findSession, type Session} from './sessions';
import {
  confirmEmail,
  createUser,
  findCredentials,
  getUser,
  selectCredentials,
} from './users';

/** Never looks the account up, so the response cannot reveal whether one exists. */
export async function requestSignInCode(
  context: ServerContext,
  enteredEmail: string,
  ipAddress: string,
): Promise<void> {
  const email = parseEmail(enteredEmail);
  await context.rateLimiter.countAttempt(
    getCodeRequestLimits(context.config, email, ipAddress),
  );
  await context.db
    .transaction()
    .execute(transaction =>
      issueCode(context, transaction, getSignInTarget(email), 'signIn'),
    );
}

/** Returns the id of the address's unconfirmed account if the request has its token or password. */
async function authenticateRegistrant(
  context: ServerContext,
  {email, password, askForPassword, newPassword}: VerifyCodeRequest,
  session: Session | undefined,
  ipAddress: string,
): Promise<string | undefined> {
  const credentials = await findCredentials(context.db, email);
  if (!credentials || credentials.emailConfirmed) {
    return undefined;
  }
  if (session?.userId === credentials.id) {
    return credentials.id;
  }
  if (password !== undefined) {
    await assertPasswordMatches(
      context,
      {...credentials, password, ipAddress},
      createIncorrectPasswordError(401),
    );
    return credentials.id;
  }
  if (askForPassword && !newPassword) {
    throw new HttpError(
      401,
      'password_required',
      'Enter the password you chose when you signed up',
    );
  }
  return undefined;
}

/** Gives the owner of `email` a confirmed account that nobody else can use. Returns its id. */
async function claimAccount(
  context: ServerContext,
  transaction: DatabaseTransaction,
  email: string,
  registrantId: string | undefined,
): Promise<string> {
  const createdId = await createUser(context, transaction, {
    email,
    passwordHash: null,
  });
  const {id: userId, emailConfirmed} = await selectCredentials(transaction)
    .where('email', '=', email)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (emailConfirmed) {
    return userId;
  }
  if (userId !== createdId && userId !== registrantId) {
    await replacePassword(context, transaction, userId, null);
    await context.hooks.runHandlers(transaction, 'credentialsRevoked', {
      userId,
    });
  }
  await confirmEmail(context, transaction, userId, email);
  return userId;
}

export async function signInWithCode(
  context: ServerContext,
  request: VerifyCodeRequest,
  device: Device,
): Promise<AuthResponse> {
  const email = normalizeEmail(request.email);
  const consumeCode = await verifyCode(
    context,
    getSignInTarget(email),
    request.code,
    device.ipAddress,
  );
  const session = await findSession(context, device.token);
  const registrantId = await authenticateRegistrant(
    context,
    {...request, email},
    session,
    device.ipAddress,
  );
  const newPasswordHash =
    request.newPassword && (await hashSecret(request.newPassword));

  return context.db.transaction().execute(async transaction => {
    await consumeCode(transaction);
    const userId = await claimAccount(
      context,
      transaction,
      email,
      registrantId,
    );
    const ownSessionId = session?.userId === userId ? session.id : undefined;
    if (newPasswordHash) {
      await replacePassword(
        context,
        transaction,
        userId,
        newPasswordHash,
        ownSessionId,
      );
    }
    return {
      token: ownSessionId
        ? device.token
        : await createSession(context, transaction, userId, device.name),
      user: await getUser(context, transaction, userId),
    };
  });
}
