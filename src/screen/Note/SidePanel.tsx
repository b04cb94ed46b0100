import {useEffect, useRef, type PropsWithChildren} from 'react';
import {StyleSheet, type View} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {isCompositionKey, type KeyEvent} from '../../utils/keyBindings';
import {sizes, spacing} from '../../utils/metrics';
import {useNote} from './NoteContext';

interface SidePanelProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** The part of the DOM event that is used. React Native's types omit it. */
interface PanelKeyEvent extends KeyEvent {
  nativeEvent: KeyEvent['nativeEvent'] & {defaultPrevented: boolean};
  target: unknown;
  currentTarget: {contains(node: unknown): boolean};
}

/** A card beside the note. It takes the focus, and Escape closes it and focuses the note's text. */
export function SidePanel({title, onClose, children}: SidePanelProps) {
  const {editor} = useNote();
  const closeButtonRef = useRef<View>(null);
  const keyDownRef = useRef<PanelKeyEvent['nativeEvent']>(null);
  useEffect(() => closeButtonRef.current?.focus(), []);

  // A text input stops `keydown` from bubbling, so it is captured. By `keyup`, an input that used
  // Escape itself has prevented its default action.
  const domHandlers: object = {
    onKeyDownCapture(event: PanelKeyEvent) {
      // React also propagates the events of a dialog that the panel has opened in a portal.
      const isOwnKey =
        event.currentTarget.contains(event.target) && !isCompositionKey(event);
      keyDownRef.current = isOwnKey ? event.nativeEvent : null;
    },
    onKeyUp() {
      const keyDown = keyDownRef.current;
      if (keyDown?.key === 'Escape' && !keyDown.defaultPrevented) {
        onClose();
        editor.runCommand({name: 'focus'});
      }
    },
  };
  return (
    <Card
      role="complementary"
      aria-label={title}
      title={title}
      actions={
        <IconButton
          ref={closeButtonRef}
          icon="close"
          label="Close"
          size={22}
          onPress={onClose}
          style={styles.closeButton}
        />
      }
      style={styles.panel}
      {...domHandlers}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {width: sizes.listPane, paddingTop: spacing.md},
  closeButton: {marginEnd: -spacing.gutter},
});
