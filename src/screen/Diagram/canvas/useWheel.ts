import {clampNumber} from '@inkleaf/diagram/geometry';
import {useEffect, type RefObject} from 'react';
import {Platform, type View} from 'react-native';
import type {Viewport} from './Viewport';

interface DomWheelEvent {
  deltaX: number;
  deltaY: number;
  clientX: number;
  clientY: number;
  ctrlKey: boolean;
  metaKey: boolean;
  preventDefault(): void;
}

/** What a view's ref holds in a browser. */
interface DomElement {
  onwheel: ((event: DomWheelEvent) => void) | null;
  getBoundingClientRect(): {left: number; top: number};
}

/** A mouse wheel reports steps of about 100, and a trackpad pinch steps of a few units. */
const MAX_ZOOM_DELTA = 25;

function subscribeToWheel(element: DomElement, viewport: Viewport) {
  // React's `onWheel` is passive, so it could not stop the browser from zooming the page.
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
  return () => {
    element.onwheel = null;
  };
}

/** In a browser the wheel pans, and zooms with Ctrl, which a trackpad pinch also reports. */
export function useWheel(
  viewRef: RefObject<View | null>,
  viewport: Viewport,
): void {
  useEffect(
    () =>
      Platform.OS === 'web'
        ? subscribeToWheel(viewRef.current as unknown as DomElement, viewport)
        : undefined,
    [viewRef, viewport],
  );
}
