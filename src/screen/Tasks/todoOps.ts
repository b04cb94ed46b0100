import type {Todo} from '@inkleaf/model/entities';
import {createSetTodoDoneOp} from '@inkleaf/model/projections';
import type {SyncClient} from '@inkleaf/sync/types';
import {showErrorToast, showToast} from '../../components/overlay/toast';

async function submitDoneOp(
  client: SyncClient,
  {noteId, blockId}: Todo,
  done: boolean,
): Promise<void> {
  const view = await client.readNote(noteId);
  const block = view?.blocks.find(({id}) => id === blockId);
  if (view && block) {
    await client.submitOps(
      noteId,
      [createSetTodoDoneOp(block, done)],
      view.base,
    );
  }
}

/** Offers Undo, since the change can remove the to-do from the filtered board. */
export async function setTodoDone(
  client: SyncClient,
  todo: Todo,
  done: boolean,
): Promise<void> {
  await submitDoneOp(client, todo, done);
  showToast({
    type: 'success',
    message: done ? 'Marked as done' : 'Marked as open',
    action: {
      label: 'Undo',
      onPress: () => submitDoneOp(client, todo, !done).catch(showErrorToast),
    },
  });
}
