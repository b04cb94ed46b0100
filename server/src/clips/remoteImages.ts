import {diffBlocks} from '@inkleaf/model/blockDiff';
import type {Block} from '@inkleaf/model/blocks';
import {PLAN_LIMITS} from '@inkleaf/model/limits';
import PQueue from 'p-queue';
import {getUser} from '../auth/users';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {HttpError} from '../core/errors';
import {getNote} from '../notes/loadNotes';
import {lockNote} from '../notes/lockNotes';
import {submitOps} from '../notes/submitOps';
import {getImageUrl, getUrlFileName} from './capturedContent';
import {fetchResource} from './fetchResource';
import {
  withPendingAttachments,
  type PendingAttachments,
} from './PendingAttachments';

/** Ids only: the queue must not keep text that the user may later encrypt. */
export interface NoteJob {
  noteId: string;
  userId: string;
}

declare module '../core/jobs' {
  interface JobPayloads {
    storeRemoteImages: NoteJob;
  }
}

interface ImageSource {
  userId: string;
  blocks: readonly Block[];
  /** Sent as the referrer's origin, without which some hosts refuse an image. */
  pageUrl?: string;
  abortSignal: AbortSignal;
}

const MAX_IMAGE_COUNT = 200;
const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
const MAX_TOTAL_BYTES = 100 * 1024 * 1024;
const IMAGE_TIMEOUT_MS = 15_000;
const TOTAL_TIMEOUT_MS = 60_000;
const FETCH_CONCURRENCY = 6;

export function listRemoteImageUrls(blocks: readonly Block[]): string[] {
  const urls = blocks.map(getImageUrl).filter(url => /^https?:/i.test(url));
  return [...new Set(urls)].slice(0, MAX_IMAGE_COUNT);
}

/** Queues `storeRemoteImages` if `blocks` have an http(s) image. */
export async function enqueueRemoteImages(
  {jobs}: ServerContext,
  transaction: DatabaseTransaction,
  job: NoteJob,
  blocks: readonly Block[],
): Promise<void> {
  if (listRemoteImageUrls(blocks).length > 0) {
    await jobs.enqueueJob(transaction, 'storeRemoteImages', job);
  }
}

/** Adds the http(s) images of `blocks` to `attachments`. One that fails or exceeds a limit keeps its URL. */
export async function fetchRemoteImages(
  context: ServerContext,
  attachments: PendingAttachments,
  {userId, blocks, pageUrl, abortSignal}: ImageSource,
): Promise<void> {
  const {plan, storageUsedBytes} = await getUser(context, context.db, userId);
  let remainingBytes = Math.min(
    MAX_TOTAL_BYTES,
    PLAN_LIMITS[plan].storageBytes - storageUsedBytes,
  );
  const deadline = performance.now() + TOTAL_TIMEOUT_MS;

  async function fetchImage(url: string): Promise<void> {
    if (performance.now() > deadline) {
      return;
    }
    const image = await fetchResource(context, url, {
      maxBytes: Math.min(MAX_IMAGE_BYTES, remainingBytes),
      timeoutMs: IMAGE_TIMEOUT_MS,
      abortSignal,
      headers: {
        accept: 'image/*,*/*;q=0.5',
        ...(pageUrl && {referer: new URL('/', pageUrl).href}),
      },
    }).catch(() => undefined);
    if (image && image.content.length <= remainingBytes) {
      remainingBytes -= image.content.length;
      await attachments.addImage({
        url,
        fileName: getUrlFileName(url),
        mime: image.contentType,
        content: image.content,
      });
    }
  }

  await new PQueue({concurrency: FETCH_CONCURRENCY}).addAll(
    listRemoteImageUrls(blocks).map(url => () => fetchImage(url)),
  );
  abortSignal.throwIfAborted();
}

/** Swallows the refusal of a note that was purged, encrypted or closed to the user while its job ran. */
export function ignoreRefusal(error: unknown): void {
  if (!(error instanceof HttpError)) {
    throw error;
  }
}

/** Replaces the http(s) images of an existing note with attachments. */
export function storeRemoteImages(
  context: ServerContext,
  job: NoteJob,
  abortSignal: AbortSignal,
): Promise<void> {
  const {noteId, userId} = job;
  return withPendingAttachments(context, userId, async attachments => {
    const {blocks} = await getNote(context.db, noteId);
    await fetchRemoteImages(context, attachments, {
      userId,
      blocks,
      abortSignal,
    });
    await context.db.transaction().execute(async transaction => {
      if ((await lockNote(transaction, noteId)).encrypted) {
        return;
      }
      const note = await getNote(transaction, noteId);
      const resolvedBlocks = note.blocks.map(block =>
        attachments.resolveBlock(block),
      );
      await attachments.insertAttachments(transaction, noteId, resolvedBlocks);
      await submitOps(context, transaction, job, () =>
        diffBlocks(note.blocks, resolvedBlocks),
      );
    });
  });
}
