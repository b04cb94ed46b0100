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
import {useSyncClient} from '../../../hooks/useSyncClient';
import {radii} from '../../../utils/metrics';
import {moveNotes} from '../actions/noteActions';
import {getActiveDrag, getDraggedNotes} from './noteDrag';

interface NoteDropTargetProps extends PropsWithChildren, NoteLocation {
  /** Called when a drag has stayed over the target for `LONG_HOVER_DELAY_MS`. */
  onLongHover?(): void;
}

const LONG_HOVER_DELAY_MS = 700;

/** Accepts notes of its own space only: a move between spaces changes access, which the Move dialog explains. */
export function NoteDropTarget({
  spaceId,
  folderId,
  onLongHover,
  children,
}: NoteDropTargetProps) {
  const styles = useStyles();
  const client = useSyncClient();
  const {dragAndDrop} = usePlatform();
  const viewRef = useRef<View>(null);
  const [isHovered, setIsHovered] = useState(false);

  const getAcceptedNotes = useEffectEvent(() =>
    getDraggedNotes(client).filter(note => note.spaceId === spaceId),
  );
  const dropNotes = useEffectEvent(() => {
    const [firstNote, ...otherNotes] = getAcceptedNotes().filter(
      note => note.folderId !== folderId,
    );
    if (firstNote) {
      moveNotes(client, [firstNote, ...otherNotes], {spaceId, folderId}).then(
        getActiveDrag()?.onMove,
        showErrorToast,
      );
    }
  });
  useEffect(
    () =>
      viewRef.current
        ? dragAndDrop?.registerTarget(viewRef.current, {
            canDrop: () => getAcceptedNotes().length > 0,
            onHoverChange: setIsHovered,
            onDrop: () => dropNotes(),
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
