import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';

it('registers a root component that starts on the sign-in screen', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  require('../../../index');
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(appName).toBe('Inkleaf');
  expect(await screen.findByRole('button', {name: 'Sign in'})).toBeVisible();
});
