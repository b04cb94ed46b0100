import {createId} from '@inkleaf/model/ids';
import {createCaptureFileName} from '../../../components/media/mediaFormats';
import type {ChunkCipher, Recording, RecordingTarget} from '../../mediaPorts';
import {createRecordedFile} from './createRecordedFile';
import {
  addRecording,
  putChunk,
  sealStoredChunks,
  type RecordingMetadata,
} from './recordingStore';
import {encodeChunk} from './storedChunks';

const CHUNK_DURATION_MS = 1000;

/** `mimeTypes` is in order of preference: iOS plays only AAC and H.264 in MP4. */
const FORMATS = {
  audio: {
    namePrefix: 'Recording',
    extensions: {mp4: 'm4a', webm: 'webm'},
    mimeTypes: ['audio/mp4;codecs=mp4a.40.2', 'audio/webm'],
  },
  video: {
    namePrefix: 'Video',
    extensions: {mp4: 'mp4', webm: 'webm'},
    mimeTypes: ['video/mp4;codecs=avc1,mp4a.40.2', 'video/webm'],
  },
};

function createLevelMeter(stream: MediaStream) {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, {fftSize: 4096});
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  return {
    getLevelDecibels() {
      analyser.getFloatTimeDomainData(samples);
      return (
        20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length))
      );
    },
    close: () => context.close(),
  };
}

function preventUnload(event: BeforeUnloadEvent) {
  event.preventDefault();
}

/** Stores each chunk as it arrives. Resolves with them all at `stop`, or when the device is unplugged. */
function collectChunks(
  recorder: MediaRecorder,
  metadata: RecordingMetadata,
  target: RecordingTarget,
): Promise<Blob[]> {
  const chunks: Blob[] = [];
  let sealChunk: ChunkCipher | undefined;

  /** From the moment that the note is encrypted, every chunk is sealed, the earlier ones included. */
  async function storeChunk(chunkIndex: number, chunk: Blob) {
    if (!sealChunk) {
      sealChunk = target.getChunkSealer();
      if (sealChunk) {
        await sealStoredChunks(metadata, sealChunk);
      }
    }
    await putChunk(metadata, chunkIndex, await encodeChunk(chunk, sealChunk));
  }

  let lastWrite = addRecording(metadata);
  recorder.ondataavailable = ({data}) => {
    const chunkIndex = chunks.push(data) - 1;
    // A failed write skips the later ones, so the stored part has no gap. `chunks` stays complete.
    lastWrite = lastWrite.then(() => storeChunk(chunkIndex, data));
    lastWrite.catch(() => {});
  };
  return new Promise(resolve => {
    recorder.onstop = () => resolve(chunks);
  });
}

/** Resolves with the function that releases the lock. The browser releases it when the tab ends. */
function acquireLock(lockName: string): Promise<() => void> {
  return new Promise(
    resolve =>
      void navigator.locks.request(lockName, () => new Promise<void>(resolve)),
  );
}

export async function startRecording(
  kind: keyof typeof FORMATS,
  constraints: MediaStreamConstraints,
  target: RecordingTarget,
): Promise<Recording> {
  const {namePrefix, extensions, mimeTypes} = FORMATS[kind];
  const mimeType = mimeTypes.find(type => MediaRecorder.isTypeSupported(type));
  const container = mimeType?.endsWith('webm') ? 'webm' : 'mp4';
  const metadata = {
    id: createId(),
    userId: target.userId,
    noteId: target.noteId,
    fileName: createCaptureFileName(namePrefix, extensions[container]),
    mime: `${kind}/${container}`,
  };
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  const meter = createLevelMeter(stream);
  const recorder = new MediaRecorder(stream, {
    mimeType,
    audioBitsPerSecond: 96_000,
    videoBitsPerSecond: 1_500_000,
  });
  const releaseLock = await acquireLock(metadata.id);
  const recordedChunks = collectChunks(recorder, metadata, target);
  recorder.start(CHUNK_DURATION_MS);
  window.addEventListener('beforeunload', preventUnload);

  return {
    getLevelDecibels: meter.getLevelDecibels,
    setIsPaused: async isPaused =>
      isPaused ? recorder.pause() : recorder.resume(),
    async stop() {
      recorder.stop();
      const chunks = await recordedChunks;
      stream.getTracks().forEach(track => track.stop());
      await meter.close();
      releaseLock();
      const file = await createRecordedFile(metadata, chunks);
      window.removeEventListener('beforeunload', preventUnload);
      return file;
    },
  };
}
