import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Starts the task that `AppRegistry` has under `taskKey`, and ends it after `timeoutMs`. */
  startHeadlessTask(taskKey: string, timeoutMs: number): void;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('NativeTimersAndroid');
