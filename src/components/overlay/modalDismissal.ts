import {useEffect, useRef} from 'react';
import {Platform} from 'react-native';
import {showErrorToast} from './toast';

/** A few frames. React Native emits no `onDismiss` for a modal that has unmounted. */
const IOS_DISMISSAL_DELAY_MS = 100;

/**
 * Await it between closing a modal and closing its parent or presenting a picker. iOS dismisses
 * asynchronously, and a modal that closes while it presents another stays and blocks every touch:
 * https://github.com/facebook/react-native/issues/54856
 */
export async function waitForModalDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve =>
      setTimeout(resolve, IOS_DISMISSAL_DELAY_MS),
    );
  }
}

/**
 * Returns a function that calls `onClose`, and runs `action` once the calling component's modal is
 * dismissed and has restored the previous focus. A rejection is shown as a toast.
 */
export function useCloseWithAction(onClose: () => void) {
  const actionRef = useRef<() => unknown>(null);
  useEffect(
    () => () => {
      if (actionRef.current) {
        waitForModalDismissal().then(actionRef.current).catch(showErrorToast);
      }
    },
    [],
  );
  return (action: () => unknown) => {
    actionRef.current = action;
    onClose();
  };
}
