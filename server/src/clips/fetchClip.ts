import {
  CLIP_FAILURE_TEXTS,
  getSiteName,
  type ClipFailure,
} from '@inkleaf/model/clips';
import type {NoteMetadata} from '@inkleaf/model/entities';
import {MAX_TITLE_LENGTH} from '@inkleaf/model/limits';
import {truncateText} from '@inkleaf/model/names';
import type {Op} from '@inkleaf/model/ops';
import type {ServerContext} from '../core/context';
import {HttpError} from '../core/errors';
import type {JobAttempt} from '../core/jobs';
import {submitOps} from '../notes/submitOps';
import {ClipError} from './ClipError';
import {
  changeClipStatus,
  createStatusReplacementOp,
  createStatusTextOp,
} from './clipStatus';
import {fetchPage} from './fetchPage';
import {withPendingAttachments} from './PendingAttachments';
import {fetchRemoteImages, ignoreRefusal, type NoteJob} from './remoteImages';

declare module '../core/jobs' {
  interface JobPayloads {
    fetchClip: NoteJob;
  }
}

/** A title that the user chose stays. */
function createTitleOps(
  {title, sourceUrl}: NoteMetadata,
  pageTitle: string,
): Op[] {
  const isPlaceholder = title === '' || title === getSiteName(sourceUrl ?? '');
  return isPlaceholder && pageTitle
    ? [{type: 'setTitle', title: truncateText(pageTitle, MAX_TITLE_LENGTH)}]
    : [];
}

async function savePage(
  context: ServerContext,
  job: NoteJob,
  url: string,
  abortSignal: AbortSignal,
): Promise<void> {
  const {noteId, userId} = job;
  const page = await fetchPage(context, url, abortSignal);
  await withPendingAttachments(context, userId, async attachments => {
    await attachments.addFiles(page.files);
    await fetchRemoteImages(context, attachments, {
      userId,
      blocks: page.blocks,
      pageUrl: page.url,
      abortSignal,
    });
    const blocks = page.blocks.map(block => attachments.resolveBlock(block));
    await context.db.transaction().execute(async transaction => {
      if (
        await changeClipStatus(transaction, noteId, {
          from: 'pending',
          to: 'done',
        })
      ) {
        await attachments.insertAttachments(transaction, noteId, blocks);
        await submitOps(context, transaction, job, note => [
          ...createTitleOps(note, page.title),
          createStatusReplacementOp(note, blocks),
        ]);
      }
    });
  });
}

function saveFailure(
  context: ServerContext,
  job: NoteJob,
  failure: ClipFailure,
): Promise<void> {
  return context.db.transaction().execute(async transaction => {
    if (
      await changeClipStatus(transaction, job.noteId, {
        from: 'pending',
        to: 'failed',
      })
    ) {
      // The status changes even if the user has lost access, so that another editor can retry.
      await submitOps(context, transaction, job, note => [
        createStatusTextOp(note, CLIP_FAILURE_TEXTS[failure]),
      ]).catch(ignoreRefusal);
    }
  });
}

/** Returns undefined for a fault of this server. */
function getFailure(error: unknown): ClipFailure | undefined {
  if (error instanceof ClipError) {
    return error.failure;
  }
  if (!(error instanceof HttpError)) {
    return undefined;
  }
  if (error.status === 413) {
    return error.code === 'storage_full' ? 'storageFull' : 'tooLarge';
  }
  return 'unreadable';
}

/** Fills a pending clip's note with its page, or with the reason why that failed. */
export async function fetchClip(
  context: ServerContext,
  job: NoteJob,
  {abortSignal, isLastAttempt}: JobAttempt,
): Promise<void> {
  const clip = await context.db
    .selectFrom('clips')
    .innerJoin('notes', 'notes.id', 'clips.noteId')
    .select('sourceUrl')
    .where('noteId', '=', job.noteId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
  if (!clip?.sourceUrl) {
    return;
  }
  try {
    await savePage(context, job, clip.sourceUrl, abortSignal);
  } catch (error) {
    const failure = abortSignal.aborted ? undefined : getFailure(error);
    if (failure || isLastAttempt) {
      await saveFailure(context, job, failure ?? 'unreachable');
    }
    if (!failure) {
      throw error;
    }
  }
}
