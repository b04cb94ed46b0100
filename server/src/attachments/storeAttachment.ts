import {
  isDocumentKind,
  type CopyAttachmentRequest,
} from '@inkleaf/model/attachmentProtocol';
import type {Attachment} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import {pick} from 'es-toolkit';
import {createUnauthorizedError} from '../auth/sessions';
import {getUser} from '../auth/users';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {HttpError} from '../core/errors';
import {lockNoteRows} from '../notes/lockNotes';
import {authorizeAttachment, authorizeUpload} from './access';
import {cancelBlobDeletion} from './blobDeletion';
import {getOriginalKey} from './blobKeys';
import {selectCurrentVersions, toAttachment} from './queries';
import {assertWithinQuota, changeStorageUsage} from './quota';
import {getInitialReferenceState} from './references';
import {
  commitStagedFiles,
  reserveStorageKey,
  type StagedFile,
} from './stageFile';

interface AttachmentTarget {
  userId: string;
  noteId: string;
  /** If the note already has an attachment with this id, that one is returned. */
  id?: string;
}

/** Adds the row of an attachment's `currentVersion` and charges the uploader. The note must be locked. */
export async function insertVersion(
  context: ServerContext,
  transaction: DatabaseTransaction,
  version: {
    attachmentId: string;
    version: number;
    uploadedBy: string;
    uploadId?: string;
  },
  file: StagedFile,
): Promise<Attachment> {
  const quota = await changeStorageUsage(
    context,
    transaction,
    version.uploadedBy,
    file.sizeBytes,
  );
  if (!quota) {
    throw createUnauthorizedError();
  }
  assertWithinQuota(quota, file.sizeBytes);
  await transaction
    .insertInto('attachmentVersions')
    .values({
      ...file,
      ...version,
      chargedTo: version.uploadedBy,
      previewStatus: isDocumentKind(file.kind) ? 'pending' : null,
      updatedAt: getTimestamp(context.clock),
    })
    .execute();
  await cancelBlobDeletion(transaction, file.storageKey);
  const attachment = toAttachment(
    await selectCurrentVersions(transaction)
      .where('attachments.id', '=', version.attachmentId)
      .executeTakeFirstOrThrow(),
  );
  const {hooks} = context;
  await hooks.runHandlers(transaction, 'attachmentVersionAdded', {attachment});
  await hooks.runHandlers(transaction, 'attachmentsChanged', {
    noteIds: [attachment.noteId],
  });
  return attachment;
}

/** Throws unless the file may be added. Returns the attachment if an earlier call has created it. */
export async function checkNewAttachment(
  db: Queryable,
  target: AttachmentTarget,
  cipher: string | null | undefined,
): Promise<Attachment | undefined> {
  await authorizeUpload(db, target, cipher);
  if (!target.id) {
    return undefined;
  }
  const existing = await db
    .selectFrom('attachments')
    .select('id')
    .where('id', '=', target.id)
    .where('noteId', '=', target.noteId)
    .executeTakeFirst();
  return (
    existing &&
    toAttachment(await authorizeAttachment(db, target.userId, existing, 'read'))
  );
}

/** Makes a staged file an attachment, inside `commitStagedFiles`. Throws 403, 404, 409 or 413. */
export async function insertAttachment(
  context: ServerContext,
  transaction: DatabaseTransaction,
  target: AttachmentTarget,
  file: StagedFile,
): Promise<Attachment> {
  const {id = createId(), noteId, userId} = target;
  await lockNoteRows(transaction, [noteId]);
  const existing = await checkNewAttachment(transaction, target, file.cipher);
  if (existing) {
    return existing;
  }
  const referenceState = await getInitialReferenceState(context, transaction, {
    id,
    noteId,
  });
  await transaction
    .insertInto('attachments')
    .values({id, noteId, currentVersion: 1, ...referenceState})
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new HttpError(409, 'id_taken', 'This file belongs to another note.'),
    );
  return insertVersion(
    context,
    transaction,
    {attachmentId: id, version: 1, uploadedBy: userId},
    file,
  );
}

/** Copies the newest version of `sourceId` to an independent attachment, charged to `userId`. */
export async function copyAttachment(
  context: ServerContext,
  userId: string,
  sourceId: string,
  request: CopyAttachmentRequest,
): Promise<Attachment> {
  const {db, blobStore} = context;
  const target = {...request, userId};
  const source = await authorizeAttachment(db, userId, {id: sourceId}, 'read');
  const existing = await checkNewAttachment(db, target, source.cipher);
  if (existing) {
    return existing;
  }
  assertWithinQuota(await getUser(context, db, userId), source.sizeBytes);
  const file = {
    ...pick(source, [
      'kind',
      'fileName',
      'mime',
      'sizeBytes',
      'width',
      'height',
      'cipher',
    ]),
    storageKey: await reserveStorageKey(context),
  };
  await blobStore.copyBlob(
    getOriginalKey(source.storageKey),
    getOriginalKey(file.storageKey),
  );
  return commitStagedFiles(context, [file], transaction =>
    insertAttachment(context, transaction, target, file),
  );
}
