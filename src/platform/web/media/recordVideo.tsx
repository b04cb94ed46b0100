import type {LocalFile} from '@inkleaf/sync/files/ports';
import {openRecorder} from '../../../components/media/openRecorder';
import type {RecordingTarget} from '../../mediaPorts';
import {startRecording} from './startRecording';
import {Viewfinder} from './Viewfinder';

const CAMERA_CONSTRAINTS = {
  video: {facingMode: 'environment', width: 1280, height: 720},
};

export function recordVideo(target: RecordingTarget): Promise<LocalFile[]> {
  return openRecorder({
    title: 'Record video',
    viewfinder: <Viewfinder constraints={CAMERA_CONSTRAINTS} />,
    startRecording: () =>
      startRecording('video', {...CAMERA_CONSTRAINTS, audio: true}, target),
  });
}
