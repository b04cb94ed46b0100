import {expect, it, vi} from 'vitest';
import {EditorConnection} from './EditorConnection';
import {SharedEditorView} from './SharedEditorView';

function createNote(text: string) {
  const view = {
    format: 'rich',
    blocks: [{id: 'block', type: 'paragraph', fields: {text}}],
    base: {},
  };
  const submitOps = vi.fn();
  const connection = new EditorConnection({
    getView: () => view,
    subscribe: () => () => {},
    submitOps,
    setSelection: () => {},
  });
  return {connection, submitOps, blocks: view.blocks};
}

function createView(connection: EditorConnection) {
  const messages = [];
  const sharedView = new SharedEditorView(connection);
  sharedView.attachView({
    postMessage: message =>
      message.type !== 'updateAnnotations' && messages.push(message),
  });
  return {sharedView, messages};
}

it('submits a change that was in flight to the unloaded note', () => {
  const [first, second, third] = ['first', 'second', 'third'].map(createNote);
  const {sharedView, messages} = createView(first.connection);
  sharedView.dispatchEvent({type: 'ready'});
  sharedView.setConnection(second.connection);
  sharedView.setConnection(third.connection);
  const ops = [{type: 'updateBlock', blockId: 'block', fields: {text: 'late'}}];
  sharedView.dispatchEvent({type: 'change', ops});
  sharedView.dispatchEvent({type: 'ready'});

  expect(first.submitOps).toHaveBeenCalledExactlyOnceWith(ops, {});
  expect(second.submitOps).not.toHaveBeenCalled();
  expect(third.submitOps).not.toHaveBeenCalled();
  expect(first.connection.hasView()).toBe(false);
  expect(messages).toMatchObject([
    {type: 'load', blocks: first.blocks},
    {type: 'unload'},
    {type: 'load', blocks: third.blocks},
  ]);
});

it('loads only the latest note into a view that is still starting', () => {
  const [first, second] = ['first', 'second'].map(createNote);
  const {sharedView, messages} = createView(first.connection);
  sharedView.setConnection(second.connection);
  sharedView.dispatchEvent({type: 'ready'});

  expect(messages).toMatchObject([{type: 'load', blocks: second.blocks}]);
});
