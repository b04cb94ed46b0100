import type {VerifyCodeRequest} from '@inkleaf/model/accountProtocol';
import {useSessionManager} from '../../hooks/useSessionManager';
import {useTransport} from '../../hooks/useTransport';
import {requestCode, verifyCode} from '../../services/auth.api';
import {getDeviceName} from './deviceName';
import {useAuthFlow} from './useAuthFlow';

/** Returns the actions for the address that the flow has mailed a code to. */
export function useCodeSignIn() {
  const transport = useTransport();
  const sessionManager = useSessionManager();
  const {email} = useAuthFlow();

  async function signInWithCode(request: Omit<VerifyCodeRequest, 'email'>) {
    await sessionManager.signIn(
      await verifyCode(transport, {
        ...request,
        email,
        deviceName: getDeviceName(),
      }),
    );
  }

  return {
    email,
    signInWithCode,
    resendCode: () => requestCode(transport, {email}),
  };
}
