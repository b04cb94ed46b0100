import type {NoteSummary} from '@inkleaf/model/entities';
import {isBodyEmpty} from '@inkleaf/model/projections';
import type {SyncClient} from '@inkleaf/sync/types';
import {dequal} from 'dequal';

const USER_SET_PROPERTIES = [
  'title',
  'tags',
  'spaceId',
  'folderId',
  'pinned',
  'isTemplate',
  'encrypted',
  'publicLink',
  'updatedBy',
] as const;

const DEPENDENT_COLLECTIONS = [
  'attachments',
  'comments',
  'noteShares',
] as const;

async function isNoteUntouched(
  client: SyncClient,
  createdNote: NoteSummary,
): Promise<boolean> {
  const {id} = createdNote;
  const view = await client.readNote(id);
  const note = client.getEntity('notes', id);
  return (
    view !== undefined &&
    isBodyEmpty(view.blocks) &&
    USER_SET_PROPERTIES.every(name =>
      dequal(note?.[name], createdNote[name]),
    ) &&
    DEPENDENT_COLLECTIONS.every(collection =>
      client.getEntities(collection).every(({noteId}) => noteId !== id),
    )
  );
}

/** Resolves once the note's changes are committed and the feed has been pulled. */
async function waitUntilSynced(
  client: SyncClient,
  noteId: string,
): Promise<void> {
  const isSaved = () => client.getStatus(noteId) === 'saved';
  await client.syncNow();
  while (!isSaved()) {
    await new Promise<void>(resolve => {
      const unsubscribe = client.subscribe('status', () => {
        if (isSaved()) {
          unsubscribe();
          resolve();
        }
      });
    });
    await client.syncNow();
  }
}

/** Deletes the note if it still is as empty as `createdNote` was. */
export async function discardUntouchedNote(
  client: SyncClient,
  createdNote: NoteSummary,
): Promise<void> {
  const {id} = createdNote;
  if (
    !(await isNoteUntouched(client, createdNote)) ||
    client.getEntity('notes', id)?.deletedAt
  ) {
    return;
  }
  await client.trashNote(id);
  // Another device may have written in the note, so only a current replica can justify a purge.
  await waitUntilSynced(client, id);
  const isStillUntouched = await isNoteUntouched(client, createdNote);
  const note = client.getEntity('notes', id);
  if (!note?.deletedAt) {
    return;
  }
  if (!isStillUntouched) {
    await client.restoreNote(id);
  } else if (note.version === 0) {
    // A later version stays in Trash, since its history may hold text that was typed and removed.
    await client.purgeNote(id);
  }
}
