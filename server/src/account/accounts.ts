import type {
  ChangePasswordRequest,
  PasswordConfirmation,
  UpdateProfileRequest,
} from '@inkleaf/model/accountProtocol';
import type {User} from '@inkleaf/model/entities';
import {normalizeName} from '@inkleaf/model/names';
import {replacePassword} from '../auth/passwords';
import {hashSecret} from '../auth/secrets';
import {revokeSessions} from '../auth/sessions';
import {getUser, updateUser} from '../auth/users';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import {
  confirmPassword,
  runAccountTransaction,
  type AccountRequest,
} from './reauthentication';

export async function updateProfile(
  context: ServerContext,
  {session, body}: AccountRequest<UpdateProfileRequest>,
): Promise<User> {
  const displayName = normalizeName(body.displayName);
  if (!displayName) {
    throw new HttpError(400, 'invalid_request', 'Enter your name');
  }
  return runAccountTransaction(context, session, async transaction => {
    await updateUser(context, transaction, session.userId, {displayName});
    return getUser(context, transaction, session.userId);
  });
}

export async function changePassword(
  context: ServerContext,
  request: AccountRequest<ChangePasswordRequest>,
): Promise<void> {
  const {session, body} = request;
  await confirmPassword(context, request);
  const passwordHash = await hashSecret(body.newPassword);
  await runAccountTransaction(context, session, transaction =>
    replacePassword(
      context,
      transaction,
      session.userId,
      passwordHash,
      session.id,
    ),
  );
}

export async function deleteAccount(
  context: ServerContext,
  request: AccountRequest<PasswordConfirmation>,
): Promise<void> {
  await confirmPassword(context, request);
  await runAccountTransaction(
    context,
    request.session,
    async (transaction, {id: userId, email}) => {
      await context.hooks.runHandlers(transaction, 'userDeleting', {userId});
      await revokeSessions(context, transaction, userId);
      await transaction
        .deleteFrom('emailCodes')
        .where('email', '=', email)
        .execute();
      await transaction.deleteFrom('users').where('id', '=', userId).execute();
    },
  );
}
