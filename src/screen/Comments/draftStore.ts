import type {KeyValueStore} from '@inkleaf/sync/ports';
import type {PlatformServices} from '../../platform/PlatformServices';
import {getSharedStore} from '../../utils/sharedStores';

/** Returns the store of unsent comments. One key per draft keeps browser tabs from overwriting each other's. */
export function getDraftStore(
  platform: PlatformServices,
  userId: string,
): KeyValueStore {
  return getSharedStore(platform, `commentDrafts.${userId}`);
}

export async function countDrafts(
  platform: PlatformServices,
  userId: string,
): Promise<number> {
  return (await getDraftStore(platform, userId).getEntries('')).length;
}

export async function clearDrafts(
  platform: PlatformServices,
  userId: string,
): Promise<void> {
  const store = getDraftStore(platform, userId);
  await store.clearStorage();
  await store.compactStorage();
}
