import {useEffect, useRef, useState, type ComponentRef} from 'react';
import {Animated, useWindowDimensions, View} from 'react-native';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../core/theme';
import {useLayout} from '../../hooks/useLayout';
import {useReducedMotion} from '../../hooks/useReducedMotion';
import {radii, sizes} from '../../utils/metrics';
import {IconColorContext} from '../IconButton';
import {Dialog} from './Dialog';
import {OverlayContent, type OverlayProps} from './OverlayContent';
import {OverlayHost} from './OverlayHost';
import {ToastLayoutProvider} from './toastLayout';
import {ToastSpacer} from './ToastSpacer';
import {DismissalGuardContext, useDismissal} from './useDismissal';
import {useModalInsets} from './useModalInsets';
import {useModalProps} from './useModalProps';

const OPEN_DURATION_MS = 280;

function BottomSheet(props: OverlayProps) {
  const styles = useStyles();
  const {top, bottom} = useModalInsets();
  const {left, right} = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - sizes.touchTarget;
  const duration = useReducedMotion() ? 0 : OPEN_DURATION_MS;
  const {requestDismissal, addGuard, isGuarded} = useDismissal(props.onClose);
  const modalProps = useModalProps(props.title, requestDismissal);
  const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  // The library animates to a fixed height; animating the maximum lets the sheet fit its content.
  const [maxHeight] = useState(() => new Animated.Value(0));

  useEffect(() => sheetRef.current?.open(), []);
  useEffect(() => {
    const animation = Animated.timing(maxHeight, {
      toValue: height,
      duration,
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [maxHeight, height, duration]);

  return (
    <RawBottomSheet
      ref={sheetRef}
      // The library unmounts the content before `onClose`, too early for a guard.
      draggable={!isGuarded}
      closeOnPressMask={!isGuarded}
      openDuration={0}
      closeDuration={0}
      onClose={props.onClose}
      customModalProps={modalProps}
      customAvoidingViewProps={{behavior: undefined, enabled: false}}
      customStyles={{
        wrapper: [styles.backdrop, {paddingTop: top}],
        container: [
          styles.sheet,
          {height: 'auto', maxHeight, paddingBottom: bottom},
          {paddingLeft: left, paddingRight: right},
        ],
        draggableIcon: styles.handle,
      }}>
      <ToastLayoutProvider>
        <ToastSpacer padding={sizes.sheetHandle} />
        {isGuarded && <View style={styles.handleSpacer} />}
        <DismissalGuardContext value={addGuard}>
          <IconColorContext value="text">
            <OverlayContent {...props} />
          </IconColorContext>
        </DismissalGuardContext>
        <OverlayHost isAtTopEdge />
      </ToastLayoutProvider>
    </RawBottomSheet>
  );
}

/** A bottom sheet on phones and a dialog on wide screens. */
export function Sheet(props: OverlayProps) {
  // Fixed at mount, since swapping the container on rotation would discard typed text.
  const [isDialog] = useState(useLayout().isWide);
  return isDialog ? <Dialog {...props} /> : <BottomSheet {...props} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  backdrop: {backgroundColor: colors.backdrop},
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    maxWidth: sizes.content,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.card,
  },
  handleSpacer: {height: sizes.sheetHandle},
  handle: {width: 44, marginBottom: 4, backgroundColor: colors.inputBorder},
}));
