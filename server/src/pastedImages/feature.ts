import type {Block} from '@inkleaf/model/blocks';
import type {CommittedOp, Op} from '@inkleaf/model/ops';
import {listRemoteImageUrls} from '../clips/remoteImages';
import type {ServerFeature} from '../core/feature';
import {SERVER_CLIENT_ID} from '../notes/submitOps';

function listInsertedBlocks(op: Op): Block[] {
  if (op.type === 'group') {
    return op.ops.flatMap(listInsertedBlocks);
  }
  return op.type === 'insertBlock' ? [op.block] : [];
}

/** The server's own ops are left out: a clip has already tried to fetch its images. */
function insertsRemoteImage({clientId, op}: CommittedOp): boolean {
  return (
    clientId !== SERVER_CLIENT_ID &&
    listRemoteImageUrls(listInsertedBlocks(op)).length > 0
  );
}

/** Stores the http(s) images of pasted content as attachments. A browser may not read them across origins. */
export const pastedImagesFeature: ServerFeature = {
  registerFeature(_server, {hooks, jobs}) {
    hooks.addHandler('snapshotsWritten', async (transaction, {loadedNotes}) => {
      for (const {note, tailOps} of loadedNotes) {
        const userId = tailOps.find(insertsRemoteImage)?.userId;
        if (userId) {
          await jobs.enqueueJob(
            transaction,
            'storeRemoteImages',
            {noteId: note.id, userId},
            {jobKey: `pastedImages:${note.id}`},
          );
        }
      }
    });
  },
};
