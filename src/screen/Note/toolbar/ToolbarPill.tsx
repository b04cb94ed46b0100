import type {PropsWithChildren} from 'react';
import {ScrollView, View, type GestureResponderEvent} from 'react-native';
import {createThemedStyles} from '../../../core/theme';
import {sizes} from '../../../utils/metrics';

interface ToolbarPillProps extends PropsWithChildren {
  label: string;
  /** Wraps the buttons onto further rows; by default they scroll sideways. */
  isWrapping?: boolean;
}

// In a browser, a press would take the focus from the editor and so close the keyboard.
// React Native's types omit this handler, which react-native-web forwards to the DOM.
const FOCUS_RETAINING_HANDLERS: object = {
  onMouseDown: (event: GestureResponderEvent) => event.preventDefault(),
};

export function ToolbarPill({label, isWrapping, children}: ToolbarPillProps) {
  const styles = useStyles();
  return (
    <View
      role="toolbar"
      aria-label={label}
      style={[styles.pill, isWrapping && styles.wrapping]}
      {...FOCUS_RETAINING_HANDLERS}>
      {isWrapping ? (
        children
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}>
          {children}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  pill: {
    flexShrink: 1,
    maxWidth: '100%',
    overflow: 'hidden',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.inset,
  },
  wrapping: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  row: {flexGrow: 1, justifyContent: 'space-around'},
}));
