import {createBlock, type Block} from '@inkleaf/model/blocks';
import {createTable, createTableFields} from '@inkleaf/model/table';
import type {Editor} from '@tiptap/core';
import {closeHistory, redo} from '@tiptap/pm/history';
import {Selection, type Command} from '@tiptap/pm/state';
import type {EditingCommand, TableAction} from '../protocol';
import {changeIndent, toggleBlockType} from './blockCommands';
import {createBlockNode} from './blockMapping';
import {getBlockNodeAt} from './positions';
import {insertBlockNodes} from './transforms';
import {undoOwnEdit} from './undo';

const NEW_TABLE_SIZE = 3;

function insertBlocks(blocks: readonly Block[]): Command {
  return (state, dispatch) => {
    if (blocks.length === 0) {
      return false;
    }
    const transaction = closeHistory(state.tr);
    const position = insertBlockNodes(
      transaction,
      blocks.map(block => createBlockNode(state.schema, block)),
    );
    if (blocks[0]?.type === 'table') {
      transaction.setSelection(
        Selection.near(transaction.doc.resolve(position + 1)),
      );
    }
    dispatch?.(transaction.scrollIntoView());
    return true;
  };
}

function setCodeLanguage(language: string): Command {
  return (state, dispatch) => {
    const {$from} = state.selection;
    if (getBlockNodeAt($from).type.name !== 'codeBlock') {
      return false;
    }
    dispatch?.(
      closeHistory(state.tr).setNodeAttribute(
        $from.before(1),
        'language',
        language || null,
      ),
    );
    return true;
  };
}

function createEmptyTable(): Block {
  const cellRows = Array.from({length: NEW_TABLE_SIZE}, () =>
    Array<string>(NEW_TABLE_SIZE).fill(''),
  );
  return createBlock('table', createTableFields(createTable(cellRows)));
}

/** Deleting the last row or column deletes the table. */
function editTable(editor: Editor, action: TableAction): boolean {
  return (
    editor.commands[action]() ||
    (action.startsWith('delete') && editor.commands.deleteTable())
  );
}

/** Replaces the text from `from` to the end of the selection with a link. */
export function insertLink(
  {state, view}: Editor,
  from: number,
  text: string,
  url: string,
): void {
  const transaction = state.tr.insertText(text, from, state.selection.to);
  const end = transaction.selection.to;
  view.dispatch(
    transaction
      .addMark(end - text.length, end, state.schema.mark('link', {href: url}))
      .scrollIntoView(),
  );
}

function setLink(editor: Editor, url: string | null, text?: string): boolean {
  if (url === null) {
    return editor.commands.unsetLink();
  }
  editor.commands.extendMarkRange('link');
  const {from, to} = editor.state.selection;
  const selectedText = editor.state.doc.textBetween(from, to);
  if (selectedText !== '' && (!text || text === selectedText)) {
    return editor.commands.setLink({href: url});
  }
  insertLink(editor, selectedText === '' ? to : from, text || url, url);
  return true;
}

export function runRichCommand(
  editor: Editor,
  command: EditingCommand,
): boolean {
  const runCommand = (run: Command) =>
    run(editor.state, editor.view.dispatch, editor.view);
  switch (command.name) {
    case 'toggleMark':
      return editor.commands.toggleMark(command.mark);
    case 'toggleBlockType':
      return runCommand(toggleBlockType(command.blockType, command.level));
    case 'setLink':
      return setLink(editor, command.url, command.text);
    case 'editTable':
      return editTable(editor, command.action);
    case 'setCodeLanguage':
      return runCommand(setCodeLanguage(command.language));
    case 'insertBlocks':
      return runCommand(insertBlocks(command.blocks));
    case 'insertTable':
      return runCommand(insertBlocks([createEmptyTable()]));
    case 'insertDivider':
      return runCommand(insertBlocks([createBlock('divider')]));
    case 'indent':
      return runCommand(changeIndent(1));
    case 'outdent':
      return runCommand(changeIndent(-1));
    case 'undo':
      return runCommand(undoOwnEdit);
    case 'redo':
      return runCommand(redo);
  }
}
