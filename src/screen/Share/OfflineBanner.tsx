import {Banner} from '../../components/Banner';
import {useSyncStatus} from '../../hooks/useSyncStatus';

export function OfflineBanner() {
  return (
    useSyncStatus() === 'offline' && (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message="You’re offline. Connect to change who has access."
      />
    )
  );
}
