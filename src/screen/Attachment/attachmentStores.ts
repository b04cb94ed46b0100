import type {AttachmentStores} from '@inkleaf/sync/files/types';
import type {PlatformServices} from '../../platform/PlatformServices';

export function openAttachmentStores(
  {openStore, fileSystem}: PlatformServices,
  userId: string,
): AttachmentStores {
  return {
    uploadRecords: openStore(`uploads.${userId}`),
    uploadFiles: fileSystem.openFileStore(`uploads.${userId}`),
    cachedFiles: fileSystem.openFileStore(`cache.${userId}`),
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
