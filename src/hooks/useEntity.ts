import type {CollectionName} from '@inkleaf/model/protocol';
import {useSyncValue} from './useSyncValue';

export function useEntity<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
) {
  return useSyncValue(collection, client =>
    id ? client.getEntity(collection, id) : undefined,
  );
}
