/** Browsers report these with key and press events. */
export interface ModifierKeys {
  ctrlKey?: boolean;
  metaKey?: boolean;
  altKey?: boolean;
  shiftKey?: boolean;
}

/** A key event. Only browsers report the optional properties. */
export interface KeyEvent {
  nativeEvent: ModifierKeys & {
    key: string;
    keyCode?: number;
    isComposing?: boolean;
  };
  preventDefault(): void;
}

/** By key combination, such as `Mod+Alt+Shift+Tab`. A handler returns false to keep the key's default action. */
export type KeyBindings = Record<string, (() => unknown) | undefined>;

/** Safari reports the key that ends a composition with this code and `isComposing: false`. */
const IME_KEY_CODE = 229;

export const ARROW_KEY_VECTORS = Object.entries({
  ArrowUp: {x: 0, y: -1},
  ArrowDown: {x: 0, y: 1},
  ArrowLeft: {x: -1, y: 0},
  ArrowRight: {x: 1, y: 0},
});

export function isCompositionKey({nativeEvent}: KeyEvent): boolean {
  return (
    nativeEvent.isComposing === true || nativeEvent.keyCode === IME_KEY_CODE
  );
}

export function runKeyBinding(event: KeyEvent, bindings: KeyBindings): void {
  const {key, ctrlKey, metaKey, altKey, shiftKey} = event.nativeEvent;
  // Whether a character needs Shift depends on the keyboard layout.
  const keyNames =
    key.length === 1 ? [key.toLowerCase()] : [shiftKey && 'Shift', key];
  const handler =
    bindings[
      [(ctrlKey || metaKey) && 'Mod', altKey && 'Alt', ...keyNames]
        .filter(Boolean)
        .join('+')
    ];
  if (handler && !isCompositionKey(event) && handler() !== false) {
    event.preventDefault();
  }
}

/** Returns the props that run `bindings` for keys pressed inside a `View`. React Native's types omit them. */
export function getKeyDownProps(bindings: KeyBindings): object {
  return {onKeyDown: (event: KeyEvent) => runKeyBinding(event, bindings)};
}
