import {createCaptureFileName} from '../../../components/media/mediaFormats';
import type {Recording} from '../../mediaPorts';
import {createLocalFile} from '../fileSystem';
import {remuxRecording} from './remuxRecording';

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

export async function startRecording(
  kind: keyof typeof FORMATS,
  constraints: MediaStreamConstraints,
): Promise<Recording> {
  const {namePrefix, extensions, mimeTypes} = FORMATS[kind];
  const mimeType = mimeTypes.find(type => MediaRecorder.isTypeSupported(type));
  const container = mimeType?.endsWith('webm') ? 'webm' : 'mp4';
  const fileName = createCaptureFileName(namePrefix, extensions[container]);
  const stream = await navigator.mediaDevices.getUserMedia(constraints);
  const meter = createLevelMeter(stream);
  const recorder = new MediaRecorder(stream, {
    mimeType,
    audioBitsPerSecond: 96_000,
    videoBitsPerSecond: 1_500_000,
  });
  // Without a timeslice there is one event, at `stop` or when the device is unplugged.
  const recordedBlob = new Promise<Blob>(resolve => {
    recorder.ondataavailable = ({data}) => resolve(data);
  });
  recorder.start();
  window.addEventListener('beforeunload', preventUnload);

  return {
    getLevelDecibels: meter.getLevelDecibels,
    setIsPaused: async isPaused =>
      isPaused ? recorder.pause() : recorder.resume(),
    async stop() {
      recorder.stop();
      const blob = await recordedBlob;
      stream.getTracks().forEach(track => track.stop());
      await meter.close();
      // A recording without an index still plays, so it is kept.
      const content = await remuxRecording(blob, container).catch(() => blob);
      window.removeEventListener('beforeunload', preventUnload);
      return createLocalFile(
        new File([content], fileName, {type: `${kind}/${container}`}),
      );
    },
  };
}
