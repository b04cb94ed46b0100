import {createId} from '@inkleaf/model/ids';
import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {InMemoryServer} from '../../../dev/sync/InMemoryServer';
import {launchApp, renderApp} from '../../testing/renderApp';

async function renderGroupLibrary(role: string) {
  const server = new InMemoryServer();
  const {database} = server;
  const spaceId = createId();
  database.putEntity('spaces', {
    ...database.listEntities('spaces')[0],
    id: spaceId,
    type: 'group',
    name: 'Team',
  });
  database.putEntity('memberships', {
    ...database.listEntities('memberships')[0],
    id: createId(),
    spaceId,
    role,
  });
  const postEntity = (path: string, fields: object) =>
    server.handleRequest({
      method: 'POST',
      path,
      body: {id: createId(), spaceId, ...fields},
    });
  postEntity('/folders', {parentId: null, name: 'Wiki'});
  postEntity('/notes', {
    folderId: null,
    title: 'Plan',
    format: 'rich',
    blocks: [],
  });
  await renderApp({
    server,
    deepLink: `inkleaf://app/library?spaceId=${spaceId}`,
  });
  await screen.findByRole('button', {name: 'Plan'});
}

/** Long-presses the row `name`, and returns those of `labels` that its menu has. */
async function getOfferedLabels(name: string, labels: string[]) {
  await fireEventAsync(screen.getByRole('button', {name}), 'longPress');
  return labels.filter(label => screen.queryByRole('menuitem', {name: label}));
}

const NOTE_LABELS = ['Pin', 'Rename', 'Duplicate', 'Move', 'Add tag', 'Delete'];
const FOLDER_LABELS = [
  'New subfolder',
  'Rename folder',
  'Move folder',
  'Delete folder',
];

it.each([
  ['reader', []],
  ['editor', NOTE_LABELS],
])('offers the role %s the note actions %j', async (role, expectedLabels) => {
  await renderGroupLibrary(role);
  expect(screen.queryByRole('button', {name: 'New Note'}) !== null).toBe(
    role === 'editor',
  );
  expect(await getOfferedLabels('Plan', NOTE_LABELS)).toEqual(expectedLabels);
});

it.each([
  ['editor', ['New subfolder']],
  ['owner', FOLDER_LABELS],
])('offers the role %s the folder actions %j', async (role, expectedLabels) => {
  await renderGroupLibrary(role);
  expect(await getOfferedLabels('Wiki', FOLDER_LABELS)).toEqual(expectedLabels);
});

it('discards a new note that is closed empty after a restart', async () => {
  const device = await renderApp();
  const listNotes = () => device.server.database.listEntities('notes');
  fireEvent.press(await screen.findByRole('button', {name: 'New Note'}));
  await waitFor(() => expect(listNotes()).toHaveLength(1));
  await screen.findByLabelText('Title');

  await act(async () => screen.unmount());
  await launchApp(device, `inkleaf://app/notes/${listNotes()[0].id}`);
  await screen.findByLabelText('Title');
  fireEvent.press(screen.getByRole('button', {name: 'Back'}));
  await waitFor(() => expect(listNotes()).toEqual([]));
});
