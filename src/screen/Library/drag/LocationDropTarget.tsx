import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import {View} from 'react-native';
import type {NoteLocation} from '../../../components/notes/noteLocation';
import {showErrorToast} from '../../../components/overlay/toast';
import {createThemedStyles} from '../../../core/theme';
import {usePlatform} from '../../../hooks/usePlatform';
import {radii} from '../../../utils/metrics';
import {getActiveDrag} from './useDragSource';

interface LocationDropTargetProps extends PropsWithChildren, NoteLocation {
  /** Called when a drag has stayed over the target for `LONG_HOVER_DELAY_MS`. */
  onLongHover?(): void;
}

const LONG_HOVER_DELAY_MS = 700;

export function LocationDropTarget({
  spaceId,
  folderId,
  onLongHover,
  children,
}: LocationDropTargetProps) {
  const styles = useStyles();
  const {dragAndDrop} = usePlatform();
  const viewRef = useRef<View>(null);
  const [isHovered, setIsHovered] = useState(false);

  const canDrop = useEffectEvent(
    () => getActiveDrag()?.canDropAt({spaceId, folderId}) ?? false,
  );
  const handleDrop = useEffectEvent(() => {
    getActiveDrag()?.dropAt({spaceId, folderId}).catch(showErrorToast);
  });
  useEffect(
    () =>
      viewRef.current
        ? dragAndDrop?.registerTarget(viewRef.current, {
            canDrop: () => canDrop(),
            onHoverChange: setIsHovered,
            onDrop: () => handleDrop(),
          })
        : undefined,
    [dragAndDrop],
  );

  const handleLongHover = useEffectEvent(() => onLongHover?.());
  useEffect(() => {
    if (!isHovered) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleLongHover(), LONG_HOVER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isHovered]);

  return (
    <View ref={viewRef} style={isHovered && styles.hovered}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  hovered: {
    zIndex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
    boxShadow: `0 0 0 2px ${colors.primary}`,
  },
}));
