import {readFile} from 'node:fs/promises';
import {PREMIUM_PRODUCT_IDS} from '@inkleaf/model/planProtocol';
import {JWT, type AuthClient} from 'google-auth-library';
import type {StoreVerifier} from '../core/receipts';

/** The used fields of the Play Developer API's SubscriptionPurchaseV2. */
interface SubscriptionPurchase {
  subscriptionState: string;
  acknowledgementState: string;
  linkedPurchaseToken?: string;
  lineItems: {productId: string; expiryTime?: string}[];
}

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** A cancelled subscription lasts until the end of its paid period. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

function assertSuccess({ok, status}: Response): void {
  if (!ok) {
    throw new Error(`Play Developer API returned status ${status}`);
  }
}

export function createGooglePlayVerifier(
  authClient: AuthClient,
  applicationUrl: string,
): StoreVerifier {
  const sendRequest = async (method: string, path: string) =>
    fetch(`${applicationUrl}/purchases/${path}`, {
      method,
      headers: await authClient.getRequestHeaders(),
    });

  return async purchaseToken => {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      return null;
    }
    const response = await sendRequest(
      'GET',
      `subscriptionsv2/tokens/${purchaseToken}`,
    );
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
      return null;
    }
    assertSuccess(response);
    const purchase = (await response.json()) as SubscriptionPurchase;
    const item = purchase.lineItems.find(({productId}) =>
      PREMIUM_PRODUCT_IDS.includes(productId),
    );
    if (!item) {
      return null;
    }
    if (
      !item.expiryTime ||
      !ENTITLED_STATES.includes(purchase.subscriptionState)
    ) {
      return {subscriptionId: purchaseToken, expiresAt: null};
    }
    // Google refunds a purchase that is not acknowledged within three days.
    if (purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      assertSuccess(
        await sendRequest(
          'POST',
          `subscriptions/${item.productId}/tokens/${purchaseToken}:acknowledge`,
        ),
      );
    }
    return {
      subscriptionId: purchaseToken,
      replacedSubscriptionId: purchase.linkedPurchaseToken,
      expiresAt: item.expiryTime,
    };
  };
}

export async function loadGooglePlayVerifier(
  packageName: string,
  keyFile: string,
): Promise<StoreVerifier> {
  const authClient = new JWT({scopes: API_SCOPE});
  authClient.fromJSON(JSON.parse(await readFile(keyFile, 'utf8')));
  return createGooglePlayVerifier(
    authClient,
    `${API_URL}/applications/${packageName}`,
  );
}
