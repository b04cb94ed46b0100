import {EncryptedSession} from '@inkleaf/sync/encryption/EncryptedSession';
import type {ReaderAccess} from '@inkleaf/sync/encryption/keyAccess';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Sheet} from '../../../components/overlay/Sheet';
import {Text} from '../../../components/Text';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useHasRefusedSealedEdit} from '../../../hooks/useRefusedSealedEdits';
import {spacing} from '../../../utils/metrics';
import {isolateDirection} from '../../../utils/textFormats';
import {useNote} from '../../Note/NoteContext';
import {useSessionValue} from '../../Note/useSessionValue';
import {ReaderList} from '../access/ReaderList';
import {useGrantAccess} from '../access/useAccessChange';
import {useReaderAccess} from '../access/useReaderAccess';
import {useEncryptionService} from '../useEncryption';

interface AccessPromptProps {
  readers: readonly ReaderAccess[];
  onReview(): void;
}

function AccessPrompt({readers, onReview}: AccessPromptProps) {
  const grant = useGrantAccess(useNote().note.id);
  const [isDismissed, setIsDismissed] = useState(false);
  const reviewAction = {label: 'Review', onPress: onReview};
  const changedReader = readers.find(({status}) => status === 'changedKey');
  const [waitingReader, ...otherWaitingReaders] = readers.filter(
    ({status}) => status === 'grantable',
  );
  if (changedReader) {
    return (
      <Banner
        tone="warning"
        message={`The key of ${changedReader.displayName} has changed.`}
        action={reviewAction}
      />
    );
  }
  if (!waitingReader || isDismissed) {
    return null;
  }
  const hasOthers = otherWaitingReaders.length > 0;
  const subject = hasOthers
    ? `${otherWaitingReaders.length + 1} people`
    : isolateDirection(waitingReader.displayName);
  const grantAction = {
    label: 'Grant access',
    onPress: () => grant.mutate(waitingReader),
  };
  return (
    <Banner
      icon="key-outline"
      message={`${subject} can’t open this yet.`}
      action={hasOthers ? reviewAction : grantAction}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

function UnlockedBanner({session}: {session: EncryptedSession}) {
  const {note} = useNote();
  const service = useEncryptionService();
  const {navigate} = useAppNavigation();
  const recipientCount = useSessionValue(session, 'view', () =>
    session.getKeyring().getRecipientCount(),
  );
  const {data: readers = []} = useReaderAccess(note, recipientCount);
  const hasRefusedEdits = useHasRefusedSealedEdit(note.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.banners}>
      <View style={styles.statusRow}>
        <Icon name="shield-lock-outline" size={18} color="success" />
        <Text variant="caption" color="textSecondary" style={styles.status}>
          Encrypted, except title and tags
        </Text>
        {readers.length > 1 && (
          <IconButton
            icon="account-key-outline"
            label="Key holders"
            size={22}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <IconButton
          icon="lock-outline"
          label="Lock now"
          size={22}
          onPress={() => service.lockAllTabs()}
        />
      </View>
      <AccessPrompt readers={readers} onReview={() => setIsSheetOpen(true)} />
      {hasRefusedEdits && (
        <Banner
          tone="warning"
          message="Some of your text couldn’t be saved to this note."
          action={{label: 'View', onPress: () => navigate('Encryption')}}
        />
      )}
      {isSheetOpen && (
        <Sheet title="Key holders" onClose={() => setIsSheetOpen(false)}>
          <Text color="textSecondary" style={styles.hint}>
            To be sure that a key is theirs, compare its fingerprint with the
            one in their Settings › Encryption.
          </Text>
          <ReaderList readers={readers} note={note} />
        </Sheet>
      )}
    </View>
  );
}

export function EncryptionBanner() {
  const {session} = useNote();
  return (
    session instanceof EncryptedSession && <UnlockedBanner session={session} />
  );
}

const styles = StyleSheet.create({
  banners: {gap: spacing.xs},
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.xs,
  },
  hint: {marginBottom: spacing.sm},
  status: {flex: 1, marginStart: spacing.sm},
});
