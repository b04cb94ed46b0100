import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';
import {
  indentLess,
  indentMore,
  isolateHistory,
  redo,
  undo,
} from '@codemirror/commands';
import type {EditorState, Line, TransactionSpec} from '@codemirror/state';
import type {EditorView} from '@codemirror/view';
import type {EditingCommand} from '../protocol';
import {setLink, toggleMark} from './inlineEdits';
import {insertLines, toggleBlockType} from './lineEdits';
import type {LineModel} from './LineModel';

const TABLE_SOURCE = [
  '|  |  |  |',
  '| --- | --- | --- |',
  '|  |  |  |',
  '|  |  |  |',
].join('\n');
const FIRST_CELL_OFFSET = 2;

/** Dispatches an edit as an undo step of its own. */
export function dispatchEdit(view: EditorView, edit: TransactionSpec): true {
  view.dispatch(edit, {
    scrollIntoView: true,
    annotations: isolateHistory.of('full'),
  });
  return true;
}

function getSelectedSourceLines(
  {doc, selection}: EditorState,
  model: LineModel,
): Line[] {
  const {from, to} = selection.main;
  const firstNumber = doc.lineAt(from).number;
  const lastNumber = doc.lineAt(Math.max(from, to - 1)).number;
  return Array.from({length: lastNumber - firstNumber + 1}, (_, index) =>
    doc.line(firstNumber + index),
  ).filter(line => !model.isEmbedLine(line.number));
}

export function runMarkdownCommand(
  view: EditorView,
  model: LineModel,
  command: EditingCommand,
): boolean {
  const {state} = view;
  const lines = getSelectedSourceLines(state, model);
  switch (command.name) {
    case 'toggleMark':
      return dispatchEdit(view, toggleMark(state, lines, command.mark));
    case 'toggleBlockType':
      return dispatchEdit(
        view,
        toggleBlockType(state, lines, command.blockType, command.level),
      );
    case 'setLink':
      return dispatchEdit(view, setLink(state, command.url, command.text));
    case 'insertBlocks':
      return dispatchEdit(
        view,
        insertLines(
          state,
          model.reserveBlocks(convertBlocks(command.blocks, 'markdown')),
        ),
      );
    case 'insertTable':
      return dispatchEdit(
        view,
        insertLines(state, TABLE_SOURCE, FIRST_CELL_OFFSET),
      );
    case 'insertDivider':
      return dispatchEdit(view, insertLines(state, '---'));
    case 'indent':
      return indentMore(view);
    case 'outdent':
      return indentLess(view);
    case 'undo':
      return undo(view);
    case 'redo':
      return redo(view);
    case 'editTable':
    case 'setCodeLanguage':
      return false;
  }
}
