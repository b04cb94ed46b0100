import {createContext, useCallback, useState} from 'react';
import {useBrowserBack} from '../../hooks/useBrowserBack';

/** Resolves to true when the overlay may close. */
type DismissalGuard = () => Promise<boolean>;

/** Adds a guard to the enclosing overlay, and returns the function that removes it. */
export const DismissalGuardContext = createContext<
  ((guard: DismissalGuard) => () => void) | undefined
>(undefined);

/** `requestDismissal` handles Back, Escape and the backdrop: it calls `onClose` unless a guard refuses. */
export function useDismissal(onClose: () => void) {
  const [guards, setGuards] = useState<DismissalGuard[]>([]);
  const addGuard = useCallback((guard: DismissalGuard) => {
    setGuards(current => [...current, guard]);
    return () => setGuards(current => current.filter(item => item !== guard));
  }, []);

  async function requestDismissal() {
    const [guard] = guards;
    if (!guard || (await guard())) {
      onClose();
    }
  }

  useBrowserBack(requestDismissal);
  return {requestDismissal, addGuard, isGuarded: guards.length > 0};
}
