import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {useNotePermission} from '../../../components/notes/noteAccess';
import {formatDaysLeft} from '../../../components/notes/noteLabels';
import {showErrorToast} from '../../../components/overlay/toast';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useSyncClient} from '../../../hooks/useSyncClient';
import {useSyncValue} from '../../../hooks/useSyncValue';
import {spacing} from '../../../utils/metrics';
import {restoreNotes} from '../../Library/actions/trashActions';
import {RECOVERY_REASON_MESSAGES} from '../../Library/recovered/recoveryReasons';
import {ExtensionSlot} from '../ExtensionSlot';
import {useNote} from '../NoteContext';

export function NoteBanners() {
  const {note} = useNote();
  const client = useSyncClient();
  const {navigate} = useAppNavigation();
  const canRestore = useNotePermission(note, 'restore');
  const recoveryReason = useSyncValue(
    'recoveredEdits',
    () =>
      client.getRecoveredEdits().find(edit => edit.noteId === note.id)?.reason,
  );
  const restoreNote = () => restoreNotes(client, [note]).catch(showErrorToast);
  return (
    <View style={styles.banners}>
      {note.deletedAt !== null && (
        <Banner
          tone="neutral"
          icon="trash-can-outline"
          message={`In Trash · ${formatDaysLeft(note.deletedAt)}`}
          action={
            canRestore ? {label: 'Restore', onPress: restoreNote} : undefined
          }
          style={styles.banner}
        />
      )}
      {recoveryReason && (
        <Banner
          tone="warning"
          message={`${RECOVERY_REASON_MESSAGES[recoveryReason]} Your text is in Recovered edits.`}
          action={{label: 'View', onPress: () => navigate('RecoveredEdits')}}
          style={styles.banner}
        />
      )}
      <ExtensionSlot name="Banner" />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {paddingHorizontal: spacing.lg},
  banner: {marginVertical: spacing.xs},
});
