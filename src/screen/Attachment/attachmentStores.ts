import type {AttachmentStores} from '@inkleaf/sync/files/types';
import type {PlatformServices} from '../../platform/PlatformServices';
import {getSharedStore} from '../../utils/sharedStores';

export function openAttachmentStores(
  platform: PlatformServices,
  userId: string,
): AttachmentStores {
  return {
    uploadRecords: getSharedStore(platform, `uploads.${userId}`),
    uploadFiles: platform.fileSystem.openFileStore(`uploads.${userId}`),
    cachedFiles: platform.fileSystem.openFileStore(`cache.${userId}`),
  };
}

export async function clearAttachmentStores(
  platform: PlatformServices,
  userId: string,
): Promise<void> {
  const {uploadRecords, uploadFiles, cachedFiles} = openAttachmentStores(
    platform,
    userId,
  );
  await uploadRecords.clearStorage();
  await Promise.all([
    uploadRecords.compactStorage(),
    uploadFiles.clearStorage(),
    cachedFiles.clearStorage(),
    platform.fileSystem.clearTemporaryFiles(),
  ]);
}
