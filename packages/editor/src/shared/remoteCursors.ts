import type {RemoteCursor} from '../protocol';
import {createElement} from './dom';

export function getCursorStyle({color}: RemoteCursor): string {
  return `--cursorColor: ${color}`;
}

export function createCaretElement(cursor: RemoteCursor): HTMLElement {
  return createElement('span', {
    class: 'ink-caret',
    style: getCursorStyle(cursor),
    role: 'img',
    'aria-label': `${cursor.displayName}'s cursor`,
    'data-label': cursor.displayName,
  });
}
