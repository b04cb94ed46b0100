import {useIsFocused} from '@react-navigation/native';
import {useEffect, useId, useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useToastInset, useToastLayout} from './toastLayout';

interface ToastObstacleProps {
  /** The edge of the parent that toasts stay above. */
  edge?: 'top' | 'bottom';
}

function MeasuredObstacle({edge = 'top'}: ToastObstacleProps) {
  const layout = useToastLayout();
  const obstacleId = useId();
  const viewRef = useRef<View>(null);
  const windowHeight = useWindowDimensions().height;
  useEffect(
    () => () => layout.setObstacleOffset(obstacleId, undefined),
    [layout, obstacleId],
  );

  function measureOffset() {
    viewRef.current?.measureInWindow((_x, y, _width, height) => {
      // The result is asynchronous, and may follow the unmount.
      const isVisible = viewRef.current && height > 0;
      const edgeY = edge === 'top' ? y : y + height;
      layout.setObstacleOffset(
        obstacleId,
        isVisible ? windowHeight - edgeY : undefined,
      );
    });
  }

  return <View ref={viewRef} onLayout={measureOffset} style={styles.overlay} />;
}

/** Raises toasts above the fixed controls near the bottom of a screen. */
export function ToastObstacle(props: ToastObstacleProps) {
  const isFocused = useIsFocused();
  return useToastInset() > 0 && isFocused && <MeasuredObstacle {...props} />;
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
