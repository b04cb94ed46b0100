import {EditorController} from './EditorController';
import type {EditorEvent, HostMessage} from './protocol';
import {createElement} from './shared/dom';
import {listenForFiles} from './shared/fileTransfer';
import {BASE_STYLES} from './styles/baseStyles';
import {MARKDOWN_STYLES} from './styles/markdownStyles';
import {RICH_STYLES} from './styles/richStyles';

export interface MountedEditor {
  postMessage(message: HostMessage): void;
  destroy(): void;
}

/** Mounts an editor that fills `element`. The first event, `ready`, follows asynchronously. */
export function mountEditor(
  element: HTMLElement,
  onEvent: (event: EditorEvent) => void,
  createFileUrl: (file: File) => string | Promise<string> = URL.createObjectURL,
): MountedEditor {
  const style = createElement(
    'style',
    {},
    BASE_STYLES,
    RICH_STYLES,
    MARKDOWN_STYLES,
  );
  const root = createElement('div', {class: 'inkleaf-editor'});
  document.head.append(style);
  element.append(root);

  let isDestroyed = false;
  const emitEvent = (event: EditorEvent) => {
    if (!isDestroyed) {
      onEvent(event);
    }
  };
  const controller = new EditorController(root, emitEvent);
  listenForFiles(root, createFileUrl, emitEvent);
  queueMicrotask(() => emitEvent({type: 'ready'}));

  return {
    // Deferred, because the host may post from `onEvent` while a transaction is being dispatched.
    postMessage: message =>
      queueMicrotask(() => {
        if (!isDestroyed) {
          controller.handleMessage(message);
        }
      }),
    destroy() {
      isDestroyed = true;
      controller.destroy();
      root.remove();
      style.remove();
    },
  };
}
