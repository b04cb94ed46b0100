import {createBlock, type Block} from '@inkleaf/model/blocks';
import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';
import {convertMarkdownToBlocks} from '@inkleaf/model/conversion/markdownToBlocks';
import {Fragment, Slice, type Node} from '@tiptap/pm/model';
import {closeHistory} from '@tiptap/pm/history';
import {NodeSelection, TextSelection, type Transaction} from '@tiptap/pm/state';
import {handlePaste as pasteTableCells} from '@tiptap/pm/tables';
import type {EditorView} from '@tiptap/pm/view';
import {
  emitEmbeddedFiles,
  readClipboardContent,
  readClipboardText,
  readClipboardUrl,
} from '../shared/clipboard';
import type {SurfaceContext} from '../Surface';
import {createBlockNode} from './blockMapping';
import {getNestingAttributes, insertBlockNodes, isListItem} from './transforms';

const MARKDOWN_PATTERN =
  /^ {0,3}(#{1,6} |[-*+] |\d{1,3}[.)] |> |```|\|.+\|$)|\*\*[^*\n]+\*\*|`[^`\n]+`|\]\(https?:/m;

function convertText(text: string, isPlain: boolean): Block[] {
  return !isPlain && MARKDOWN_PATTERN.test(text)
    ? convertMarkdownToBlocks(text)
    : text.split('\n').map(line => createBlock('paragraph', {text: line}));
}

/** Overwrites the cells from the cursor on, as a spreadsheet does. The target keeps its column ids. */
function pasteIntoTable(view: EditorView, table: Node): boolean {
  const rows = table.children.map(row =>
    row.type.create(
      null,
      row.children.map(cell => cell.type.create(null, cell.content)),
    ),
  );
  return pasteTableCells(
    view,
    new ClipboardEvent('paste'),
    new Slice(Fragment.from(rows), 0, 0),
  );
}

/** Returns how many leading nodes continue the current text instead of becoming blocks. */
function countInlineNodes(parent: Node, nodes: readonly Node[]): number {
  if (parent.type.name === 'cellText') {
    return nodes.every(node => node.isTextblock && !node.type.spec.code)
      ? nodes.length
      : 0;
  }
  return parent.isTextblock && nodes[0]?.type.name === 'paragraph' ? 1 : 0;
}

function insertPastedNodes(
  transaction: Transaction,
  nodes: readonly Node[],
): void {
  const {parent, pos} = transaction.selection.$to;
  const inlineCount = countInlineNodes(parent, nodes);
  const lineBreak = parent.type.schema.node('hardBreak');
  transaction.insert(
    pos,
    nodes
      .slice(0, inlineCount)
      .flatMap((node, index) =>
        index > 0 ? [lineBreak, ...node.children] : node.children,
      ),
  );
  const continuesList =
    isListItem(parent) && nodes.every(node => node.type.name === 'paragraph');
  const blockNodes = nodes
    .slice(inlineCount)
    .map(node =>
      continuesList
        ? parent.type.create(
            {...node.attrs, ...getNestingAttributes(parent)},
            node.content,
          )
        : node,
    );
  if (blockNodes.length > 0) {
    insertBlockNodes(transaction, blockNodes);
  }
}

/** Replaces the selection with pasted or dropped data. */
export function insertTransferredData(
  view: EditorView,
  data: DataTransfer,
  {isPlainTextPaste, emitEvent}: SurfaceContext,
): void {
  const isPlain = isPlainTextPaste();
  const {schema, selection} = view.state;
  const transaction = closeHistory(view.state.tr).scrollIntoView();
  const isInCode = Boolean(selection.$from.parent.type.spec.code);
  const text = readClipboardText(data);
  const url = isPlain ? undefined : readClipboardUrl(data);
  const content = isPlain || isInCode ? undefined : readClipboardContent(data);
  if (!content && text === '') {
    return;
  }
  if (isInCode) {
    return view.dispatch(transaction.insertText(text));
  }
  if (url && selection instanceof TextSelection && !selection.empty) {
    return view.dispatch(
      transaction.addMark(
        selection.from,
        selection.to,
        schema.mark('link', {href: url}),
      ),
    );
  }

  const blocks =
    content?.format === 'markdown'
      ? convertBlocks(content.blocks, 'rich')
      : (content?.blocks ?? convertText(text, isPlain));
  const nodes = blocks.map(block => createBlockNode(schema, block));
  if (
    nodes.length === 1 &&
    nodes[0]?.type.name === 'table' &&
    pasteIntoTable(view, nodes[0])
  ) {
    return;
  }
  if (!(selection instanceof NodeSelection)) {
    transaction.deleteSelection();
  }
  if (
    !content &&
    nodes.length === 1 &&
    nodes[0]?.textContent === text &&
    transaction.selection.empty
  ) {
    // Unformatted text takes the marks at the cursor.
    transaction.insertText(text);
  } else {
    insertPastedNodes(transaction, nodes);
  }
  // The `paste` event name makes Tiptap link the URLs in the text.
  view.dispatch(
    content ? transaction : transaction.setMeta('uiEvent', 'paste'),
  );
  emitEmbeddedFiles(content, emitEvent);
}
