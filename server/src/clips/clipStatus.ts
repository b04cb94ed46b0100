import {createBlock, type Block} from '@inkleaf/model/blocks';
import {findClipStatusBlock} from '@inkleaf/model/clips';
import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';
import type {BlockOp, Op} from '@inkleaf/model/ops';
import type {Database, DatabaseTransaction} from '../core/database';
import type {NoteWithBlocks} from '../notes/loadNotes';
import {lockNote} from '../notes/lockNotes';

type ClipStatus = Database['clips']['status'];

/** Locks the note and changes its clip's status. False if the status is not `from`, or the note is encrypted. */
export async function changeClipStatus(
  transaction: DatabaseTransaction,
  noteId: string,
  {from, to}: {from: ClipStatus; to: ClipStatus},
): Promise<boolean> {
  const {encrypted} = await lockNote(transaction, noteId);
  const {numUpdatedRows} = await transaction
    .updateTable('clips')
    .set({status: encrypted ? 'failed' : to})
    .where('noteId', '=', noteId)
    .where('status', '=', from)
    .executeTakeFirst();
  return numUpdatedRows > 0 && !encrypted;
}

/** Puts `richBlocks` in place of the status paragraph, or at the end if a user has edited or removed it. */
export function createStatusReplacementOp(
  note: NoteWithBlocks,
  richBlocks: readonly Block[],
): Op {
  const statusBlock = findClipStatusBlock(note.blocks);
  const anchorId = (statusBlock ?? note.blocks.at(-1))?.id ?? null;
  const blocks =
    note.format === 'markdown'
      ? convertBlocks(richBlocks, 'markdown')
      : richBlocks;
  const ops = blocks.map((block, index): BlockOp => ({
    type: 'insertBlock',
    afterBlockId: blocks[index - 1]?.id ?? anchorId,
    block,
  }));
  if (statusBlock) {
    ops.push({type: 'deleteBlock', blockId: statusBlock.id});
  }
  return {type: 'group', ops};
}

export function createStatusTextOp(note: NoteWithBlocks, text: string): Op {
  return createStatusReplacementOp(note, [createBlock('paragraph', {text})]);
}
