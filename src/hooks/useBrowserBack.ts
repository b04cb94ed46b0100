import {useEffect, useEffectEvent} from 'react';
import {usePlatform} from './usePlatform';

/** While mounted and `isEnabled`, the browser's Back button calls `handler` instead of navigating. */
export function useBrowserBack(handler: () => void, isEnabled = true): void {
  const platform = usePlatform();
  const handleBack = useEffectEvent(handler);
  useEffect(
    () =>
      isEnabled ? platform.interceptBrowserBack(() => handleBack()) : undefined,
    [platform, isEnabled],
  );
}
