import type {LocalFile} from '@inkleaf/sync/files/ports';
import {createLocalFile, setReleaseHandler} from '../fileSystem';
import {deleteRecording, type RecordingMetadata} from './recordingStore';
import {remuxRecording} from './remuxRecording';

/** Releasing the file deletes the stored recording. */
export async function createRecordedFile(
  metadata: RecordingMetadata,
  chunks: Blob[],
): Promise<LocalFile> {
  const {fileName, mime} = metadata;
  const container = mime.endsWith('webm') ? 'webm' : 'mp4';
  const blob = new Blob(chunks);
  // A recording without an index still plays, so it is kept.
  const content = await remuxRecording(blob, container).catch(() => blob);
  const file = createLocalFile(new File([content], fileName, {type: mime}));
  setReleaseHandler(file, () => deleteRecording(metadata));
  return file;
}
