import type {EditorEvent, HostMessage} from '@inkleaf/editor/protocol';
import {act, screen} from '@testing-library/react-native';

const WEB_VIEW_TEST_ID = 'editor-web-view';

export function getEditorWebView() {
  return screen.getByTestId(WEB_VIEW_TEST_ID);
}

/** Waits for the editor's WebView and delivers `event` as the page inside it would. */
export async function emitEditorEvent(event: EditorEvent) {
  const {props} = await screen.findByTestId(WEB_VIEW_TEST_ID);
  await act(async () =>
    props.onMessage({nativeEvent: {data: JSON.stringify(event)}}),
  );
}

/** The messages that the app has posted to the editor's WebView, oldest first. */
export function getEditorMessages(): HostMessage[] {
  return getEditorWebView().props.handle.postMessage.mock.calls.map(([json]) =>
    JSON.parse(json),
  );
}
