import {
  CLIP_PENDING_TEXT,
  createClipContent,
  type SharedText,
} from '@inkleaf/model/clips';
import type {NoteMetadata} from '@inkleaf/model/entities';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {createNote} from '../notes/createNote';
import {getNote, type NoteWithBlocks} from '../notes/loadNotes';
import {lockNote} from '../notes/lockNotes';
import {submitOps} from '../notes/submitOps';
import {authorizeNote} from '../policy/authorization';
import {changeClipStatus, createStatusTextOp} from './clipStatus';
import type {NoteJob} from './remoteImages';

type NewClip = SharedText &
  Pick<NoteMetadata, 'id' | 'spaceId' | 'folderId' | 'source'>;

/** Only a fault of this server is retried. A site's failure is final until the user retries. */
const MAX_JOB_ATTEMPTS = 4;

function enqueueFetch(
  {jobs}: ServerContext,
  transaction: DatabaseTransaction,
  job: NoteJob,
): Promise<void> {
  return jobs.enqueueJob(transaction, 'fetchClip', job, {
    maxAttempts: MAX_JOB_ATTEMPTS,
  });
}

/** Creates the note unless a device already has, and queues the fetch of its `url` once. */
export async function createClip(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  {id: noteId, spaceId, folderId, source, ...sharedText}: NewClip,
): Promise<NoteWithBlocks> {
  const note = await createNote(context, transaction, userId, {
    id: noteId,
    spaceId,
    folderId,
    source,
    ...createClipContent(sharedText),
  });
  if (!sharedText.url || (await lockNote(transaction, noteId)).encrypted) {
    return note;
  }
  await authorizeNote(transaction, userId, noteId, 'edit');
  const insertedRow = await transaction
    .insertInto('clips')
    .values({noteId, status: 'pending'})
    .onConflict(conflict => conflict.doNothing())
    .returning('noteId')
    .executeTakeFirst();
  if (!insertedRow) {
    return note;
  }
  const origin = {source, sourceUrl: sharedText.url};
  await transaction
    .updateTable('notes')
    .set(origin)
    .where('id', '=', noteId)
    .execute();
  await enqueueFetch(context, transaction, {noteId, userId});
  return {...note, ...origin};
}

/** Fetches the page of a failed clip again. Does nothing to any other note. */
export async function retryClip(
  context: ServerContext,
  transaction: DatabaseTransaction,
  job: NoteJob,
): Promise<NoteWithBlocks> {
  const {noteId, userId} = job;
  await authorizeNote(transaction, userId, noteId, 'edit');
  if (
    !(await changeClipStatus(transaction, noteId, {
      from: 'failed',
      to: 'pending',
    }))
  ) {
    return getNote(transaction, noteId);
  }
  await enqueueFetch(context, transaction, job);
  return submitOps(context, transaction, job, note => [
    createStatusTextOp(note, CLIP_PENDING_TEXT),
  ]);
}
