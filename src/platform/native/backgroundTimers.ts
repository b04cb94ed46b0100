import {AppRegistry, AppState} from 'react-native';
import NativeTimersAndroid from './specs/NativeTimersAndroid';

const TASK_KEY = 'BackgroundTimers';
const TASK_TIMEOUT_MS = 30_000;

/**
 * In the background, Android runs timers only during a headless task, and `fetch` settles from a timer:
 * https://github.com/transistorsoft/react-native-background-fetch/issues/562
 */
export function resumeTimers(): void {
  NativeTimersAndroid?.startHeadlessTask(TASK_KEY, TASK_TIMEOUT_MS);
}

/** Call it at start-up. Gives the app time to send its last edits and to lock encrypted notes. */
export function registerBackgroundTimers(): void {
  // The timeout ends the task.
  AppRegistry.registerHeadlessTask(TASK_KEY, () => () => new Promise(() => {}));
  AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      resumeTimers();
    }
  });
}
