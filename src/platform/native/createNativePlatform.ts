import {createHttpTransport} from '@inkleaf/sync/httpTransport';
import {createSingleTabCoordinator} from '@inkleaf/sync/singleTabCoordinator';
import Clipboard from '@react-native-clipboard/clipboard';
import ContentLoader from 'react-content-loader/native';
import BootSplash from 'react-native-bootsplash';
import type {PlatformServices} from '../PlatformServices';
import {trackSystemDialogs} from '../trackSystemDialogs';
import {backgroundScheduler} from './backgroundScheduler';
import {billing} from './billing';
import {EditorView} from './EditorView';
import {openFileExternally, saveDownload, saveFile} from './fileSharing';
import {createFileSystem, getEditorImageUrl} from './fileSystem';
import {KeyboardAvoidingView, useKeyboardInset} from './KeyboardAvoidingView';
import {openKeychainStore} from './keychainStore';
import {media} from './media/media';
import {openMmkvStore} from './mmkvStore';
import {createNetworkMonitor} from './networkMonitor';
import {PdfView} from './PdfView';
import {permissions} from './permissions';
import {pickers} from './pickers';
import {printHtml} from './printHtml';
import {RootProvider} from './RootProvider';
import {createCaptureBlocker} from './screenCapture';
import {shareInbox} from './shareInbox';
import {createSystemNotifier} from './systemNotifier';
import {webCrypto} from './webCrypto';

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
    crypto: webCrypto,
    secureStore: openKeychainStore(),
    network,
    openTabCoordinator: createSingleTabCoordinator,
    billing,
    clipboard: {
      copyText: async text => Clipboard.setString(text),
      readText: () => Clipboard.getString(),
    },
    fileSystem: createFileSystem(),
    ...trackSystemDialogs({pickers, permissions, saveFile}),
    saveDownload,
    printHtml,
    media,
    shareInbox,
    openFileExternally,
    getEditorImageUrl,
    PdfView,
    // React Native has no global key events, and the app stores deliver updates.
    registerShortcut: () => () => {},
    subscribeToUpdates: () => () => {},
    // A `Modal` receives Android's Back button in `onRequestClose`.
    interceptBrowserBack: () => () => {},
    // The bundle contains every module.
    reloadAfterImportError: () => {},
    systemNotifier: createSystemNotifier(),
    backgroundScheduler,
    hideSplashScreen: () => void BootSplash.hide({fade: true}),
    setCaptureBlocked: createCaptureBlocker(),
    RootProvider,
    ContentLoader,
    useKeyboardInset,
    KeyboardAvoidingView,
    EditorView,
  };
}
