import {isTextBlockType} from '@inkleaf/model/blocks';
import type {NoteSummary} from '@inkleaf/model/entities';
import {canActOnSpace} from '@inkleaf/model/permissions';
import {getPlainText} from '@inkleaf/model/richText';
import type {SyncClient} from '@inkleaf/sync/types';
import {dequal} from 'dequal';
import {getSpaceRole} from '../../../components/notes/noteAccess';

const USER_SET_PROPERTIES = [
  'title',
  'tags',
  'spaceId',
  'folderId',
  'pinned',
  'isTemplate',
  'encrypted',
  'publicLink',
  'deletedAt',
  'updatedBy',
] as const;

const DEPENDENT_COLLECTIONS = [
  'attachments',
  'comments',
  'noteShares',
] as const;

/** Deletes the note if it still is as empty as `createdNote` was. */
export async function discardUntouchedNote(
  client: SyncClient,
  createdNote: NoteSummary,
): Promise<void> {
  const {id, spaceId} = createdNote;
  const view = await client.readNote(id);
  const note = client.getEntity('notes', id);
  const isUntouched =
    view !== undefined &&
    view.blocks.every(
      block =>
        isTextBlockType(block.type) && getPlainText(block.fields.text) === '',
    ) &&
    USER_SET_PROPERTIES.every(name =>
      dequal(note?.[name], createdNote[name]),
    ) &&
    DEPENDENT_COLLECTIONS.every(collection =>
      client.getEntities(collection).every(({noteId}) => noteId !== id),
    );
  if (!isUntouched) {
    return;
  }
  await client.trashNote(id);
  // Text that was typed and removed is in the note's history, so such a note stays in Trash.
  const hasHistory = view.blocks.length > 0 || note?.version !== 0;
  if (
    !hasHistory &&
    canActOnSpace(getSpaceRole(client, spaceId), 'emptyTrash')
  ) {
    await client.purgeNote(id);
  }
}
