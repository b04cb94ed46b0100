import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {createRequiredContext} from '../../core/createRequiredContext';
import type {ExpiredSession} from '../../core/session/storedSession';
import type {AuthRouteParams} from '../../utils/routes';

export type AuthScreenProps = NativeStackScreenProps<AuthRouteParams>;

/** State that the auth screens share. As route params, the address would be written to the URL. */
interface AuthFlow {
  email: string;
  setEmail(email: string): void;
  /** True once a code has been mailed to `email`. */
  isCodeSent: boolean;
  setIsCodeSent(isCodeSent: boolean): void;
  expiredSession: ExpiredSession | null;
}

export const [AuthFlowContext, useAuthFlow] =
  createRequiredContext<AuthFlow>('AuthFlowContext');
