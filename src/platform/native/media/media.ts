import type {MediaServices} from '../../mediaPorts';
import {EmbedView} from './EmbedView';
import {loadAudio} from './loadAudio';
import {recordingStore} from './recordingStore';
import {SeekBar} from './SeekBar';
import {startAudioRecording} from './startAudioRecording';
import {VideoView} from './VideoView';

export const media: MediaServices = {
  loadAudio,
  startAudioRecording,
  recordingStore,
  SeekBar,
  VideoView,
  EmbedView,
};
