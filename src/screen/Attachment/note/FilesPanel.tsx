import {getAttachmentIds} from '@inkleaf/model/projections';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {FlatList, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {confirmAction} from '../../../components/overlay/confirmAction';
import {
  openActionMenu,
  type MenuAction,
} from '../../../components/overlay/openActionMenu';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAttachmentService} from '../../../hooks/useAttachments';
import {isolateDirection} from '../../../utils/textFormats';
import {useNote, useNoteView} from '../../Note/NoteContext';
import {
  createAttachmentBlock,
  createRemoveBlocksOps,
} from '../attachmentBlocks';
import {getFileSummary} from '../attachmentLabels';
import {FileBadge} from '../FileBadge';
import {UploadStatus} from '../UploadStatus';
import {useNoteAttachments} from './useNoteAttachments';

interface FileRowProps {
  attachment: DeviceAttachment;
  isReferenced: boolean;
}

function FileRow({attachment, isReferenced}: FileRowProps) {
  const {editor, session, isReadOnly} = useNote();
  const service = useAttachmentService();
  const {navigate} = useAppNavigation();
  const {id, kind, fileName, upload} = attachment;

  async function deleteFile() {
    const isConfirmed = await confirmAction({
      title: 'Delete this file for good?',
      message: `${isolateDirection(fileName)} and its earlier versions are deleted for everyone. The note’s history can’t bring them back.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      if (isReferenced) {
        session.submitOps(createRemoveBlocksOps(session.getView().blocks, id));
      }
      await service.deleteAttachment(attachment);
    }
  }

  const actions: MenuAction[] = [
    {
      label: 'Insert in note',
      icon: 'plus',
      onPress: () =>
        editor.runCommand({
          name: 'insertBlocks',
          blocks: [createAttachmentBlock(id, attachment)],
        }),
    },
    {
      label: 'Delete for good',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: deleteFile,
    },
  ];
  return (
    <View>
      <ListRow
        leading={<FileBadge kind={kind} />}
        title={fileName}
        subtitle={
          getFileSummary(attachment) +
          (isReferenced ? '' : ' · Not in the text')
        }
        onPress={() => navigate('Attachment', {attachmentId: id})}
        trailing={
          !isReadOnly && (
            <IconButton
              icon="dots-horizontal"
              label={`Actions for ${fileName}`}
              size={20}
              onPress={event =>
                openActionMenu({title: fileName, actions}, event)
              }
            />
          )
        }
      />
      {upload && <UploadStatus upload={upload} />}
    </View>
  );
}

export function FilesPanel() {
  const attachments = useNoteAttachments();
  const referencedIds = new Set(getAttachmentIds(useNoteView('blocks')));
  const {isReadOnly} = useNote();
  if (attachments.length === 0) {
    const hint = isReadOnly ? '' : ' Add them from the toolbar.';
    return <EmptyState message={`This note has no images or files.${hint}`} />;
  }
  return (
    <FlatList
      data={attachments}
      renderItem={({item}) => (
        <FileRow attachment={item} isReferenced={referencedIds.has(item.id)} />
      )}
    />
  );
}
