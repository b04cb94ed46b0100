import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  WEBM,
  WebMOutputFormat,
} from 'mediabunny';

/** Rewrites the container with the duration and the seek index that `MediaRecorder` omits. */
export async function remuxRecording(
  blob: Blob,
  container: 'mp4' | 'webm',
): Promise<ArrayBuffer> {
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({
      source: new BlobSource(blob),
      formats: [MP4, WEBM, MATROSKA],
    }),
    output: new Output({
      target,
      format:
        container === 'mp4' ? new Mp4OutputFormat() : new WebMOutputFormat(),
    }),
  });
  await conversion.execute();
  const discardedTrackCount = conversion.discardedTracks.length;
  if (!target.buffer || discardedTrackCount > 0) {
    throw new Error(
      `remuxing to ${container} discarded ${discardedTrackCount} tracks`,
    );
  }
  return target.buffer;
}
