import {useIsFocused} from '@react-navigation/native';
import {useEffect, useId, useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useToastInset, useToastLayout} from './toastLayout';

function MeasuredObstacle() {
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
      layout.setObstacleOffset(
        obstacleId,
        isVisible ? windowHeight - y : undefined,
      );
    });
  }

  return <View ref={viewRef} onLayout={measureOffset} style={styles.overlay} />;
}

/** Keeps toasts above its parent, a bar of controls near the bottom of a screen. */
export function ToastObstacle() {
  const isFocused = useIsFocused();
  return useToastInset() > 0 && isFocused && <MeasuredObstacle />;
}

const styles = StyleSheet.create({
  overlay: {position: 'absolute', inset: 0, pointerEvents: 'none'},
});
