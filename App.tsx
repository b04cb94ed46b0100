import {useState} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {AppRoot} from './src/core/AppRoot';
import {selectServerUrl} from './src/core/preferences.slice';
import {SessionManager} from './src/core/session/SessionManager';
import {createAppStore, resetUserState} from './src/core/store';
import {features} from './src/features';
import {FeaturesContext} from './src/hooks/useFeatures';
import {PlatformContext} from './src/hooks/usePlatform';
import {SessionManagerContext} from './src/hooks/useSessionManager';
import type {PlatformServices} from './src/platform/PlatformServices';

interface AppProps {
  platform: PlatformServices;
}

function createAppState(platform: PlatformServices) {
  const {store, persistor} = createAppStore(
    platform.openStore('preferences'),
    features,
  );
  const sessionManager = new SessionManager({
    platform,
    features,
    getServerUrl: () =>
      selectServerUrl(store.getState()) ?? platform.server.defaultUrl,
    resetUserState: () => store.dispatch(resetUserState()),
  });
  return {store, persistor, sessionManager};
}

export function App({platform}: AppProps) {
  const [{store, persistor, sessionManager}] = useState(() =>
    createAppState(platform),
  );
  return (
    <platform.RootProvider>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <FeaturesContext value={features}>
            <SessionManagerContext value={sessionManager}>
              <StoreProvider store={store}>
                <PersistGate persistor={persistor}>
                  <AppRoot />
                </PersistGate>
              </StoreProvider>
            </SessionManagerContext>
          </FeaturesContext>
        </PlatformContext>
      </SafeAreaProvider>
    </platform.RootProvider>
  );
}
