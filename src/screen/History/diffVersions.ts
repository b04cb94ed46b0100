import {isDiagramBlock} from '@inkleaf/diagram/fields';
import {diffBlocks} from '@inkleaf/model/blockDiff';
import {isEmbedBlockType, type Block} from '@inkleaf/model/blocks';
import {getBlockText} from '@inkleaf/model/conversion/blockText';
import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';
import {getEmbedLabel} from '@inkleaf/model/conversion/embedReference';
import type {BlockOp} from '@inkleaf/model/ops';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';
import {diffWords, type TextPart} from './diffWords';
import type {RestorableContent} from './restoreContent';

export interface DiffLine {
  block: Block;
  status: TextPart['type'] | 'changed';
  parts: TextPart[];
  /** Names a change that `parts` does not show. */
  caption?: string;
}

/** No block can have this id. */
const TITLE_BLOCK_ID = '';

function getLineText(block: Block): string {
  const text = getBlockText(block);
  if (block.type === 'table') {
    return text.replace(/\t/g, ' | ');
  }
  return isEmbedBlockType(block.type)
    ? text.replace(/\n/g, ' · ') || getEmbedLabel(block) || 'Image'
    : text;
}

function getBlocksWithTitle(title: string, blocks: readonly Block[]): Block[] {
  return [
    {id: TITLE_BLOCK_ID, type: 'heading', fields: {text: title}},
    ...blocks,
  ];
}

function createWholeLine(status: TextPart['type'], block: Block): DiffLine {
  return {block, status, parts: [{type: status, text: getLineText(block)}]};
}

function describeChange(
  op: BlockOp,
  block: Block,
  hasTextChange: boolean,
): string | undefined {
  if (op.type !== 'updateBlock') {
    return 'Moved';
  }
  if (block.type === 'todo' && 'done' in op.fields) {
    return op.fields.done ? 'Ticked' : 'Unticked';
  }
  if ('assigneeId' in op.fields || 'dueDate' in op.fields) {
    return 'Assignee or due date changed';
  }
  if (hasTextChange) {
    return undefined;
  }
  return isDiagramBlock(block) ? 'Diagram changed' : 'Formatting changed';
}

function createLine(
  block: Block,
  op: BlockOp | undefined,
  previousBlock: Block | undefined,
): DiffLine {
  if (!op) {
    return createWholeLine('unchanged', block);
  }
  if (op.type === 'insertBlock' || !previousBlock) {
    return createWholeLine('added', block);
  }
  const [previousText, text] = [getLineText(previousBlock), getLineText(block)];
  return {
    block,
    status: 'changed',
    parts: diffWords(previousText, text),
    caption: describeChange(op, block, previousText !== text),
  };
}

/** Returns the lines of the blocks that `ops` delete, by the id of the retained block before them. */
function groupRemovedLines(
  blocks: readonly Block[],
  ops: readonly BlockOp[],
): Map<string, DiffLine[]> {
  const deletedIds = new Set(
    ops.flatMap(op => (op.type === 'deleteBlock' ? op.blockId : [])),
  );
  const linesByAnchorId = new Map<string, DiffLine[]>();
  let anchorId = TITLE_BLOCK_ID;
  for (const block of blocks) {
    if (deletedIds.has(block.id)) {
      getOrInsert(linesByAnchorId, anchorId, () => []).push(
        createWholeLine('removed', block),
      );
    } else {
      anchorId = block.id;
    }
  }
  return linesByAnchorId;
}

/** Returns one line for the title and for each block of either version, in the format of `after`. */
export function diffVersions(
  before: RestorableContent,
  after: RestorableContent,
): DiffLine[] {
  const beforeBlocks = getBlocksWithTitle(
    before.title,
    before.format === after.format
      ? before.blocks
      : convertBlocks(before.blocks, after.format),
  );
  const afterBlocks = getBlocksWithTitle(after.title, after.blocks);
  const ops = diffBlocks(beforeBlocks, afterBlocks);
  const lastOpsById = new Map(
    ops.map(op => [op.type === 'insertBlock' ? op.block.id : op.blockId, op]),
  );
  const beforeBlocksById = new Map(
    beforeBlocks.map(block => [block.id, block]),
  );
  const removedLines = groupRemovedLines(beforeBlocks, ops);
  return afterBlocks.flatMap(block => [
    createLine(
      block,
      lastOpsById.get(block.id),
      beforeBlocksById.get(block.id),
    ),
    ...(removedLines.get(block.id) ?? []),
  ]);
}

/** Returns the lines that differ, each with one line of text as context on both sides. */
export function getChangedLines(lines: readonly DiffLine[]): DiffLine[] {
  return lines.filter((line, index) =>
    (isEmbedBlockType(line.block.type)
      ? [line]
      : lines.slice(Math.max(index - 1, 0), index + 2)
    ).some(({status}) => status !== 'unchanged'),
  );
}
