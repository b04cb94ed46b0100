import {fireEvent, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {
  emitEditorEvent,
  getEditorMessages,
  getEditorWebView,
} from '../../testing/editorBridge';
import {EditorView} from './EditorView';

function renderEditorView() {
  const ref = createRef<any>();
  const onEvent = jest.fn();
  render(<EditorView ref={ref} onEvent={onEvent} />);
  return {view: ref.current, onEvent};
}

describe('EditorView', () => {
  it('carries messages and events across the bridge', async () => {
    const {view, onEvent} = renderEditorView();
    const message = {
      type: 'command',
      command: {name: 'find', query: '"笔记"\u2028</script>'},
    };

    await emitEditorEvent({type: 'ready'});
    view.postMessage(message);

    expect(onEvent.mock.calls).toEqual([[{type: 'ready'}]]);
    expect(getEditorMessages()).toEqual([message]);
  });

  it('focuses the native view for the focus command only', () => {
    const {view} = renderEditorView();

    view.postMessage({type: 'command', command: {name: 'undo'}});
    view.postMessage({type: 'command', command: {name: 'focus'}});

    expect(getEditorWebView().props.handle.requestFocus).toHaveBeenCalledTimes(
      1,
    );
  });

  it.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['data:text/html,page', false],
    ['inkleaf://app/library', false],
  ])('answers a request to load %s with %s', (url, isAllowed) => {
    renderEditorView();

    expect(getEditorWebView().props.onShouldStartLoadWithRequest({url})).toBe(
      isAllowed,
    );
  });

  it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
    'replaces the WebView after %s',
    eventName => {
      const {view} = renderEditorView();
      view.postMessage({type: 'setReadOnly', readOnly: false});

      fireEvent(getEditorWebView(), eventName);
      view.postMessage({type: 'setReadOnly', readOnly: true});

      expect(getEditorMessages()).toEqual([
        {type: 'setReadOnly', readOnly: true},
      ]);
    },
  );
});
