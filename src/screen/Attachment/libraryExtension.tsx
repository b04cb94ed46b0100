import type {Attachment, NoteSummary} from '@inkleaf/model/entities';
import {createSelector} from '@reduxjs/toolkit';
import {Icon} from '../../components/Icon';
import {showToast} from '../../components/overlay/toast';
import {useSyncValue} from '../../hooks/useSyncValue';
import type {LibraryExtension} from '../Library/extensions';
import {selectOfflineFolderIds, toggleOfflineFolder} from './attachments.slice';

const selectNoteIdsWithFiles = createSelector(
  (attachments: readonly Attachment[]) => attachments,
  attachments =>
    new Set(
      attachments.flatMap(({noteId, removedAt}) => (removedAt ? [] : noteId)),
    ),
);

function FilesBadge({note}: {note: NoteSummary}) {
  const hasFiles = useSyncValue('attachments', client =>
    selectNoteIdsWithFiles(client.getEntities('attachments')).has(note.id),
  );
  return (
    hasFiles && (
      <Icon name="paperclip" size={16} color="primary" label="Has files" />
    )
  );
}

export const libraryExtension: LibraryExtension = {
  RowBadge: FilesBadge,
  getFolderActions({id, name}, {store}) {
    const isKept = selectOfflineFolderIds(store.getState()).includes(id);
    function toggleFolder() {
      store.dispatch(toggleOfflineFolder(id));
      showToast({
        message: isKept
          ? `Files in ${name} will download when you open them`
          : `Files in ${name} will be kept on this device`,
      });
    }
    return [
      isKept
        ? {
            label: 'Stop keeping offline',
            icon: 'cloud-off-outline',
            onPress: toggleFolder,
          }
        : {
            label: 'Keep offline',
            icon: 'cloud-download-outline',
            onPress: toggleFolder,
          },
    ];
  },
};
