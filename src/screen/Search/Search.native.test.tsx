import {NetworkError} from '@inkleaf/sync/errors';
import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../testing/renderApp';
import {createServerWithNotes} from './testing/createServerWithNotes';

it('searches the device when the server is unreachable, and opens the note at the match', async () => {
  await renderApp({
    server: createServerWithNotes([
      {title: 'Review', text: 'The quarterly numbers'},
      {title: 'Shopping', text: 'Milk'},
    ]),
    routes: {'GET /search': () => Promise.reject(new NetworkError('offline'))},
    deepLink: 'inkleaf://app/search',
  });
  await screen.findByRole('button', {name: 'Shopping'});

  fireEvent.changeText(screen.getByLabelText('Search notes'), 'Quarter');
  expect(await screen.findByTestId('highlight')).toHaveTextContent('quarterly');
  expect(screen.queryByRole('button', {name: 'Shopping'})).toBeNull();

  fireEvent.press(screen.getByRole('button', {name: 'Review'}));
  expect(await screen.findByLabelText('Find')).toHaveDisplayValue('quarterly');
});
