import {StyleSheet, View} from 'react-native';
import type {ButtonProps} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Skeleton} from '../../../components/Skeleton';
import {useHasSynced, useIsOffline} from '../../../hooks/useSyncStatus';
import type {LibraryScope} from '../libraryScope';

interface EmptyListProps {
  scopeType: LibraryScope['type'];
  newNoteButton: ButtonProps | undefined;
}

const EMPTY_MESSAGES: Record<LibraryScope['type'], string> = {
  space: 'No notes yet',
  folder: 'No notes yet',
  tag: 'No notes have this tag',
  trash: 'Trash is empty',
  shared: 'Nothing is shared with you',
};

export function EmptyList({scopeType, newNoteButton}: EmptyListProps) {
  const hasSynced = useHasSynced();
  const isOffline = useIsOffline();
  if (!hasSynced && !isOffline) {
    return <Skeleton />;
  }
  return (
    <View style={styles.container}>
      <EmptyState
        message={
          hasSynced
            ? EMPTY_MESSAGES[scopeType]
            : 'Your notes will appear when you’re back online'
        }
        action={newNoteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // With little height, the empty state's padding is clipped before its button.
  container: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
