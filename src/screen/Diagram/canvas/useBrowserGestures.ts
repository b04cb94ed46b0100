import {clampNumber} from '@inkleaf/diagram/geometry';
import {useEffect, type RefObject} from 'react';
import {Platform, type View} from 'react-native';
import type {Viewport} from './Viewport';

interface DomEvent {
  preventDefault(): void;
}

interface DomWheelEvent extends DomEvent {
  deltaX: number;
  deltaY: number;
  clientX: number;
  clientY: number;
  ctrlKey: boolean;
  metaKey: boolean;
}

/** What a view's ref holds in a browser. */
interface DomElement {
  onwheel: ((event: DomWheelEvent) => void) | null;
  addEventListener(type: 'touchmove', listener: typeof cancelEvent): void;
  removeEventListener(type: 'touchmove', listener: typeof cancelEvent): void;
  getBoundingClientRect(): {left: number; top: number};
}

/** A mouse wheel reports steps of about 100, and a trackpad pinch steps of a few units. */
const MAX_ZOOM_DELTA = 25;

function cancelEvent(event: DomEvent) {
  event.preventDefault();
}

/** React's `onWheel` and `onTouchMove` are passive, so they cannot cancel an event. */
function subscribeToGestures(element: DomElement, viewport: Viewport) {
  element.onwheel = event => {
    event.preventDefault();
    if (event.ctrlKey || event.metaKey) {
      const {left, top} = element.getBoundingClientRect();
      const delta = clampNumber(event.deltaY, -MAX_ZOOM_DELTA, MAX_ZOOM_DELTA);
      viewport.zoomBy(Math.exp(-delta / 100), {
        x: event.clientX - left,
        y: event.clientY - top,
      });
    } else {
      viewport.panBy({x: -event.deltaX, y: -event.deltaY});
    }
  };
  // Despite `touch-action: none`, Chromium starts a fling after a fast drag, and it suppresses
  // the click of the tap that ends a fling.
  element.addEventListener('touchmove', cancelEvent);
  return () => {
    element.onwheel = null;
    element.removeEventListener('touchmove', cancelEvent);
  };
}

/**
 * Replaces the browser's scrolling and zooming over the canvas. The wheel pans, and zooms with
 * Ctrl, which a trackpad pinch also reports.
 */
export function useBrowserGestures(
  viewRef: RefObject<View | null>,
  viewport: Viewport,
): void {
  useEffect(
    () =>
      Platform.OS === 'web'
        ? subscribeToGestures(
            viewRef.current as unknown as DomElement,
            viewport,
          )
        : undefined,
    [viewRef, viewport],
  );
}
