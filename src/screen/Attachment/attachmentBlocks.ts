import {createBlock, getStringField, type Block} from '@inkleaf/model/blocks';
import type {Op} from '@inkleaf/model/ops';
import type {AttachmentService} from '@inkleaf/sync/files/AttachmentService';
import {inferAttachmentKind} from '@inkleaf/sync/files/fileTypes';
import type {FileDescription} from '@inkleaf/sync/files/ports';
import {showToast, type ToastOptions} from '../../components/overlay/toast';
import {getErrorMessage} from '../../utils/errorMessages';

export function createAttachmentBlock(
  attachmentId: string,
  file: FileDescription,
): Block {
  const {fileName, mime} = file;
  // Browsers other than Safari report no type for HEIC.
  if (mime.startsWith('image/') || /\.hei[cf]$/i.test(fileName)) {
    return createBlock('image', {attachmentId, alt: fileName});
  }
  const kind = inferAttachmentKind(file);
  return createBlock(kind === 'audio' || kind === 'video' ? kind : 'file', {
    attachmentId,
    fileName,
  });
}

export function createRemoveBlocksOps(
  blocks: readonly Block[],
  attachmentId: string,
): Op[] {
  return blocks
    .filter(({fields}) => fields.attachmentId === attachmentId)
    .map(({id}) => ({type: 'deleteBlock', blockId: id}));
}

export function showFileError(
  fileName: string,
  error: unknown,
  action?: ToastOptions['action'],
): void {
  showToast({
    type: 'error',
    action,
    message: `Couldn’t add ${fileName}. ${getErrorMessage(error)}`,
  });
}

/** Gives the note its own copy of each attachment of another note in `blocks`. Returns the ops that refer to the copies. */
export async function copyForeignAttachments(
  service: AttachmentService,
  noteId: string,
  blocks: readonly Block[],
): Promise<Op[]> {
  const ops: Op[] = [];
  const copyIdsBySourceId = new Map<string, string>();
  for (const block of blocks) {
    const source = service
      .getAttachments()
      .get(getStringField(block, 'attachmentId') ?? '');
    if (!source || source.noteId === noteId) {
      continue;
    }
    try {
      const attachmentId =
        copyIdsBySourceId.get(source.id) ??
        (await service.copyAttachment(source, noteId));
      copyIdsBySourceId.set(source.id, attachmentId);
      ops.push({
        type: 'updateBlock',
        blockId: block.id,
        fields: {attachmentId},
      });
    } catch (error) {
      showFileError(source.fileName, error);
    }
  }
  return ops;
}
