import type {SyncStatus} from '@inkleaf/sync/types';
import {Timer} from '@inkleaf/sync/util/timers';
import {useEffect, useState} from 'react';
import {useSyncClient} from '../../../hooks/useSyncClient';

const SAVED_DELAY_MS = 400;

/** Returns the note's status, with `saved` debounced: it alternates with `syncing` at every keystroke. */
export function useDebouncedStatus(noteId: string): SyncStatus {
  const client = useSyncClient();
  const [status, setStatus] = useState(() => client.getStatus(noteId));
  useEffect(() => {
    const showStatus = () => setStatus(client.getStatus(noteId));
    const savedTimer = new Timer(showStatus);
    function handleStatusChange() {
      if (client.getStatus(noteId) === 'saved') {
        savedTimer.schedule(SAVED_DELAY_MS);
      } else {
        savedTimer.cancel();
        showStatus();
      }
    }
    const unsubscribe = client.subscribe('status', handleStatusChange);
    showStatus();
    return () => {
      unsubscribe();
      savedTimer.cancel();
    };
  }, [client, noteId]);
  return status;
}
