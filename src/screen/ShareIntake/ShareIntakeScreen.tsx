import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {ScreenLayout} from '../../components/layout/ScreenLayout';
import {confirmAction} from '../../components/overlay/confirmAction';
import {showErrorToast} from '../../components/overlay/toast';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useFeatures} from '../../hooks/useFeatures';
import {usePlatform} from '../../hooks/usePlatform';
import type {IncomingShare} from '../../platform/filePorts';
import {NewNoteCard} from './NewNoteCard';
import {ReplaceCard} from './ReplaceCard';
import {useLatestShare} from './useLatestShare';

interface ShareIntakeProps {
  share: IncomingShare;
  onRemoved(): void;
}

const TITLE = 'Save to Inkleaf';

function ShareIntake({share, onRemoved}: ShareIntakeProps) {
  const {shareInbox} = usePlatform();
  const {replace, goBack} = useAppNavigation();
  const [TextForm = NewNoteCard] = useFeatures().flatMap(
    ({SharedTextForm}) => SharedTextForm ?? [],
  );
  const [firstFile] = share.files;
  const Form = firstFile ? NewNoteCard : TextForm;

  async function removeShare(leaveScreen: () => void) {
    await shareInbox.removeShare(share.id);
    leaveScreen();
    onRemoved();
  }

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: 'Leave without saving?',
      message: 'What you shared won’t be added to Inkleaf.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeShare(goBack);
    }
  }

  return (
    <ScreenLayout
      title={TITLE}
      onBack={() => confirmDiscard().catch(showErrorToast)}>
      {firstFile && share.files.length === 1 && (
        <ReplaceCard
          file={firstFile}
          onReplaced={attachmentId =>
            removeShare(() => replace('Attachment', {attachmentId}))
          }
        />
      )}
      <Form
        share={share}
        onSaved={noteId => removeShare(() => replace('Note', {noteId}))}
      />
    </ScreenLayout>
  );
}

/** Handles what Android's, iOS's and the browser's share targets have put in the inbox. */
export default function ShareIntakeScreen() {
  const {data: share, error, isFetching, refetch} = useLatestShare();
  const {goBack} = useAppNavigation();
  if (share) {
    return (
      <ShareIntake
        key={share.id}
        share={share}
        onRemoved={() => void refetch()}
      />
    );
  }
  return (
    <ScreenLayout title={TITLE} isLoading={isFetching}>
      <Card>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <EmptyState
            message="Nothing is waiting. In another app, choose Share and then Inkleaf."
            action={{label: 'Go back', onPress: goBack}}
          />
        )}
      </Card>
    </ScreenLayout>
  );
}
