import type {Attachment} from '@inkleaf/model/entities';
import {formatByteSize} from '@inkleaf/model/formatByteSize';
import {decodeAttachment} from '@inkleaf/sync/files/mergeAttachments';
import {useQuery} from '@tanstack/react-query';
import {IconButton} from '../../../components/IconButton';
import {ListRow} from '../../../components/ListRow';
import {confirmAction} from '../../../components/overlay/confirmAction';
import {Sheet} from '../../../components/overlay/Sheet';
import {showErrorToast} from '../../../components/overlay/toast';
import {ProgressBar} from '../../../components/ProgressBar';
import {QueryContent} from '../../../components/QueryContent';
import {useAttachmentService} from '../../../hooks/useAttachments';
import {useEntity} from '../../../hooks/useEntity';
import {useTransport} from '../../../hooks/useTransport';
import {deleteVersion, listVersions} from '../../../services/attachments.api';
import {formatDateTime} from '../../../utils/dateFormats';
import {isolateDirection} from '../../../utils/textFormats';
import {useFileExport} from './useFileActions';

interface VersionsSheetProps {
  attachment: Attachment;
  canEdit: boolean;
  onClose(): void;
}

interface VersionRowProps {
  file: Attachment;
  isCurrent: boolean;
  onDelete?(): void;
}

function VersionRow({file, isCurrent, onDelete}: VersionRowProps) {
  const {saveCopy, downloadProgress} = useFileExport(file);
  const uploaderName = useEntity('profiles', file.uploadedBy)?.displayName;
  return (
    <ListRow
      title={`Version ${file.version}${isCurrent ? ' (current)' : ''}`}
      subtitle={[
        formatDateTime(file.updatedAt),
        uploaderName && isolateDirection(uploaderName),
        formatByteSize(file.sizeBytes),
      ]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        <>
          {onDelete && !isCurrent && (
            <IconButton
              icon="trash-can-outline"
              label={`Delete version ${file.version}`}
              size={22}
              onPress={onDelete}
            />
          )}
          <IconButton
            icon="tray-arrow-down"
            label={`Download version ${file.version}`}
            size={22}
            onPress={saveCopy}
          />
        </>
      }>
      {downloadProgress !== undefined && (
        <ProgressBar label="Download progress" progress={downloadProgress} />
      )}
    </ListRow>
  );
}

export function VersionsSheet({
  attachment,
  canEdit,
  onClose,
}: VersionsSheetProps) {
  const transport = useTransport();
  const {codec} = useAttachmentService().content;
  const query = useQuery({
    queryKey: ['attachmentVersions', attachment.id, attachment.version],
    queryFn: () => listVersions(transport, attachment.id),
  });

  async function confirmDeletion(file: Attachment) {
    const isConfirmed = await confirmAction({
      title: `Delete version ${file.version}?`,
      message: `It is deleted for everyone, which frees ${formatByteSize(file.sizeBytes)}. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteVersion(transport, file);
      await query.refetch();
    }
  }

  return (
    <Sheet title="Versions" onClose={onClose}>
      <QueryContent query={query}>
        {({versions}) =>
          versions.map((file, index) => (
            <VersionRow
              key={file.version}
              file={decodeAttachment(file, codec)}
              isCurrent={index === 0}
              onDelete={
                canEdit
                  ? () => confirmDeletion(file).catch(showErrorToast)
                  : undefined
              }
            />
          ))
        }
      </QueryContent>
    </Sheet>
  );
}
