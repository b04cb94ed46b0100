import type {UploadFields} from '@inkleaf/model/attachmentProtocol';
import type {Attachment} from '@inkleaf/model/entities';
import type {FastifyRequest} from 'fastify';
import {getUser} from '../auth/users';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {
  createFormError,
  discardRequestBody,
  getPartFileName,
  parseFormFields,
  translateFormErrors,
} from '../core/http/multipart';
import {assertWithinQuota} from './quota';
import {MAX_CIPHER_LENGTH, UploadFieldsSchema} from './schemas';
import {
  commitStagedFiles,
  spoolContent,
  stageSpooledFile,
  type FileDescription,
  type StagedFile,
} from './stageFile';
import {withTemporaryFile} from './temporaryFiles';

interface UploadHandler {
  /** Sees the fields that precede the file. Throws to refuse it, or returns the result of a repeated call. */
  checkFields(fields: UploadFields): Promise<Attachment | undefined>;
  commitFile(
    transaction: DatabaseTransaction,
    fields: UploadFields,
    file: StagedFile,
  ): Promise<Attachment>;
}

/** An upper bound of the bytes in a request that are not the file's. */
const FORM_OVERHEAD_BYTES = 32 * 1024;
/** `spoolContent` enforces the file size. A truncated field still exceeds its schema's length. */
const FORM_LIMITS = {
  fileSize: Infinity,
  files: 1,
  fields: 16,
  fieldSize: 4 * MAX_CIPHER_LENGTH + 4,
};

function parseFields(fields: Record<string, unknown>): UploadFields {
  return parseFormFields(
    UploadFieldsSchema,
    fields,
    `noteId and id must be UUIDs, and cipher at most ${MAX_CIPHER_LENGTH} characters`,
  );
}

async function processForm(
  context: ServerContext,
  request: FastifyRequest,
  handler: UploadHandler,
  filePath: string,
): Promise<Attachment> {
  const rawFields: Record<string, unknown> = {};
  let description: FileDescription | undefined;
  for await (const part of translateFormErrors(
    request.parts({limits: FORM_LIMITS, preservePath: true}),
  )) {
    if (part.type === 'field') {
      rawFields[part.fieldname] = part.value;
      continue;
    }
    const existing = await handler.checkFields(parseFields(rawFields));
    if (existing) {
      return existing;
    }
    const quota = await getUser(context, context.db, request.session.userId);
    const requestBytes = Number(request.headers['content-length'] ?? 0);
    assertWithinQuota(quota, Math.max(0, requestBytes - FORM_OVERHEAD_BYTES));
    await spoolContent(filePath, translateFormErrors(part.file), quota);
    description = {fileName: getPartFileName(part), mime: part.mimetype};
  }
  if (!description) {
    throw createFormError('the file is missing');
  }
  const fields = parseFields(rawFields);
  // Fields can follow the file, and a refused file must not reach the blob store.
  await handler.checkFields(fields);
  const file = await stageSpooledFile(context, filePath, {
    ...description,
    cipher: fields.cipher,
  });
  return commitStagedFiles(context, [file], transaction =>
    handler.commitFile(transaction, fields, file),
  );
}

/** Streams the file of a multipart request to the blob store, and commits it with `handler`. */
export async function receiveUpload(
  context: ServerContext,
  request: FastifyRequest,
  handler: UploadHandler,
): Promise<Attachment> {
  try {
    return await withTemporaryFile(filePath =>
      processForm(context, request, handler, filePath),
    );
  } finally {
    discardRequestBody(request);
  }
}
