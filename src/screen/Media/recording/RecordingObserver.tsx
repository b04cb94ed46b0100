import {lazy, useEffect, useEffectEvent} from 'react';
import {showErrorToast} from '../../../components/overlay/toast';
import {usePlatform} from '../../../hooks/usePlatform';
import {useActionContext} from '../../Library/actions/useActionContext';
import {useAudioRecorder} from './useAudioRecorder';

const RecordingIndicator = lazy(() => import('./RecordingIndicator'));

/** Offers each recording that an earlier session of the user left unfinished. */
function useRecordingRecovery(): void {
  const context = useActionContext();
  const recoverRecordings = useEffectEvent(async (signal: AbortSignal) => {
    const {client, platform} = context;
    const recordings =
      await platform.media.recordingStore.listInterruptedRecordings(
        client.getUser().id,
      );
    for (const recording of recordings) {
      const {recoverRecording} = await import('./recoverRecording');
      if (!signal.aborted) {
        await recoverRecording(context, recording);
      }
    }
  });
  useEffect(() => {
    const controller = new AbortController();
    recoverRecordings(controller.signal).catch(showErrorToast);
    return () => controller.abort();
  }, []);
}

/** Shows a recording whose note is not on screen, and frees the microphone when the session ends. */
export function RecordingObserver() {
  const {fileSystem} = usePlatform();
  const {recorder, noteRecording, isBarShown} = useAudioRecorder();
  useRecordingRecovery();
  useEffect(() => {
    // A file that is not released stays in the `RecordingStore`.
    async function interruptRecording() {
      const isNoteEncrypted = recorder.current?.isNoteEncrypted();
      const [file] = await recorder.stopRecording();
      if (file && isNoteEncrypted) {
        await fileSystem.releaseFile(file.uri);
      }
    }
    return () => void interruptRecording().catch(showErrorToast);
  }, [recorder, fileSystem]);
  return (
    noteRecording &&
    !isBarShown && <RecordingIndicator recorder={recorder} {...noteRecording} />
  );
}
