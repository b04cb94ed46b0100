import {Emitter} from '@inkleaf/sync/util/Emitter';
import {useEffect, useId, useSyncExternalStore} from 'react';
import {Platform} from 'react-native';
import {MODAL_PROPS} from './modalProps';

let modalIds: readonly string[] = [];
const modalEvents = new Emitter<{changed: []}>();

function setModalIds(nextModalIds: readonly string[]) {
  modalIds = nextModalIds;
  modalEvents.emit('changed');
}

function subscribeToModals(listener: () => void) {
  return modalEvents.subscribe('changed', listener);
}

/** Returns the props of an overlay's `Modal`. Screen readers skip it while a newer one covers it. */
export function useModalProps(label: string, onRequestClose?: () => void) {
  const modalId = useId();
  useEffect(() => {
    setModalIds([...modalIds, modalId]);
    return () => setModalIds(modalIds.filter(id => id !== modalId));
  }, [modalId]);
  const isCovered = useSyncExternalStore(subscribeToModals, () =>
    modalIds.slice(0, -1).includes(modalId),
  );
  return {
    ...MODAL_PROPS,
    'aria-label': label,
    // On phones the newer modal is a descendant, and the system hides what it covers.
    'aria-hidden': isCovered && Platform.OS === 'web',
    onRequestClose,
  };
}
