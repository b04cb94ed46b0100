import type {SyncStatus} from '@inkleaf/sync/types';
import {useSyncValue} from './useSyncValue';

/** Returns the status of one note, or of the whole device. */
export function useSyncStatus(noteId?: string): SyncStatus {
  return useSyncValue('status', client => client.getStatus(noteId));
}

/** Unlike `useSyncStatus`, it causes no render when "syncing" and "saved" alternate. */
export function useIsOffline(): boolean {
  return useSyncValue('status', client => client.getStatus() === 'offline');
}

/** False until the device's first sync completes. */
export function useHasSynced(): boolean {
  return useSyncValue('status', client => client.hasSynced());
}
