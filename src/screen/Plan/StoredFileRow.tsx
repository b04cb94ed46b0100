import {formatByteSize} from '@inkleaf/model/formatByteSize';
import type {StoredFile} from '@inkleaf/model/planProtocol';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {confirmAction} from '../../components/overlay/confirmAction';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useEntity} from '../../hooks/useEntity';
import {FileBadge} from '../Attachment/FileBadge';
import {useDeleteFile} from './useLargestFiles';

export function StoredFileRow({file}: {file: StoredFile}) {
  const {noteId, fileName, kind, sizeBytes, version, removedAt, cipher} =
    file.attachment;
  const {navigate} = useAppNavigation();
  const note = useEntity('notes', noteId);
  const {mutate: deleteFile, isPending} = useDeleteFile(file);
  const name = cipher ? 'Encrypted file' : fileName;
  const deleteLabel = `Delete ${file.isEarlierVersion ? `version ${version} of ` : ''}${name}`;
  const details = [
    formatByteSize(sizeBytes),
    file.isEarlierVersion && 'Earlier version',
    removedAt && 'Removed',
    note?.deletedAt && 'In Trash',
    note?.title,
  ];

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: `${deleteLabel}?`,
      message: file.isEarlierVersion
        ? 'The newest version stays in the note. This can’t be undone.'
        : 'The file and its earlier versions are deleted for everyone who has the note. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteFile();
    }
  }

  return (
    <ListRow
      leading={<FileBadge kind={kind} />}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigate('Note', {noteId})}
      trailing={
        file.canDelete && (
          <IconButton
            icon="trash-can-outline"
            label={deleteLabel}
            disabled={isPending}
            onPress={confirmDeletion}
          />
        )
      }
    />
  );
}
