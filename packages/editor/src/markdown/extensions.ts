import {isSafeLink} from '@inkleaf/model/links';
import type {MarkName} from '@inkleaf/model/richText';
import {
  history,
  historyKeymap,
  indentWithTab,
  insertNewline,
  moveLineDown,
  moveLineUp,
  standardKeymap,
} from '@codemirror/commands';
import {
  deleteMarkupBackward,
  insertNewlineContinueMarkupCommand,
  markdownLanguage,
} from '@codemirror/lang-markdown';
import {
  HighlightStyle,
  indentUnit,
  syntaxHighlighting,
} from '@codemirror/language';
import {EditorState, type Extension} from '@codemirror/state';
import {
  EditorView,
  keymap,
  placeholder,
  type Command,
  type KeyBinding,
} from '@codemirror/view';
import {tags} from '@lezer/highlight';
import type {EditingCommand} from '../protocol';
import {BLOCK_SHORTCUTS} from '../shared/shortcuts';
import {
  PLACEHOLDER_TEXT,
  SCROLL_MARGIN_PX,
  TEXTBOX_ATTRIBUTES,
  type SurfaceContext,
} from '../Surface';
import {createClipboardHandlers} from './clipboardHandlers';
import {dispatchEdit, runMarkdownCommand} from './commands';
import {
  createLineDecorations,
  cursorLayer,
  flashLayer,
  matchLayer,
} from './decorations';
import {createEmbedFilter} from './embedFilter';
import type {LineModel} from './LineModel';
import {findLink, parseLinePrefix} from './syntax';

/** The keys that Tiptap's mark extensions bind. */
const MARK_SHORTCUTS: Record<string, MarkName> = {
  'Mod-b': 'bold',
  'Mod-i': 'italic',
  'Mod-u': 'underline',
  'Mod-Shift-s': 'strike',
  'Mod-Shift-h': 'highlight',
  'Mod-e': 'code',
};

const HIGHLIGHT_STYLE = HighlightStyle.define([
  {tag: [tags.heading, tags.strong], fontWeight: '700'},
  {tag: tags.heading1, fontWeight: '700', fontSize: '1.3em'},
  {tag: tags.heading2, fontWeight: '700', fontSize: '1.15em'},
  {tag: tags.emphasis, fontStyle: 'italic'},
  {tag: tags.strikethrough, textDecoration: 'line-through'},
  {
    tag: [tags.quote, tags.url, tags.comment, tags.labelName],
    color: 'var(--secondaryText)',
  },
  {tag: tags.monospace, color: 'var(--codeText)'},
  {
    tag: [
      tags.link,
      tags.processingInstruction,
      tags.contentSeparator,
      tags.atom,
    ],
    color: 'var(--primary)',
  },
]);

const continueMarkup = insertNewlineContinueMarkupCommand({
  nonTightLists: false,
});

/** Leaving a list adds a blank line, without which the next line would continue the last item. */
const continueList: Command = view => {
  if (!continueMarkup(view)) {
    return false;
  }
  const {doc, selection} = view.state;
  const line = doc.lineAt(selection.main.head);
  if (
    line.length === 0 &&
    line.number > 1 &&
    doc.line(line.number - 1).length > 0
  ) {
    insertNewline(view);
  }
  return true;
};

const toggleTodoDone: Command = view => {
  const line = view.state.doc.lineAt(view.state.selection.main.head);
  if (parseLinePrefix(line.text).blockType !== 'todo') {
    return false;
  }
  const offset = line.text.indexOf('[') + 1;
  const from = line.from + offset;
  return dispatchEdit(view, {
    changes: {
      from,
      to: from + 1,
      insert: line.text[offset] === ' ' ? 'x' : ' ',
    },
  });
};

function createKeyBindings(model: LineModel): KeyBinding[] {
  const bindCommand = (key: string, command: EditingCommand): KeyBinding => ({
    key,
    run: view => runMarkdownCommand(view, model, command),
    preventDefault: true,
  });
  return [
    {key: 'Enter', run: continueList},
    {key: 'Backspace', run: deleteMarkupBackward},
    {key: 'Mod-Enter', run: toggleTodoDone},
    {key: 'Alt-ArrowUp', run: moveLineUp},
    {key: 'Alt-ArrowDown', run: moveLineDown},
    bindCommand('Mod-]', {name: 'indent'}),
    bindCommand('Mod-[', {name: 'outdent'}),
    bindCommand('Mod-Shift-z', {name: 'redo'}),
    ...Object.entries(MARK_SHORTCUTS).map(([key, mark]) =>
      bindCommand(key, {name: 'toggleMark', mark}),
    ),
    ...BLOCK_SHORTCUTS.map(({key, ...shortcut}) =>
      bindCommand(key, {name: 'toggleBlockType', ...shortcut}),
    ),
    indentWithTab,
    ...historyKeymap,
    ...standardKeymap,
  ];
}

/** A plain click puts the cursor in a link's source, so opening it takes Ctrl or Cmd. */
function createLinkHandlers({emitEvent}: SurfaceContext): Extension {
  const openLink: Command = ({state}) => {
    const url = findLink(state)?.url;
    if (url === undefined || !isSafeLink(url)) {
      return false;
    }
    emitEvent({type: 'openLink', url});
    return true;
  };
  return [
    keymap.of([{key: 'Alt-Enter', run: openLink}]),
    EditorView.domEventHandlers({
      click: (event, view) =>
        (event.ctrlKey || event.metaKey) && openLink(view),
    }),
  ];
}

export function createExtensions(
  model: LineModel,
  context: SurfaceContext,
): Extension {
  return [
    // By default CodeMirror also splits lines at a carriage return.
    EditorState.lineSeparator.of('\n'),
    // `readOnly` is only advisory, and the Markdown commands do not check it.
    EditorState.changeFilter.of(({startState}) => !startState.readOnly),
    markdownLanguage,
    syntaxHighlighting(HIGHLIGHT_STYLE),
    // Four spaces nest under both `- ` and `1. `.
    indentUnit.of('    '),
    history(),
    placeholder(PLACEHOLDER_TEXT),
    EditorView.lineWrapping,
    EditorView.perLineTextDirection.of(true),
    EditorView.contentAttributes.of(TEXTBOX_ATTRIBUTES),
    EditorView.scrollMargins.of(() => ({bottom: SCROLL_MARGIN_PX})),
    createLinkHandlers(context),
    keymap.of(createKeyBindings(model)),
    createClipboardHandlers(model, context),
    createEmbedFilter(model),
    createLineDecorations(model, context),
    cursorLayer,
    matchLayer,
    flashLayer,
    EditorView.domEventObservers({
      animationend: (_event, view) => flashLayer.setDecorations(view, []),
    }),
  ];
}
