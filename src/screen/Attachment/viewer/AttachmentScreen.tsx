import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ScreenLayout} from '../../../components/layout/ScreenLayout';
import type {ScreenProps} from '../../../core/AppFeature';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAttachment} from '../../../hooks/useAttachments';
import {useSyncValue} from '../../../hooks/useSyncValue';
import {NoteThemeProvider} from '../../Note/NoteThemeProvider';
import {AttachmentViewer} from './AttachmentViewer';
import {InitialPageContext} from './ZoomFrame';

export default function AttachmentScreen({route}: ScreenProps<'Attachment'>) {
  const {attachmentId, page} = route.params;
  const attachment = useAttachment(attachmentId);
  const isFirstSync = useSyncValue(
    'status',
    client => !client.hasSynced() && client.getStatus() !== 'offline',
  );
  const {replace, goBack} = useAppNavigation();
  if (attachment && !attachment.isLocked) {
    return (
      <InitialPageContext
        key={`${attachmentId}.${page}`}
        value={Number(page) || 1}>
        <NoteThemeProvider noteId={attachment.noteId}>
          <AttachmentViewer attachment={attachment} />
        </NoteThemeProvider>
      </InitialPageContext>
    );
  }
  return (
    <ScreenLayout title="File" isLoading={isFirstSync}>
      <Card>
        {attachment ? (
          <EmptyState
            message="Unlock the note to see this file."
            action={{
              label: 'Open note',
              onPress: () => replace('Note', {noteId: attachment.noteId}),
            }}
          />
        ) : (
          <EmptyState
            message="This file hasn’t been uploaded yet, was deleted, or isn’t shared with you."
            action={{label: 'Go back', onPress: goBack}}
          />
        )}
      </Card>
    </ScreenLayout>
  );
}
