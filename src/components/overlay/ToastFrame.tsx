import {
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../utils/metrics';
import {useToastLayout} from './toastLayout';

interface ToastFrameProps extends PropsWithChildren {
  /** The distance from the host's edge at which the library draws the frame. */
  offset: number;
}

/** Raises a toast above the obstacles of its host, and reports the room that it takes. */
export function ToastFrame({offset, children}: ToastFrameProps) {
  const layout = useToastLayout();
  const [height, setHeight] = useState(0);
  const obstacleOffset = useSyncExternalStore(
    layout.subscribe,
    layout.getMaxObstacleOffset,
  );
  const marginBottom = Math.max(obstacleOffset + spacing.sm - offset, 0);
  const inset = offset + marginBottom + height;
  useEffect(() => layout.setInset(inset), [inset, layout]);
  useEffect(() => () => layout.setInset(0), [layout]);
  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.frame, {marginBottom}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({frame: {width: '92%', maxWidth: 440}});
