import {createBlock, type Block} from '@inkleaf/model/blocks';
import {createTableFields} from '@inkleaf/model/table';
import {Plugin, Selection, type EditorState} from '@tiptap/pm/state';
import {CellSelection} from '@tiptap/pm/tables';
import type {EditorView} from '@tiptap/pm/view';
import {createClipboardHtml} from '../shared/clipboard';
import type {SurfaceContext} from '../Surface';
import {readBlock, readTableRows} from './blockMapping';
import {insertTransferredData} from './paste';
import {formatPlainText} from './plainText';

function getCopiedBlocks({selection, schema}: EditorState): Block[] {
  const {$from, $to} = selection;
  if (selection instanceof CellSelection) {
    const {content} = selection.content();
    const rows =
      content.firstChild?.type.name === 'table'
        ? content.firstChild.children
        : content.content;
    return [createBlock('table', createTableFields(readTableRows(rows)))];
  }
  if ($from.parent.isTextblock && $from.sameParent($to)) {
    const content = $from.parent.content.cut(
      $from.parentOffset,
      $to.parentOffset,
    );
    return [readBlock(schema.node('paragraph', null, content))];
  }
  return selection.content().content.content.map(readBlock);
}

function writeSelection({state}: EditorView, data: DataTransfer): void {
  const blocks = getCopiedBlocks(state);
  data.setData('text/html', createClipboardHtml({format: 'rich', blocks}));
  data.setData('text/plain', formatPlainText(blocks));
}

function handleCopy(view: EditorView, event: ClipboardEvent): boolean {
  if (view.state.selection.empty || !event.clipboardData) {
    return false;
  }
  event.preventDefault();
  writeSelection(view, event.clipboardData);
  if (event.type === 'cut' && view.editable) {
    view.dispatch(view.state.tr.deleteSelection().scrollIntoView());
  }
  return true;
}

export function moveCursorToPoint(
  view: EditorView,
  left: number,
  top: number,
): void {
  const {doc, tr} = view.state;
  const position = view.posAtCoords({left, top})?.pos ?? doc.content.size;
  view.dispatch(tr.setSelection(Selection.near(doc.resolve(position))));
}

export function createClipboardPlugin(context: SurfaceContext): Plugin {
  return new Plugin({
    props: {
      handleDOMEvents: {
        copy: handleCopy,
        cut: handleCopy,
        paste(view, event) {
          event.preventDefault();
          if (view.editable && event.clipboardData) {
            insertTransferredData(view, event.clipboardData, context);
          }
          return true;
        },
      },
      // ProseMirror itself moves content that is dragged within the note.
      handleDrop(view, event) {
        if (view.dragging || !event.dataTransfer) {
          return false;
        }
        moveCursorToPoint(view, event.clientX, event.clientY);
        insertTransferredData(view, event.dataTransfer, context);
        view.focus();
        return true;
      },
    },
  });
}
