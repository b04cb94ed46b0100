import {createId} from '@inkleaf/model/ids';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {InMemoryServer} from '../../../dev/sync/InMemoryServer';
import {renderApp} from '../../testing/renderApp';

it('sets a due date in the calendar and ticks the to-do by ops on its note', async () => {
  const server = new InMemoryServer();
  const noteId = createId();
  server.handleRequest({
    method: 'POST',
    path: '/notes',
    body: {
      id: noteId,
      spaceId: server.user.personalSpaceId,
      title: 'Plan',
      format: 'rich',
      blocks: [
        {id: 'a', type: 'todo', fields: {text: 'Pack', dueDate: '2020-01-06'}},
      ],
    },
  });
  await renderApp({server, deepLink: 'inkleaf://app/tasks'});
  expect(await screen.findByText('Overdue')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Assignee and due date of Pack'));
  fireEvent.press(await screen.findByLabelText('Next month'));
  fireEvent.press(await screen.findByLabelText('Saturday 29 February 2020'));
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Pack'}));

  expect(await screen.findByText('Nothing left to do.')).toBeOnTheScreen();
  await waitFor(() =>
    expect(
      getBlocks(server.database.getEntity('notes', noteId).state),
    ).toMatchObject([{fields: {done: true, dueDate: '2020-02-29'}}]),
  );
});
