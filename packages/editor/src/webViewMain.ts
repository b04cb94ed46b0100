import {mountEditor} from './mountEditor';
import type {HostMessage} from './protocol';

declare const ReactNativeWebView: {postMessage(data: string): void};

/** The app cannot read a `blob:` URL of the WebView, so files cross the bridge as `data:` URLs. */
function readAsDataUrl(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

const editor = mountEditor(
  document.body,
  event => ReactNativeWebView.postMessage(JSON.stringify(event)),
  readAsDataUrl,
);

// react-native-webview dispatches on `window` on iOS and on `document` on Android.
// A capturing listener receives both.
window.addEventListener(
  'message',
  (event: MessageEvent<string>) =>
    editor.postMessage(JSON.parse(event.data) as HostMessage),
  {capture: true},
);
