import {useEffect, useMemo, useRef, useState, type RefObject} from 'react';
import {Platform, type View} from 'react-native';
import {getKeyDownProps} from '../utils/keyBindings';

type ItemRef = RefObject<View | null>;

/** The mounted items of a list or grid. It keeps its identity. */
export interface FocusRegistry {
  /** Returns the function that removes the item. */
  addItem(itemId: string, itemRef: ItemRef): () => void;
  setFocusedId(itemId: string): void;
}

/** Makes a list or grid one Tab stop, within which the arrow keys move the focus. */
export function useRovingFocus(
  items: readonly {id: string}[],
  columnCount = 1,
) {
  const [refsById] = useState(() => new Map<string | undefined, ItemRef>());
  const [focusedId, setFocusedId] = useState<string>();
  const focusRegistry = useMemo(
    (): FocusRegistry => ({
      setFocusedId,
      addItem(itemId, itemRef) {
        refsById.set(itemId, itemRef);
        return () => {
          refsById.delete(itemId);
          setFocusedId(id => (id === itemId ? undefined : id));
        };
      },
    }),
    [refsById],
  );

  function moveFocus(step: number) {
    const index = items.findIndex(item => item.id === focusedId) + step;
    refsById.get(items[index]?.id)?.current?.focus();
  }

  return {
    /** The mounted item that was focused last. */
    focusedId,
    focusRegistry,
    keyHandlers: getKeyDownProps({
      ArrowDown: () => moveFocus(columnCount),
      ArrowUp: () => moveFocus(-columnCount),
      ArrowRight: () => columnCount > 1 && moveFocus(1),
      ArrowLeft: () => columnCount > 1 && moveFocus(-1),
    }),
  };
}

interface ItemOptions {
  itemId: string;
  isTabStop: boolean;
  isCheckbox?: boolean;
}

/** Returns the props of an item of `useRovingFocus`. */
export function useRovingItem(
  focusRegistry: FocusRegistry,
  {itemId, isTabStop, isCheckbox}: ItemOptions,
) {
  const itemRef = useRef<View>(null);
  const hasFocusRef = useRef(false);
  useEffect(
    () => focusRegistry.addItem(itemId, itemRef),
    [itemId, focusRegistry],
  );
  // A change of role replaces the DOM element, which drops the focus without a blur event.
  useEffect(() => {
    if (hasFocusRef.current) {
      itemRef.current?.focus();
    }
  }, [isCheckbox]);
  return {
    ref: itemRef,
    // Android moves the focus itself, among focusable items only.
    tabIndex: isTabStop || Platform.OS !== 'web' ? 0 : -1,
    onFocus() {
      hasFocusRef.current = true;
      focusRegistry.setFocusedId(itemId);
    },
    onBlur() {
      hasFocusRef.current = false;
    },
  } as const;
}
