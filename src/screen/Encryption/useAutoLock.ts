import {useEffect} from 'react';
import useAppState from 'react-native-appstate-hook';
import {closeActionMenus} from '../../components/overlay/openActionMenu';
import {usePlatform} from '../../hooks/usePlatform';
import {useEncryptionService, useLockStatus} from './useEncryption';

export const IDLE_TIMEOUT_MINUTES = 5;
const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * 60_000;
const IDLE_CHECK_INTERVAL_MS = 1000;

/** Locks encrypted notes when the app is idle or in the background. */
export function useAutoLock(): void {
  const service = useEncryptionService();
  const platform = usePlatform();
  const isUnlocked = useLockStatus() === 'unlocked';

  useAppState({
    onChange(appState) {
      // A picker, the camera and Android's permission prompt also put the app in the background.
      if (appState === 'background' && !platform.isSystemDialogOpen()) {
        void service.lockTab();
      }
    },
  });

  useEffect(() => {
    if (!isUnlocked) {
      return undefined;
    }
    let lastActivityTime = Date.now();
    const isIdle = () => Date.now() - lastActivityTime >= IDLE_TIMEOUT_MS;
    const unsubscribe = service.subscribe('activity', () => {
      lastActivityTime = isIdle() ? lastActivityTime : Date.now();
    });
    // Polls the clock, since a timeout does not advance while the device sleeps.
    const intervalId = setInterval(
      () => isIdle() && service.lockTab(),
      IDLE_CHECK_INTERVAL_MS,
    );
    return () => {
      unsubscribe();
      clearInterval(intervalId);
      // A menu outlives its note, and can show or export the decrypted text.
      closeActionMenus();
    };
  }, [service, isUnlocked]);
}
