import type {SyncNotice} from '@inkleaf/sync/types';
import {focusManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import useAppState from 'react-native-appstate-hook';
import {showToast, type ToastOptions} from '../components/overlay/toast';
import {useAppNavigation, type AppNavigation} from '../hooks/useAppNavigation';
import {useSyncClient} from '../hooks/useSyncClient';

function getNoticeToast(
  notice: Exclude<SyncNotice, {type: 'sessionExpired'}>,
  {navigate}: AppNavigation,
): ToastOptions {
  switch (notice.type) {
    case 'storageFailed':
      return {
        type: 'error',
        message:
          'This device couldn’t store your changes. Keep Inkleaf open until it shows Saved, and free up some space.',
        isPersistent: true,
      };
    case 'editRecovered':
      return {
        type: 'error',
        message:
          'An edit couldn’t be saved. Your text is kept under Recovered edits.',
        action: {
          label: 'View',
          onPress: () => navigate('RecoveredEdits'),
        },
      };
    case 'editedNoteInTrash':
      return {
        message:
          'A note that you edited was moved to Trash. Your changes are in it.',
        action: {
          label: 'Open',
          onPress: () => navigate('Note', {noteId: notice.noteId}),
        },
      };
    case 'conflictCopySaved':
      return {
        message:
          'The same text was edited in two places. The earlier edit is kept as a conflict copy in the note’s history.',
        action: {
          label: 'View',
          onPress: () =>
            navigate('Note', {noteId: notice.noteId, panel: 'history'}),
        },
      };
    case 'mutationRefused':
      return {type: 'error', message: notice.message};
  }
}

/** Shows the sync client's notices, and refreshes server data when the app returns to the foreground. */
export function SyncObserver() {
  const syncClient = useSyncClient();
  const navigation = useAppNavigation();

  useAppState({
    onForeground: () => void syncClient.syncNow(),
    onChange: status => focusManager.setFocused(status === 'active'),
  });

  useEffect(
    () =>
      syncClient.subscribeToNotices(notice => {
        if (notice.type !== 'sessionExpired') {
          showToast(getNoticeToast(notice, navigation));
        }
      }),
    [syncClient, navigation],
  );
  return null;
}
