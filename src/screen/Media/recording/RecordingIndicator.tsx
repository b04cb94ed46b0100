import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../../components/Button';
import {RecordingMeter} from '../../../components/media/RecordingMeter';
import {createThemedStyles} from '../../../core/theme';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useLayout} from '../../../hooks/useLayout';
import {radii, shadows, sizes, spacing} from '../../../utils/metrics';
import type {AudioRecorder, NoteRecording} from './AudioRecorder';
import {StopMenuButton} from './StopMenuButton';

interface RecordingIndicatorProps extends NoteRecording {
  recorder: AudioRecorder;
}

export default function RecordingIndicator({
  recorder,
  noteId,
  recording,
  isPaused,
}: RecordingIndicatorProps) {
  const styles = useStyles();
  const {navigate} = useAppNavigation();
  const {isDesktop} = useLayout();
  const bottom =
    useSafeAreaInsets().bottom +
    (isDesktop ? spacing.xl : sizes.tabBar + spacing.sm);
  return (
    <View role="region" aria-label="Recording" style={[styles.pill, {bottom}]}>
      <RecordingMeter
        activeRecording={isPaused ? undefined : recording}
        getInitialElapsedMs={recorder.getElapsedMs}
        style={styles.meter}
      />
      <Button
        variant="text"
        label="Back to the note"
        onPress={() => navigate('Note', {noteId})}
      />
      <StopMenuButton recorder={recorder} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.track}, ${shadows.floating}`,
  },
  meter: {width: 120},
}));
