import type {Unsubscribe} from '@inkleaf/sync/ports';
import {tinykeys} from 'tinykeys';

export function registerShortcut(
  shortcut: string,
  handler: () => void,
): Unsubscribe {
  return tinykeys(window, {
    [shortcut.replace('Mod', '$mod')]: event => {
      event.preventDefault();
      handler();
    },
  });
}
