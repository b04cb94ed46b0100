import {createBlock, type Block} from '@inkleaf/model/blocks';
import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';
import type {EditorState, Extension} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import {
  createClipboardHtml,
  emitEmbeddedFiles,
  readClipboardContent,
  readClipboardText,
  readClipboardUrl,
  type ClipboardContent,
} from '../shared/clipboard';
import type {SurfaceContext} from '../Surface';
import {dispatchEdit} from './commands';
import {setLink} from './inlineEdits';
import type {LineModel} from './LineModel';
import {findLink, findSyntaxNode} from './syntax';

function getCopiedBlocks(state: EditorState, model: LineModel): Block[] {
  const {from, to} = state.selection.main;
  const firstNumber = state.doc.lineAt(from).number;
  return state
    .sliceDoc(from, to)
    .split('\n')
    .map((text, index) =>
      text === state.doc.line(firstNumber + index).text
        ? model.getBlock(firstNumber + index)
        : createBlock('sourceLine', {text}),
    );
}

/** CodeMirror copies plain source; this adds the fields that the source does not hold. */
function handleCopy(
  event: ClipboardEvent,
  view: EditorView,
  model: LineModel,
): boolean {
  const {from, to, empty} = view.state.selection.main;
  const blocks = getCopiedBlocks(view.state, model);
  const isSourceOnly = blocks.every(
    ({type, fields}) =>
      type === 'sourceLine' && Object.keys(fields).length <= 1,
  );
  if (empty || isSourceOnly || !event.clipboardData) {
    return false;
  }
  event.clipboardData.setData(
    'text/html',
    createClipboardHtml({format: 'markdown', blocks}),
  );
  event.clipboardData.setData('text/plain', view.state.sliceDoc(from, to));
  if (event.type === 'cut' && !view.state.readOnly) {
    dispatchEdit(view, {changes: {from, to}});
  }
  return true;
}

/** HTML without formatting often wraps Markdown source, which a conversion would escape. */
function isFormatted({blocks}: ClipboardContent): boolean {
  return blocks.some(
    ({type, fields}) => type !== 'paragraph' || typeof fields.text !== 'string',
  );
}

/** Returns the source of `content`. Anything but running text starts and ends a line. */
function createPastedSource(
  {doc, selection}: EditorState,
  model: LineModel,
  {format, blocks}: ClipboardContent,
): string {
  const {from, to} = selection.main;
  const getSeparator = (block: Block | undefined, touchesText: boolean) =>
    touchesText && block?.type !== 'paragraph' && block?.type !== 'sourceLine'
      ? '\n\n'
      : '';
  return (
    getSeparator(blocks[0], doc.lineAt(from).from < from) +
    model.reserveBlocks(
      format === 'rich' ? convertBlocks(blocks, 'markdown') : blocks,
    ) +
    getSeparator(blocks.at(-1), doc.lineAt(to).to > to)
  );
}

function handlePaste(
  data: DataTransfer,
  view: EditorView,
  model: LineModel,
  context: SurfaceContext,
): true {
  const {state} = view;
  const isPlain =
    context.isPlainTextPaste() ||
    findSyntaxNode(state, 'FencedCode', 'InlineCode') ||
    findLink(state);
  const url = readClipboardUrl(data);
  const text = readClipboardText(data);
  const content = isPlain || url ? undefined : readClipboardContent(data);
  if (url && !isPlain && !state.selection.main.empty) {
    dispatchEdit(view, setLink(state, url));
  } else if (content && (isFormatted(content) || text === '')) {
    dispatchEdit(
      view,
      state.replaceSelection(createPastedSource(state, model, content)),
    );
    emitEmbeddedFiles(content, context.emitEvent);
  } else if (text !== '') {
    dispatchEdit(view, state.replaceSelection(text));
  }
  return true;
}

export function createClipboardHandlers(
  model: LineModel,
  context: SurfaceContext,
): Extension {
  return [
    EditorView.clipboardInputFilter.of(text => text.replace(/\r\n?/g, '\n')),
    EditorView.domEventHandlers({
      copy: (event, view) => handleCopy(event, view, model),
      cut: (event, view) => handleCopy(event, view, model),
      paste: ({clipboardData}, view) =>
        clipboardData !== null &&
        !view.state.readOnly &&
        handlePaste(clipboardData, view, model, context),
    }),
  ];
}
