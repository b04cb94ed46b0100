import {StyleSheet, View} from 'react-native';
import type {ButtonProps} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {CenteredToastSpacers} from '../../../components/overlay/ToastSpacer';
import {Skeleton} from '../../../components/Skeleton';
import {useBottomInset} from '../../../hooks/useBottomInset';
import {useHasSynced, useIsOffline} from '../../../hooks/useSyncStatus';
import type {LibraryScope} from '../libraryScope';

interface EmptyListProps {
  scopeType: LibraryScope['type'];
  newNoteButton: ButtonProps | undefined;
  /** True when a parent scrolls it. */
  isInList: boolean;
}

const EMPTY_MESSAGES: Record<LibraryScope['type'], string> = {
  space: 'No notes yet',
  folder: 'No notes yet',
  tag: 'No notes have this tag',
  trash: 'Trash is empty',
  shared: 'Nothing is shared with you',
};

export function EmptyList({
  scopeType,
  newNoteButton,
  isInList,
}: EmptyListProps) {
  const hasSynced = useHasSynced();
  const isOffline = useIsOffline();
  const bottomInset = useBottomInset();
  if (!hasSynced && !isOffline) {
    return <Skeleton />;
  }
  const emptyState = (
    <EmptyState
      message={
        hasSynced
          ? EMPTY_MESSAGES[scopeType]
          : 'Your notes will appear when you’re back online'
      }
      action={newNoteButton}
    />
  );
  return isInList ? (
    emptyState
  ) : (
    <CenteredToastSpacers padding={bottomInset}>
      <View style={styles.container}>{emptyState}</View>
    </CenteredToastSpacers>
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
