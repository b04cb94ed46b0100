import type {ButtonProps} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Skeleton} from '../../../components/Skeleton';
import {useSyncStatus} from '../../../hooks/useSyncStatus';
import {useSyncValue} from '../../../hooks/useSyncValue';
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
  const hasSynced = useSyncValue('status', client => client.hasSynced());
  const isOffline = useSyncStatus() === 'offline';
  if (!hasSynced && !isOffline) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      message={
        hasSynced
          ? EMPTY_MESSAGES[scopeType]
          : 'Your notes will appear when you’re back online'
      }
      action={newNoteButton}
    />
  );
}
