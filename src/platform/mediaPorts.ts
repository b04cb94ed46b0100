import type {Bytes} from '@inkleaf/crypto/WebCrypto';
import type {LocalFile} from '@inkleaf/sync/files/ports';
import type {ComponentType} from 'react';

export interface PlaybackState {
  positionSeconds: number;
  isPlaying: boolean;
}

export interface PlaybackOptions {
  uri: string;
  /** Applied once `uri` has loaded. */
  initialState: PlaybackState;
  onStateChange(change: Partial<PlaybackState>): void;
  /** The source is unreachable or cannot be decoded. */
  onError(): void;
}

export interface AudioOptions extends PlaybackOptions {
  /** Called once the source has loaded, with 0 while its duration is unknown. */
  onDurationChange(durationSeconds: number): void;
}

export interface AudioPlayback {
  setIsPlaying(isPlaying: boolean): void;
  seekTo(positionSeconds: number): void;
  setRate(rate: number): void;
  release(): void;
}

export interface SeekBarProps {
  positionSeconds: number;
  durationSeconds: number;
  /** The position as screen readers announce it. */
  valueText: string;
  onSeek(positionSeconds: number): void;
}

export interface EmbedViewProps {
  url: string;
  title: string;
}

/** Seals or unseals one chunk of a recording. */
export type ChunkCipher = (chunk: Bytes) => Promise<Bytes>;

export interface RecordingTarget {
  userId: string;
  noteId: string;
  /** Undefined while chunks are stored in plaintext. A phone's recorder can only write plaintext. */
  getChunkSealer(): ChunkCipher | undefined;
}

export interface InterruptedRecording {
  noteId: string;
  isEmpty(): Promise<boolean>;
  isSealed(): Promise<boolean>;
  /** Replaces any stored plaintext. An interruption loses nothing, and the next call completes it. */
  sealContent(sealChunk: ChunkCipher): Promise<void>;
  /** Release the file only when the recording is no longer needed, since that can delete it. */
  loadFile(unsealChunk: ChunkCipher): Promise<LocalFile>;
  /** Frees the result of `loadFile`, including any decrypted copy, and keeps the recording. */
  unloadFile(file: LocalFile): Promise<void>;
  deleteContent(): Promise<void>;
}

/** Holds each recording durably, from its start until its file is released. */
export interface RecordingStore {
  countRecordings(userId: string): Promise<number>;
  /** Omits the recordings that other tabs are making. Call it while this one makes none. */
  listInterruptedRecordings(userId: string): Promise<InterruptedRecording[]>;
  clearRecordings(userId: string): Promise<void>;
}

export interface Recording {
  /** Returns the microphone's current level in dBFS. */
  getLevelDecibels(): number;
  setIsPaused(isPaused: boolean): Promise<void>;
  /** Frees the microphone and camera. Release the file after use. */
  stop(): Promise<LocalFile>;
}

export interface MediaServices {
  loadAudio(options: AudioOptions): AudioPlayback;
  /** Needs the microphone permission. */
  startAudioRecording(target: RecordingTarget): Promise<Recording>;
  recordingStore: RecordingStore;
  SeekBar: ComponentType<SeekBarProps>;
  /** Fills its parent and has the system's controls. */
  VideoView: ComponentType<PlaybackOptions>;
  /** Fills its parent with a third party's page, which has no access to the app. */
  EmbedView: ComponentType<EmbedViewProps>;
}
