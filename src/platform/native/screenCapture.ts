import {AppState} from 'react-native';
import type {PlatformServices} from '../PlatformServices';
import NativeWindow from './specs/NativeWindow';

export function createCaptureBlocker(): PlatformServices['setCaptureBlocked'] {
  let isBlocked = false;

  function updateWindow() {
    // Unblocking waits for the foreground: the system can take its snapshot before the window redraws.
    if (isBlocked || AppState.currentState === 'active') {
      NativeWindow.setCaptureBlocked(isBlocked);
    }
  }

  AppState.addEventListener('change', updateWindow);
  return shouldBlock => {
    isBlocked = shouldBlock;
    updateWindow();
  };
}
