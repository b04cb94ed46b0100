import type {SyncResponse} from '@inkleaf/model/protocol';
import type {SyncContext} from '../context';
import {buildFolderCreation} from '../queue/folderMutations';
import {
  buildNoteCreation,
  buildNoteDeletion,
  buildNoteUpdate,
  isNoteCreation,
} from '../queue/noteMutations';
import type {NoteRecord} from '../replica/noteRecord';

/** Returns the folders that the new epoch's feed has not delivered, or undefined outside a restore. */
export function getUnconfirmedFolderIds(
  {replica, entities}: SyncContext,
  page: SyncResponse,
): string[] | undefined {
  const {epoch = page.epoch, unconfirmedFolderIds} = replica.feedState;
  const folderIds =
    epoch === page.epoch
      ? unconfirmedFolderIds
      : entities.getEntities('folders').map(folder => folder.id);
  const deliveredIds = new Set(page.folders.map(folder => folder.id));
  return folderIds?.filter(id => !deliveredIds.has(id));
}

function uploadNote({documents, queue}: SyncContext, note: NoteRecord): void {
  const {id, pinned, isTemplate, deletedAt} = note;
  const document = documents.getDocument(id);
  if (!document) {
    return;
  }
  queue.appendMutation(buildNoteCreation(note, document.body));
  if (pinned || isTemplate) {
    queue.appendMutation(buildNoteUpdate(id, {pinned, isTemplate}));
  }
  if (deletedAt) {
    queue.appendMutation(buildNoteDeletion(id));
  }
}

/**
 * Queues the creation of the folders and notes that the restored server lacks. A note keeps its old
 * epoch, so it is still compared with the server's copy if another device creates it first.
 */
export function uploadLostEntities(
  context: SyncContext,
  epoch: string,
  folderIds: readonly string[],
): Promise<void> {
  const {entities, documents, queue} = context;
  const unsentNoteIds = new Set(
    queue
      .getUnsentMutations()
      .filter(entry => isNoteCreation(entry.mutation))
      .map(entry => entry.mutation.noteId),
  );
  const notes = entities
    .getEntities('notes')
    .filter(note => note.epoch !== epoch && !unsentNoteIds.has(note.id));
  const folders = folderIds
    .flatMap(id => entities.getEntity('folders', id) ?? [])
    .sort((first, second) => first.depth - second.depth);
  const noteIds = notes.map(note => note.id);
  return documents.runWithDocuments(noteIds, () => {
    folders.forEach(folder =>
      queue.appendMutation(buildFolderCreation(folder)),
    );
    notes.forEach(note => uploadNote(context, note));
  });
}
