import {NodeSelection, Plugin, type PluginView} from '@tiptap/pm/state';
import type {EditorView} from '@tiptap/pm/view';
import {createElement, createIcon} from '../shared/dom';

function createDragHandle(view: EditorView, parent: HTMLElement): PluginView {
  const handle = createElement(
    'div',
    {
      class: 'ink-drag-handle',
      draggable: 'true',
      title: 'Drag to move',
      hidden: '',
    },
    createIcon('drag'),
  );
  const listeners = new AbortController();
  const {signal} = listeners;
  let blockElement: HTMLElement | undefined;

  function showHandle({target, pointerType, buttons}: PointerEvent): void {
    const element =
      target instanceof Element && target.closest<HTMLElement>('.ink-block');
    if (element && view.editable && pointerType === 'mouse' && buttons === 0) {
      blockElement = element;
      handle.style.top = `${view.dom.offsetTop + element.offsetTop}px`;
      handle.hidden = false;
    }
  }

  function hideHandle(): void {
    // Assigning `hidden` would invalidate the style at every keystroke.
    handle.toggleAttribute('hidden', true);
  }

  function selectBlock(): void {
    if (blockElement?.isConnected) {
      const {doc, tr} = view.state;
      const position = doc.resolve(view.posAtDOM(blockElement, 0)).before(1);
      view.dispatch(tr.setSelection(NodeSelection.create(doc, position)));
      view.focus();
    }
  }

  handle.addEventListener('click', selectBlock);
  handle.addEventListener('dragstart', ({dataTransfer}) => {
    selectBlock();
    const slice = view.state.selection.content();
    dataTransfer?.setData('text/plain', view.serializeForClipboard(slice).text);
    dataTransfer?.setDragImage(blockElement ?? handle, 0, 0);
    view.dragging = {slice, move: true};
  });
  handle.addEventListener('dragend', () => {
    view.dragging = null;
    hideHandle();
  });
  parent.addEventListener('pointermove', showHandle, {signal});
  parent.addEventListener('mouseleave', hideHandle, {signal});
  parent.addEventListener('keydown', hideHandle, {signal});
  parent.append(handle);

  return {
    destroy() {
      listeners.abort();
      handle.remove();
    },
  };
}

/** Shows a handle beside the block under the mouse, which selects and moves that block. */
export function createDragHandlePlugin(parent: HTMLElement): Plugin {
  return new Plugin({view: view => createDragHandle(view, parent)});
}
