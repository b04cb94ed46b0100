import {createId} from '@inkleaf/model/ids';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {InMemoryServer} from '../../../dev/sync/InMemoryServer';
import {showToast} from '../../components/overlay/toast';
import {renderApp} from '../../testing/renderApp';
import {getPalette} from '../../utils/colors';

const spaceId = createId();
const mei = {id: createId(), displayName: 'Mei', email: 'mei@example.com'};
const createdAt = new Date().toISOString();

function renderWithGroup(path, routes) {
  const server = new InMemoryServer();
  const {database, user} = server;
  database.putEntity('spaces', {
    id: spaceId,
    type: 'group',
    name: 'Design',
    theme: 'navy',
    createdAt,
  });
  for (const [role, {id: userId}] of Object.entries({
    owner: user,
    editor: mei,
  })) {
    database.putEntity('memberships', {id: createId(), spaceId, userId, role});
  }
  return renderApp({
    server,
    deepLink: `inkleaf://app/${path}`,
    routes: {
      'GET /sync': request => ({
        ...server.handleRequest(request),
        profiles: [user, mei],
      }),
      ...routes,
    },
  });
}

it('lists members and invitations, and changes a role', async () => {
  const changeRole = jest.fn();
  await renderWithGroup(`groups/${spaceId}`, {
    [`GET /spaces/${spaceId}/invitations`]: () => ({
      invitations: [
        {id: '1', email: 'lena@example.com', role: 'editor', createdAt},
      ],
    }),
    [`PATCH /spaces/${spaceId}/members/${mei.id}`]: ({body}) =>
      changeRole(body),
  });
  expect(await screen.findByText('lena@example.com')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Role of Mei: Editor'));
  fireEvent.press(await screen.findByRole('menuitem', {name: 'Reader'}));
  await waitFor(() =>
    expect(changeRole).toHaveBeenCalledWith({role: 'reader'}),
  );
});

it('shows a dialog and a toast in the theme of its group while the personal space is selected', async () => {
  await renderWithGroup(`groups/${spaceId}`, {
    [`GET /spaces/${spaceId}/invitations`]: () => ({invitations: []}),
  });
  const {primary} = getPalette('navy', 'light');
  const renameButton = await screen.findByLabelText('Rename group');
  act(() =>
    showToast({message: 'Done', action: {label: 'Undo', onPress() {}}}),
  );
  expect(await screen.findByText('Undo')).toHaveStyle({color: primary});
  fireEvent.press(screen.getByLabelText('Dismiss message'));

  fireEvent.press(renameButton);
  expect(await screen.findByRole('button', {name: 'Rename'})).toHaveStyle({
    backgroundColor: primary,
  });
});

it('lists current and recoverable groups', async () => {
  await renderWithGroup('settings/groups', {
    'GET /spaces/deleted': () => ({
      groups: [{id: '1', name: 'Old', theme: 'brown', deletedAt: createdAt}],
    }),
  });
  expect(await screen.findByText('Owner · 2 members')).toBeOnTheScreen();
  expect(await screen.findByText('30 days left')).toBeOnTheScreen();
});

it('announces a group that arrives after the first sync', async () => {
  const {server} = await renderApp();
  await screen.findByText('No notes yet');
  server.database.putEntity('spaces', {
    id: spaceId,
    type: 'group',
    name: 'Design',
    ownerId: mei.id,
    createdAt,
  });
  expect(
    await screen.findByText('You were added to the group “Design”.'),
  ).toBeOnTheScreen();
});
