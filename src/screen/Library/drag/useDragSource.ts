import {useEffect, useEffectEvent, useRef} from 'react';
import type {View} from 'react-native';
import type {NoteLocation} from '../../../components/notes/noteLocation';
import {usePlatform} from '../../../hooks/usePlatform';

export interface Drag {
  /** The text that follows the pointer. */
  label: string;
  canDropAt(location: NoteLocation): boolean;
  dropAt(location: NoteLocation): Promise<void>;
}

let activeDrag: Drag | undefined;

export function getActiveDrag(): Drag | undefined {
  return activeDrag;
}

/** Returns the ref of a draggable view. `createDrag` returns undefined to refuse the drag. */
export function useDragSource(createDrag: () => Drag | undefined) {
  const {dragAndDrop} = usePlatform();
  const viewRef = useRef<View>(null);
  const startDrag = useEffectEvent(() => {
    activeDrag = createDrag();
    return activeDrag?.label;
  });
  useEffect(
    () =>
      viewRef.current
        ? dragAndDrop?.registerSource(viewRef.current, {
            onStart: () => startDrag(),
            onEnd() {
              activeDrag = undefined;
            },
          })
        : undefined,
    [dragAndDrop],
  );
  return viewRef;
}
