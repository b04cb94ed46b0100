import type {Attachment} from '@inkleaf/model/entities';
import type {SyncClient} from '../types';
import type {FileCache} from './FileCache';
import type {Upload} from './types';
import type {UploadQueue} from './UploadQueue';

function createUpload(client: SyncClient, attachment: Attachment): Upload {
  const {id, noteId, fileName, mime, sizeBytes, cipher, storageKey} =
    attachment;
  // The storage key ends with a UUID that every device has, so the replacement applies once.
  const replacementId = storageKey.slice(storageKey.lastIndexOf('/') + 1);
  return {
    id: client.getEntity('attachments', id) ? replacementId : id,
    attachmentId: id,
    noteId,
    fileName,
    mime,
    sizeBytes,
    cipher,
    createdAt: attachment.updatedAt,
    refusal: null,
  };
}

/** Queues the cached files that a restored server lacks. */
export async function requeueLostFiles(
  client: SyncClient,
  cache: FileCache,
  queue: UploadQueue,
): Promise<void> {
  const attachments = client.getLostAttachments();
  if (attachments.length === 0) {
    return;
  }
  for (const attachment of attachments) {
    const uri = await cache.findOriginal(attachment);
    if (uri !== null && attachment.removedAt === null) {
      await queue.putUpload(createUpload(client, attachment), uri);
    }
  }
  await client.discardLostAttachments(attachments);
}
