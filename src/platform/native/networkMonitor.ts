import type {NetworkMonitor, Unsubscribe} from '@inkleaf/sync/ports';
import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

interface ServerNetworkMonitor extends NetworkMonitor {
  /** From now on, "online" means that `serverUrl` answers. */
  monitorServer(serverUrl: string): void;
}

export function createNetworkMonitor(): ServerNetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  let monitoredUrl: string | undefined;
  let unsubscribe: Unsubscribe | undefined;

  function handleState({isConnected, isInternetReachable}: NetInfoState) {
    // `null` means not yet known, which must not delay the first sync.
    const isReachable = isConnected !== false && isInternetReachable !== false;
    if (isReachable !== isOnline) {
      isOnline = isReachable;
      listeners.forEach(listener => listener(isOnline));
    }
  }

  return {
    isOnline: () => isOnline,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    monitorServer(serverUrl) {
      if (serverUrl === monitoredUrl) {
        return;
      }
      monitoredUrl = serverUrl;
      // `configure` disconnects NetInfo's listeners, so the subscription is renewed.
      unsubscribe?.();
      NetInfo.configure({
        reachabilityUrl: `${serverUrl}/health`,
        reachabilityTest: async response => response.ok,
        // Android's own test fails on a network that reaches the server but not the internet.
        useNativeReachability: false,
      });
      unsubscribe = NetInfo.addEventListener(handleState);
    },
  };
}
