import {act, fireEvent, screen} from '@testing-library/react-native';
import {renderNote} from '../Note/testing/renderNote';

it('offers the three ways to share, and keeps a typed address when offline', async () => {
  const {setOnline} = await renderNote();
  fireEvent.press(await screen.findByLabelText('Share'));
  expect(await screen.findByText('Share to group')).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', {name: 'Public read link'}),
  ).not.toBeChecked();

  await act(async () => setOnline(false));
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'mei@example.com');
  fireEvent.press(screen.getByLabelText('Invite'));
  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('mei@example.com');
});
