import type {MediaServices} from '../../mediaPorts';
import {EmbedView} from './EmbedView';
import {loadAudio} from './mediaElements';
import {recordingStore} from './recordingStore';
import {SeekBar} from './SeekBar';
import {VideoView} from './VideoView';

export const media: MediaServices = {
  loadAudio,
  startAudioRecording: async target =>
    (await import('./startRecording')).startRecording(
      'audio',
      {audio: true},
      target,
    ),
  recordingStore,
  SeekBar,
  VideoView,
  EmbedView,
};
