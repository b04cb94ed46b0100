import {withTimeout} from 'es-toolkit';
import type {Config} from '../core/config';
import type {ReceiptVerifier, StoreVerifier} from '../core/receipts';

const STORE_TIMEOUT_MS = 20_000;

/** Returns the verifiers of the configured stores, and loads only their libraries. */
export async function createReceiptVerifier({
  storeBundleId,
  appStore,
  googlePlayKeyFile,
}: Config): Promise<ReceiptVerifier> {
  const verifiers = new Map<string, StoreVerifier>();
  const addStore = (store: string, verifyReceipt: StoreVerifier) =>
    verifiers.set(store, receipt =>
      withTimeout(() => verifyReceipt(receipt), STORE_TIMEOUT_MS),
    );
  if (appStore) {
    const {loadAppStoreVerifier} = await import('./appStore');
    addStore('apple', await loadAppStoreVerifier(storeBundleId, appStore));
  }
  if (googlePlayKeyFile) {
    const {loadGooglePlayVerifier} = await import('./googlePlay');
    addStore(
      'google',
      await loadGooglePlayVerifier(storeBundleId, googlePlayKeyFile),
    );
  }
  return verifiers;
}
