import type {EditorFile} from '@inkleaf/editor/protocol';
import type {Block} from '@inkleaf/model/blocks';
import {hasStatus} from '@inkleaf/sync/errors';
import type {LocalFile} from '@inkleaf/sync/files/ports';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAttachmentService} from '../../../hooks/useAttachments';
import {usePlatform} from '../../../hooks/usePlatform';
import {getErrorMessage} from '../../../utils/errorMessages';
import {offerToSave} from '../../Media/recording/recordedFiles';
import {useNote} from '../../Note/NoteContext';
import {createAttachmentBlock, showFileError} from '../attachmentBlocks';

type InsertedFile = LocalFile & Pick<EditorFile, 'blockId' | 'isRecording'>;

/** Returns a function that queues files, inserts their blocks at the cursor and releases them. It shows each refusal. */
export function useInsertFiles(): (
  files: readonly InsertedFile[],
) => Promise<void> {
  const {note, editor, session} = useNote();
  const service = useAttachmentService();
  const {navigate} = useAppNavigation();
  const platform = usePlatform();

  /** The note can close while a large file is copied, and then has no cursor. */
  function insertBlock(block: Block) {
    if (editor.hasView()) {
      editor.runCommand({name: 'insertBlocks', blocks: [block]});
    } else {
      const afterBlockId = session.getView().blocks.at(-1)?.id ?? null;
      session.submitOps([{type: 'insertBlock', afterBlockId, block}]);
    }
  }

  async function insertFile({blockId, isRecording, ...file}: InsertedFile) {
    try {
      const attachmentId = await service.addFile(note.id, file);
      if (blockId) {
        session.submitOps([
          {type: 'updateBlock', blockId, fields: {attachmentId}},
        ]);
      } else {
        insertBlock(createAttachmentBlock(attachmentId, file));
      }
    } catch (error) {
      if (isRecording) {
        return offerToSave(platform, file, getErrorMessage(error));
      }
      showFileError(
        file.fileName,
        error,
        hasStatus(error, 413)
          ? {label: 'See plan', onPress: () => navigate('Plan')}
          : undefined,
      );
      if (blockId) {
        session.submitOps([{type: 'deleteBlock', blockId}]);
      }
    }
  }

  return async files => {
    for (const file of files) {
      await insertFile(file);
    }
    await Promise.allSettled(
      files.map(({uri}) => platform.fileSystem.releaseFile(uri)),
    );
  };
}
