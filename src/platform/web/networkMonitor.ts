import type {NetworkMonitor} from '@inkleaf/sync/ports';

export const networkMonitor: NetworkMonitor = {
  isOnline: () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: subscription.signal,
      });
    }
    return () => subscription.abort();
  },
};
