import type {SyncStatus} from '@inkleaf/sync/types';
import {useSyncValue} from './useSyncValue';

/** Returns the status of one note, or of the whole device. */
export function useSyncStatus(noteId?: string): SyncStatus {
  return useSyncValue('status', client => client.getStatus(noteId));
}
