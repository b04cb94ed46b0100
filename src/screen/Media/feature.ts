import type {AppFeature} from '../../core/AppFeature';
import {RecordingObserver} from './recording/RecordingObserver';

export const mediaFeature: AppFeature = {
  Background: RecordingObserver,
  loadNoteExtension: () => import('./noteExtension'),
  countUnsentChanges: ({media}, userId) =>
    media.recordingStore.countRecordings(userId),
  clearDeviceData: ({media}, userId) =>
    media.recordingStore.clearRecordings(userId),
};
