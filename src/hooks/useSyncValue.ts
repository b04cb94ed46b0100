import type {SyncClient, SyncTopic} from '@inkleaf/sync/types';
import {useCallback, useSyncExternalStore} from 'react';
import {useSyncClient} from './useSyncClient';

/** Subscribes to `topic`. `getValue` must return a primitive or a reference that the client caches. */
export function useSyncValue<Value>(
  topic: SyncTopic,
  getValue: (client: SyncClient) => Value,
): Value {
  const client = useSyncClient();
  const subscribe = useCallback(
    (listener: () => void) => client.subscribe(topic, listener),
    [client, topic],
  );
  return useSyncExternalStore(subscribe, () => getValue(client));
}
