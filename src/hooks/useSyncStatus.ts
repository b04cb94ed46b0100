import {useSyncValue} from './useSyncValue';

/** Causes no render when "syncing" and "saved" alternate. */
export function useIsOffline(): boolean {
  return useSyncValue('status', client => client.getStatus() === 'offline');
}

/** False until the device's first sync completes. */
export function useHasSynced(): boolean {
  return useSyncValue('status', client => client.hasSynced());
}
