import {createHash} from 'node:crypto';
import {Readable} from 'node:stream';
import type {MultipartFile} from '@fastify/multipart';
import {createId} from '@inkleaf/model/ids';
import {
  IMPORT_TOO_LARGE_MESSAGE,
  MAX_IMPORT_BYTES,
} from '@inkleaf/model/transferProtocol';
import {sumBy} from 'es-toolkit';
import type {FastifyRequest} from 'fastify';
import Type from 'typebox';
import {getOriginalKey} from '../attachments/blobKeys';
import {normalizeFileName, reserveStorageKey} from '../attachments/stageFile';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import {
  createFormError,
  discardRequestBody,
  getPartFileName,
  parseFormFields,
  translateFormErrors,
} from '../core/http/multipart';
import {UuidSchema} from '../core/schemas';
import {authorizeSpace} from '../policy/authorization';
import {deleteUpload} from './runImport';
import type {ImportRow} from './tables';

const FieldsSchema = Type.Object({
  spaceId: UuidSchema,
  folderId: Type.Optional(UuidSchema),
});

/** `storeUpload` enforces the file size. */
const FORM_LIMITS = {fileSize: Infinity, files: 1, fields: 8, fieldSize: 256};
/** Each restart of the server during an import uses one. */
const MAX_ATTEMPT_COUNT = 8;

function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new HttpError(413, 'limit_exceeded', IMPORT_TOO_LARGE_MESSAGE);
  }
}

/** Uploads are not charged to the user's storage, so those that wait are limited here. */
async function assertQueueHasRoom(
  {db}: ServerContext,
  userId: string,
): Promise<void> {
  const rows = await db
    .selectFrom('imports')
    .select('sizeBytes')
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .execute();
  if (sumBy(rows, row => row.sizeBytes) >= MAX_IMPORT_BYTES) {
    throw new HttpError(
      429,
      'imports_pending',
      'Wait for your other imports to finish first.',
    );
  }
}

async function authorizeDestination(
  {db}: ServerContext,
  userId: string,
  fields: Record<string, unknown>,
) {
  const {spaceId, folderId = null} = parseFormFields(
    FieldsSchema,
    fields,
    'spaceId, and folderId if present, must be UUIDs',
  );
  await authorizeSpace(db, userId, spaceId, 'createNote');
  return {spaceId, folderId};
}

async function storeUpload(
  {blobStore}: ServerContext,
  storageKey: string,
  part: MultipartFile,
) {
  const sha256 = createHash('sha256');
  let sizeBytes = 0;
  async function* measureChunks() {
    for await (const chunk of translateFormErrors<Buffer>(part.file)) {
      sizeBytes += chunk.length;
      assertImportSize(sizeBytes);
      sha256.update(chunk);
      yield chunk;
    }
  }
  await blobStore.writeBlob(
    getOriginalKey(storageKey),
    Readable.from(measureChunks()),
  );
  const fileName = normalizeFileName(getPartFileName(part));
  return {fileName, storageKey, sizeBytes, checksum: sha256.digest('hex')};
}

async function readForm(
  context: ServerContext,
  request: FastifyRequest,
  storageKey: string,
) {
  const {userId} = request.session;
  const fields: Record<string, unknown> = {};
  let upload;
  for await (const part of translateFormErrors(
    request.parts({limits: FORM_LIMITS}),
  )) {
    if (part.type === 'field') {
      fields[part.fieldname] = part.value;
      continue;
    }
    if (fields.spaceId) {
      await authorizeDestination(context, userId, fields);
    }
    upload = await storeUpload(context, storageKey, part);
  }
  if (!upload) {
    throw createFormError('the file is missing');
  }
  return {
    ...upload,
    ...(await authorizeDestination(context, userId, fields)),
    userId,
  };
}

/** Streams the file of a multipart request to the blob store and queues its import. */
export async function receiveImport(
  context: ServerContext,
  request: FastifyRequest,
): Promise<ImportRow> {
  const {db, jobs, clock} = context;
  const storageKey = await reserveStorageKey(context);
  try {
    assertImportSize(Number(request.headers['content-length']));
    await assertQueueHasRoom(context, request.session.userId);
    const row = {
      ...(await readForm(context, request, storageKey)),
      id: createId(),
      createdAt: getTimestamp(clock),
    };
    return await db.transaction().execute(async transaction => {
      await jobs.enqueueJob(
        transaction,
        'runImport',
        {importId: row.id},
        {maxAttempts: MAX_ATTEMPT_COUNT},
      );
      return transaction
        .insertInto('imports')
        .values(row)
        .returningAll()
        .executeTakeFirstOrThrow();
    });
  } catch (error) {
    discardRequestBody(request);
    await deleteUpload(context, storageKey);
    throw error;
  }
}
