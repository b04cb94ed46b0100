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

const STYLE_SHEET_ID = 'inkleaf-editor-styles';

/** The sheet outlives the editor, because adding or removing it restyles the whole page. */
function addStyleSheet(): void {
  if (!document.getElementById(STYLE_SHEET_ID)) {
    document.head.append(
      createElement(
        'style',
        {id: STYLE_SHEET_ID},
        BASE_STYLES,
        RICH_STYLES,
        MARKDOWN_STYLES,
      ),
    );
  }
}

/** Mounts an editor that fills `element`. The first event, `ready`, follows asynchronously. */
export function mountEditor(
  element: HTMLElement,
  onEvent: (event: EditorEvent) => void,
  createFileUrl: (file: File) => string | Promise<string> = URL.createObjectURL,
): MountedEditor {
  const root = createElement('div', {class: 'inkleaf-editor'});
  addStyleSheet();
  element.append(root);

  let isDestroyed = false;
  const emitEvent = (event: EditorEvent) => {
    if (!isDestroyed) {
      onEvent(event);
    }
  };
  const controller = new EditorController(root, emitEvent);
  listenForFiles(root, createFileUrl, files => controller.addFiles(files));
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
    },
  };
}
