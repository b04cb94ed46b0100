import type {Attachment} from '@inkleaf/model/entities';
import type {SyncClient} from '../types';
import {inferAttachmentKind} from './fileTypes';
import type {DeviceAttachment, FileCodec, Upload} from './types';
import type {UploadQueue} from './UploadQueue';

/** False while the attachment's first upload, or the request that copies it, is queued. */
export function isOnServer({storageKey}: Attachment): boolean {
  return storageKey !== '';
}

function createQueuedAttachment(
  upload: Upload,
  uploadedBy: string,
): Attachment & Pick<Upload, 'noteKeys'> {
  const {attachmentId, noteId, fileName, mime, sizeBytes, cipher, createdAt} =
    upload;
  return {
    id: attachmentId,
    noteId,
    kind: inferAttachmentKind(upload),
    fileName,
    mime,
    sizeBytes,
    cipher,
    noteKeys: upload.noteKeys,
    storageKey: '',
    version: 1,
    previewKeys: [],
    previewStatus: null,
    pageCount: null,
    width: null,
    height: null,
    uploadedBy,
    updatedAt: createdAt,
    removedAt: null,
  };
}

export function decodeAttachment(
  attachment: Attachment,
  codec: FileCodec | undefined,
): DeviceAttachment {
  if (!attachment.cipher) {
    return attachment;
  }
  const description = codec?.decodeDescription(attachment);
  return description
    ? {...attachment, ...description, kind: inferAttachmentKind(description)}
    : {...attachment, fileName: 'Encrypted file', isLocked: true};
}

/** Returns the replica's attachments and the queued ones, by id. */
export function mergeAttachments(
  client: SyncClient,
  {uploads, activeTransfer}: UploadQueue,
  codec: FileCodec | undefined,
): Map<string, DeviceAttachment> {
  const attachments = new Map(
    client
      .getEntities('attachments')
      .map(attachment => [attachment.id, decodeAttachment(attachment, codec)]),
  );
  for (const upload of uploads) {
    const attachment =
      attachments.get(upload.attachmentId) ??
      decodeAttachment(
        createQueuedAttachment(upload, client.getUser().id),
        codec,
      );
    const progress =
      activeTransfer?.uploadId === upload.id
        ? activeTransfer.progress
        : undefined;
    attachments.set(attachment.id, {
      ...attachment,
      upload: {...upload, progress},
    });
  }
  return attachments;
}
