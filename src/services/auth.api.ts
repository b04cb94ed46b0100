import type {
  RequestCodeRequest,
  SignInRequest,
  SignUpRequest,
  VerifyCodeRequest,
} from '@inkleaf/model/accountProtocol';
import type {AuthResponse} from '@inkleaf/model/protocol';
import type {Transport} from '@inkleaf/sync/ports';

export function signUp(
  transport: Transport,
  body: SignUpRequest,
): Promise<AuthResponse> {
  return transport.sendRequest({method: 'POST', path: '/auth/signup', body});
}

export function signIn(
  transport: Transport,
  body: SignInRequest,
): Promise<AuthResponse> {
  return transport.sendRequest({method: 'POST', path: '/auth/signin', body});
}

export function requestCode(
  transport: Transport,
  body: RequestCodeRequest,
): Promise<void> {
  return transport.sendRequest({
    method: 'POST',
    path: '/auth/code/request',
    body,
  });
}

export function verifyCode(
  transport: Transport,
  body: VerifyCodeRequest,
): Promise<AuthResponse> {
  return transport.sendRequest({
    method: 'POST',
    path: '/auth/code/verify',
    body,
  });
}

export function signOut(transport: Transport): Promise<void> {
  return transport.sendRequest({method: 'POST', path: '/auth/signout'});
}
