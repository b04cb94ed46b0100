import {useState, type PropsWithChildren} from 'react';
import {
  ScrollView,
  useWindowDimensions,
  type GestureResponderEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../core/theme';
import {useLayout} from '../../hooks/useLayout';
import {radii, shadows, spacing} from '../../utils/metrics';
import {ModalLayer} from './ModalLayer';
import {Sheet} from './Sheet';

export interface Anchor {
  x: number;
  y: number;
}

interface PopoverProps extends PropsWithChildren {
  title: string;
  /** In window coordinates. */
  anchor: Anchor | undefined;
  onClose(): void;
}

const MIN_WIDTH = 264;
const MAX_WIDTH = 400;
const MARGIN = spacing.md;

/** Returns the pointer's position, or the centre of the control when the keyboard caused `event`. */
export function getEventAnchor(
  event?: GestureResponderEvent,
): Anchor | undefined {
  const {pageX, pageY} = event?.nativeEvent ?? {};
  if (pageX && pageY) {
    return {x: pageX, y: pageY};
  }
  const bounds = event?.target?.getBoundingClientRect?.();
  return (
    bounds && {x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2}
  );
}

/** A panel at `anchor` on wide screens. On phones, and without an anchor, it is a sheet. */
export function Popover({title, anchor, onClose, children}: PopoverProps) {
  const styles = useStyles();
  const {isWide} = useLayout();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [{width, height}, setSize] = useState({width: 0, height: 0});

  if (!isWide || !anchor) {
    return (
      <Sheet title={title} onClose={onClose}>
        {children}
      </Sheet>
    );
  }
  const minTop = insets.top + MARGIN;
  const maxBottom = window.height - insets.bottom - MARGIN;
  const maxTop = maxBottom - height;
  const fittingTop = [anchor.y + MARGIN, anchor.y - MARGIN - height].find(
    top => top >= minTop && top <= maxTop,
  );
  const isMeasured = height > 0;
  const maxLeft = window.width - insets.right - width - MARGIN;
  const position = {
    // Measured at the left edge, where the window does not limit its width.
    left: isMeasured ? Math.min(anchor.x, maxLeft) : 0,
    top: fittingTop ?? maxTop,
    maxHeight: maxBottom - minTop,
    opacity: isMeasured ? 1 : 0,
  };
  return (
    <ModalLayer label={title} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={event => setSize(event.nativeEvent.layout)}
        style={[styles.panel, position]}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    position: 'absolute',
    minWidth: MIN_WIDTH,
    maxWidth: MAX_WIDTH,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: {padding: spacing.sm},
}));
