import {useTransport} from '../../hooks/useTransport';
import {requestCode} from '../../services/auth.api';
import {useAuthFlow} from './useAuthFlow';

/** Returns a function that mails a code and moves the flow on to entering it. */
export function useSendCode(): (email: string) => Promise<void> {
  const transport = useTransport();
  const {setEmail, setIsCodeSent} = useAuthFlow();
  return async email => {
    await requestCode(transport, {email});
    setEmail(email);
    setIsCodeSent(true);
  };
}
