import {applyFieldChanges, diffFields} from '../blockDiff';
import {isTextBlockType, isTextField, type Block} from '../blocks';
import type {BlockEntry, BlockOp, UpdateOp} from '../ops';
import {mergeFields, preserveUnseenText} from './mergeFields';
import {convertToDraftFormat, getBlockInOpFormat} from './mergeFormat';
import {isConcurrent, saveConflictCopy, type OpContext} from './NoteDraft';
import {createTombstone} from './tombstone';
import {isBlockTypeOfFormat} from './validation';

/** The key in `fieldStamps` that records a block's last move. No field can have this name. */
export const POSITION_STAMP_NAME = '_position';

/** Moves the cursor to where a block belongs after `afterBlockId`. */
function seekInsertionPoint(
  {draft, clientOp, opFormat}: OpContext,
  afterBlockId: string | null,
): void {
  const anchor = draft.entries.seekAnchor(afterBlockId);
  if (opFormat !== draft.properties.format) {
    // The further lines of a converted block have ids derived from its id.
    draft.entries.skipWhile(entry =>
      entry.block.id.startsWith(`${afterBlockId}.`),
    );
  }
  // A client's run stays contiguous: it continues directly after its own block, and otherwise
  // starts after the runs that others inserted concurrently.
  if (anchor?.insertStamp?.[1] !== clientOp.clientId) {
    draft.entries.skipWhile(entry => isConcurrent(clientOp, entry.insertStamp));
  }
}

/** Overwrites the entry at the cursor with `block`. */
function overwriteEntry(
  context: OpContext,
  entry: BlockEntry,
  block: Block,
): void {
  mergeFields(
    context,
    entry,
    diffFields(entry.block.fields, block.fields),
    block.type,
  );
}

/** Inserts `blocks` as a run. A block whose id exists overwrites that block or replaces its tombstone. */
function insertBlocks(
  context: OpContext,
  afterBlockId: string | null,
  blocks: readonly Block[],
): void {
  const {draft, stamp} = context;
  let anchorId = afterBlockId;
  for (const {id, type, fields} of blocks) {
    const block = {id, type, fields: applyFieldChanges({}, fields)};
    const existingEntry = draft.entries.seekItem(id);
    if (existingEntry && !existingEntry.deleteStamp) {
      overwriteEntry(context, existingEntry, block);
    } else {
      if (existingEntry) {
        draft.removeEntry();
      }
      seekInsertionPoint(context, anchorId);
      draft.insertEntry({block, insertStamp: stamp});
    }
    anchorId = id;
  }
}

/** Applies `op` and returns true, or returns false when no block can hold its fields. */
function tryUpdateBlock(context: OpContext, op: UpdateOp): boolean {
  const {draft, opFormat, stamp} = context;
  const {format} = draft.properties;
  const entry = draft.entries.seekItem(op.blockId);
  const baseBlock =
    entry?.deleteStamp || opFormat === format
      ? entry?.block
      : entry && getBlockInOpFormat(context, entry.block);
  if (
    !entry ||
    !baseBlock ||
    !canHoldFields(baseBlock, op) ||
    !isBlockTypeOfFormat(baseBlock.type, opFormat)
  ) {
    return false;
  }
  const type = isTextBlockType(baseBlock.type)
    ? (op.blockType ?? baseBlock.type)
    : baseBlock.type;
  if (!entry.deleteStamp && opFormat === format) {
    mergeFields(context, entry, op.fields, type);
    return true;
  }
  if (entry.deleteStamp && !('text' in op.fields)) {
    return false;
  }

  const updatedBlock = {
    id: op.blockId,
    type,
    fields: applyFieldChanges(baseBlock.fields, op.fields),
  };
  const [firstBlock, ...otherBlocks] = convertToDraftFormat(
    draft,
    updatedBlock,
  );
  draft.entries.seekItem(op.blockId);
  if (entry.deleteStamp) {
    draft.replaceEntry({block: firstBlock, insertStamp: stamp});
  } else {
    overwriteEntry(context, entry, firstBlock);
  }
  insertBlocks(context, op.blockId, otherBlocks);
  return true;
}

/** False when a conversion has changed the block to a type that would not show the op's text. */
function canHoldFields({type}: Block, {fields}: UpdateOp): boolean {
  return (
    (!('text' in fields) || isTextBlockType(type)) &&
    (!('alt' in fields) || type === 'image')
  );
}

export function mergeBlockOp(context: OpContext, op: BlockOp): void {
  const {draft, opFormat, stamp} = context;
  if (op.type === 'insertBlock') {
    insertBlocks(
      context,
      op.afterBlockId,
      convertToDraftFormat(draft, op.block),
    );
    return;
  }
  if (op.type === 'updateBlock') {
    if (!tryUpdateBlock(context, op)) {
      const block = draft.entries.seekItem(op.blockId)?.block ?? {
        id: op.blockId,
      };
      for (const fieldName of Object.keys(op.fields).filter(isTextField)) {
        saveConflictCopy(
          context,
          block,
          fieldName,
          op.fields[fieldName],
          stamp,
        );
      }
    }
    return;
  }

  const entry = draft.entries.seekItem(op.blockId);
  // In another format, a block without a one-to-one counterpart is not the one that the author meant.
  if (
    !entry ||
    entry.deleteStamp ||
    (opFormat !== draft.properties.format &&
      !getBlockInOpFormat(context, entry.block))
  ) {
    return;
  }
  if (op.type === 'deleteBlock') {
    Object.keys(entry.block.fields).forEach(fieldName =>
      preserveUnseenText(context, entry, fieldName),
    );
    draft.replaceEntry(createTombstone(entry, stamp));
  } else if (op.afterBlockId !== op.blockId) {
    draft.removeEntry();
    seekInsertionPoint(context, op.afterBlockId);
    draft.insertEntry({
      ...entry,
      fieldStamps: {...entry.fieldStamps, [POSITION_STAMP_NAME]: stamp},
    });
  }
}
