import {useEffect, useEffectEvent} from 'react';
import {usePlatform} from './usePlatform';

/** Handles a hardware keyboard shortcut such as `Mod+k` while mounted and `isEnabled`. */
export function useShortcut(
  shortcut: string,
  handler: () => void,
  isEnabled = true,
): void {
  const platform = usePlatform();
  const handleShortcut = useEffectEvent(handler);
  useEffect(
    () =>
      isEnabled
        ? platform.registerShortcut(shortcut, () => handleShortcut())
        : undefined,
    [platform, shortcut, isEnabled],
  );
}
