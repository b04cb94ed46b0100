import 'react-native-gesture-handler/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import {focusManager} from '@tanstack/react-query';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {AppState, Dimensions, Platform, ReactNativeVersion} from 'react-native';
import {
  assertNoConsoleWarnings,
  recordConsoleWarnings,
} from './consoleWarnings';
import {resetBlobUtil} from './mocks/blobUtil';

configure({asyncUtilTimeout: 60_000});
recordConsoleWarnings();

// The library's own clean-up first yields to the app's timers, which then render outside `act`.
afterEach(cleanupAsync);
afterEach(assertNoConsoleWarnings);

// The preset reports 1000.0.0, for which libraries select deprecated APIs.
const {major, minor, patch} = ReactNativeVersion;
Object.assign(Platform.constants.reactNativeVersion, {major, minor, patch});

// React captures a stack for each element, and its scheduler reads the clock for each component.
// Jest's 100 frames and the preset's recording mock make both slow.
Error.stackTraceLimit = 10;
performance.now = Date.now;

// React Native defines WebSocket; Node 20 does not.
globalThis.WebSocket = jest.fn();

// The preset's default, 750 wide, would select the tablet layout.
const PHONE_SIZE = {width: 390, height: 844, scale: 3, fontScale: 1};
beforeEach(() => Dimensions.set({window: PHONE_SIZE, screen: PHONE_SIZE}));
beforeEach(resetBlobUtil);
beforeEach(() => {
  AppState.currentState = 'active';
  focusManager.setFocused(undefined);
});

// Each native module is replaced by its library's own mock, or by one in ./mocks if it has none.
// react-native-mmkv switches to memory by itself, but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  types: {audio: 'audio/*'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(async () => [{error: null}]),
}));
jest.mock('react-native-blob-util', () => require('./mocks/blobUtil'));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => ({
  ...jest.requireActual('react-native-nitro-sound'),
  createSound: jest.fn(),
}));
jest.mock('react-native-sound', () => require('./mocks/sound'));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-quick-base64', () => ({
  toByteArray: base64 => Buffer.from(base64, 'base64'),
  fromByteArray: bytes => Buffer.from(bytes).toString('base64'),
}));
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({}))}));
jest.mock('react-native-background-fetch', () =>
  require('./mocks/backgroundFetch'),
);
jest.mock('react-native-bootsplash', () => ({hide: jest.fn(async () => {})}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-keychain', () => require('./mocks/keychain'));
jest.mock('react-native-notify-kit', () => {
  const notifyKit = require('react-native-notify-kit/jest-mock');
  // By default the mock reports that a notification launched the app.
  notifyKit.default.getInitialNotification.mockResolvedValue(null);
  return notifyKit;
});
jest.mock('react-native-quick-crypto', () =>
  require('react-native-quick-crypto/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => require('./mocks/webView'));
jest.mock('../platform/native/specs/NativeBilling', () => ({
  getProducts: jest.fn(async () => []),
  purchase: jest.fn(),
  getReceipt: jest.fn(async () => null),
}));
jest.mock('../platform/native/specs/NativeTimersAndroid', () => ({
  startHeadlessTask: jest.fn(),
}));
jest.mock('../platform/native/specs/NativeWindow', () => ({
  setCaptureBlocked: jest.fn(),
  setScreenKeptOn: jest.fn(),
}));

// Chromium tests cover the editor bundle.
jest.mock(
  '@inkleaf/editor/generated/editorHtml',
  () => ({EDITOR_HTML: '<!doctype html>'}),
  {virtual: true},
);
