import {render, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {App} from '../../App';
import {writeStoredSession} from '../core/session/storedSession';
import {
  createTestDevice,
  type TestDevice,
  type TestDeviceOptions,
} from './testDevice';

/** Starts the app with whatever `device` has stored, and waits for its first screen. */
export async function launchApp(device: TestDevice, deepLink?: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(deepLink ?? null);
  jest.mocked(BootSplash.hide).mockClear();
  render(<App platform={device.platform} />);
  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
}

interface RenderAppOptions extends TestDeviceOptions {
  isSignedIn?: boolean;
  /** For example `inkleaf://app/settings`. */
  deepLink?: string;
}

/** Starts the app on a new device, signed in as `server.user` by default. */
export async function renderApp({
  isSignedIn = true,
  deepLink,
  ...deviceOptions
}: RenderAppOptions = {}): Promise<TestDevice> {
  const device = createTestDevice(deviceOptions);
  if (isSignedIn) {
    await writeStoredSession(device.platform.secureStore, device.session);
  }
  await launchApp(device, deepLink);
  return device;
}
