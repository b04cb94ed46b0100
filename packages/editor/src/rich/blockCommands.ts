import type {TextBlockType} from '@inkleaf/model/blocks';
import {MAX_INDENT} from '@inkleaf/model/limits';
import type {Node} from '@tiptap/pm/model';
import {TextSelection, type Command} from '@tiptap/pm/state';
import {getBlockType, readPlainText} from './blockMapping';
import {
  getSelectedBlocks,
  isListItem,
  setAttributes,
  setBlockType,
} from './transforms';

/** Replaces several adjacent text blocks with one code block, which keeps the id of the first. */
const joinIntoCodeBlock: Command = (state, dispatch) => {
  const blocks = getSelectedBlocks(state.selection);
  const [first] = blocks;
  const last = blocks.at(-1);
  if (
    !first ||
    !last ||
    first === last ||
    blocks.some(({node}) => !node.isTextblock)
  ) {
    return false;
  }
  const text = blocks.map(({node}) => readPlainText(node)).join('\n');
  const codeBlock = state.schema.node(
    'codeBlock',
    first.node.attrs,
    state.schema.text(text),
  );
  const transaction = state.tr.replaceWith(
    first.position,
    last.position + last.node.nodeSize,
    codeBlock,
  );
  const cursor = TextSelection.create(
    transaction.doc,
    first.position + 1 + text.length,
  );
  dispatch?.(transaction.setSelection(cursor).scrollIntoView());
  return true;
};

/** Converts the selected blocks to `blockType`, or to paragraphs when all of them have that type. */
export function toggleBlockType(blockType: TextBlockType, level = 1): Command {
  const hasType = (node: Node) =>
    getBlockType(node) === blockType &&
    (blockType !== 'heading' || (node.attrs.level ?? 1) === level);
  return (state, dispatch) => {
    if (blockType === 'code' && joinIntoCodeBlock(state, dispatch)) {
      return true;
    }
    const blocks = getSelectedBlocks(state.selection).filter(
      ({node}) => node.isTextblock,
    );
    const targetType = blocks.every(({node}) => hasType(node))
      ? 'paragraph'
      : blockType;
    const transaction = state.tr;
    for (const {position} of blocks.reverse()) {
      setBlockType(
        transaction,
        position,
        targetType,
        targetType === 'paragraph' ? {indent: null} : {level},
      );
    }
    dispatch?.(transaction.scrollIntoView());
    return true;
  };
}

/** A block can nest one level under a preceding list item. Fails outside lists, so Tab moves the focus. */
export function changeIndent(offset: 1 | -1): Command {
  return (state, dispatch) => {
    const blocks = getSelectedBlocks(state.selection);
    const transaction = state.tr;
    for (const {node, position} of blocks) {
      const previous = transaction.doc.resolve(position).nodeBefore;
      const maxIndent = previous
        ? (previous.attrs.indent ?? 0) + Number(isListItem(previous))
        : 0;
      const indent = (node.attrs.indent ?? 0) + offset;
      if (offset > 0 && indent > Math.min(maxIndent, MAX_INDENT)) {
        break;
      }
      setAttributes(transaction, node, position, {
        indent: indent > 0 ? indent : null,
      });
    }
    if (transaction.docChanged) {
      dispatch?.(transaction);
    }
    return transaction.docChanged || blocks.some(({node}) => isListItem(node));
  };
}

/** Moves the adjacent block to the other side of the selected ones, which keeps the selection. */
export function moveBlocks(direction: 'up' | 'down'): Command {
  return (state, dispatch) => {
    const blocks = getSelectedBlocks(state.selection);
    const [first] = blocks;
    const last = blocks.at(-1);
    if (!first || !last) {
      return false;
    }
    const from = first.position;
    const to = last.position + last.node.nodeSize;
    const {nodeBefore} = state.doc.resolve(from);
    const {nodeAfter} = state.doc.resolve(to);
    const transaction = state.tr;
    if (direction === 'up' && nodeBefore) {
      transaction
        .insert(to, nodeBefore)
        .delete(from - nodeBefore.nodeSize, from);
    } else if (direction === 'down' && nodeAfter) {
      transaction.delete(to, to + nodeAfter.nodeSize).insert(from, nodeAfter);
    }
    dispatch?.(transaction.scrollIntoView());
    return true;
  };
}

export const toggleTodosDone: Command = (state, dispatch) => {
  const todos = getSelectedBlocks(state.selection).filter(
    ({node}) => node.type.name === 'todo',
  );
  if (todos.length === 0) {
    return false;
  }
  const done = todos.every(({node}) => node.attrs.done) ? null : true;
  const transaction = state.tr;
  todos.forEach(({node, position}) =>
    setAttributes(transaction, node, position, {done}),
  );
  dispatch?.(transaction);
  return true;
};
