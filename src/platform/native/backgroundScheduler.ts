import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundScheduler} from '../notificationPorts';
import {resumeTimers} from './backgroundTimers';

const FETCH_INTERVAL_MINUTES = 15;

/** A failed task is not reported: there is no screen to show it on, and the next fetch repeats it. */
async function runTask(taskId: string, task: () => Promise<void>) {
  resumeTimers();
  await Promise.allSettled([task()]);
  BackgroundFetch.finish(taskId);
}

export const backgroundScheduler: BackgroundScheduler = {
  async startTask(task) {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => runTask(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    );
  },
  async stopTask() {
    await BackgroundFetch.stop();
  },
};

/** Sets what Android runs in place of the started task once the app is terminated. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId, task),
  );
}
