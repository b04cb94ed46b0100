import {useEffect} from 'react';
import {OverlayHost} from '../components/overlay/OverlayHost';
import {showToast} from '../components/overlay/toast';
import {usePlatform} from '../hooks/usePlatform';

/** The app's overlay host, which also offers a new version when one is ready. */
export function AppOverlays() {
  const platform = usePlatform();
  useEffect(
    () =>
      platform.subscribeToUpdates(applyUpdate =>
        showToast({
          message: 'A new version of Inkleaf is ready.',
          action: {label: 'Update', onPress: applyUpdate},
          isPersistent: true,
        }),
      ),
    [platform],
  );
  return <OverlayHost />;
}
