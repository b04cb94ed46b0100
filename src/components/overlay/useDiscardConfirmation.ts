import {useContext, useEffect} from 'react';
import {confirmAction} from './confirmAction';
import {DismissalGuardContext} from './useDismissal';

/** While `hasUnsavedInput`, the enclosing dialog or sheet asks before Back, Escape or its backdrop closes it. */
export function useDiscardConfirmation(hasUnsavedInput: boolean): void {
  const addGuard = useContext(DismissalGuardContext);
  useEffect(
    () =>
      hasUnsavedInput
        ? addGuard?.(() =>
            confirmAction({
              title: 'Discard what you typed?',
              message: 'It hasn’t been saved.',
              cancelLabel: 'Keep editing',
              confirmLabel: 'Discard',
              isDestructive: true,
            }),
          )
        : undefined,
    [addGuard, hasUnsavedInput],
  );
}
