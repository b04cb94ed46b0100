import {useEffect} from 'react';
import {showToast} from '../components/overlay/toast';
import {usePlatform} from '../hooks/usePlatform';

/** Offers a new version when one is ready. In a browser, mounting it starts caching the whole app. */
export function UpdatePrompt() {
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
  return null;
}
