import {readFile} from 'node:fs/promises';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import {PREMIUM_PRODUCT_IDS} from '@inkleaf/model/planProtocol';
import type {Config} from '../core/config';
import type {StoreVerifier} from '../core/receipts';

async function readExpiryTime(
  signedDataVerifier: SignedDataVerifier,
  {
    status,
    signedTransactionInfo = '',
    signedRenewalInfo = '',
  }: LastTransactionsItem,
): Promise<number | undefined> {
  switch (status) {
    case Status.ACTIVE:
      return (
        await signedDataVerifier.verifyAndDecodeTransaction(
          signedTransactionInfo,
        )
      ).expiresDate;
    case Status.BILLING_GRACE_PERIOD:
      return (
        await signedDataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
      ).gracePeriodExpiresDate;
    default:
      return undefined;
  }
}

/** A signed transaction stays valid after a refund, so it only identifies the subscription to ask about. */
export function createAppStoreVerifier(
  signedDataVerifier: SignedDataVerifier,
  apiClient: AppStoreServerAPIClient,
): StoreVerifier {
  return async receipt => {
    const transaction = await signedDataVerifier
      .verifyAndDecodeTransaction(receipt)
      .catch(() => undefined);
    const {originalTransactionId: subscriptionId, productId = ''} =
      transaction ?? {};
    if (!subscriptionId || !PREMIUM_PRODUCT_IDS.includes(productId)) {
      return null;
    }
    const {data: groups = []} =
      await apiClient.getAllSubscriptionStatuses(subscriptionId);
    const latestItem = groups
      .flatMap(group => group.lastTransactions ?? [])
      .find(item => item.originalTransactionId === subscriptionId);
    const expiryTime =
      latestItem && (await readExpiryTime(signedDataVerifier, latestItem));
    return {
      subscriptionId,
      expiresAt: expiryTime ? new Date(expiryTime).toISOString() : null,
    };
  };
}

export async function loadAppStoreVerifier(
  bundleId: string,
  settings: NonNullable<Config['appStore']>,
): Promise<StoreVerifier> {
  const environment = settings.isSandbox
    ? Environment.SANDBOX
    : Environment.PRODUCTION;
  const rootCertificate = await readFile(settings.rootCertificateFile);
  const signingKey = await readFile(settings.keyFile, 'utf8');
  // Online checks would reject a stored receipt once its signing certificate has expired.
  const hasOnlineChecks = false;
  return createAppStoreVerifier(
    new SignedDataVerifier(
      [rootCertificate],
      hasOnlineChecks,
      environment,
      bundleId,
      settings.appId,
    ),
    new AppStoreServerAPIClient(
      signingKey,
      settings.keyId,
      settings.issuerId,
      bundleId,
      environment,
    ),
  );
}
