import type {
  SignInRequest,
  SignUpRequest,
} from '@inkleaf/model/accountProtocol';
import {normalizeEmail} from '@inkleaf/model/names';
import type {AuthResponse} from '@inkleaf/model/protocol';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import {getSignInTarget, issueCode} from './codes';
import type {Device} from './device';
import {parseEmail} from './emailAddress';
import {assertPasswordMatches} from './passwords';
import {getCodeRequestLimits} from './rateLimits';
import {hashSecret} from './secrets';
import {createSession} from './sessions';
import {createUser, findCredentials, getUser, selectCredentials} from './users';

export async function signUp(
  context: ServerContext,
  {email: enteredEmail, password, displayName}: SignUpRequest,
  device: Device,
): Promise<AuthResponse> {
  const email = parseEmail(enteredEmail);
  await context.rateLimiter.countAttempt(
    getCodeRequestLimits(context.config, email, device.ipAddress),
  );
  const passwordHash = await hashSecret(password);
  return context.db.transaction().execute(async transaction => {
    const userId = await createUser(context, transaction, {
      email,
      passwordHash,
      displayName,
    });
    if (!userId) {
      throw new HttpError(
        409,
        'email_taken',
        'This e-mail address already has an account. Sign in with its password or a code.',
      );
    }
    await issueCode(
      context,
      transaction,
      getSignInTarget(email),
      'confirmEmail',
    );
    return {
      token: await createSession(context, transaction, userId, device.name),
      user: await getUser(context, transaction, userId),
    };
  });
}

export async function signInWithPassword(
  context: ServerContext,
  {email: enteredEmail, password}: SignInRequest,
  {name: deviceName, ipAddress}: Device,
): Promise<AuthResponse> {
  const email = normalizeEmail(enteredEmail);
  const refusal = new HttpError(
    401,
    'invalid_credentials',
    'Incorrect e-mail or password',
  );
  const passwordHash =
    (await findCredentials(context.db, email))?.passwordHash ?? null;
  await assertPasswordMatches(
    context,
    {email, password, passwordHash, ipAddress},
    refusal,
  );
  return context.db.transaction().execute(async transaction => {
    // The password can be revoked while it is being verified.
    const {id: userId} = await selectCredentials(transaction)
      .where('email', '=', email)
      .where('passwordHash', '=', passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => refusal);
    return {
      token: await createSession(context, transaction, userId, deviceName),
      user: await getUser(context, transaction, userId),
    };
  });
}
