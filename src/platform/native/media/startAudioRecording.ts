import {createSound, OutputFormatAndroidType} from 'react-native-nitro-sound';
import type {Recording, RecordingTarget} from '../../mediaPorts';
import NativeWindow from '../specs/NativeWindow';
import {createRecordingPath, readRecordedFile} from './recordingStore';

/** ADTS plays up to its last frame after a kill, whereas MP4 gets its index only at the end. */
const AUDIO_SETTINGS = {
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 96_000,
};

export async function startAudioRecording(
  target: RecordingTarget,
): Promise<Recording> {
  const path = await createRecordingPath(target);
  const recorder = createSound();
  let levelDecibels = -Infinity;
  recorder.addRecordBackListener(({currentMetering = -Infinity}) => {
    levelDecibels = currentMetering;
  });
  await recorder.startRecorder(path, AUDIO_SETTINGS, true);
  // Both systems take the microphone from the app when the screen locks.
  NativeWindow.setScreenKeptOn(true);
  return {
    getLevelDecibels: () => levelDecibels,
    async setIsPaused(isPaused) {
      await (isPaused ? recorder.pauseRecorder() : recorder.resumeRecorder());
    },
    async stop() {
      NativeWindow.setScreenKeptOn(false);
      recorder.removeRecordBackListener();
      await recorder.stopRecorder();
      return readRecordedFile(path);
    },
  };
}
