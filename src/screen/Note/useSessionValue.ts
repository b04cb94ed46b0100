import type {NoteSession} from '@inkleaf/sync/types';
import {useCallback, useSyncExternalStore} from 'react';

/** Subscribes to `topic`. `getValue` must return a primitive or a reference that the session caches. */
export function useSessionValue<Value>(
  session: NoteSession,
  topic: Parameters<NoteSession['subscribe']>[0],
  getValue: () => Value,
): Value {
  const subscribe = useCallback(
    (listener: () => void) => session.subscribe(topic, listener),
    [session, topic],
  );
  return useSyncExternalStore(subscribe, getValue);
}
