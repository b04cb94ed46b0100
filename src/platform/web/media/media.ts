import type {MediaServices} from '../../mediaPorts';
import {EmbedView} from './EmbedView';
import {loadAudio} from './mediaElements';
import {SeekBar} from './SeekBar';
import {VideoView} from './VideoView';

export const media: MediaServices = {
  loadAudio,
  startAudioRecording: async () =>
    (await import('./startRecording')).startRecording('audio', {audio: true}),
  SeekBar,
  VideoView,
  EmbedView,
};
