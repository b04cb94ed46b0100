import {dequal} from 'dequal/lite';
import {diffFields} from '../blockDiff';
import type {Block, NoteFormat} from '../blocks';
import {convertBlocks} from '../conversion/convertBlocks';
import type {BlockEntry, WriteStamp} from '../ops';
import {isConcurrent, type NoteDraft, type OpContext} from './NoteDraft';
import {getBlocks} from './noteState';
import {createTombstone} from './tombstone';
import {isBlockTypeOfFormat} from './validation';

/** The `clientId` of a write that no client has seen, not even the one whose op caused it. */
const NO_CLIENT_ID = '';

/** Converts one block on its own. The first result keeps the block's id. */
export function convertSingleBlock(
  block: Block,
  format: NoteFormat,
): [Block, ...Block[]] {
  if (isBlockTypeOfFormat(block.type, format)) {
    return [block];
  }
  const emptyBlock: Block = {
    id: block.id,
    type: format === 'rich' ? 'paragraph' : 'sourceLine',
    fields: {text: ''},
  };
  const [firstBlock = emptyBlock, ...otherBlocks] = convertBlocks(
    [block],
    format,
  );
  return [{...firstBlock, id: block.id}, ...otherBlocks];
}

/** Converts one block; its further blocks get ids that the draft does not use. Moves the cursor. */
export function convertToDraftFormat(
  draft: NoteDraft,
  block: Block,
): [Block, ...Block[]] {
  const [firstBlock, ...otherBlocks] = convertSingleBlock(
    block,
    draft.properties.format,
  );
  let suffix = 0;
  function createUnusedId(): string {
    let id: string;
    do {
      id = `${block.id}.${++suffix}`;
    } while (draft.entries.seekItem(id));
    return id;
  }
  return [
    firstBlock,
    ...otherBlocks.map(other => ({...other, id: createUnusedId()})),
  ];
}

/** Returns `block` as the op's author saw it, or undefined when it has no one-to-one counterpart. */
export function getBlockInOpFormat(
  {draft, opFormat}: OpContext,
  block: Block,
): Block | undefined {
  const [counterpart, ...otherBlocks] = convertSingleBlock(block, opFormat);
  const roundTrip = convertSingleBlock(counterpart, draft.properties.format);
  return otherBlocks.length === 0 && dequal(roundTrip, [block])
    ? counterpart
    : undefined;
}

function hasUnseenWrite({clientOp}: OpContext, entry: BlockEntry): boolean {
  const stamps = [
    entry.insertStamp,
    entry.deleteStamp,
    ...Object.values(entry.fieldStamps ?? {}),
  ];
  return stamps.some(stamp => isConcurrent(clientOp, stamp));
}

function createConvertedEntry(
  previousEntry: BlockEntry | undefined,
  block: Block,
  stamp: WriteStamp,
): BlockEntry {
  if (!previousEntry || previousEntry.deleteStamp) {
    return {block, insertStamp: stamp};
  }
  const fieldStamps = {...previousEntry.fieldStamps};
  for (const fieldName of Object.keys(
    diffFields(previousEntry.block.fields, block.fields),
  )) {
    fieldStamps[fieldName] = stamp;
  }
  return {...previousEntry, block, fieldStamps};
}

/** Converts the draft's blocks to `format`. Blocks that the conversion drops stay as anchors. */
export function applySetFormat(context: OpContext, format: NoteFormat): void {
  const {draft, clientOp} = context;
  if (draft.properties.format === format) {
    return;
  }
  const entries = draft.entries.toArray();
  const convertedBlocks = convertBlocks(getBlocks({entries}), format);
  const convertedIds = new Set(convertedBlocks.map(block => block.id));
  // After an unseen write, the author's own conversion differs from this one.
  const isDiverged =
    isConcurrent(clientOp, draft.properties.formatStamp) ||
    entries.some(entry => hasUnseenWrite(context, entry));
  const stamp: WriteStamp = isDiverged
    ? [context.stamp[0], NO_CLIENT_ID]
    : context.stamp;

  const retainedEntries = new Map<
    string,
    {entry: BlockEntry; precedingAnchors: BlockEntry[]}
  >();
  let anchors: BlockEntry[] = [];
  for (const entry of entries) {
    if (convertedIds.has(entry.block.id)) {
      retainedEntries.set(entry.block.id, {entry, precedingAnchors: anchors});
      anchors = [];
    } else {
      anchors.push(entry.deleteStamp ? entry : createTombstone(entry, stamp));
    }
  }

  draft.properties.format = format;
  draft.properties.formatStamp = context.stamp;
  draft.clearEntries();
  for (const block of convertedBlocks) {
    const retained = retainedEntries.get(block.id);
    retained?.precedingAnchors.forEach(anchor => draft.insertEntry(anchor));
    draft.insertEntry(createConvertedEntry(retained?.entry, block, stamp));
  }
  anchors.forEach(anchor => draft.insertEntry(anchor));
}
