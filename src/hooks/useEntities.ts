import type {CollectionName} from '@inkleaf/model/protocol';
import {useSyncValue} from './useSyncValue';

export function useEntities<Name extends CollectionName>(collection: Name) {
  return useSyncValue(collection, client => client.getEntities(collection));
}
