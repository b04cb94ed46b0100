import type {NoteSummary, Space} from '@inkleaf/model/entities';
import {MAX_TITLE_LENGTH} from '@inkleaf/model/limits';
import {truncateText} from '@inkleaf/model/names';
import type {NewNote, SyncClient} from '@inkleaf/sync/types';
import {string} from 'yup';
import {FolderPickerSheet} from '../../../components/notes/FolderPickerSheet';
import {isNoteActionAllowed} from '../../../components/notes/noteAccess';
import {getNoteTitle} from '../../../components/notes/noteLabels';
import type {NoteLocation} from '../../../components/notes/noteLocation';
import {TagDialog} from '../../../components/notes/TagDialog';
import {createAddTagOps} from '../../../components/notes/tags';
import {presentOverlay} from '../../../components/overlay/OverlayHost';
import {promptText} from '../../../components/overlay/promptText';
import {showToast} from '../../../components/overlay/toast';
import {getSpaceLabel} from '../../../utils/spaces';
import {formatCount} from '../../../utils/textFormats';
import {getMaxLengthMessage} from '../../../utils/validation';
import {copyForeignAttachments} from '../../Attachment/attachmentBlocks';
import type {ActionContext} from '../extensions';

export type NoteBatch = readonly [NoteSummary, ...NoteSummary[]];

const COPY_SUFFIX = ' (copy)';

function getAccessNotice(space: Space): string {
  return space.type === 'group'
    ? `Everyone in ${space.name} will have access.`
    : 'The members of this group will lose access.';
}

export async function moveNotes(
  client: SyncClient,
  notes: NoteBatch,
  {spaceId, folderId}: NoteLocation,
) {
  await Promise.all(
    notes.map(note =>
      client.updateNote(
        note.id,
        note.spaceId === spaceId ? {folderId} : {spaceId, folderId},
      ),
    ),
  );
  const destinationName = folderId
    ? client.getEntity('folders', folderId)?.name
    : getSpaceLabel(client.getEntity('spaces', spaceId));
  showToast({
    type: 'success',
    message: `${formatCount(notes.length, 'note')} moved to ${destinationName}`,
  });
}

export function promptMoveNotes(
  client: SyncClient,
  notes: NoteBatch,
  onMove?: () => void,
): void {
  const [{spaceId, folderId}] = notes;
  const canLeaveSpace = notes.every(note =>
    isNoteActionAllowed(client, note, 'moveOut'),
  );
  presentOverlay(close => (
    <FolderPickerSheet
      title={`Move ${formatCount(notes.length, 'note')}`}
      confirmLabel="Move here"
      initialLocation={{spaceId, folderId}}
      isSpaceListed={space => canLeaveSpace || space.id === spaceId}
      getNotice={space =>
        notes.every(note => note.spaceId === space.id)
          ? undefined
          : getAccessNotice(space)
      }
      onConfirm={location => moveNotes(client, notes, location).then(onMove)}
      onClose={close}
    />
  ));
}

export function promptRenameNote(client: SyncClient, note: NoteSummary): void {
  promptText({
    title: 'Rename note',
    label: 'New title',
    confirmLabel: 'Rename',
    initialValue: note.title,
    schema: string().trim().max(MAX_TITLE_LENGTH, getMaxLengthMessage),
    onSubmit: title => client.submitOps(note.id, [{type: 'setTitle', title}]),
  });
}

export function promptTagNotes(
  client: SyncClient,
  notes: NoteBatch,
  onTag?: () => void,
): void {
  const addTags = (tags: string[]) =>
    Promise.all(
      notes.map(note =>
        client.submitOps(note.id, createAddTagOps(note.tags, tags)),
      ),
    );
  presentOverlay(close => (
    <TagDialog
      spaceId={notes[0].spaceId}
      onSubmit={tags => addTags(tags).then(onTag)}
      onClose={close}
    />
  ));
}

/** Creates a note with its own copy of each file that its blocks refer to. */
export async function createNoteWithFiles(
  {client, attachmentService}: ActionContext,
  newNote: NewNote,
): Promise<NoteSummary> {
  const note = await client.createNote(newNote);
  const copyOps = await copyForeignAttachments(
    attachmentService,
    note.id,
    newNote.blocks ?? [],
  );
  if (copyOps.length > 0) {
    await client.submitOps(note.id, copyOps);
  }
  return note;
}

/** Creates a note with the content and files of `noteId`. `fields` override the content. */
export async function copyNote(
  context: ActionContext,
  noteId: string,
  fields: NewNote,
): Promise<NoteSummary> {
  const view = await context.client.readNote(noteId);
  if (!view) {
    throw new Error(`note ${noteId} is not in the replica`);
  }
  const {title, format, blocks, tags} = view;
  return createNoteWithFiles(context, {title, format, blocks, tags, ...fields});
}

export async function duplicateNote(
  context: ActionContext,
  note: NoteSummary,
  openNote: (noteId: string) => void,
): Promise<void> {
  const copy = await copyNote(context, note.id, {
    spaceId: note.spaceId,
    folderId: note.folderId,
    title:
      truncateText(getNoteTitle(note), MAX_TITLE_LENGTH - COPY_SUFFIX.length) +
      COPY_SUFFIX,
  });
  showToast({
    type: 'success',
    message: 'Note duplicated',
    action: {label: 'Open', onPress: () => openNote(copy.id)},
  });
}
