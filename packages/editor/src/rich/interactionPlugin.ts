import {isSafeLink} from '@inkleaf/model/links';
import {keydownHandler} from '@tiptap/pm/keymap';
import {NodeSelection, Plugin, type Command} from '@tiptap/pm/state';
import type {EditorView} from '@tiptap/pm/view';
import type {SurfaceContext} from '../Surface';
import {getLinkUrl} from './toolbarState';
import {insertParagraph} from './transforms';
import {undoOwnEdit} from './undo';

/** A press below a final table, embed or code block adds a paragraph to write in. */
function handlePressBelowContent(view: EditorView, event: MouseEvent): boolean {
  const {doc, tr} = view.state;
  const contentBottom =
    view.dom.lastElementChild?.getBoundingClientRect().bottom ?? 0;
  const endsInText =
    doc.lastChild?.isTextblock && !doc.lastChild.type.spec.code;
  if (!view.editable || endsInText || event.clientY <= contentBottom) {
    return false;
  }
  event.preventDefault();
  view.dispatch(insertParagraph(tr, doc.content.size));
  view.focus();
  return true;
}

/** Typing with a whole block selected continues after it instead of replacing it. */
function handleTextInput(
  view: EditorView,
  _from: number,
  to: number,
  text: string,
): boolean {
  if (!(view.state.selection instanceof NodeSelection)) {
    return false;
  }
  view.dispatch(
    insertParagraph(view.state.tr, to).insertText(text).scrollIntoView(),
  );
  return true;
}

/** Handles undo from the browser's menu and from system gestures. */
function handleBeforeInput(view: EditorView, event: InputEvent): boolean {
  if (event.inputType !== 'historyUndo' || !view.editable) {
    return false;
  }
  event.preventDefault();
  return undoOwnEdit(view.state, view.dispatch, view);
}

export function createInteractionPlugin({emitEvent}: SurfaceContext): Plugin {
  const openLink = (url: string | null): boolean => {
    if (url === null || !isSafeLink(url)) {
      return false;
    }
    emitEvent({type: 'openLink', url});
    return true;
  };
  const openSelection: Command = state => {
    const {selection} = state;
    if (
      selection instanceof NodeSelection &&
      selection.node.type.name === 'embed'
    ) {
      emitEvent({
        type: 'blockAction',
        blockId: selection.node.attrs.id,
        action: 'open',
      });
      return true;
    }
    return openLink(getLinkUrl(state));
  };
  return new Plugin({
    props: {
      handleTextInput,
      handleKeyDown: keydownHandler({'Alt-Enter': openSelection}),
      handleDOMEvents: {
        beforeinput: handleBeforeInput,
        mousedown: handlePressBelowContent,
        click(_view, event) {
          const link =
            event.target instanceof Element && event.target.closest('a');
          if (!link) {
            return false;
          }
          event.preventDefault();
          // A click also ends a drag that selects the link's text.
          const isSelectingLink =
            getSelection()?.type === 'Range' &&
            getSelection()?.containsNode(link, true);
          return !isSelectingLink && openLink(link.getAttribute('href'));
        },
      },
    },
  });
}
