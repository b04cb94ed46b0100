import type {Unsubscribe} from '@inkleaf/sync/ports';
import {createKeybindingsHandler} from 'tinykeys';

/** A key combination that the focused editor handles itself does not reach `handler`. */
export function registerShortcut(
  shortcut: string,
  handler: () => void,
): Unsubscribe {
  const handleKeyDown = createKeybindingsHandler({
    [shortcut.replace('Mod', '$mod')]: event => {
      if (!event.defaultPrevented && !event.isComposing) {
        event.preventDefault();
        handler();
      }
    },
  });

  // react-native-web's TextInput stops propagation, so its events are taken in the capture phase.
  function handleTextInputKeyDown(event: Event) {
    if (
      event.target instanceof Element &&
      event.target.matches('input, textarea')
    ) {
      handleKeyDown(event);
    }
  }

  const subscription = new AbortController();
  const {signal} = subscription;
  window.addEventListener('keydown', handleKeyDown, {signal});
  window.addEventListener('keydown', handleTextInputKeyDown, {
    signal,
    capture: true,
  });
  return () => subscription.abort();
}
