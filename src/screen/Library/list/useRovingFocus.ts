import {useEffect, useMemo, useRef, useState, type RefObject} from 'react';
import {Platform, type View} from 'react-native';
import {getKeyDownProps} from '../../../utils/keyBindings';

/** The functions keep their identity. */
export interface RowRegistry {
  /** Returns the function that removes the row. */
  addRow(itemId: string, rowRef: RefObject<View | null>): () => void;
  setFocusedId(itemId: string): void;
}

/** Makes a virtualized list one Tab stop, within which the arrow keys move the focus. */
export function useRovingFocus(items: readonly {id: string}[]) {
  const [rowsById] = useState(
    () => new Map<string | undefined, RefObject<View | null>>(),
  );
  const [focusedId, setFocusedId] = useState<string>();
  const rowRegistry = useMemo(
    (): RowRegistry => ({
      setFocusedId,
      addRow(itemId, rowRef) {
        rowsById.set(itemId, rowRef);
        return () => {
          rowsById.delete(itemId);
          setFocusedId(id => (id === itemId ? undefined : id));
        };
      },
    }),
    [rowsById],
  );

  function moveFocus(step: number) {
    const index = items.findIndex(item => item.id === focusedId) + step;
    rowsById.get(items[index]?.id)?.current?.focus();
  }

  return {
    // The list never unmounts its first rows.
    tabStopId: focusedId ?? items[0]?.id,
    rowRegistry,
    keyHandlers: getKeyDownProps({
      ArrowDown: () => moveFocus(1),
      ArrowUp: () => moveFocus(-1),
    }),
  };
}

interface RowOptions {
  itemId: string;
  isTabStop: boolean;
  isCheckbox: boolean;
}

/** Returns the props of a row of `useRovingFocus`. */
export function useRowFocus(
  rowRegistry: RowRegistry,
  {itemId, isTabStop, isCheckbox}: RowOptions,
) {
  const rowRef = useRef<View>(null);
  const hasFocusRef = useRef(false);
  useEffect(() => rowRegistry.addRow(itemId, rowRef), [itemId, rowRegistry]);
  // A change of role replaces the DOM element, which drops the focus without a blur event.
  useEffect(() => {
    if (hasFocusRef.current) {
      rowRef.current?.focus();
    }
  }, [isCheckbox]);
  return {
    ref: rowRef,
    // Android moves the focus itself, among focusable rows only.
    tabIndex: isTabStop || Platform.OS !== 'web' ? 0 : -1,
    onFocus() {
      hasFocusRef.current = true;
      rowRegistry.setFocusedId(itemId);
    },
    onBlur() {
      hasFocusRef.current = false;
    },
  } as const;
}
