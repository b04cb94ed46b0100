import {createHttpTransport} from '@inkleaf/sync/httpTransport';
import {createSingleTabCoordinator} from '@inkleaf/sync/singleTabCoordinator';
import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import type {PlatformServices} from '../PlatformServices';
import {EditorView} from './EditorView';
import {KeyboardAvoidingView} from './KeyboardAvoidingView';
import {openKeychainStore} from './keychainStore';
import {openMmkvStore} from './mmkvStore';
import {createNetworkMonitor} from './networkMonitor';
import {RootProvider} from './RootProvider';

export function createNativePlatform(
  defaultServerUrl: string,
): PlatformServices {
  const network = createNetworkMonitor();
  return {
    server: {
      defaultUrl: defaultServerUrl,
      isUrlEditable: true,
      createTransport(serverUrl, getToken) {
        network.monitorServer(serverUrl);
        return createHttpTransport(serverUrl, getToken);
      },
    },
    openStore: openMmkvStore,
    secureStore: openKeychainStore(),
    network,
    openTabCoordinator: createSingleTabCoordinator,
    clipboard: {
      copyText: async text => Clipboard.setString(text),
      readText: () => Clipboard.getString(),
    },
    // React Native has no global key events, and the app stores deliver updates.
    registerShortcut: () => () => {},
    subscribeToUpdates: () => () => {},
    hideSplashScreen: () => void BootSplash.hide({fade: true}),
    RootProvider,
    KeyboardAvoidingView,
    EditorView,
  };
}
