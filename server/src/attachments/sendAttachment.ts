import path from 'node:path';
import {IMAGE_WIDTHS, type ImageSize} from '@inkleaf/model/attachmentProtocol';
import type {FastifyReply} from 'fastify';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import {getNote} from '../notes/loadNotes';
import {listReferencedAttachmentIds} from '../notes/projectNote';
import {createAttachmentNotFoundError} from './access';
import {getImageKey, getOriginalKey} from './blobKeys';
import {ensureDerivedBlob} from './derivedBlobs';
import {IMAGE_TIMEOUT_SECONDS} from './images';
import {OPAQUE_FILE, SVG_MIME} from './inspectFile';
import {selectCurrentVersions, type VersionRow} from './queries';
import type resizeImage from './resizeImage.worker';
import {sendBlob, type BlobResponse} from './sendBlob';
import {withBlobFile} from './temporaryFiles';

function describeOriginal(version: VersionRow): BlobResponse {
  const {kind, mime, fileName, sizeBytes} = version;
  // HTML, SVG and scripts must not reach a browser under their own type.
  const isPassiveType = kind !== 'other' && mime !== SVG_MIME;
  const isMedia = kind === 'image' || kind === 'audio' || kind === 'video';
  return {
    key: getOriginalKey(version.storageKey),
    sizeBytes,
    fileName,
    mime: isPassiveType ? mime : OPAQUE_FILE.mime,
    disposition: isPassiveType && isMedia ? 'inline' : 'attachment',
  };
}

function createUnreadableImageError(): HttpError {
  return new HttpError(
    422,
    'unreadable_image',
    "This file can't be shown as a picture.",
  );
}

async function prepareResizedImage(
  context: ServerContext,
  version: VersionRow,
  size: ImageSize,
): Promise<BlobResponse> {
  if (version.kind !== 'image') {
    throw createUnreadableImageError();
  }
  const {blobStore, workers, logger} = context;
  const resizeFile = (filePath: string) =>
    workers
      .runTask<typeof resizeImage>(
        'attachments/resizeImage.worker',
        {filePath, mime: version.mime, width: IMAGE_WIDTHS[size]},
        IMAGE_TIMEOUT_SECONDS * 1000,
      )
      .catch((error: unknown) => {
        logger.warn(
          {err: error, attachmentId: version.id},
          'image resize failed',
        );
        throw createUnreadableImageError();
      });
  const key = getImageKey(version.storageKey, size);
  const sizeBytes = await ensureDerivedBlob(context, version, key, () =>
    withBlobFile(blobStore, getOriginalKey(version.storageKey), resizeFile),
  );
  const fileName = `${path.parse(version.fileName).name}.webp`;
  return {key, sizeBytes, fileName, mime: 'image/webp', disposition: 'inline'};
}

/** Sends the original of `version`, or a resized copy of an image. Does not check access. */
export async function sendAttachment(
  context: ServerContext,
  reply: FastifyReply,
  version: VersionRow,
  size: ImageSize | undefined,
): Promise<FastifyReply> {
  const blob = size
    ? await prepareResizedImage(context, version, size)
    : describeOriginal(version);
  return sendBlob(context.blobStore, reply, blob);
}

/**
 * Sends a file to a visitor of a note's public page, whose link the caller has checked. Only files
 * that the note shows now are served, and images only as copies without location data. The route
 * must set `compress: false`.
 */
export async function sendPublicAttachment(
  context: ServerContext,
  reply: FastifyReply,
  {noteId, attachmentId}: {noteId: string; attachmentId: string},
): Promise<FastifyReply> {
  const note = await getNote(context.db, noteId);
  if (!(await listReferencedAttachmentIds(context, note)).has(attachmentId)) {
    throw createAttachmentNotFoundError();
  }
  const version = await selectCurrentVersions(context.db)
    .where('attachments.id', '=', attachmentId)
    .where('noteId', '=', noteId)
    .executeTakeFirstOrThrow(createAttachmentNotFoundError);
  return sendAttachment(
    context,
    reply,
    version,
    version.kind === 'image' ? 'large' : undefined,
  );
}
