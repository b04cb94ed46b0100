import {
  chainCommands,
  selectNodeBackward,
  selectNodeForward,
} from '@tiptap/pm/commands';
import {redo} from '@tiptap/pm/history';
import {keymap} from '@tiptap/pm/keymap';
import type {Node} from '@tiptap/pm/model';
import {
  AllSelection,
  TextSelection,
  type Command,
  type Plugin,
} from '@tiptap/pm/state';
import {BLOCK_SHORTCUTS} from '../shared/shortcuts';
import {
  changeIndent,
  moveBlocks,
  toggleBlockType,
  toggleTodosDone,
} from './blockCommands';
import {
  getNestingAttributes,
  insertParagraph,
  isListItem,
  setAttributes,
  setBlockType,
} from './transforms';
import {undoOwnEdit} from './undo';

const CODE_INDENT = '  ';

/** With the cursor at the start of a block, removes one level of its nesting or its type. */
const liftBlock: Command = (state, dispatch) => {
  const {$from, empty} = state.selection;
  if (!empty || $from.depth !== 1 || $from.parentOffset > 0) {
    return false;
  }
  const {attrs, type} = $from.parent;
  const transaction = state.tr;
  if (attrs.indent > 0) {
    transaction.setNodeAttribute(
      $from.before(),
      'indent',
      attrs.indent - 1 || null,
    );
  } else if (type.name !== 'paragraph') {
    setBlockType(transaction, $from.before(), 'paragraph');
  } else if (attrs.quoteDepth > 0) {
    transaction.setNodeAttribute(
      $from.before(),
      'quoteDepth',
      attrs.quoteDepth - 1 || null,
    );
  } else {
    return false;
  }
  dispatch?.(transaction.scrollIntoView());
  return true;
};

const liftEmptyBlock: Command = (state, dispatch) =>
  state.selection.$from.parent.content.size === 0 && liftBlock(state, dispatch);

const breakLineInCell: Command = (state, dispatch) => {
  if (state.selection.$from.parent.type.name !== 'cellText') {
    return false;
  }
  if (state.selection instanceof TextSelection) {
    dispatch?.(
      state.tr
        .replaceSelectionWith(state.schema.node('hardBreak'))
        .scrollIntoView(),
    );
  }
  return true;
};

/** Keeps the indentation of the line. After two empty lines at the end, leaves the block. */
const breakLineInCode: Command = (state, dispatch) => {
  const {$from, $to} = state.selection;
  if (!$from.parent.type.spec.code || !$from.sameParent($to)) {
    return false;
  }
  const textBefore = $from.parent.textBetween(0, $from.parentOffset);
  const emptyLines = /\n[ \t]*\n[ \t]*$/.exec(textBefore)?.[0];
  const transaction = state.tr;
  if (emptyLines && $from.pos === $from.end()) {
    insertParagraph(transaction, $from.after()).delete(
      $from.pos - emptyLines.length,
      $from.pos,
    );
  } else {
    const line = textBefore.slice(textBefore.lastIndexOf('\n') + 1);
    transaction.insertText(
      `\n${line.slice(0, line.length - line.trimStart().length)}`,
    );
  }
  dispatch?.(transaction.scrollIntoView());
  return true;
};

const indentCode: Command = (state, dispatch) => {
  const {$from, empty} = state.selection;
  if (!empty || !$from.parent.type.spec.code) {
    return false;
  }
  dispatch?.(state.tr.insertText(CODE_INDENT));
  return true;
};

function createSiblingBlock(block: Node, start: number | null = null): Node {
  const isContinued = isListItem(block) || block.type.name === 'quote';
  return block.type.schema.node(isContinued ? block.type : 'paragraph', {
    ...getNestingAttributes(block),
    start,
  });
}

/** The id, and so the assignee and the comments, stay with the start of the text. */
const splitBlock: Command = (state, dispatch) => {
  if (!(
    state.selection instanceof TextSelection ||
    state.selection instanceof AllSelection
  )) {
    return false;
  }
  const transaction = state.tr.deleteSelection();
  const {$from} = transaction.selection;
  const {parent} = $from;
  if (
    $from.depth === 1 &&
    $from.parentOffset === 0 &&
    parent.content.size > 0
  ) {
    if (parent.type.name === 'orderedItem') {
      setAttributes(transaction, parent, $from.before(), {start: null});
    }
    transaction.insert(
      $from.before(),
      createSiblingBlock(parent, parent.attrs.start),
    );
  } else if ($from.depth === 1) {
    transaction.split($from.pos, 1, [createSiblingBlock(parent)]);
  }
  dispatch?.(transaction.scrollIntoView());
  return true;
};

/** Selects an adjacent embed, so that only a second key press deletes it. */
function selectAdjacentEmbed(offset: 1 | -1): Command {
  const selectNode = offset > 0 ? selectNodeForward : selectNodeBackward;
  return (state, dispatch, view) =>
    state.selection.$from.depth === 1 &&
    state.doc.children[state.selection.$from.index(0) + offset]?.type.name ===
      'embed' &&
    state.selection.$from.parent.content.size > 0 &&
    selectNode(state, dispatch, view);
}

/** Keys that these commands decline fall through to Tiptap's own bindings. */
export function createKeymapPlugin(): Plugin {
  const isInTable: Command = state => state.selection.$from.depth > 1;
  const disableInTables =
    (command: Command): Command =>
    (state, dispatch) =>
      !isInTable(state) && command(state, dispatch);
  return keymap({
    Enter: chainCommands(
      breakLineInCell,
      breakLineInCode,
      liftEmptyBlock,
      splitBlock,
    ),
    'Shift-Enter': breakLineInCode,
    Backspace: chainCommands(liftBlock, selectAdjacentEmbed(-1)),
    Delete: selectAdjacentEmbed(1),
    Tab: disableInTables(chainCommands(indentCode, changeIndent(1))),
    'Shift-Tab': disableInTables(changeIndent(-1)),
    'Mod-]': changeIndent(1),
    'Mod-[': changeIndent(-1),
    'Mod-Enter': toggleTodosDone,
    'Alt-ArrowUp': moveBlocks('up'),
    'Alt-ArrowDown': moveBlocks('down'),
    'Mod-z': undoOwnEdit,
    'Mod-Shift-z': redo,
    'Mod-y': redo,
    ...Object.fromEntries(
      BLOCK_SHORTCUTS.map(({key, blockType, level}) => [
        key,
        toggleBlockType(blockType, level),
      ]),
    ),
  });
}
