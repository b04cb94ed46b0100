import {isiOS, isMacOS} from '@tiptap/core';
import type {EditorEvent} from '../protocol';
import type {NoteLinkController} from './NoteLinkController';

/** Safari reports the key that ends a composition with this code and with `isComposing` false. */
const IME_KEY_CODE = 229;

function hasCommandModifier(event: KeyboardEvent): boolean {
  return (
    !event.altKey && (isMacOS() || isiOS() ? event.metaKey : event.ctrlKey)
  );
}

function getShortcutName(event: KeyboardEvent): 'find' | 'link' | undefined {
  if (!hasCommandModifier(event)) {
    return undefined;
  }
  const key = event.key.toLowerCase();
  if (key === 'f' && !event.shiftKey) {
    return 'find';
  }
  // Without a selection, Ctrl/Cmd-K is left to the app's quick switcher.
  const hasSelection = getSelection()?.isCollapsed === false;
  return key === 'k' && (event.shiftKey || hasSelection) ? 'link' : undefined;
}

/** Handles the keys that both formats share, before the surface receives them. */
export class KeyboardController {
  isPlainTextPaste = false;
  /** True after Escape, and when Tab brought the focus here, until the next key or press. */
  private isTabNavigating = false;

  constructor(
    private readonly noteLinks: NoteLinkController,
    private readonly emitEvent: (event: EditorEvent) => void,
  ) {}

  handleKeyDown(event: KeyboardEvent): void {
    if (
      event.isComposing ||
      event.keyCode === IME_KEY_CODE ||
      event.key === 'Shift'
    ) {
      return;
    }
    if (this.isTabNavigating && event.key === 'Tab') {
      // The surface does not receive the key, so the browser moves the focus.
      event.stopPropagation();
    } else {
      this.isTabNavigating = event.key === 'Escape';
    }
    this.isPlainTextPaste = event.shiftKey && event.code === 'KeyV';

    const shortcutName = getShortcutName(event);
    if (shortcutName) {
      this.emitEvent({type: 'shortcut', name: shortcutName});
    }
    if (shortcutName || this.noteLinks.handleKey(event.key)) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  /** `key` is undefined for a pointer press. */
  handleExternalInput(key?: string): void {
    this.isTabNavigating = key === 'Tab';
  }

  handleKeyUp(): void {
    this.isPlainTextPaste = false;
  }
}
