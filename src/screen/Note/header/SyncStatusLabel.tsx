import type {SyncStatus} from '@inkleaf/sync/types';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {IconColorContext} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useUploads} from '../../../hooks/useAttachments';
import {useHasRefusedSealedEdit} from '../../../hooks/useRefusedSealedEdits';
import {useSyncValue} from '../../../hooks/useSyncValue';
import type {ColorName} from '../../../utils/colors';
import {spacing} from '../../../utils/metrics';
import {useNote} from '../NoteContext';
import {useDebouncedStatus} from './useDebouncedStatus';

interface StatusAppearance {
  label: string;
  icon: IconName;
  cardColor: ColorName;
  headerColor: ColorName;
}

type NoteStatus = SyncStatus | 'refused';

const STATUS_APPEARANCES: Record<NoteStatus, StatusAppearance> = {
  saved: {
    label: 'Saved',
    icon: 'cloud-check-outline',
    cardColor: 'success',
    headerColor: 'onHeaderSuccess',
  },
  syncing: {
    label: 'Syncing',
    icon: 'cloud-sync-outline',
    cardColor: 'textSecondary',
    headerColor: 'onHeaderSecondary',
  },
  offline: {
    label: 'Offline',
    icon: 'cloud-off-outline',
    cardColor: 'warning',
    headerColor: 'star',
  },
  refused: {
    label: 'Not saved',
    icon: 'cloud-alert-outline',
    cardColor: 'warning',
    headerColor: 'star',
  },
};

/** A note is not saved while the device has a file or refused text of it that the server lacks. */
function useNoteStatus(noteId: string): NoteStatus {
  const status = useDebouncedStatus(noteId);
  const uploads = useUploads().filter(upload => upload.noteId === noteId);
  const hasRefusedSealedEdit = useHasRefusedSealedEdit(noteId);
  const hasRecoveredEdit = useSyncValue('recoveredEdits', client =>
    client.getRecoveredEdits().some(edit => edit.noteId === noteId),
  );
  if (status === 'offline') {
    return status;
  }
  if (
    hasRecoveredEdit ||
    hasRefusedSealedEdit ||
    uploads.some(({refusal}) => refusal !== null)
  ) {
    return 'refused';
  }
  return uploads.length > 0 ? 'syncing' : status;
}

export function SyncStatusLabel() {
  const {label, icon, cardColor, headerColor} =
    STATUS_APPEARANCES[useNoteStatus(useNote().note.id)];
  const isOnHeader = useContext(IconColorContext) === 'onHeader';
  return (
    // "Syncing" and "Saved" alternate with every pause in typing, so only "Offline" is announced.
    <View
      role="status"
      aria-label="Sync status"
      aria-live={label === 'Offline' ? 'polite' : 'off'}
      style={styles.status}>
      <Icon
        name={icon}
        size={18}
        color={isOnHeader ? headerColor : cardColor}
      />
      <Text
        variant="smallLabel"
        color={isOnHeader ? 'onHeader' : 'textSecondary'}
        maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The minimum width fits every label, so that the header stays still when the status changes.
  status: {
    minWidth: 88,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingStart: spacing.sm,
  },
});
