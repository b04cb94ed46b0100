import type {
  ChunkCipher,
  InterruptedRecording,
} from '../../../platform/mediaPorts';
import type {ActionContext} from '../../Library/extensions';

/** Undefined unless the note is encrypted and the user has a certificate to seal for. */
export function getChunkSealer(
  {client, encryptionService: {certificates}}: ActionContext,
  noteId: string,
): ChunkCipher | undefined {
  return client.getEntity('notes', noteId)?.encrypted &&
    certificates.canSealValues()
    ? chunk => certificates.sealBytes(noteId, chunk)
    : undefined;
}

/** Seals the interrupted recordings of encrypted notes, which needs no password. Returns those of all notes. */
export async function sealInterruptedRecordings(
  context: ActionContext,
): Promise<InterruptedRecording[]> {
  const {client, platform} = context;
  const recordings =
    await platform.media.recordingStore.listInterruptedRecordings(
      client.getUser().id,
    );
  for (const recording of recordings) {
    const sealChunk = getChunkSealer(context, recording.noteId);
    if (sealChunk) {
      // A failure, as on a full disk, keeps the plaintext, and the next start tries again.
      await recording.sealContent(sealChunk).catch(() => {});
    }
  }
  return recordings;
}

export async function isUnlockRequired(
  context: ActionContext,
  recording: InterruptedRecording,
): Promise<boolean> {
  return (
    getChunkSealer(context, recording.noteId) !== undefined ||
    recording.isSealed()
  );
}
