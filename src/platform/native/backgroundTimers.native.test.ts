import {AppRegistry} from 'react-native';
import {mockAppState} from '../../testing/appState';
import {registerBackgroundTimers} from './backgroundTimers';
import NativeTimersAndroid from './specs/NativeTimersAndroid';

it('starts its registered headless task when the app enters the background', async () => {
  const setAppState = mockAppState();
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  registerBackgroundTimers();

  await setAppState('background');
  await setAppState('active');

  const [taskKey] = registerHeadlessTask.mock.lastCall;
  expect(jest.mocked(NativeTimersAndroid.startHeadlessTask).mock.calls).toEqual(
    [[taskKey, 30_000]],
  );
});
