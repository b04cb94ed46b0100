import {createBlock, type Block} from '@inkleaf/model/blocks';
import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';
import type {EditorState, Extension} from '@codemirror/state';
import {EditorView} from '@codemirror/view';
import {
  createClipboardHtml,
  readClipboardContent,
  readClipboardText,
  readClipboardUrl,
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

function readMarkdownSource(data: DataTransfer, model: LineModel): string {
  const content = readClipboardContent(data);
  const text = readClipboardText(data);
  // HTML without formatting often wraps Markdown source, which a conversion would escape.
  const isFormatted = content?.blocks.some(
    ({type, fields}) => type !== 'paragraph' || typeof fields.text !== 'string',
  );
  if (!content || (!isFormatted && text !== '')) {
    return text;
  }
  return model.reserveBlocks(
    content.format === 'rich'
      ? convertBlocks(content.blocks, 'markdown')
      : content.blocks,
  );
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
      paste({clipboardData}, view) {
        const {state} = view;
        if (!clipboardData || state.readOnly) {
          return false;
        }
        const isPlain =
          context.isPlainTextPaste() ||
          findSyntaxNode(state, 'FencedCode', 'InlineCode') ||
          findLink(state);
        const url = readClipboardUrl(clipboardData);
        if (url && !isPlain && !state.selection.main.empty) {
          return dispatchEdit(view, setLink(state, url));
        }
        const source = isPlain
          ? readClipboardText(clipboardData)
          : readMarkdownSource(clipboardData, model);
        return (
          source === '' || dispatchEdit(view, state.replaceSelection(source))
        );
      },
    }),
  ];
}
