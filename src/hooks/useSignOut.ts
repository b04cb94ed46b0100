import {confirmAction} from '../components/overlay/confirmAction';
import {formatCount} from '../utils/textFormats';
import {useSessionManager} from './useSessionManager';

/** Returns a function that asks, warning of unsent changes, and then signs out and clears the device. */
export function useSignOut(): () => Promise<void> {
  const sessionManager = useSessionManager();
  return async () => {
    const unsentChangeCount = await sessionManager.countUnsentChanges();
    const isConfirmed = await confirmAction(
      unsentChangeCount > 0
        ? {
            title: 'Lose unsent changes?',
            message: `This device has ${formatCount(unsentChangeCount, 'change')} that the server hasn’t saved. Signing out deletes unsent changes and recovered edits for good.`,
            confirmLabel: 'Sign out anyway',
            isDestructive: true,
          }
        : {
            title: 'Sign out?',
            message:
              'Your notes are removed from this device. They stay in your account.',
            confirmLabel: 'Sign out',
          },
    );
    if (isConfirmed) {
      await sessionManager.signOut();
    }
  };
}
