import {Banner} from '../../components/Banner';
import {useIsOffline} from '../../hooks/useSyncStatus';

export function OfflineBanner() {
  return (
    useIsOffline() && (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message="You’re offline. Connect to change who has access."
      />
    )
  );
}
