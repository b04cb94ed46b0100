import type {Block, NoteFormat} from '../blocks';
import type {NoteState, WriteStamp} from '../ops';
import {
  assertValidBlock,
  assertWithinNoteLimits,
  getBlockSize,
  OpError,
} from './validation';

export interface NoteContent {
  title: string;
  tags?: readonly string[];
  format: NoteFormat;
  blocks: readonly Block[];
}

/** Creates the state at version 0. Throws `OpError` for invalid or oversized blocks. */
export function createNoteState({
  title,
  tags = [],
  format,
  blocks,
}: NoteContent): NoteState {
  const blockIds = new Set<string>();
  let size = 0;
  for (const block of blocks) {
    assertValidBlock(block, format);
    if (blockIds.has(block.id)) {
      throw new OpError('invalid_op', `block id ${block.id} occurs twice`);
    }
    blockIds.add(block.id);
    size += getBlockSize(block);
  }
  assertWithinNoteLimits(size, blocks.length);
  const entries = blocks.map(block => ({block}));
  return {
    version: 0,
    title,
    tags,
    format,
    entries,
    size,
    blockCount: blocks.length,
    sequences: {},
  };
}

/** Returns the blocks that are not deleted, in order. */
export function getBlocks({entries}: Pick<NoteState, 'entries'>): Block[] {
  const blocks: Block[] = [];
  for (const entry of entries) {
    if (!entry.deleteStamp) {
      blocks.push(entry.block);
    }
  }
  return blocks;
}

export function getStamps(state: NoteState): WriteStamp[] {
  const entryStamps = state.entries.flatMap(entry => [
    entry.insertStamp,
    entry.deleteStamp,
    ...Object.values(entry.fieldStamps ?? {}),
  ]);
  return [state.titleStamp, state.formatStamp, ...entryStamps].filter(
    stamp => stamp !== undefined,
  );
}

/** Returns, by `clientId`, the last sequence that the state includes, from its author or as a replay. */
export function getIncludedSequences({
  sequences,
  replayedSequences,
}: NoteState): NoteState['sequences'] {
  if (!replayedSequences) {
    return sequences;
  }
  const includedSequences = {...sequences};
  for (const [clientId, sequence] of Object.entries(replayedSequences)) {
    includedSequences[clientId] = Math.max(sequence, sequences[clientId] ?? 0);
  }
  return includedSequences;
}
