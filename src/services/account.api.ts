import type {
  AccountDetails,
  ChangePasswordRequest,
  PasswordConfirmation,
  RequestEmailChangeRequest,
  SessionsResponse,
  UpdateProfileRequest,
  VerifyEmailChangeRequest,
} from '@inkleaf/model/accountProtocol';
import type {User} from '@inkleaf/model/entities';
import type {Transport} from '@inkleaf/sync/ports';

export function fetchAccount(transport: Transport): Promise<AccountDetails> {
  return transport.sendRequest({method: 'GET', path: '/account'});
}

export function updateProfile(
  transport: Transport,
  body: UpdateProfileRequest,
): Promise<User> {
  return transport.sendRequest({method: 'PATCH', path: '/account', body});
}

export function deleteAccount(
  transport: Transport,
  body: PasswordConfirmation,
): Promise<void> {
  return transport.sendRequest({method: 'DELETE', path: '/account', body});
}

export function requestEmailChange(
  transport: Transport,
  body: RequestEmailChangeRequest,
): Promise<void> {
  return transport.sendRequest({
    method: 'POST',
    path: '/account/email/request',
    body,
  });
}

export function verifyEmailChange(
  transport: Transport,
  body: VerifyEmailChangeRequest,
): Promise<User> {
  return transport.sendRequest({
    method: 'POST',
    path: '/account/email/verify',
    body,
  });
}

export function changePassword(
  transport: Transport,
  body: ChangePasswordRequest,
): Promise<void> {
  return transport.sendRequest({
    method: 'POST',
    path: '/account/password',
    body,
  });
}

export function fetchSessions(transport: Transport): Promise<SessionsResponse> {
  return transport.sendRequest({method: 'GET', path: '/account/sessions'});
}

export function revokeSession(
  transport: Transport,
  sessionId: string,
): Promise<void> {
  return transport.sendRequest({
    method: 'DELETE',
    path: `/account/sessions/${sessionId}`,
  });
}
