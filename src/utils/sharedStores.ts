import type {KeyValueStore} from '@inkleaf/sync/ports';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';
import type {PlatformServices} from '../platform/PlatformServices';

const storesByPlatform = new Map<
  PlatformServices,
  Map<string, KeyValueStore>
>();

/** Like `platform.openStore`, but all callers share one connection to `storeName`. */
export function getSharedStore(
  platform: PlatformServices,
  storeName: string,
): KeyValueStore {
  const stores = getOrInsert(
    storesByPlatform,
    platform,
    () => new Map<string, KeyValueStore>(),
  );
  return getOrInsert(stores, storeName, () => platform.openStore(storeName));
}
