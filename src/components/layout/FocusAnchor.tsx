import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {isBrowserModalOpen} from '../overlay/isBrowserModalOpen';

interface DomElement {
  parentElement: {matches(selector: string): boolean};
}

/**
 * In a browser, takes the keyboard focus when its screen opens, unless its parent or a modal has it.
 * Tab would otherwise pass through the whole drawer before it reached the screen.
 */
export function FocusAnchor() {
  const anchorRef = useRef<View & DomElement>(null);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (
      isFocused &&
      !anchorRef.current?.parentElement.matches(':focus-within') &&
      !isBrowserModalOpen()
    ) {
      anchorRef.current?.focus();
    }
  }, [isFocused]);
  return <View ref={anchorRef} tabIndex={-1} style={styles.anchor} />;
}

const styles = StyleSheet.create({
  anchor: {outlineStyle: 'solid', outlineWidth: 0},
});
