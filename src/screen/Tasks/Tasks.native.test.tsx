import {getBlocks} from '@inkleaf/model/merge/noteState';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {renderApp} from '../../testing/renderApp';
import {createServerWithNote} from '../Note/testing/renderNote';

it('sets a due date in the calendar and ticks the to-do by ops on its note', async () => {
  const {server, noteId} = createServerWithNote({
    blocks: [
      {id: 'a', type: 'todo', fields: {text: 'Pack', dueDate: '2020-01-06'}},
    ],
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
