import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../testing/renderApp';
import {createServerWithNotes} from '../Search/testing/createServerWithNotes';

it('marks and lists entries, and starts one for the selected day', async () => {
  await renderApp({
    server: createServerWithNotes([
      {title: '', text: 'First snow', journalDate: '2020-01-15'},
    ]),
    deepLink: 'inkleaf://app/journal?date=2020-01-15',
  });
  await screen.findByText('First snow');
  expect(
    screen.getByLabelText('Wednesday 15 January 2020, has an entry'),
  ).toBeSelected();

  fireEvent.press(screen.getByLabelText('Thursday 16 January 2020'));
  fireEvent.press(
    await screen.findByRole('button', {name: 'Write for 16 Jan 2020'}),
  );
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    'Thursday 16 January 2020',
  );
});
