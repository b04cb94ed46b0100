import {createId} from '@inkleaf/model/ids';
import {MAX_TAG_COUNT, MAX_TITLE_LENGTH} from '@inkleaf/model/limits';
import {getNameKey, normalizeName, truncateText} from '@inkleaf/model/names';
import {chunk, uniqBy} from 'es-toolkit';
import {deleteUnusedBlobs} from '../attachments/blobDeletion';
import {normalizeFileName} from '../attachments/stageFile';
import {insertAttachment} from '../attachments/storeAttachment';
import {enqueueRemoteImages} from '../clips/remoteImages';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {createNotes, type NewNote} from '../notes/createNote';
import {isAnyOf} from '../utils/sqlConditions';
import {adoptEncryptedNote} from './adoptEncryptedNote';
import {getFailureReason} from './failureReason';
import type {FolderMapper} from './FolderMapper';
import type {ImportReport} from './ImportReport';
import type {PreparedNote} from './NotePreparer';
import type {ImportRow} from './tables';

export interface ImportJob {
  context: ServerContext;
  row: ImportRow;
  report: ImportReport;
  folders: FolderMapper;
}

function createNewNote(
  {context, row, folders}: ImportJob,
  {id, source, note}: PreparedNote,
): NewNote {
  const {original, ...content} = note;
  // A zip stores local time without a zone, which can lie in the server's future.
  const now = getTimestamp(context.clock);
  const limitToNow = (timestamp?: string) =>
    timestamp && timestamp > now ? now : timestamp;
  return {
    ...content,
    id,
    spaceId: row.spaceId,
    folderId: folders.getFolderId(source.folderPath),
    title: normalizeName(note.title),
    tags: uniqBy(note.tags ?? [], getNameKey).slice(0, MAX_TAG_COUNT),
    createdAt: limitToNow(note.createdAt),
    updatedAt: limitToNow(note.updatedAt),
  };
}

function reportTruncation(
  report: ImportReport,
  {note: {title, tags = []}}: PreparedNote,
): void {
  if (truncateText(title, MAX_TITLE_LENGTH) !== title) {
    report.addAdaptation(
      title,
      `Its title was shortened to ${MAX_TITLE_LENGTH} characters.`,
    );
  }
  if (uniqBy(tags, getNameKey).length > MAX_TAG_COUNT) {
    report.addAdaptation(
      title,
      `Only its first ${MAX_TAG_COUNT} tags were kept.`,
    );
  }
}

/** A file cannot prove who wrote a comment, so each belongs to `userId` and names any other author in its text. */
async function insertComments(
  transaction: DatabaseTransaction,
  userId: string,
  {id: noteId, note}: PreparedNote,
): Promise<void> {
  const newIds = new Map<string | null, string>();
  const rows = (note.original?.comments ?? []).map(
    ({
      id,
      parentId,
      blockId,
      authorId,
      authorName,
      text,
      cipher,
      resolved,
      createdAt,
    }) => {
      const row = {
        id: createId(),
        noteId,
        parentId: newIds.get(parentId) ?? null,
        blockId,
        authorId: userId,
        text:
          authorId === userId || text === '' ? text : `${authorName}: ${text}`,
        cipher,
        mentions: [],
        resolved,
        createdAt,
      };
      newIds.set(id, row.parentId ?? row.id);
      return row;
    },
  );
  for (const batch of chunk(rows, 1000)) {
    await transaction.insertInto('comments').values(batch).execute();
  }
}

/** Returns the number of notes that did not exist yet. */
async function insertNotes(
  job: ImportJob,
  transaction: DatabaseTransaction,
  preparedNotes: readonly PreparedNote[],
): Promise<number> {
  const {context, report} = job;
  const {userId, id: importId} = job.row;
  const notes = preparedNotes.map(note => adoptEncryptedNote(note, userId));
  const createdIds = await createNotes(
    context,
    transaction,
    userId,
    notes.map(note => createNewNote(job, note)),
  );
  for (const prepared of notes.filter(({id}) => createdIds.includes(id))) {
    const {id: noteId, note, attachments} = prepared;
    for (const {id, file} of attachments) {
      const originalName = note.original?.linksByNewId.get(id)?.fileName;
      const fileName = originalName
        ? normalizeFileName(originalName)
        : file.fileName;
      await insertAttachment(
        context,
        transaction,
        {id, noteId, userId},
        {...file, fileName},
      );
    }
    await insertComments(transaction, userId, prepared);
    await enqueueRemoteImages(
      context,
      transaction,
      {noteId, userId},
      note.blocks,
    );
  }
  await transaction
    .updateTable('importedNotes')
    .set({importId})
    .where(isAnyOf('noteId', createdIds))
    .execute();
  await report.addImportedCount(transaction, createdIds.length);
  return createdIds.length;
}

/** Commits `notes` with their files in one transaction or, if that is refused, one by one. */
export async function saveNotes(
  job: ImportJob,
  notes: readonly PreparedNote[],
): Promise<void> {
  const {context, report} = job;
  try {
    const createdCount = await context.db
      .transaction()
      .execute(transaction => insertNotes(job, transaction, notes));
    report.skippedCount += notes.length - createdCount;
    notes.forEach(note => reportTruncation(report, note));
  } catch (error) {
    const reason = getFailureReason(error);
    for (const prepared of notes) {
      if (notes.length > 1) {
        await saveNotes(job, [prepared]);
      } else {
        report.addFailure(prepared.note.title, reason);
        await Promise.all(
          prepared.attachments.map(({file}) =>
            deleteUnusedBlobs(context, file.storageKey),
          ),
        );
      }
    }
  }
}
