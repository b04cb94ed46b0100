import {confirmAction} from '../../components/overlay/confirmAction';
import {revokeGrant} from '../../services/sharing.api';
import type {ActionContext} from '../Library/extensions';

export async function leaveNote(
  {client, transport}: ActionContext,
  noteId: string,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Leave this note?',
    message:
      'It is removed from your devices. To open it again you need a new invitation.',
    confirmLabel: 'Leave',
    isDestructive: true,
  });
  if (isConfirmed) {
    // Queued edits would be refused once the share has ended.
    await client.syncNow();
    await revokeGrant(transport, {
      target: {type: 'note', id: noteId},
      userId: client.getUser().id,
    });
    await client.syncNow();
  }
}
