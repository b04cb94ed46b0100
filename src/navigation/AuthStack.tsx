import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useMemo, useState} from 'react';
import {OverlayHost} from '../components/overlay/OverlayHost';
import {UpdatePrompt} from '../core/UpdatePrompt';
import type {SignedOutState} from '../core/session/SessionManager';
import {usePlatform} from '../hooks/usePlatform';
import {useServerUrl} from '../hooks/useServerUrl';
import {TransportContext} from '../hooks/useTransport';
import {PasswordResetScreen} from '../screen/Auth/PasswordResetScreen';
import {SignInCodeScreen} from '../screen/Auth/SignInCodeScreen';
import {SignInScreen} from '../screen/Auth/SignInScreen';
import {SignUpScreen} from '../screen/Auth/SignUpScreen';
import {AuthFlowContext} from '../screen/Auth/useAuthFlow';
import {
  APP_PATH,
  DEEP_LINK_PREFIX,
  type AuthRouteParams,
} from '../utils/routes';
import {NavigationRoot} from './NavigationRoot';
import type {PendingLink} from './PendingLink';

interface AuthStackProps {
  state: SignedOutState;
  pendingLink: PendingLink;
}

const Stack = createNativeStackNavigator<AuthRouteParams>();

/** Any path that is not an auth screen's is kept in `pendingLink`. */
function createAuthLinking(
  pendingLink: PendingLink,
): LinkingOptions<ParamListBase> {
  return {
    prefixes: [DEEP_LINK_PREFIX],
    config: {
      path: APP_PATH,
      initialRouteName: 'SignIn',
      screens: {
        SignIn: 'sign-in',
        SignUp: 'sign-up',
        SignInCode: 'sign-in/code',
        PasswordReset: 'reset-password',
      },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (!state) {
        pendingLink.setPath(path);
      }
      return state;
    },
  };
}

export default function AuthStack({
  state: {expiredSession, isAfterSignOut},
  pendingLink,
}: AuthStackProps) {
  const {server} = usePlatform();
  const serverUrl = useServerUrl();
  const transport = useMemo(
    () => server.createTransport(serverUrl, () => null),
    [server, serverUrl],
  );
  const [linking] = useState(() => createAuthLinking(pendingLink));
  const [email, setEmail] = useState(expiredSession?.user.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    void pendingLink.restorePath();
    // Sign-in unmounts the stack; a reload does not run the clean-up.
    return () => pendingLink.deleteStoredPath();
  }, [pendingLink]);

  function discardPreviousScreen() {
    if (isAfterSignOut) {
      pendingLink.setPath(APP_PATH);
    }
  }

  return (
    <TransportContext value={transport}>
      <AuthFlowContext
        value={{email, setEmail, isCodeSent, setIsCodeSent, expiredSession}}>
        <NavigationRoot linking={linking} onReady={discardPreviousScreen}>
          <Stack.Navigator
            screenOptions={{headerShown: false, animation: 'fade'}}>
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{title: 'Sign in'}}
            />
            <Stack.Screen
              name="SignUp"
              component={SignUpScreen}
              options={{title: 'Create an account'}}
            />
            <Stack.Screen
              name="SignInCode"
              component={SignInCodeScreen}
              options={{title: 'Sign in with a code'}}
            />
            <Stack.Screen
              name="PasswordReset"
              component={PasswordResetScreen}
              options={{title: 'Reset your password'}}
            />
          </Stack.Navigator>
          <OverlayHost isAtBottomEdge />
          <UpdatePrompt />
        </NavigationRoot>
      </AuthFlowContext>
    </TransportContext>
  );
}
