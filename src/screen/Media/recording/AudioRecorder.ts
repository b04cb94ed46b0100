import type {LocalFile} from '@inkleaf/sync/files/ports';
import type {SyncClient} from '@inkleaf/sync/types';
import {Emitter} from '@inkleaf/sync/util/Emitter';
import type {
  MediaServices,
  Recording,
  RecordingTarget,
} from '../../../platform/mediaPorts';
import {UserFacingError} from '../../../utils/errorMessages';

export interface NoteRecording extends RecordingTarget {
  recording: Recording;
  isPaused: boolean;
}

/** A session's one audio recording. It outlives its note's screen, so the user can browse meanwhile. */
export class AudioRecorder extends Emitter<{changed: []}> {
  current?: NoteRecording;
  /** How many notes on screen show the recording's controls. */
  barCount = 0;
  private isStarting = false;
  private elapsedBeforeResumeMs = 0;
  private resumedAt = 0;

  async startRecording(
    target: RecordingTarget,
    media: MediaServices,
  ): Promise<void> {
    if (this.current || this.isStarting) {
      throw new UserFacingError('Finish the current recording first.');
    }
    this.isStarting = true;
    try {
      const recording = await media.startAudioRecording(target);
      this.elapsedBeforeResumeMs = 0;
      this.setCurrent({...target, recording, isPaused: false});
    } catch {
      throw new UserFacingError(
        'Recording didn’t start. Close other apps that use the microphone and try again.',
      );
    } finally {
      this.isStarting = false;
    }
  }

  readonly getElapsedMs = (): number =>
    this.elapsedBeforeResumeMs +
    (this.current?.isPaused ? 0 : Date.now() - this.resumedAt);

  async setIsPaused(isPaused: boolean): Promise<void> {
    await this.current?.recording.setIsPaused(isPaused);
    this.elapsedBeforeResumeMs = this.getElapsedMs();
    this.setCurrent(this.current && {...this.current, isPaused});
  }

  /** Resolves with the recorded file, or with none when nothing is being recorded. */
  async stopRecording(): Promise<LocalFile[]> {
    const recording = this.current?.recording;
    this.setCurrent(undefined);
    return recording ? [await recording.stop()] : [];
  }

  /** Returns the function that unregisters the bar. */
  registerBar(): () => void {
    const changeCount = (step: number) => {
      this.barCount += step;
      this.emit('changed');
    };
    changeCount(1);
    return () => changeCount(-1);
  }

  private setCurrent(current: NoteRecording | undefined): void {
    this.current = current;
    this.resumedAt = Date.now();
    this.emit('changed');
  }
}

const recordersByClient = new WeakMap<SyncClient, AudioRecorder>();

export function getAudioRecorder(client: SyncClient): AudioRecorder {
  const recorder = recordersByClient.get(client) ?? new AudioRecorder();
  recordersByClient.set(client, recorder);
  return recorder;
}
