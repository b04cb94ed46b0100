import type {View} from 'react-native';
import type {DragAndDrop} from '../dragPorts';

/** Distinguishes the app's drags from those of files and text. */
const DRAG_TYPE = 'application/x-inkleaf-drag';

/** In react-native-web, the ref of a `View` is its DOM element. */
function getElement(view: View): HTMLElement {
  return view as unknown as HTMLElement;
}

function setDragLabel(dataTransfer: DataTransfer, label: string) {
  const element = document.createElement('div');
  element.className = 'drag-label';
  element.textContent = label;
  document.body.append(element);
  dataTransfer.setDragImage(element, 0, 0);
  // The browser captures the element after `dragstart` returns.
  setTimeout(() => element.remove());
}

export const dragAndDrop: DragAndDrop = {
  registerSource(view, source) {
    const element = getElement(view);
    const controller = new AbortController();
    const {signal} = controller;

    // A touch would start the drag with the long press that opens the menu.
    function handlePointerDown({pointerType}: PointerEvent) {
      element.draggable = pointerType === 'mouse';
    }

    function handleDragStart(event: DragEvent) {
      const label = source.onStart();
      if (label === undefined || !event.dataTransfer) {
        event.preventDefault();
        return;
      }
      event.dataTransfer.effectAllowed = 'move';
      event.dataTransfer.setData(DRAG_TYPE, 'move');
      setDragLabel(event.dataTransfer, label);
    }

    element.addEventListener('pointerdown', handlePointerDown, {signal});
    element.addEventListener('dragstart', handleDragStart, {signal});
    element.addEventListener('dragend', () => source.onEnd(), {signal});
    return () => controller.abort();
  },

  registerTarget(view, target) {
    const element = getElement(view);
    const controller = new AbortController();
    const {signal} = controller;

    function handleDragOver(event: DragEvent) {
      if (event.dataTransfer?.types.includes(DRAG_TYPE) && target.canDrop()) {
        // The browser fires `drop` only after a cancelled `dragover`.
        event.preventDefault();
        target.onHoverChange(true);
      }
    }

    function handleDragLeave({relatedTarget}: DragEvent) {
      if (!element.contains(relatedTarget as Node | null)) {
        target.onHoverChange(false);
      }
    }

    function handleDrop(event: DragEvent) {
      event.preventDefault();
      target.onHoverChange(false);
      target.onDrop();
    }

    element.addEventListener('dragenter', handleDragOver, {signal});
    element.addEventListener('dragover', handleDragOver, {signal});
    element.addEventListener('dragleave', handleDragLeave, {signal});
    element.addEventListener('drop', handleDrop, {signal});
    return () => controller.abort();
  },
};
