import {createReadStream} from 'node:fs';
import {stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Attachment} from '@inkleaf/model/entities';
import {truncateText} from '@inkleaf/model/names';
import type {Quota} from '@inkleaf/model/quota';
import {getUser} from '../auth/users';
import {DAY_MS, getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {sanitizeText} from '../core/json';
import {deleteUnusedBlobs, scheduleBlobDeletion} from './blobDeletion';
import {createStorageKey, getOriginalKey} from './blobKeys';
import {inspectFile, OPAQUE_FILE, type FileProperties} from './inspectFile';
import {assertWithinQuota} from './quota';
import {withTemporaryFile} from './temporaryFiles';

export interface FileDescription {
  fileName: string;
  /** The type that the sender declared. */
  mime?: string;
  /** Marks the content as ciphertext, whose name and type are then ignored. */
  cipher?: string;
}

export interface IncomingFile extends FileDescription {
  /** The uploader, whose plan limits apply. */
  userId: string;
  content: AsyncIterable<Uint8Array> | Uint8Array;
}

/** A blob that no attachment refers to yet. Unless one does within a day, it is deleted. */
export type StagedFile = FileProperties &
  Pick<Attachment, 'storageKey' | 'fileName' | 'sizeBytes' | 'cipher'>;

const MAX_FILE_NAME_LENGTH = 255;
const MAX_EXTENSION_LENGTH = 16;
/** Control characters, and the direction overrides that can disguise an extension. */
const UNSAFE_NAME_CHARACTERS = /[\p{Cc}\u202a-\u202e]/gu;

export function normalizeFileName(fileName: string): string {
  const name = sanitizeText(fileName)
    .normalize('NFC')
    .replace(UNSAFE_NAME_CHARACTERS, '')
    .replace(/[/\\]/g, '-')
    .trim();
  if ([...name].length <= MAX_FILE_NAME_LENGTH) {
    return name || 'Untitled';
  }
  const extension = truncateText(path.extname(name), MAX_EXTENSION_LENGTH);
  return (
    truncateText(name, MAX_FILE_NAME_LENGTH - extension.length) + extension
  );
}

async function* limitToQuota(content: IncomingFile['content'], quota: Quota) {
  let sizeBytes = 0;
  for await (const chunk of content instanceof Uint8Array
    ? [content]
    : content) {
    sizeBytes += chunk.length;
    assertWithinQuota(quota, sizeBytes);
    yield chunk;
  }
}

/** Writes `content` to `filePath`. Throws 413 as soon as it exceeds `quota`. */
export function spoolContent(
  filePath: string,
  content: IncomingFile['content'],
  quota: Quota,
): Promise<void> {
  return writeFile(filePath, limitToQuota(content, quota));
}

/** Schedules the deletion before the blob is written, so that a crash cannot orphan it. */
export async function reserveStorageKey(
  context: ServerContext,
): Promise<string> {
  const storageKey = createStorageKey();
  const runAt = getTimestamp(context.clock, DAY_MS);
  await scheduleBlobDeletion(context, context.db, storageKey, runAt);
  return storageKey;
}

export async function stageSpooledFile(
  context: ServerContext,
  filePath: string,
  {cipher, mime, ...description}: FileDescription,
): Promise<StagedFile> {
  const fileName = cipher ? '' : normalizeFileName(description.fileName);
  const properties = cipher
    ? OPAQUE_FILE
    : await inspectFile(filePath, {fileName, mime});
  const {size: sizeBytes} = await stat(filePath);
  const storageKey = await reserveStorageKey(context);
  await context.blobStore.writeBlob(
    getOriginalKey(storageKey),
    createReadStream(filePath),
  );
  return {
    ...properties,
    storageKey,
    fileName,
    sizeBytes,
    cipher: cipher || null,
  };
}

/** Stores a file for a later `insertAttachment`. Call it outside any transaction. Throws 413. */
export async function stageFile(
  context: ServerContext,
  file: IncomingFile,
): Promise<StagedFile> {
  const quota = await getUser(context, context.db, file.userId);
  return withTemporaryFile(async filePath => {
    await spoolContent(filePath, file.content, quota);
    return stageSpooledFile(context, filePath, file);
  });
}

/** Runs `commit`, then deletes those of `files` that it did not make part of an attachment. */
export async function commitStagedFiles<Result>(
  context: ServerContext,
  files: readonly StagedFile[],
  commit: (transaction: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  try {
    return await context.db.transaction().execute(commit);
  } finally {
    for (const {storageKey} of files) {
      await deleteUnusedBlobs(context, storageKey);
    }
  }
}
