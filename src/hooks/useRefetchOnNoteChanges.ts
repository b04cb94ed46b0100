import {Timer} from '@inkleaf/sync/util/timers';
import {useEffect} from 'react';
import {useSyncClient} from './useSyncClient';

const REFETCH_INTERVAL_MS = 1000;

/** Calls a query's `refetch` after notes change, at most once a second. */
export function useRefetchOnNoteChanges(
  refetch: () => unknown,
  isEnabled: boolean,
): void {
  const client = useSyncClient();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const timer = new Timer(refetch);
    const unsubscribe = client.subscribeToNoteChanges(() =>
      timer.schedule(REFETCH_INTERVAL_MS),
    );
    return () => {
      unsubscribe();
      timer.cancel();
    };
  }, [client, isEnabled, refetch]);
}
