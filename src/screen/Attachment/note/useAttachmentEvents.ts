import {getStringField} from '@inkleaf/model/blocks';
import {parseAttachmentLink} from '@inkleaf/model/links';
import {showErrorToast} from '../../../components/overlay/toast';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAttachmentService} from '../../../hooks/useAttachments';
import {isMediaBlock} from '../../Media/playableBlocks';
import {useEditorEvent, useNote} from '../../Note/NoteContext';
import {
  copyForeignAttachments,
  createRemoveBlocksOps,
} from '../attachmentBlocks';
import {useInsertFiles} from './useInsertFiles';

/** Handles pasted and dropped files, pasted blocks, and presses on attachments. */
export function useAttachmentEvents(): void {
  const {note, editor, session} = useNote();
  const service = useAttachmentService();
  const {navigate} = useAppNavigation();
  const insertFiles = useInsertFiles();

  async function openViewer(attachmentId: string) {
    editor.runCommand({name: 'blur'});
    navigate('Attachment', {attachmentId});
  }

  async function cancelUpload(attachmentId: string) {
    const uploadId = service.getAttachments().get(attachmentId)?.upload?.id;
    if (uploadId === attachmentId) {
      session.submitOps(
        createRemoveBlocksOps(session.getView().blocks, attachmentId),
      );
    }
    if (uploadId) {
      await service.cancelUpload(uploadId);
    }
  }

  const actionHandlers: Record<
    string,
    (attachmentId: string) => Promise<void>
  > = {
    open: openViewer,
    cancelUpload,
    retryUpload: attachmentId => service.retryUploads(attachmentId),
  };

  useEditorEvent('filesAdded', ({files}) =>
    insertFiles(files.map(({url, ...file}) => ({...file, uri: url}))),
  );

  useEditorEvent('change', async ({ops}) => {
    const insertedBlocks = ops.flatMap(op =>
      op.type === 'insertBlock' ? op.block : [],
    );
    const copyOps = await copyForeignAttachments(
      service,
      note.id,
      insertedBlocks,
    );
    if (copyOps.length > 0) {
      session.submitOps(copyOps);
    }
  });

  useEditorEvent('openLink', ({url}) => {
    const attachmentId = parseAttachmentLink(url);
    if (attachmentId) {
      void openViewer(attachmentId);
    }
  });

  useEditorEvent('blockAction', ({blockId, action}) => {
    const block = session.getView().blocks.find(({id}) => id === blockId);
    if (action === 'open' && block && isMediaBlock(block)) {
      // `NotePlayer` handles it.
      return;
    }
    const attachmentId = block && getStringField(block, 'attachmentId');
    const imageUrl = block?.type === 'image' && getStringField(block, 'url');
    if (attachmentId) {
      actionHandlers[action]?.(attachmentId).catch(showErrorToast);
    } else if (imageUrl && action === 'open') {
      editor.dispatchEvent({type: 'openLink', url: imageUrl});
    }
  });
}
