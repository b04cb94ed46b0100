import {useRef} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 5;

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

/** Returns 0 unless two fingers are down. */
function getTouchDistance({nativeEvent}: GestureResponderEvent): number {
  const [first, second] = nativeEvent.touches;
  return first && second
    ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)
    : 0;
}

/** Returns the props of a view that zooms by two fingers and leaves one finger to its scroll views. */
export function usePinchZoom(
  zoom: number,
  onZoomChange: (zoom: number) => void,
): ViewProps {
  const zoomPerDistance = useRef(0);
  const isPinch = (event: GestureResponderEvent) => getTouchDistance(event) > 0;
  return {
    onStartShouldSetResponderCapture: isPinch,
    onMoveShouldSetResponderCapture: isPinch,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      zoomPerDistance.current = zoom / getTouchDistance(event);
      // Returning true stops Android's scroll views from intercepting the gesture.
      return true;
    },
    onResponderMove(event) {
      if (isPinch(event)) {
        onZoomChange(
          clampZoom(zoomPerDistance.current * getTouchDistance(event)),
        );
      }
    },
  };
}
