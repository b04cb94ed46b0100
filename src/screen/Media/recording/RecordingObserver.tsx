import {lazy, useEffect} from 'react';
import {showErrorToast} from '../../../components/overlay/toast';
import {usePlatform} from '../../../hooks/usePlatform';
import {useAudioRecorder} from './useAudioRecorder';

const RecordingIndicator = lazy(() => import('./RecordingIndicator'));

/** Shows a recording whose note is not on screen, and frees the microphone at sign-out. */
export function RecordingObserver() {
  const {fileSystem} = usePlatform();
  const {recorder, noteRecording, isBarShown} = useAudioRecorder();
  useEffect(
    () => () =>
      void recorder
        .stopRecording()
        .then(([file]) => file && fileSystem.releaseFile(file.uri))
        .catch(showErrorToast),
    [recorder, fileSystem],
  );
  return (
    noteRecording &&
    !isBarShown && <RecordingIndicator recorder={recorder} {...noteRecording} />
  );
}
