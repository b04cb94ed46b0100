import {TurboModuleRegistry, type TurboModule} from 'react-native';

export interface Spec extends TurboModule {
  /** Hides the window from the app switcher's snapshot and, on Android, from screenshots. */
  setCaptureBlocked(isBlocked: boolean): void;
  setScreenKeptOn(isKeptOn: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWindow');
