import {screen} from '@testing-library/react-native';
import {launchApp, renderApp} from '../../testing/renderApp';
import {TEST_PASSWORD} from '../../testing/testDevice';
import {pressButton, submitForm} from '../../testing/userActions';

it('signs in to the chosen server and opens the deep link that started the app', async () => {
  const device = await renderApp({
    isSignedIn: false,
    deepLink: 'inkleaf://app/settings/appearance',
  });
  const createTransport = jest.spyOn(device.platform.server, 'createTransport');
  await pressButton('Server: notes.example.com');
  await submitForm({'Server address': 'https://team.example.com/app/'}, 'Save');
  await screen.findByText('Server: team.example.com');

  await submitForm(
    {'E-mail': device.server.user.email, Password: 'incorrect'},
    'Sign in',
  );
  await screen.findByText('Incorrect e-mail or password.');
  await submitForm({Password: TEST_PASSWORD}, 'Sign in');
  await screen.findByText('Light or dark');

  screen.unmount();
  createTransport.mockClear();
  await launchApp(device);
  await screen.findByText('No notes yet');
  expect(createTransport).toHaveBeenCalledWith(
    'https://team.example.com',
    expect.any(Function),
  );
});

it.each([
  ['sign-in/code', {}, 'Sign in', {askForPassword: true}],
  [
    'reset-password',
    {'New password': TEST_PASSWORD},
    'Reset password',
    {newPassword: TEST_PASSWORD},
  ],
])(
  'signs in with a mailed code at %s',
  async (path, values, buttonName, expectedFields) => {
    const verifyCode = jest.fn(_request => device.session);
    const device = await renderApp({
      isSignedIn: false,
      deepLink: `inkleaf://app/${path}`,
      routes: {
        'POST /auth/code/request': () => ({}),
        'POST /auth/code/verify': verifyCode,
      },
    });
    await submitForm({'E-mail': 'ada@example.com'}, 'Send code');
    await submitForm({Code: '123 456', ...values}, buttonName);
    await screen.findByText('No notes yet');
    expect(verifyCode.mock.calls[0][0].body).toMatchObject({
      email: 'ada@example.com',
      code: '123456',
      ...expectedFields,
    });
  },
);

it('shows each missing field of the sign-up form', async () => {
  await renderApp({isSignedIn: false});
  await pressButton('Create an account');
  await pressButton('Create account');
  expect(
    await screen.findByText('Enter your e-mail address'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Choose a password')).toBeOnTheScreen();
});
