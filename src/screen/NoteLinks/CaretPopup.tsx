import type {CaretBounds} from '@inkleaf/editor/protocol';
import {useRef, useState, type PropsWithChildren} from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type ViewStyle,
} from 'react-native';
import {sizes, spacing} from '../../utils/metrics';

interface CaretPopupProps extends PropsWithChildren {
  /** In window coordinates. */
  caret: CaretBounds;
}

/** Fits five suggestions. */
const PREFERRED_HEIGHT = 320;

function getPopupFrame(caret: CaretBounds, area: LayoutRectangle): ViewStyle {
  const width = Math.min(sizes.form, area.width);
  const caretLeft = caret.left - area.x - spacing.md;
  const left = Math.max(0, Math.min(caretLeft, area.width - width));
  const heightAbove = caret.top - area.y;
  const heightBelow = area.y + area.height - caret.bottom;
  return heightBelow >= Math.min(PREFERRED_HEIGHT, heightAbove)
    ? {left, width, top: area.height - heightBelow, maxHeight: heightBelow}
    : {left, width, bottom: area.height - heightAbove, maxHeight: heightAbove};
}

/** Floats below or above `caret`, inside its parent. Unlike a `Popover`, it leaves the focus in the editor. */
export function CaretPopup({caret, children}: CaretPopupProps) {
  const areaRef = useRef<View>(null);
  const [area, setArea] = useState<LayoutRectangle>();

  function measureArea() {
    areaRef.current?.measureInWindow((x, y, width, height) =>
      setArea({x, y, width, height}),
    );
  }

  return (
    <View
      ref={areaRef}
      onLayout={measureArea}
      style={[StyleSheet.absoluteFill, styles.area]}>
      <View
        style={[
          styles.popup,
          area ? getPopupFrame(caret, area) : styles.unmeasured,
        ]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {zIndex: 1, pointerEvents: 'box-none'},
  popup: {position: 'absolute'},
  unmeasured: {opacity: 0},
});
