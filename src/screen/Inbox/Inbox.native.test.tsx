import {fireEvent, screen} from '@testing-library/react-native';
import {renderApp} from '../../testing/renderApp';

it('copies the inbox address and lists the further senders', async () => {
  const clipboard = {copyText: jest.fn(async () => {})};
  const {server} = await renderApp({
    deepLink: 'inkleaf://app/settings/inbox',
    platform: {clipboard},
    routes: {'GET /inbox/senders': () => ({emails: ['work@example.com']})},
  });
  fireEvent.press(await screen.findByRole('button', {name: 'Copy address'}));
  await screen.findByText('Address copied');
  expect(clipboard.copyText).toHaveBeenCalledWith(server.user.inboxAddress);
  expect(screen.getByText(/^No mail yet/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {name: 'Remove work@example.com'}),
  ).toBeOnTheScreen();
});
