import {useCallback, useSyncExternalStore} from 'react';
import {useSyncClient} from '../../../hooks/useSyncClient';
import {getAudioRecorder} from './AudioRecorder';

export function useAudioRecorder() {
  const recorder = getAudioRecorder(useSyncClient());
  const subscribe = useCallback(
    (listener: () => void) => recorder.subscribe('changed', listener),
    [recorder],
  );
  return {
    recorder,
    noteRecording: useSyncExternalStore(subscribe, () => recorder.current),
    isBarShown: useSyncExternalStore(subscribe, () => recorder.barCount > 0),
  };
}
