import {useEffect} from 'react';
import {Dialog} from '../../../components/overlay/Dialog';
import {requestOverlayResult} from '../../../components/overlay/requestOverlayResult';
import {useLockStatus} from '../useEncryption';
import {UnlockGuard} from './UnlockGuard';

function UnlockDialog({title, onClose}: {title: string; onClose(): void}) {
  const isUnlocked = useLockStatus() === 'unlocked';
  useEffect(() => {
    if (isUnlocked) {
      onClose();
    }
  }, [isUnlocked, onClose]);
  return (
    <Dialog title={title} onClose={onClose}>
      <UnlockGuard />
    </Dialog>
  );
}

/** Asks for the certificate password. Resolves after the unlock, or when the user closes the dialog. */
export function requestUnlock(title: string): Promise<void> {
  return requestOverlayResult(close => (
    <UnlockDialog title={title} onClose={close} />
  ));
}
