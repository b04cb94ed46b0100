import type {NoteSummary} from '@inkleaf/model/entities';
import type {SyncClient} from '@inkleaf/sync/types';
import {confirmAction} from '../../../components/overlay/confirmAction';
import {showErrorToast, showToast} from '../../../components/overlay/toast';
import {formatCount} from '../../../utils/textFormats';

export async function restoreNotes(
  client: SyncClient,
  notes: readonly NoteSummary[],
): Promise<void> {
  await Promise.all(notes.map(note => client.restoreNote(note.id)));
  showToast({
    type: 'success',
    message: `${formatCount(notes.length, 'note')} restored`,
  });
}

export async function trashNotes(
  client: SyncClient,
  notes: readonly NoteSummary[],
): Promise<void> {
  await Promise.all(notes.map(note => client.trashNote(note.id)));
  showToast({
    message: `${formatCount(notes.length, 'note')} moved to Trash`,
    action: {
      label: 'Undo',
      onPress: () => restoreNotes(client, notes).catch(showErrorToast),
    },
  });
}

function confirmPurge(title: string, confirmLabel: string): Promise<boolean> {
  return confirmAction({
    title,
    message:
      'The text, files, comments and history are deleted on every device. This can’t be undone.',
    confirmLabel,
    isDestructive: true,
  });
}

/** Resolves to false when the user cancels. */
export async function purgeNotes(
  client: SyncClient,
  notes: readonly NoteSummary[],
): Promise<boolean> {
  const isConfirmed = await confirmPurge(
    `Delete ${formatCount(notes.length, 'note')} forever?`,
    'Delete forever',
  );
  if (isConfirmed) {
    await Promise.all(notes.map(note => client.purgeNote(note.id)));
  }
  return isConfirmed;
}

export async function emptyTrash(
  client: SyncClient,
  spaceId: string,
): Promise<void> {
  if (await confirmPurge('Delete every note in Trash?', 'Empty Trash')) {
    await client.emptyTrash(spaceId);
  }
}
