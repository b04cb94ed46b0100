import type {Unsubscribe} from '@inkleaf/sync/ports';
import {matchKeyBindingPress, parseKeybinding} from 'tinykeys';

interface Registration {
  matchesEvent(event: KeyboardEvent): boolean;
  handler(): void;
}

/** All shortcuts share two listeners, which run at every keystroke in a note. */
const registrations = new Set<Registration>();

function handleKeyDown(event: Event): void {
  // Autofill dispatches a `keydown` that is no `KeyboardEvent`.
  if (
    !(event instanceof KeyboardEvent) ||
    event.defaultPrevented ||
    event.isComposing
  ) {
    return;
  }
  const registration = [...registrations].find(({matchesEvent}) =>
    matchesEvent(event),
  );
  if (registration) {
    event.preventDefault();
    registration.handler();
  }
}

/** react-native-web's TextInput stops propagation, so its events are taken in the capture phase. */
function handleTextInputKeyDown(event: Event): void {
  if (
    event.target instanceof Element &&
    event.target.matches('input, textarea')
  ) {
    handleKeyDown(event);
  }
}

/**
 * A key combination that the focused editor handles itself does not reach `handler`. Of several
 * handlers for one `shortcut`, the earliest is called.
 */
export function registerShortcut(
  shortcut: string,
  handler: () => void,
): Unsubscribe {
  const [press] = parseKeybinding(shortcut.replace('Mod', '$mod'));
  const registration: Registration = {
    matchesEvent: event =>
      press !== undefined && matchKeyBindingPress(event, press),
    handler,
  };
  registrations.add(registration);
  window.addEventListener('keydown', handleKeyDown);
  window.addEventListener('keydown', handleTextInputKeyDown, {capture: true});
  return () => registrations.delete(registration);
}
