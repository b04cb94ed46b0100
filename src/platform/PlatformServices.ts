import type {WebCrypto} from '@inkleaf/crypto/WebCrypto';
import type {EditorEvent, HostMessage} from '@inkleaf/editor/protocol';
import type {
  FileDescription,
  FileSystem,
  LocalFile,
} from '@inkleaf/sync/files/ports';
import type {
  KeyValueStore,
  NetworkMonitor,
  TabCoordinator,
  Transport,
  Unsubscribe,
} from '@inkleaf/sync/ports';
import type {ComponentType, PropsWithChildren, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {BillingService} from './BillingService';
import type {DragAndDrop} from './dragPorts';
import type {
  DevicePermissions,
  FilePickers,
  PdfViewProps,
  ShareInbox,
} from './filePorts';
import type {MediaServices} from './mediaPorts';
import type {BackgroundScheduler, SystemNotifier} from './notificationPorts';

/** Small secrets: the keychain on phones. */
export interface SecureStore {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface EditorViewHandle {
  postMessage(message: HostMessage): void;
}

export interface EditorViewProps {
  ref: Ref<EditorViewHandle>;
  /** The first event is `ready`. It repeats if the system restarts the WebView's process. */
  onEvent(event: EditorEvent): void;
}

interface ContentLoaderProps extends PropsWithChildren {
  animate: boolean;
  width: string;
  height: number;
  backgroundColor: string;
  foregroundColor: string;
}

/** Everything that differs between phones and browsers. The entry point hands it to `App`. */
export interface PlatformServices {
  server: {
    defaultUrl: string;
    /** True on phones, where the sign-in screen can change the address. */
    isUrlEditable: boolean;
    createTransport(
      serverUrl: string,
      getToken: () => string | null,
    ): Transport;
  };
  /** Opens the store with this name; stores are independent of each other. */
  openStore(storeName: string): KeyValueStore;
  secureStore: SecureStore;
  crypto: WebCrypto;
  network: NetworkMonitor;
  billing: BillingService;
  openTabCoordinator(channelName: string): TabCoordinator;
  clipboard: {
    copyText(text: string): Promise<void>;
    readText(): Promise<string>;
  };
  fileSystem: FileSystem;
  pickers: FilePickers;
  permissions: DevicePermissions;
  /** True while a picker, the camera or a permission prompt covers the app. */
  isSystemDialogOpen(): boolean;
  media: MediaServices;
  shareInbox: ShareInbox;
  /** Hands the file to another app. A browser downloads it. */
  openFileExternally(file: LocalFile): Promise<void>;
  /** Saves a copy where the user chooses. A browser downloads it. Resolves with false when the user cancels. */
  saveFile(file: LocalFile): Promise<boolean>;
  /** Like `saveFile` for a URL that needs no token. The content streams to disk. */
  saveDownload(url: string, description: FileDescription): Promise<void>;
  /** Offers a self-contained HTML document for printing or saving as a PDF. */
  printHtml(html: string, documentName: string): Promise<void>;
  /** Returns a URL under which `EditorView` can show the raster image at `uri`. */
  getEditorImageUrl(uri: string): Promise<string>;
  /** Renders a local PDF on the device and fills its parent. It may suspend. */
  PdfView: ComponentType<PdfViewProps>;
  /** Registers a hardware keyboard shortcut such as `Mod+k`. */
  registerShortcut(shortcut: string, handler: () => void): Unsubscribe;
  /** Absent on phones, where a long press opens a menu with the same actions. */
  dragAndDrop?: DragAndDrop;
  /** The browser's Back button calls the newest `handler` instead of navigating. */
  interceptBrowserBack(handler: () => void): Unsubscribe;
  /** Calls `listener` when a new version of the app is ready; `applyUpdate` restarts into it. */
  subscribeToUpdates(listener: (applyUpdate: () => void) => void): Unsubscribe;
  /** Restarts the app if `error` is a failed module download, which React and browsers cache. */
  reloadAfterImportError(error: unknown): void;
  systemNotifier: SystemNotifier;
  backgroundScheduler: BackgroundScheduler;
  hideSplashScreen(): void;
  /** Hides the app from the app switcher's snapshot and, on Android, from screenshots. */
  setCaptureBlocked(isBlocked: boolean): void;
  /** Wraps the app in the providers that this platform's adapters need. */
  RootProvider: ComponentType<PropsWithChildren>;
  /** The build of react-content-loader for this platform. */
  ContentLoader: ComponentType<ContentLoaderProps>;
  /** Returns the height that the on-screen keyboard covers at the bottom of the window. */
  useKeyboardInset(): number;
  /** Shrinks so that its content stays above the on-screen keyboard. */
  KeyboardAvoidingView: ComponentType<
    PropsWithChildren<{style?: StyleProp<ViewStyle>}>
  >;
  /** Fills its parent and scrolls its own content. */
  EditorView: ComponentType<EditorViewProps>;
}
