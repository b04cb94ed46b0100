import {createBlock, isTextBlockType, type Block} from '@inkleaf/model/blocks';
import type {
  ConflictEntry,
  SavedConflictCopy,
} from '@inkleaf/model/historyProtocol';
import {convertSingleBlock} from '@inkleaf/model/merge/mergeFormat';
import {isBlockTypeOfFormat} from '@inkleaf/model/merge/validation';
import {getPlainText} from '@inkleaf/model/richText';
import type {RestorableContent} from './restoreContent';

export type LocatedCopy = Pick<ConflictEntry, 'blockId' | 'blockType'> &
  Pick<SavedConflictCopy, 'fieldName' | 'value' | 'text'>;

/** Returns the block that the copy came from, if that block still has the copy's field. */
function findSourceBlock(
  {blocks}: RestorableContent,
  {blockId, fieldName}: LocatedCopy,
): Block | undefined {
  return blocks.find(({id, fields}) => id === blockId && fieldName in fields);
}

/** Returns the copy as new blocks in the format of `content`. */
function createCopyBlocks(
  content: RestorableContent,
  copy: LocatedCopy,
): [Block, ...Block[]] {
  const type =
    copy.blockType && isTextBlockType(copy.blockType)
      ? copy.blockType
      : 'paragraph';
  const sourceBlock = findSourceBlock(content, copy);
  const fields = sourceBlock?.type === type ? sourceBlock.fields : {};
  return convertSingleBlock(
    createBlock(type, {...fields, text: copy.value}),
    content.format,
  );
}

/** Returns the text that replaced the copy, or undefined when its block or field is gone. */
export function getCurrentText(
  content: RestorableContent,
  copy: LocatedCopy,
): string | undefined {
  if (copy.blockId === null) {
    return content.title;
  }
  const sourceBlock = findSourceBlock(content, copy);
  return sourceBlock && getPlainText(sourceBlock.fields[copy.fieldName]);
}

/** Returns the index after the copy's block: the start for a title, the end for a deleted block. */
function getInsertionIndex(
  {blocks}: RestorableContent,
  {blockId}: LocatedCopy,
): number {
  return blockId === null
    ? 0
    : blocks.findIndex(({id}) => id === blockId) + 1 || blocks.length;
}

/** True once the copy was restored, or kept as a block of its own. */
export function isCopyInNote(
  content: RestorableContent,
  copy: LocatedCopy,
): boolean {
  if (getCurrentText(content, copy) === copy.text) {
    return true;
  }
  const texts = new Set(
    content.blocks.map(({fields}) => getPlainText(fields.text)),
  );
  return createCopyBlocks(content, copy).every(({fields}) =>
    texts.has(getPlainText(fields.text)),
  );
}

/** "Keep both": adds the copy after the text that replaced it. */
export function insertCopy(
  content: RestorableContent,
  copy: LocatedCopy,
): RestorableContent {
  const {blocks} = content;
  const index = getInsertionIndex(content, copy);
  return {
    ...content,
    blocks: [
      ...blocks.slice(0, index),
      ...createCopyBlocks(content, copy),
      ...blocks.slice(index),
    ],
  };
}

function getRestoredBlocks(
  content: RestorableContent,
  copy: LocatedCopy,
  block: Block,
): Block[] {
  if (
    isBlockTypeOfFormat(copy.blockType ?? 'paragraph', content.format) ||
    copy.fieldName !== 'text'
  ) {
    return [
      {...block, fields: {...block.fields, [copy.fieldName]: copy.value}},
    ];
  }
  const [{type, fields}, ...otherBlocks] = createCopyBlocks(content, copy);
  return [
    {id: block.id, type, fields: {...block.fields, ...fields}},
    ...otherBlocks,
  ];
}

/** "Restore": writes the copy back to its field, or adds it when that field is gone. */
export function restoreCopy(
  content: RestorableContent,
  copy: LocatedCopy,
): RestorableContent {
  if (copy.blockId === null) {
    return {...content, title: copy.text};
  }
  const sourceBlock = findSourceBlock(content, copy);
  if (!sourceBlock) {
    return insertCopy(content, copy);
  }
  const blocks = content.blocks.flatMap(block =>
    block === sourceBlock ? getRestoredBlocks(content, copy, block) : block,
  );
  return {...content, blocks};
}
