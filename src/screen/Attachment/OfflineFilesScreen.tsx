import {formatByteSize} from '@inkleaf/model/formatByteSize';
import {MAX_CACHE_BYTES} from '@inkleaf/sync/files/AttachmentService';
import {useContext} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {ListRow} from '../../components/ListRow';
import {getNoteTitle} from '../../components/notes/noteLabels';
import {Text} from '../../components/Text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useAttachments} from '../../hooks/useAttachments';
import {useEntities} from '../../hooks/useEntities';
import {useSyncClient} from '../../hooks/useSyncClient';
import {getSpaceLabel} from '../../utils/spaces';
import {formatCount} from '../../utils/textFormats';
import {RemainingDownloadCountContext} from './AttachmentProvider';
import {selectOfflineFolderIds, toggleOfflineFolder} from './attachments.slice';
import {FileBadge} from './FileBadge';
import {UploadStatus} from './UploadStatus';

function OfflineFoldersCard() {
  const client = useSyncClient();
  const dispatch = useDispatch();
  const folderIds = useSelector(selectOfflineFolderIds);
  const folders = useEntities('folders').filter(({id}) =>
    folderIds.includes(id),
  );
  const remainingCount = useContext(RemainingDownloadCountContext);
  return (
    <Card title="Folders kept offline">
      {folders.length === 0 ? (
        <EmptyState
          message={`The last ${formatByteSize(MAX_CACHE_BYTES)} of files you’ve opened stay on this device. To keep all of a folder’s files, choose Keep offline in its menu.`}
        />
      ) : (
        <Text role="status" variant="small" color="textSecondary">
          {remainingCount > 0
            ? `${formatCount(remainingCount, 'file')} left to download`
            : 'All their files are on this device'}
        </Text>
      )}
      {folders.map(({id, name, spaceId}) => (
        <ListRow
          key={id}
          icon="folder-outline"
          title={name}
          subtitle={getSpaceLabel(client.getEntity('spaces', spaceId))}
          trailing={
            <IconButton
              icon="close"
              label={`Stop keeping ${name} offline`}
              size={20}
              onPress={() => dispatch(toggleOfflineFolder(id))}
            />
          }
        />
      ))}
    </Card>
  );
}

function UnsentFilesCard() {
  const client = useSyncClient();
  const {navigate} = useAppNavigation();
  const unsentAttachments = [...useAttachments().values()].filter(
    ({upload}) => upload,
  );
  return (
    <Card title="Unsent files">
      {unsentAttachments.length === 0 && (
        <EmptyState message="Every file you added has been uploaded." />
      )}
      {unsentAttachments.map(({id, noteId, kind, fileName, upload}) => {
        const note = client.getEntity('notes', noteId);
        return (
          <View key={id}>
            <ListRow
              leading={<FileBadge kind={kind} />}
              title={fileName}
              subtitle={
                note ? getNoteTitle(note) : 'Its note is no longer available'
              }
              onPress={() => navigate('Attachment', {attachmentId: id})}
            />
            {upload && <UploadStatus upload={upload} />}
          </View>
        );
      })}
    </Card>
  );
}

export default function OfflineFilesScreen() {
  return (
    <ScreenLayout title="Offline files">
      <OfflineFoldersCard />
      <UnsentFilesCard />
    </ScreenLayout>
  );
}
