import {getStateFromPath} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {Suspense, useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StatusBar} from 'react-native';
import {OverlayHost} from '../components/overlay/OverlayHost';
import {clearToasts, showErrorToast} from '../components/overlay/toast';
import {useCurrentSpace} from '../hooks/useCurrentSpace';
import {useFeatures} from '../hooks/useFeatures';
import {SyncClientContext} from '../hooks/useSyncClient';
import {useHasSynced} from '../hooks/useSyncStatus';
import {TransportContext} from '../hooks/useTransport';
import {createMainLinking} from '../navigation/linking';
import {MainNavigator} from '../navigation/MainNavigator';
import {MAIN_ROUTE} from '../navigation/navigationActions';
import {NavigationRoot} from '../navigation/NavigationRoot';
import {createQueryClient} from './queryClient';
import type {ActiveSession} from './session/SessionManager';
import {SyncObserver} from './SyncObserver';
import {ThemeProvider} from './theme';
import {UpdatePrompt} from './UpdatePrompt';

interface WorkspaceProps {
  /** Opened in place of the URL that started the app. */
  initialPath: string | undefined;
}

function FeatureBackgrounds() {
  return useFeatures().map(
    ({Background}, index) =>
      Background && (
        <ErrorBoundary key={index} fallback={null} onError={showErrorToast}>
          <Suspense>
            <Background />
          </Suspense>
        </ErrorBoundary>
      ),
  );
}

/** Waits for the first page of notes, which must not share the network with caching the app. */
function SyncedUpdatePrompt() {
  return useHasSynced() && <UpdatePrompt />;
}

function Workspace({initialPath}: WorkspaceProps) {
  const features = useFeatures();
  const {space} = useCurrentSpace();
  const [linking] = useState(() => createMainLinking(features));
  const [initialState] = useState(() =>
    initialPath === undefined
      ? undefined
      : (getStateFromPath(initialPath, linking.config) ?? {
          routes: [{name: MAIN_ROUTE}],
        }),
  );
  const [isReady, setIsReady] = useState(false);
  return (
    <ThemeProvider themeName={space?.theme}>
      <StatusBar barStyle="light-content" />
      <NavigationRoot
        linking={linking}
        initialState={initialState}
        onReady={() => setIsReady(true)}>
        {features.reduceRight(
          (children, {Provider}) =>
            Provider ? <Provider>{children}</Provider> : children,
          <>
            <MainNavigator />
            <OverlayHost />
            <SyncedUpdatePrompt />
            <SyncObserver />
            {isReady && <FeatureBackgrounds />}
          </>,
        )}
      </NavigationRoot>
    </ThemeProvider>
  );
}

export function SignedInApp({
  session,
  initialPath,
}: WorkspaceProps & {session: ActiveSession}) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  // A toast can name the user's notes and files, and its action uses the closed sync client.
  useEffect(() => clearToasts, []);
  return (
    <TransportContext value={session.transport}>
      <SyncClientContext value={session.syncClient}>
        <QueryClientProvider client={queryClient}>
          <Workspace initialPath={initialPath} />
        </QueryClientProvider>
      </SyncClientContext>
    </TransportContext>
  );
}
