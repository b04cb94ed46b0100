import {applyFieldChanges} from '@inkleaf/model/blockDiff';
import {isTextField, type Block} from '@inkleaf/model/blocks';
import {getBlocks, type NoteContent} from '@inkleaf/model/merge/noteState';
import type {NoteState, Op} from '@inkleaf/model/ops';

type UpdateOp = Extract<Op, {type: 'updateBlock'}>;

/** Without a block to hold them, the op's text fields become paragraphs. */
function getUpdatedBlocks(block: Block | undefined, op: UpdateOp): Block[] {
  if (block) {
    const fields = applyFieldChanges(block.fields, op.fields);
    return [{id: block.id, type: op.blockType ?? block.type, fields}];
  }
  return Object.entries(op.fields)
    .filter(([fieldName, value]) => isTextField(fieldName) && value !== null)
    .map(([fieldName, text]) => ({
      id: fieldName === 'text' ? op.blockId : fieldName.replace(/:/g, '-'),
      type: 'paragraph',
      fields: {text},
    }));
}

/**
 * Returns the title and the blocks that `ops` write, in note order. The rest of the note is left
 * out, since the user may have lost access to it. Checks no limit, so it works for any op.
 */
export function getWrittenContent(
  state: NoteState,
  ops: readonly Op[],
): NoteContent {
  let {title} = state;
  const blocksById = new Map(getBlocks(state).map(block => [block.id, block]));
  const writtenIds = new Set<string>();
  const writeBlock = (block: Block) => {
    blocksById.set(block.id, block);
    writtenIds.add(block.id);
  };
  for (const op of ops.flatMap<Op>(op => (op.type === 'group' ? op.ops : op))) {
    if (op.type === 'setTitle') {
      title = op.title;
    } else if (op.type === 'insertBlock') {
      writeBlock(op.block);
    } else if (op.type === 'updateBlock') {
      getUpdatedBlocks(blocksById.get(op.blockId), op).forEach(writeBlock);
    }
  }
  const blocks = [...blocksById.values()].filter(({id}) => writtenIds.has(id));
  return {title, format: state.format, blocks};
}
