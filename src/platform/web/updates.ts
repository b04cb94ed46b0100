import {registerSW, type RegisterSWOptions} from 'virtual:pwa-register';
import type {PlatformServices} from '../PlatformServices';

const UPDATE_CHECK_INTERVAL_MS = 60 * 60 * 1000;

/** Returns the `subscribeToUpdates` adapter. The first subscription registers the service worker. */
export function createUpdateSubscriber(): PlatformServices['subscribeToUpdates'] {
  const listeners = new Set<(applyUpdate: () => void) => void>();
  let isUpdateReady = false;
  let activateWaitingWorker: ReturnType<typeof registerSW> | undefined;

  const registrationOptions: RegisterSWOptions = {
    onNeedRefresh() {
      isUpdateReady = true;
      // The new worker deletes this version's chunks, so every tab must reload. `registerSW`
      // omits the tab that installed the first worker.
      navigator.serviceWorker.oncontrollerchange = () => location.reload();
      listeners.forEach(listener => listener(applyUpdate));
    },
    onRegisteredSW(_scriptUrl, registration) {
      // Browsers check only on navigation, and a tab can stay open for weeks. Offline checks reject.
      setInterval(
        () => registration?.update().catch(() => {}),
        UPDATE_CHECK_INTERVAL_MS,
      );
    },
  };

  function applyUpdate() {
    void activateWaitingWorker?.();
  }

  return listener => {
    activateWaitingWorker ??= registerSW(registrationOptions);
    listeners.add(listener);
    if (isUpdateReady) {
      listener(applyUpdate);
    }
    return () => listeners.delete(listener);
  };
}
