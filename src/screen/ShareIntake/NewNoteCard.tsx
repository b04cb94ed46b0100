import {formatByteSize} from '@inkleaf/model/formatByteSize';
import {inferAttachmentKind} from '@inkleaf/sync/files/fileTypes';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {FolderPickerSheet} from '../../components/notes/FolderPickerSheet';
import {Text} from '../../components/Text';
import {useAttachmentService} from '../../hooks/useAttachments';
import {useSyncClient} from '../../hooks/useSyncClient';
import {FileBadge} from '../Attachment/FileBadge';
import type {ShareFormProps} from './feature';
import {saveShareAsNote} from './saveShareAsNote';

export function NewNoteCard({share, onSaved}: ShareFormProps) {
  const client = useSyncClient();
  const service = useAttachmentService();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card title="Save as a new note">
      {share.text !== '' && <Text numberOfLines={6}>{share.text}</Text>}
      {share.files.map((file, index) => (
        <ListRow
          key={index}
          leading={<FileBadge kind={inferAttachmentKind(file)} />}
          title={file.fileName}
          subtitle={formatByteSize(file.sizeBytes)}
        />
      ))}
      <ButtonRow>
        <Button
          variant="tinted"
          label="Choose folder"
          icon="folder-outline"
          onPress={() => setIsPickerOpen(true)}
        />
      </ButtonRow>
      {isPickerOpen && (
        <FolderPickerSheet
          title="Save to"
          confirmLabel="Save here"
          onConfirm={location =>
            saveShareAsNote(client, service, share, location).then(onSaved)
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
