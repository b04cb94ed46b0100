import {createSound} from 'react-native-nitro-sound';
import {createCaptureFileName} from '../../../components/media/mediaFormats';
import type {Recording} from '../../mediaPorts';
import {convertPathToUri, createTemporaryPath} from '../filePaths';
import {createLocalFile} from '../pickers';
import NativeWindow from '../specs/NativeWindow';

/** The default format on both platforms is AAC in MP4. */
const AUDIO_SETTINGS = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 96_000,
};

export async function startAudioRecording(): Promise<Recording> {
  const fileName = createCaptureFileName('Recording', 'm4a');
  const path = await createTemporaryPath('recording.m4a');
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
      return createLocalFile(convertPathToUri(path), fileName, 'audio/mp4');
    },
  };
}
