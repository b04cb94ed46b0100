import {lazy, useEffect, useEffectEvent} from 'react';
import {showErrorToast} from '../../../components/overlay/toast';
import {useActionContext} from '../../Library/actions/useActionContext';
import type {ActionContext} from '../../Library/extensions';
import {getAudioRecorder} from './AudioRecorder';
import {sealInterruptedRecordings} from './recordingEncryption';
import {useAudioRecorder} from './useAudioRecorder';

const RecordingIndicator = lazy(() => import('./RecordingIndicator'));

/** Offers each recording that an earlier session of the user left unfinished. */
async function startRecovery(context: ActionContext, signal: AbortSignal) {
  const recordings = await sealInterruptedRecordings(context);
  if (recordings.length > 0) {
    const {recoverRecordings} = await import('./recoverRecordings');
    await recoverRecordings(context, recordings, signal);
  }
}

/** Frees the microphone. The file is not released, so it stays in the `RecordingStore`. */
async function interruptRecording(context: ActionContext) {
  const files = await getAudioRecorder(context.client).stopRecording();
  if (files.length > 0) {
    await sealInterruptedRecordings(context);
  }
}

/** Shows a recording whose note is not on screen, and carries recordings from one session to the next. */
export function RecordingObserver() {
  const context = useActionContext();
  const {recorder, noteRecording, isBarShown} = useAudioRecorder();
  const getContext = useEffectEvent(() => context);
  useEffect(() => {
    const sessionContext = getContext();
    const controller = new AbortController();
    startRecovery(sessionContext, controller.signal).catch(showErrorToast);
    return () => {
      controller.abort();
      interruptRecording(sessionContext).catch(showErrorToast);
    };
  }, []);
  return (
    noteRecording &&
    !isBarShown && <RecordingIndicator recorder={recorder} {...noteRecording} />
  );
}
