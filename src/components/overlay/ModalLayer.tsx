import type {PropsWithChildren} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {fixedColors} from '../../utils/colors';
import {IconColorContext} from '../IconButton';
import {OverlayHost} from './OverlayHost';
import {ToastLayoutProvider} from './toastLayout';
import {DismissalGuardContext, useDismissal} from './useDismissal';
import {useModalProps} from './useModalProps';

interface ModalLayerProps extends PropsWithChildren {
  label: string;
  isDimmed?: boolean;
  onClose(): void;
}

/** Traps focus, and closes on Escape, Back and a press outside its content. */
export function ModalLayer({
  label,
  isDimmed,
  onClose,
  children,
}: ModalLayerProps) {
  const {requestDismissal, addGuard} = useDismissal(onClose);
  const modalProps = useModalProps(label, requestDismissal);
  return (
    <Modal {...modalProps}>
      {/* The content precedes the backdrop so that it receives the initial focus. */}
      <View style={styles.content}>
        <ToastLayoutProvider>
          <DismissalGuardContext value={addGuard}>
            <IconColorContext value="text">{children}</IconColorContext>
          </DismissalGuardContext>
          <OverlayHost isAtBottomEdge />
        </ToastLayoutProvider>
      </View>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={requestDismissal}
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          isDimmed && styles.dimmed,
        ]}
      />
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, zIndex: 1, pointerEvents: 'box-none'},
  backdrop: {cursor: 'auto'},
  dimmed: {backgroundColor: fixedColors.backdrop},
});
