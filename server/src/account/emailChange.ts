import type {
  RequestEmailChangeRequest,
  VerifyEmailChangeRequest,
} from '@inkleaf/model/accountProtocol';
import type {User} from '@inkleaf/model/entities';
import {getEmailChangeTarget, issueCode, verifyCode} from '../auth/codes';
import {parseEmail} from '../auth/emailAddress';
import {createEmailChangedMail} from '../auth/mails';
import {getCodeRequestLimits} from '../auth/rateLimits';
import {confirmEmail, findCredentials, getUser} from '../auth/users';
import type {ServerContext} from '../core/context';
import {HttpError, isUniqueViolation} from '../core/errors';
import {
  confirmPassword,
  runAccountTransaction,
  type AccountRequest,
} from './reauthentication';

function createEmailInUseError(): HttpError {
  return new HttpError(
    409,
    'email_taken',
    'This e-mail address is already in use',
  );
}

export async function requestEmailChange(
  context: ServerContext,
  request: AccountRequest<RequestEmailChangeRequest>,
): Promise<void> {
  const {session, ip, body} = request;
  const email = parseEmail(body.email);
  await confirmPassword(context, request);
  await context.rateLimiter.countAttempt(
    getCodeRequestLimits(context.config, email, ip),
  );
  if (await findCredentials(context.db, email)) {
    throw createEmailInUseError();
  }
  await runAccountTransaction(context, session, transaction =>
    issueCode(
      context,
      transaction,
      getEmailChangeTarget(session.userId, email),
      'changeEmail',
    ),
  );
}

export async function completeEmailChange(
  context: ServerContext,
  {session, ip, body}: AccountRequest<VerifyEmailChangeRequest>,
): Promise<User> {
  const email = parseEmail(body.email);
  const consumeCode = await verifyCode(
    context,
    getEmailChangeTarget(session.userId, email),
    body.code,
    ip,
  );
  try {
    return await runAccountTransaction(
      context,
      session,
      async (transaction, previous) => {
        await consumeCode(transaction);
        await confirmEmail(context, transaction, session.userId, email);
        // An unconfirmed address may be mistyped, and so belong to a third party.
        if (previous.emailConfirmed) {
          await context.jobs.enqueueJob(
            transaction,
            'sendMail',
            createEmailChangedMail(previous.email, email),
          );
        }
        return getUser(context, transaction, session.userId);
      },
    );
  } catch (error) {
    throw isUniqueViolation(error) && error.table === 'users'
      ? createEmailInUseError()
      : error;
  }
}
