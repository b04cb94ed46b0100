import {createHttpTransport} from '@inkleaf/sync/httpTransport';
import {Fragment, lazy} from 'react';
import ContentLoader from 'react-content-loader';
import type {PlatformServices} from '../PlatformServices';
import {trackSystemDialogs} from '../trackSystemDialogs';
import {billing} from './billing';
import {createBackInterceptor} from './browserBack';
import {dragAndDrop} from './dragAndDrop';
import {EditorView} from './EditorView';
import {createFileSystem, saveDownload, saveFile} from './fileSystem';
import {trackImportErrors} from './importErrors';
import {openIndexedDbStore} from './indexedDbStore';
import {KeyboardAvoidingView, useKeyboardInset} from './KeyboardAvoidingView';
import {media} from './media/media';
import {networkMonitor} from './networkMonitor';
import {permissions} from './permissions';
import {pickers} from './pickers';
import {printHtml} from './printHtml';
import {openSecureStore} from './secureStore';
import {openShareInbox} from './shareInbox';
import {registerShortcut} from './shortcuts';
import {createSystemNotifier} from './systemNotifier';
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
    crypto,
    secureStore: openSecureStore(),
    network: networkMonitor,
    openTabCoordinator,
    billing,
    clipboard: {
      copyText: text => navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText(),
    },
    fileSystem: createFileSystem(),
    ...trackSystemDialogs({pickers, permissions, saveFile}),
    saveDownload,
    printHtml,
    media,
    shareInbox: openShareInbox(),
    openFileExternally: file => saveDownload(file.uri, file),
    getEditorImageUrl: async uri => uri,
    PdfView: lazy(() => import('./PdfView')),
    registerShortcut,
    dragAndDrop,
    interceptBrowserBack: createBackInterceptor(),
    subscribeToUpdates: createUpdateSubscriber(),
    reloadAfterImportError: trackImportErrors(),
    systemNotifier: createSystemNotifier(),
    // A hidden tab keeps its socket open, so it needs no periodic task.
    backgroundScheduler: {startTask: async () => {}, stopTask: async () => {}},
    hideSplashScreen: () => document.getElementById('splash')?.remove(),
    // Browsers give a page no control over screenshots or tab previews.
    setCaptureBlocked: () => {},
    RootProvider: Fragment,
    ContentLoader,
    useKeyboardInset,
    KeyboardAvoidingView,
    EditorView,
  };
}
