import {EDITOR_HTML} from '@inkleaf/editor/generated/editorHtml';
import type {EditorEvent} from '@inkleaf/editor/protocol';
import {useImperativeHandle, useReducer, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';
import type {EditorViewProps} from '../PlatformServices';

// The WebView opens a URL outside this list in the browser without calling `isEditorDocument`.
const ALL_ORIGINS = ['*'];

function isEditorDocument({url}: {url: string}): boolean {
  return url === 'about:blank';
}

const SOURCE = {html: EDITOR_HTML};

export function EditorView({ref, onEvent}: EditorViewProps) {
  const webViewRef = useRef<WebView>(null);
  // Android cannot reuse a WebView whose process has ended, so a new `key` replaces it.
  const [restartCount, restartWebView] = useReducer(count => count + 1, 0);

  useImperativeHandle(
    ref,
    () => ({
      postMessage(message) {
        if (message.type === 'command' && message.command.name === 'focus') {
          // The keyboard opens only if the native view has focus too.
          webViewRef.current?.requestFocus();
        }
        webViewRef.current?.postMessage(JSON.stringify(message));
      },
    }),
    [],
  );

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      testID="editor-web-view"
      style={styles.webView}
      source={SOURCE}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isEditorDocument}
      onMessage={({nativeEvent}) =>
        onEvent(JSON.parse(nativeEvent.data) as EditorEvent)
      }
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      scrollEnabled={false}
      overScrollMode="never"
      // The editor applies the system's font scale itself, from its theme.
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  webView: {backgroundColor: 'transparent'},
});
