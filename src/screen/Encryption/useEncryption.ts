import type {
  EncryptionService,
  LockStatus,
} from '@inkleaf/sync/encryption/EncryptionService';
import type {SealedEdit} from '@inkleaf/sync/queue/SealedEdits';
import {useCallback, useSyncExternalStore} from 'react';
import {createRequiredContext} from '../../core/createRequiredContext';
import {useSyncValue} from '../../hooks/useSyncValue';

export const [EncryptionServiceContext, useEncryptionService] =
  createRequiredContext<EncryptionService>('EncryptionServiceContext');

function useServiceValue<Value>(
  getValue: (service: EncryptionService) => Value,
): Value {
  const service = useEncryptionService();
  const subscribe = useCallback(
    (listener: () => void) => service.subscribe('changed', listener),
    [service],
  );
  return useSyncExternalStore(subscribe, () => getValue(service));
}

export function useLockStatus(): LockStatus {
  return useServiceValue(service => service.getStatus());
}

export function useOwnPublicKey(): string | undefined {
  return useServiceValue(
    service => service.certificates.getCertificate()?.encPublicKey,
  );
}

export function useSealedEdits(): readonly SealedEdit[] {
  return useSyncValue('sealedEdits', client => client.sealedEdits.edits);
}
