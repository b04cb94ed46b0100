import {memo} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {createThemedStyles} from '../../../core/theme';
import {radii, spacing} from '../../../utils/metrics';
import type {Viewport} from './Viewport';

interface ZoomControlsProps {
  viewport: Viewport;
}

export const ZOOM_STEP = 1.3;

export const ZoomControls = memo(function ZoomControls({
  viewport,
}: ZoomControlsProps) {
  const styles = useStyles();
  return (
    <View role="toolbar" aria-label="Zoom" style={styles.pill}>
      <IconButton
        icon="minus"
        label="Zoom out"
        size={20}
        onPress={() => viewport.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="fit-to-screen-outline"
        label="Fit to screen"
        size={20}
        onPress={() => viewport.fitContent()}
      />
      <IconButton
        icon="plus"
        label="Zoom in"
        size={20}
        onPress={() => viewport.zoomBy(ZOOM_STEP)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  pill: {
    position: 'absolute',
    top: spacing.sm,
    end: spacing.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
