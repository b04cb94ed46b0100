import type {PropsWithChildren} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

interface VisibilityViewProps extends PropsWithChildren {
  isVisible: boolean;
}

/** Takes a closed drawer or an inactive tab, which stay mounted, out of the focus order. */
export function VisibilityView({isVisible, children}: VisibilityViewProps) {
  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.fill, !isVisible && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: Platform.select<object>({web: {visibility: 'hidden'}, default: {}}),
});
