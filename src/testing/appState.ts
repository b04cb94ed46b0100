import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

/** Call it before the code under test subscribes. Returns a function that changes the app's state. */
export function mockAppState() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return (appState: AppStateStatus) =>
    act(async () => {
      AppState.currentState = appState;
      [...listeners].forEach(listener => listener(appState));
    });
}
