import BackgroundFetch from 'react-native-background-fetch';
import {backgroundScheduler, registerHeadlessTask} from './backgroundScheduler';
import NativeTimersAndroid from './specs/NativeTimersAndroid';

it('finishes a fetch whose task fails or times out', async () => {
  await backgroundScheduler.startTask(() =>
    Promise.reject(new Error('network unreachable')),
  );
  const [, handleFetch, handleTimeout] = jest.mocked(BackgroundFetch.configure)
    .mock.lastCall;
  await handleFetch('failed');
  handleTimeout('timedOut');
  expect(jest.mocked(BackgroundFetch.finish).mock.calls).toEqual([
    ['failed'],
    ['timedOut'],
  ]);
});

it('runs the headless task, except for a timeout event', async () => {
  const task = jest.fn(async () => {});
  registerHeadlessTask(task);
  const [handleEvent] = jest.mocked(BackgroundFetch.registerHeadlessTask).mock
    .lastCall;
  await handleEvent({taskId: 'fetch', timeout: false});
  await handleEvent({taskId: 'fetch', timeout: true});
  expect(task).toHaveBeenCalledTimes(1);
  expect(BackgroundFetch.finish).toHaveBeenCalledTimes(2);
});

it('resumes timers before it runs a task', async () => {
  const task = jest.fn(
    async () =>
      jest.mocked(NativeTimersAndroid.startHeadlessTask).mock.calls.length,
  );
  await backgroundScheduler.startTask(task);
  const [, handleFetch] = jest.mocked(BackgroundFetch.configure).mock.lastCall;
  await handleFetch('fetch');
  expect(await task.mock.results[0].value).toBe(1);
});
