import type {Unsubscribe} from '@inkleaf/sync/ports';
import type {View} from 'react-native';

export interface DragSource {
  /** Returns the text that follows the pointer, or undefined to refuse the drag. */
  onStart(): string | undefined;
  /** May not be called if the view unmounts during the drag. */
  onEnd(): void;
}

export interface DropTarget {
  canDrop(): boolean;
  onHoverChange(isHovered: boolean): void;
  onDrop(): void;
}

/** Dragging between the app's views with a mouse. The caller keeps track of what is dragged. */
export interface DragAndDrop {
  registerSource(view: View, source: DragSource): Unsubscribe;
  registerTarget(view: View, target: DropTarget): Unsubscribe;
}
