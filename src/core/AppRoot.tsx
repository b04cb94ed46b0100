import {lazy, Suspense, useEffect, useState, useSyncExternalStore} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useColorScheme, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ErrorState} from '../components/ErrorState';
import {usePlatform} from '../hooks/usePlatform';
import {useSessionManager} from '../hooks/useSessionManager';
import {PendingLink} from '../navigation/PendingLink';
import {selectAppearance} from './preferences.slice';
import {SignedInApp} from './SignedInApp';
import {createThemedStyles, ThemeProvider} from './theme';

const AuthStack = lazy(() => import('../navigation/AuthStack'));

function FatalError({
  error,
  resetErrorBoundary,
}: {
  error: unknown;
  resetErrorBoundary(): void;
}) {
  const platform = usePlatform();
  useEffect(() => {
    platform.hideSplashScreen();
  }, [platform]);
  return <ErrorState error={error} onRetry={resetErrorBoundary} />;
}

function SessionSwitch() {
  const styles = useStyles();
  const platform = usePlatform();
  const sessionManager = useSessionManager();
  const state = useSyncExternalStore(
    sessionManager.subscribe,
    sessionManager.getState,
  );
  const [pendingLink] = useState(
    () => new PendingLink(platform.openStore('navigation')),
  );
  useEffect(() => sessionManager.start(), [sessionManager]);
  return (
    <View style={styles.page}>
      <ErrorBoundary FallbackComponent={FatalError}>
        {state.status === 'signedIn' && (
          <SignedInApp
            key={state.session.token}
            session={state.session}
            initialPath={pendingLink.getPath()}
          />
        )}
        {state.status === 'signedOut' && (
          <Suspense>
            <AuthStack state={state} pendingLink={pendingLink} />
          </Suspense>
        )}
        {state.status === 'failed' && (
          <FatalError
            error={state.error}
            resetErrorBoundary={() => void sessionManager.loadSession()}
          />
        )}
      </ErrorBoundary>
    </View>
  );
}

/** Applies the colour scheme, and shows the auth stack or the signed-in app. */
export function AppRoot() {
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeProvider
      colorScheme={appearance === 'system' ? systemScheme : appearance}>
      <SessionSwitch />
    </ThemeProvider>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.page},
}));
