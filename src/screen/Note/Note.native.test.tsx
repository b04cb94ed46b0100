import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {emitEditorEvent, getEditorMessages} from '../../testing/editorBridge';
import {renderApp} from '../../testing/renderApp';
import {TEST_PASSWORD} from '../../testing/testDevice';
import {renderNote} from './testing/renderNote';

function insertParagraph(text: string) {
  const block = {id: 'typed', type: 'paragraph', fields: {text}};
  return emitEditorEvent({
    type: 'change',
    ops: [{type: 'insertBlock', afterBlockId: null, block}],
  });
}

it('signs in, writes a note in the WebView editor and lists it', async () => {
  const user = userEvent.setup();
  const {server} = await renderApp({isSignedIn: false});
  await user.paste(await screen.findByLabelText('E-mail'), server.user.email);
  await user.paste(screen.getByLabelText('Password'), TEST_PASSWORD);
  await user.press(screen.getByRole('button', {name: 'Sign in'}));
  await screen.findByText('No notes yet');

  await user.press(screen.getByRole('button', {name: 'New Note'}));
  await emitEditorEvent({type: 'ready'});
  await user.type(screen.getByLabelText('Title'), 'Idea A', {
    submitEditing: true,
  });
  expect(getEditorMessages()).toContainEqual({
    type: 'command',
    command: {name: 'focus'},
  });

  // Back waits for the text that the WebView still holds.
  await user.press(screen.getByRole('button', {name: 'Back'}));
  const {requestId} = getEditorMessages().findLast(
    message => message.type === 'flush',
  );
  await insertParagraph('milk');
  await emitEditorEvent({type: 'flushed', requestId});

  expect(await screen.findByRole('button', {name: 'Idea A'})).toHaveTextContent(
    /milk/,
  );
  await waitFor(() =>
    expect(server.database.listEntities('notes')).toMatchObject([
      {title: 'Idea A', state: {entries: [{block: {fields: {text: 'milk'}}}]}},
    ]),
  );
});

it('becomes read-only after a 403 and offers the refused text', async () => {
  const {server, noteId} = await renderNote();
  await emitEditorEvent({type: 'ready'});
  await screen.findByText('Saved');
  server.readOnlyNoteIds.add(noteId);
  await insertParagraph('unsent text');

  await screen.findByText('Read-only');
  await screen.findByText('Not saved');
  expect(getEditorMessages()).toContainEqual({
    type: 'setReadOnly',
    readOnly: true,
  });
  expect(screen.queryByRole('button', {name: 'Bold'})).toBeNull();
  await userEvent.press(
    (await screen.findAllByRole('button', {name: 'View'}))[0],
  );
  await screen.findByText('unsent text');
});

it('opens at the block and the search match that the link names', async () => {
  await renderNote({query: 'blockId=second&query=tea'});
  await emitEditorEvent({type: 'ready'});
  expect(getEditorMessages().flatMap(message => message.command ?? [])).toEqual(
    [
      {name: 'find', query: 'tea'},
      {name: 'scrollToBlock', blockId: 'second'},
    ],
  );
});

it('renders the Markdown preview with native views', async () => {
  const lines = [
    '# Heading',
    '',
    '- [x] task',
    '',
    '| a | b |',
    '|---|---|',
    '| cell | 2 |',
    '',
    '<script>run()</script>',
    '',
    '```js',
    'const total = 1;',
    '```',
  ];
  const blocks = lines.map((text, index) => ({
    id: `line${index}`,
    type: 'sourceLine',
    fields: {text},
  }));
  await renderNote({query: 'preview=on', note: {format: 'markdown', blocks}});

  await screen.findByText('Heading');
  expect(screen.getByLabelText('Done')).toBeOnTheScreen();
  expect(screen.getByText('cell')).toBeOnTheScreen();
  expect(screen.queryByText(/run\(\)/)).toBeNull();
  expect(await screen.findByText('const')).toHaveStyle({color: '#8023b0'});
});

it('explains a link to a note that the user cannot reach', async () => {
  await renderApp({deepLink: 'inkleaf://app/notes/unknown'});
  expect(await screen.findByText(/you don’t have access/)).toBeOnTheScreen();
});
