import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {fixedColors} from '../../utils/colors';

const MAX_WINDOW_HEIGHT_RATIO = 0.34;
/** The smallest height that YouTube's player supports. */
const MIN_PREFERRED_HEIGHT = 200;

/** The dark area of a video or an embedded page. It grows and shrinks with a parent of fixed height. */
export function PlayerViewport({children}: PropsWithChildren) {
  const windowSize = useWindowDimensions();
  const height = Math.min(
    Math.max(windowSize.width / 2, MIN_PREFERRED_HEIGHT),
    windowSize.height * MAX_WINDOW_HEIGHT_RATIO,
  );
  return <View style={[styles.viewport, {height}]}>{children}</View>;
}

const styles = StyleSheet.create({
  viewport: {flexGrow: 1, flexShrink: 1, backgroundColor: fixedColors.header},
});
