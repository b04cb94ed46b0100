import {applyBlockOps} from '@inkleaf/model/blockDiff';
import {applyOps} from '@inkleaf/model/merge/applyOps';
import {createNoteState, getBlocks} from '@inkleaf/model/merge/noteState';
import fc from 'fast-check';
import {expect, it, onTestFinished, vi} from 'vitest';
import {EditorHost} from './EditorHost';

const createParagraph = (id, text) => ({id, type: 'paragraph', fields: {text}});
const createTextUpdate = (blockId, text) => ({
  type: 'updateBlock',
  blockId,
  fields: {text},
});

/** A session that commits each op at once through the real merge. */
function createTestSession() {
  let state = createNoteState({
    title: '',
    format: 'rich',
    blocks: [createParagraph('a', ''), createParagraph('b', '')],
  });
  const createView = () => ({
    format: state.format,
    blocks: getBlocks(state),
    base: {baseVersion: state.version},
  });
  let view = createView();
  let notifyListener;
  const conflictTexts = [];

  function commitOps(clientId, ops, base = view.base) {
    const result = applyOps(
      state,
      ops.map(op => ({id: `op${state.version}`, clientId, op, ...base})),
    );
    conflictTexts.push(...result.conflictCopies.map(copy => copy.text));
    state = result.state;
    view = createView();
    notifyListener?.();
  }

  return {
    conflictTexts,
    commitOps,
    getView: () => view,
    subscribe(_topic, listener) {
      notifyListener = listener;
      return () => (notifyListener = undefined);
    },
    submitOps: vi.fn((ops, base) => commitOps('local', ops, base)),
    setSelection: vi.fn(),
  };
}

/** Connects a host to a model of the editor through two queues that the test delivers. */
function createConnection() {
  const session = createTestSession();
  const messages = [];
  const events = [{type: 'ready'}];
  const editor = {blocks: [], changeCount: 0};
  const host = new EditorHost(session, message => messages.push(message));

  function deliverMessage() {
    const message = messages.shift();
    if (message?.type === 'load') {
      Object.assign(editor, {blocks: message.blocks, changeCount: 0});
    } else if (
      message?.type === 'patch' &&
      message.changeCount === editor.changeCount
    ) {
      editor.blocks = applyBlockOps(editor.blocks, message.ops);
      events.push({type: 'patchResult', applied: true});
    } else if (message?.type === 'patch') {
      events.push(
        {type: 'patchResult', applied: false},
        {type: 'patchRequested'},
      );
    } else if (message?.type === 'flush') {
      events.push({type: 'flushed', requestId: message.requestId});
    }
  }

  function deliverEvent() {
    events.splice(0, 1).forEach(event => host.handleEvent(event));
  }

  function deliverAll() {
    while (messages.length + events.length > 0) {
      deliverMessage();
      deliverEvent();
    }
  }

  function editLocally(...ops) {
    editor.blocks = applyBlockOps(editor.blocks, ops);
    editor.changeCount++;
    events.push({type: 'change', ops});
  }

  deliverAll();
  return {
    session,
    host,
    editor,
    messages,
    deliverMessage,
    deliverEvent,
    deliverAll,
    editLocally,
  };
}

function createEdit(blocks, [kind, index], token) {
  const block = blocks[index % blocks.length];
  return block && kind > 0
    ? createTextUpdate(block.id, block.fields.text + token)
    : {
        type: 'insertBlock',
        afterBlockId: block?.id ?? null,
        block: createParagraph(token, token),
      };
}

it('converges under delayed messages and keeps all typed text in the note or a conflict copy', () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom('local', 'remote', 'deliverMessage', 'deliverEvent'),
    fc.tuple(fc.nat(4), fc.nat(9)),
  );
  fc.assert(
    fc.property(
      fc.array(stepArbitrary, {maxLength: 60, size: 'max'}),
      steps => {
        const connection = createConnection();
        const {session, editor} = connection;
        const tokens = [];
        for (const [action, edit] of steps) {
          const token = `<${tokens.length}>`;
          if (action === 'local') {
            connection.editLocally(createEdit(editor.blocks, edit, token));
          } else if (action === 'remote') {
            session.commitOps('remote', [
              createEdit(session.getView().blocks, edit, token),
            ]);
          } else {
            connection[action]();
            continue;
          }
          tokens.push(token);
        }
        connection.deliverAll();
        expect(editor.blocks).toEqual(session.getView().blocks);
        const retainedText = [
          ...editor.blocks.map(block => block.fields.text),
          ...session.conflictTexts,
        ].join();
        expect(tokens.filter(token => !retainedText.includes(token))).toEqual(
          [],
        );
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

it('submits a change with the base that the editor showed', () => {
  const {session, editLocally, deliverAll} = createConnection();
  session.commitOps('remote', [createTextUpdate('a', 'seen')]);
  deliverAll();
  session.commitOps('remote', [createTextUpdate('b', 'in transit')]);
  const ops = [createTextUpdate('a', 'one'), createTextUpdate('b', 'two')];
  editLocally(...ops);
  deliverAll();
  expect(session.submitOps).toHaveBeenCalledExactlyOnceWith(
    [{type: 'group', ops}],
    {baseVersion: 1},
  );
  expect(session.conflictTexts).toEqual(['in transit']);
});

it('reverts the editor when the session refuses a change', () => {
  const {session, editor, editLocally, deliverAll} = createConnection();
  session.submitOps.mockReturnValueOnce(undefined);
  editLocally(createTextUpdate('a', 'refused'));
  deliverAll();
  expect(editor.blocks[0].fields.text).toBe('');
});

it('restores settings, annotations and content after a WebView restart', () => {
  const {session, host, messages, editLocally, deliverAll} = createConnection();
  editLocally(createTextUpdate('a', 'typed'));
  host.setReadOnly(true);
  host.updateAnnotations({a: {commentCount: 1}});
  deliverAll();
  host.handleEvent({type: 'ready'});
  session.commitOps('remote', [createTextUpdate('b', 'later')]);
  expect(messages).toMatchObject([
    {type: 'setReadOnly', readOnly: true},
    {type: 'updateAnnotations', annotations: {a: {commentCount: 1}}},
    {
      type: 'load',
      blocks: [createParagraph('a', 'typed'), createParagraph('b', '')],
    },
    {type: 'patch', changeCount: 0},
  ]);
});

it('resolves flush after the pending changes, or after a timeout when the editor is gone', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const {session, host, editLocally, deliverAll} = createConnection();
  editLocally(createTextUpdate('a', 'milk'));
  const answeredFlush = host.flush();
  deliverAll();
  await answeredFlush;
  expect(session.getView().blocks[0].fields.text).toBe('milk');

  const unansweredFlush = host.flush();
  vi.runAllTimers();
  await expect(unansweredFlush).resolves.toBeUndefined();
});
