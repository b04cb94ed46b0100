import type {Attachment} from '@inkleaf/model/entities';
import {getExtension, removeExtension} from '@inkleaf/sync/files/fileTypes';
import type {LocalFile} from '@inkleaf/sync/files/ports';
import {useMutation} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {getNoteTitle} from '../../components/notes/noteLabels';
import {showErrorToast} from '../../components/overlay/toast';
import {Text} from '../../components/Text';
import {useAttachments, useAttachmentService} from '../../hooks/useAttachments';
import {useSyncClient} from '../../hooks/useSyncClient';
import {isolateDirection} from '../../utils/textFormats';
import {selectOpenedAttachmentIds} from '../Attachment/attachments.slice';
import {canReplaceAttachment} from '../Attachment/canReplaceAttachment';
import {findReplaceTargets} from './findReplaceTargets';

interface ReplaceCardProps {
  file: LocalFile;
  onReplaced(attachmentId: string): Promise<void>;
}

/** Draws nothing unless the file seems to have come from an attachment. */
export function ReplaceCard({file, onReplaced}: ReplaceCardProps) {
  const client = useSyncClient();
  const service = useAttachmentService();
  const openedIds = useSelector(selectOpenedAttachmentIds);
  const editableAttachments = [...useAttachments().values()].filter(
    attachment =>
      !attachment.removedAt && canReplaceAttachment(client, attachment),
  );
  const targets = findReplaceTargets(
    file.fileName,
    editableAttachments,
    openedIds,
  );
  const replacement = useMutation({
    async mutationFn(target: Attachment) {
      // The name of a returning file often has a suffix such as " (1)".
      const fileName =
        removeExtension(target.fileName) + getExtension(file.fileName);
      await service.replaceFile(target, {...file, fileName});
      await onReplaced(target.id);
    },
    onError: showErrorToast,
  });
  return (
    targets.length > 0 && (
      <Card title="Is this an edited file?">
        <Text color="textSecondary">
          Replace makes {file.fileName} the new version. Earlier versions are
          kept.
        </Text>
        {targets.map(target => (
          <ListRow
            key={target.id}
            title={target.fileName}
            subtitle={`${isolateDirection(getNoteTitle(client.getEntity('notes', target.noteId) ?? {title: ''}))} · Version ${target.version}`}
            trailing={
              <Button
                label="Replace"
                isPending={replacement.isPending}
                onPress={() => replacement.mutate(target)}
              />
            }
          />
        ))}
      </Card>
    )
  );
}
