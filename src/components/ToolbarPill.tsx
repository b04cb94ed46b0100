import type {PropsWithChildren} from 'react';
import {ScrollView, View, type GestureResponderEvent} from 'react-native';
import {createThemedStyles} from '../core/theme';
import {sizes} from '../utils/metrics';

interface ToolbarPillProps extends PropsWithChildren {
  label: string;
  /** What the buttons do when they lack room. */
  overflow?: 'shrink' | 'wrap' | 'scroll';
}

// In a browser, a press would take the focus from the editor and so close the keyboard.
// React Native's types omit this handler, which react-native-web forwards to the DOM.
const FOCUS_RETAINING_HANDLERS: object = {
  onMouseDown: (event: GestureResponderEvent) => event.preventDefault(),
};

export function ToolbarPill({
  label,
  overflow = 'shrink',
  children,
}: ToolbarPillProps) {
  const styles = useStyles();
  return (
    <View
      role="toolbar"
      aria-label={label}
      style={styles.pill}
      {...FOCUS_RETAINING_HANDLERS}>
      {overflow === 'scroll' ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.row, overflow === 'wrap' && styles.wrapping]}>
          {children}
        </View>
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
  row: {flexGrow: 1, flexDirection: 'row', justifyContent: 'space-around'},
  wrapping: {flexWrap: 'wrap', justifyContent: 'flex-start'},
}));
