import {useIsFocused} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useLayoutEffect} from 'react';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {RecordingMeter} from '../../../components/media/RecordingMeter';
import {showErrorToast} from '../../../components/overlay/toast';
import {createThemedStyles} from '../../../core/theme';
import {radii, spacing} from '../../../utils/metrics';
import {useActionContext} from '../../Library/actions/useActionContext';
import {useNote} from '../../Note/NoteContext';
import {insertFiles} from '../insertMedia';
import {checkRecordings} from './recordedFiles';
import {StopMenuButton} from './StopMenuButton';
import {useAudioRecorder} from './useAudioRecorder';

/** The controls of the note's audio recording, below the text, which stays editable. */
export function RecordingBar() {
  const styles = useStyles();
  const openNote = useNote();
  const context = useActionContext();
  const {recorder, noteRecording} = useAudioRecorder();
  const isShown = useIsFocused() && noteRecording?.noteId === openNote.note.id;
  const insertion = useMutation({
    mutationFn: async () =>
      insertFiles(
        openNote,
        await checkRecordings(
          openNote,
          context,
          await recorder.stopRecording(),
        ),
      ),
    onError: showErrorToast,
  });
  useLayoutEffect(
    () => (isShown ? recorder.registerBar() : undefined),
    [recorder, isShown],
  );

  if (!isShown) {
    return (
      insertion.isPending && (
        <View style={styles.frame}>
          <Banner
            tone="neutral"
            icon="microphone-outline"
            message="Finishing the recording…"
          />
        </View>
      )
    );
  }
  const {recording, isPaused} = noteRecording;
  return (
    <View
      role="region"
      aria-label="Recording"
      style={[styles.frame, styles.bar]}>
      <RecordingMeter
        activeRecording={isPaused ? undefined : recording}
        getInitialElapsedMs={recorder.getElapsedMs}
        style={styles.meter}
      />
      <IconButton
        icon={isPaused ? 'microphone-outline' : 'pause'}
        label={isPaused ? 'Resume' : 'Pause'}
        size={22}
        onPress={() => recorder.setIsPaused(!isPaused).catch(showErrorToast)}
      />
      <Button label="Add to note" onPress={() => insertion.mutate()} />
      <StopMenuButton recorder={recorder} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {marginHorizontal: spacing.md, marginTop: spacing.xs},
  bar: {
    maxWidth: 600,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingStart: spacing.md,
    paddingEnd: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
  meter: {flex: 1},
}));
