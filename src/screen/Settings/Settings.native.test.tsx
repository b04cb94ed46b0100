import {fireEvent, screen, within} from '@testing-library/react-native';
import {renderApp} from '../../testing/renderApp';

const session = {
  id: '1',
  deviceName: 'Chrome on Windows',
  lastUsedAt: '2027-01-05T10:00:00Z',
  isCurrent: false,
};

it.each([
  ['profile', 'Save'],
  ['email', 'Send code'],
  ['password', 'Save password'],
  ['devices', 'Sign out Chrome on Windows'],
  ['delete-account', 'Delete my account'],
])(
  'opens settings/%s by deep link, above the Settings screen',
  async (path, expectedButtonName) => {
    await renderApp({
      deepLink: `inkleaf://app/settings/${path}`,
      routes: {'GET /account/sessions': () => ({sessions: [session]})},
    });
    await screen.findByRole('button', {name: expectedButtonName});
    fireEvent.press(screen.getByRole('button', {name: 'Back'}));
    expect(await screen.findByText('Account and settings')).toBeOnTheScreen();
  },
);

it('removes the token from the keychain at sign-out', async () => {
  const {platform} = await renderApp();
  fireEvent.press(await screen.findByRole('tab', {name: 'Settings'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Sign out'}));
  const dialog = within(await screen.findByLabelText('Sign out?'));
  fireEvent.press(dialog.getByRole('button', {name: 'Sign out'}));
  await screen.findByRole('button', {name: 'Sign in'});
  expect(await platform.secureStore.getSecret('session')).toBeNull();
});
