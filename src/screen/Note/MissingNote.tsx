import {useEffect, useState} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Skeleton} from '../../components/Skeleton';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useSyncClient} from '../../hooks/useSyncClient';
import {useIsOffline} from '../../hooks/useSyncStatus';

/** Shown for a note that the replica lacks. A link can arrive before its note, so this syncs first. */
export function MissingNote() {
  const client = useSyncClient();
  const {navigate} = useAppNavigation();
  const isOffline = useIsOffline();
  const [isSyncing, setIsSyncing] = useState(true);
  useEffect(() => {
    void client.syncNow().then(() => setIsSyncing(false));
  }, [client]);

  if (isSyncing && !isOffline) {
    return <Skeleton variant="text" />;
  }
  return (
    <EmptyState
      message={
        isOffline
          ? 'This note isn’t on this device. Connect to the internet to open it.'
          : 'This note was deleted, or you don’t have access to it.'
      }
      action={{label: 'Go to Library', onPress: () => navigate('Library', {})}}
    />
  );
}
