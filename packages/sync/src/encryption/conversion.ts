import type {Keyring} from '@inkleaf/crypto/Keyring';
import {createEncryptedBody} from '@inkleaf/crypto/noteBody';
import {
  isCommentDeleted,
  type CommentContent,
} from '@inkleaf/model/commentProtocol';
import type {
  ConvertedParts,
  StagedFileResponse,
} from '@inkleaf/model/encryptionProtocol';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import {ApiError, hasStatus} from '../errors';
import {isOnServer} from '../files/mergeAttachments';
import type {LocalFile} from '../files/ports';
import type {DeviceAttachment} from '../files/types';
import {changeNote, fetchNote, getBaseHash} from './api';
import type {EncryptionContext} from './context';
import {encryptFile} from './fileEncryption';
import type {NoteDecryptor} from './NoteDecryptor';

const MAX_ATTEMPT_COUNT = 3;

interface PartConverter {
  convertComment(content: CommentContent): Promise<CommentContent>;
  stageFile(
    attachmentId: string,
    plainFile: LocalFile,
  ): Promise<StagedFileResponse>;
}

function uploadStagedFile(
  {fileTransport}: EncryptionContext,
  attachmentId: string,
  file: LocalFile,
  fields = {},
) {
  return fileTransport.uploadFile<StagedFileResponse>(
    `/attachments/${attachmentId}/staged`,
    file,
    fields,
  );
}

async function convertParts(
  {client, attachmentService}: EncryptionContext,
  noteId: string,
  converter: PartConverter,
  stagedAttachments: ConvertedParts['attachments'],
): Promise<ConvertedParts> {
  async function stageAttachment({upload, ...attachment}: DeviceAttachment) {
    const {id, version} = attachment;
    return (
      stagedAttachments.find(
        staged => staged.id === id && staged.version === version,
      ) ?? {
        id,
        version,
        ...(await converter.stageFile(
          id,
          await attachmentService.content.loadFile(attachment),
        )),
      }
    );
  }

  const parts: ConvertedParts = {attachments: [], comments: []};
  for (const attachment of attachmentService.getAttachments().values()) {
    if (
      attachment.noteId === noteId &&
      attachment.removedAt === null &&
      isOnServer(attachment)
    ) {
      parts.attachments.push(await stageAttachment(attachment));
    }
  }
  for (const comment of client.getEntities('comments')) {
    if (comment.noteId === noteId && !isCommentDeleted(comment)) {
      parts.comments.push({
        id: comment.id,
        editedAt: comment.editedAt,
        ...(await converter.convertComment(comment)),
      });
    }
  }
  return parts;
}

/** Nothing changes before `commitParts`, which is one compare-and-set. It is repeated after a concurrent change. */
async function runConversion(
  context: EncryptionContext,
  noteId: string,
  converter: PartConverter,
  commitParts: (parts: ConvertedParts) => Promise<void>,
): Promise<void> {
  await context.client.syncNow();
  let parts: ConvertedParts | undefined;
  for (let attemptCount = 1; ; attemptCount++) {
    parts = await convertParts(
      context,
      noteId,
      converter,
      parts?.attachments ?? [],
    );
    try {
      return await commitParts(parts);
    } catch (error) {
      if (
        !hasStatus(error, 409) ||
        error.code !== 'note_changed' ||
        attemptCount === MAX_ATTEMPT_COUNT
      ) {
        throw error;
      }
    }
  }
}

/** Encrypts a plaintext note with its comments and files. The server erases its history. */
export function encryptNote(
  context: EncryptionContext,
  noteId: string,
  keyring: Keyring,
): Promise<void> {
  const {fileSystem} = context;
  const converter: PartConverter = {
    convertComment: async ({text}) => ({
      text: '',
      cipher: await keyring.encryptJson('comment', text),
    }),
    async stageFile(attachmentId, plainFile) {
      const {file, cipher} = await encryptFile(
        fileSystem,
        keyring,
        attachmentId,
        plainFile,
      );
      return uploadStagedFile(context, attachmentId, file, {cipher}).finally(
        () => fileSystem.releaseFile(file.uri),
      );
    },
  };
  return runConversion(context, noteId, converter, async parts => {
    const {state, sourceUrl} = await fetchNote(context, noteId);
    const cipher = await keyring.createCipher(
      createEncryptedBody(state, sourceUrl),
    );
    await changeNote(context, noteId, 'encrypt', {
      ...parts,
      baseVersion: state.version,
      cipher,
    });
  });
}

/** Turns an encrypted note, its comments and its files into plaintext. The server erases its history. */
export function decryptNote(
  context: EncryptionContext,
  decryptor: NoteDecryptor,
  noteId: string,
): Promise<void> {
  const {client, attachmentService} = context;
  const converter: PartConverter = {
    async convertComment({cipher}) {
      const {keyring} = await decryptor.readNote(noteId);
      return {
        text: await keyring.decryptJson('comment', cipher ?? ''),
        cipher: null,
      };
    },
    stageFile: (attachmentId, plainFile) =>
      uploadStagedFile(context, attachmentId, plainFile),
  };
  return runConversion(context, noteId, converter, async parts => {
    if (
      client.sealedEdits.getPendingCount(noteId) > 0 ||
      attachmentService.getUploads().some(upload => upload.noteId === noteId)
    ) {
      throw new ApiError(409, {
        code: 'unsent_changes',
        message:
          'This note has changes or files that aren’t saved yet. Try again when it shows “Saved”.',
      });
    }
    const {cipher, body} = await decryptor.readNote(noteId);
    await changeNote(context, noteId, 'decrypt', {
      ...parts,
      baseHash: await getBaseHash(context, cipher),
      format: body.state.format,
      blocks: getBlocks(body.state),
      sourceUrl: body.sourceUrl,
    });
  });
}
