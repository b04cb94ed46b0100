import type {SyncStatus} from '@inkleaf/sync/types';
import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../../components/Icon';
import {IconColorContext} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useUploads} from '../../../hooks/useAttachments';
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

type NoteStatus = SyncStatus | 'fileRefused';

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
  fileRefused: {
    label: 'Not saved',
    icon: 'cloud-alert-outline',
    cardColor: 'warning',
    headerColor: 'star',
  },
};

/** A note with an unsent file is not saved. */
function useNoteStatus(noteId: string): NoteStatus {
  const status = useDebouncedStatus(noteId);
  const uploads = useUploads().filter(upload => upload.noteId === noteId);
  if (status === 'offline' || uploads.length === 0) {
    return status;
  }
  return uploads.some(({refusal}) => refusal !== null)
    ? 'fileRefused'
    : 'syncing';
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
