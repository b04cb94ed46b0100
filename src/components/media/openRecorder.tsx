import type {LocalFile} from '@inkleaf/sync/files/ports';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePlatform} from '../../hooks/usePlatform';
import type {Recording} from '../../platform/mediaPorts';
import {spacing} from '../../utils/metrics';
import {Banner} from '../Banner';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {confirmAction} from '../overlay/confirmAction';
import {Dialog} from '../overlay/Dialog';
import {requestOverlayResult} from '../overlay/requestOverlayResult';
import {showErrorToast} from '../overlay/toast';
import {RecordingMeter} from './RecordingMeter';

interface RecorderOptions {
  title: string;
  viewfinder?: ReactNode;
  startRecording(): Promise<Recording>;
}

interface RecorderDialogProps extends RecorderOptions {
  onClose(files: LocalFile[]): void;
}

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard this recording?',
    message: 'It hasn’t been added to the note.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
}

function RecorderDialog({
  title,
  viewfinder,
  startRecording,
  onClose,
}: RecorderDialogProps) {
  const {fileSystem} = usePlatform();
  const [isPaused, setIsPaused] = useState(false);
  const unsavedRecordingRef = useRef<Promise<Recording>>(null);
  const isDiscardedRef = useRef(false);
  const start = useMutation({
    mutationFn: () => (unsavedRecordingRef.current = startRecording()),
  });
  const save = useMutation({
    mutationFn(recording: Recording) {
      unsavedRecordingRef.current = null;
      return recording.stop();
    },
    onSuccess: file => onClose([file]),
    onError(error) {
      showErrorToast(error);
      onClose([]);
    },
  });
  const recording = start.data;

  // Stops the recording, even one that is still starting. A failure leaves nothing to free.
  // Unless the user discarded it, the session has ended, and it stays in the `RecordingStore`.
  useEffect(
    () => () =>
      void unsavedRecordingRef.current
        ?.then(unsavedRecording => unsavedRecording.stop())
        .then(({uri}) =>
          isDiscardedRef.current ? fileSystem.releaseFile(uri) : undefined,
        )
        .catch(() => {}),
    [fileSystem],
  );

  async function requestClose() {
    if (save.isIdle && (!recording || (await confirmDiscard()))) {
      isDiscardedRef.current = true;
      onClose([]);
    }
  }

  return (
    <Dialog title={title} onClose={requestClose}>
      <View style={styles.content}>
        {viewfinder}
        <RecordingMeter
          activeRecording={save.isIdle && !isPaused ? recording : undefined}
        />
        {start.isError && (
          <Banner
            tone="warning"
            message="Recording didn’t start. Close other apps that use the microphone or camera and try again."
          />
        )}
        {/* One button starts and ends the recording, so it keeps the focus. */}
        <ButtonRow>
          {recording && (
            <Button
              variant="secondary"
              label={isPaused ? 'Resume' : 'Pause'}
              disabled={save.isPending}
              onPress={() =>
                recording
                  .setIsPaused(!isPaused)
                  .then(() => setIsPaused(!isPaused), showErrorToast)
              }
            />
          )}
          <Button
            label={recording ? 'Add to note' : 'Start recording'}
            icon={recording ? 'check' : 'record-circle-outline'}
            isPending={start.isPending || save.isPending}
            onPress={() =>
              recording ? save.mutate(recording) : start.mutate()
            }
          />
        </ButtonRow>
      </View>
    </Dialog>
  );
}

/** Resolves with the recording, or with no files when the user discards it. */
export function openRecorder(options: RecorderOptions): Promise<LocalFile[]> {
  return requestOverlayResult<LocalFile[]>(closeWith => (
    <RecorderDialog {...options} onClose={closeWith} />
  ));
}

const styles = StyleSheet.create({content: {gap: spacing.md}});
