import type {Sealer} from '@inkleaf/crypto/sealing';
import {getBodyText} from '@inkleaf/model/projections';
import type {SyncClient} from '../types';
import type {SealedOps} from './NoteDecryptor';

/** Seals the unsent text that the device had when the note became encrypted. Needs no password. */
export async function sealPlaintext(
  client: SyncClient,
  sealValue: Sealer,
  noteId: string,
): Promise<void> {
  // The store writes in order, so each sealed copy is durable before its plaintext is deleted.
  const ops = client.getHeldOps(noteId);
  if (ops.length > 0) {
    await client.sealedEdits.appendEdit(
      {noteId, type: 'ops', isRefused: false},
      () => sealValue(noteId, {ops} satisfies SealedOps),
    );
    await client.discardHeldOps(
      noteId,
      ops.map(op => op.id),
    );
  }
  const recoveredEdit = client
    .getRecoveredEdits()
    .find(edit => edit.noteId === noteId && edit.blocks.length > 0);
  if (recoveredEdit) {
    const {title, isTitleUnsent, blocks} = recoveredEdit;
    const text = (isTitleUnsent ? `${title}\n` : '') + getBodyText(blocks);
    await client.sealedEdits.appendEdit(
      {noteId, type: 'text', isRefused: true},
      () => sealValue(noteId, text),
    );
    // An edit that has grown in the meantime is sealed again by the next run.
    if (client.getRecoveredEdits().includes(recoveredEdit)) {
      await client.discardRecoveredEdit(recoveredEdit.id);
    }
  }
}
