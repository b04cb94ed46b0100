import {createHttpTransport} from '@inkleaf/sync/httpTransport';
import {Fragment} from 'react';
import type {PlatformServices} from '../PlatformServices';
import {EditorView} from './EditorView';
import {openIndexedDbStore} from './indexedDbStore';
import {KeyboardAvoidingView} from './KeyboardAvoidingView';
import {networkMonitor} from './networkMonitor';
import {openSecureStore} from './secureStore';
import {registerShortcut} from './shortcuts';
import {openTabCoordinator} from './tabCoordinator';
import {createUpdateSubscriber} from './updates';

export function createWebPlatform(): PlatformServices {
  return {
    server: {
      defaultUrl: window.location.origin,
      isUrlEditable: false,
      createTransport: createHttpTransport,
    },
    openStore: openIndexedDbStore,
    secureStore: openSecureStore(),
    network: networkMonitor,
    openTabCoordinator,
    clipboard: {
      copyText: text => navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText(),
    },
    registerShortcut,
    subscribeToUpdates: createUpdateSubscriber(),
    hideSplashScreen: () => document.getElementById('splash')?.remove(),
    RootProvider: Fragment,
    KeyboardAvoidingView,
    EditorView,
  };
}
