import type {Unsubscribe} from '@inkleaf/sync/ports';

interface SystemNotification {
  /** A notification with the same id is replaced. */
  id: string;
  title: string;
  body: string;
}

/** The operating system's or the browser's notifications. */
export interface SystemNotifier {
  hasPermission(): Promise<boolean>;
  /** Call it from a user's action. Returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: SystemNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  /** Also reports a press from before the subscription, such as the one that launched the app. */
  subscribeToPresses(listener: (id: string) => void): Unsubscribe;
}

/** Runs a task periodically while the app is not in front. */
export interface BackgroundScheduler {
  startTask(task: () => Promise<void>): Promise<void>;
  stopTask(): Promise<void>;
}
