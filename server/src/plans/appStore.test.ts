import {generateKeyPairSync} from 'node:crypto';
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import {expect, it} from 'vitest';
import {createAppStoreVerifier} from './appStore';
import {createAppleSigner} from './testing/appleSigner';

const TRANSACTION = {
  bundleId: 'app.inkleaf',
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'premium_monthly',
  expiresDate: Date.parse('2030-01-01'),
};
const {rootCertificate, signPayload} = await createAppleSigner();

/** Apple's client with its network call replaced. The subscription has renewed until February. */
function createVerifier(status, httpStatus = 200) {
  class MockApiClient extends AppStoreServerAPIClient {
    async makeFetchRequest(path) {
      expect(path).toBe('/inApps/v1/subscriptions/1000');
      const item = {
        originalTransactionId: '1000',
        status,
        signedTransactionInfo: await signPayload({
          ...TRANSACTION,
          expiresDate: Date.parse('2030-02-01'),
        }),
        signedRenewalInfo: await signPayload({
          environment: 'Production',
          gracePeriodExpiresDate: Date.parse('2030-02-17'),
        }),
      };
      return Response.json(
        {data: [{lastTransactions: [item]}]},
        {status: httpStatus},
      );
    }
  }
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  return createAppStoreVerifier(
    new SignedDataVerifier(
      [rootCertificate],
      false,
      Environment.PRODUCTION,
      'app.inkleaf',
      1,
    ),
    new MockApiClient(
      privateKey,
      'key',
      'issuer',
      'app.inkleaf',
      Environment.PRODUCTION,
    ),
  );
}

it.each([
  ['ACTIVE', '2030-02-01T00:00:00.000Z'],
  ['BILLING_GRACE_PERIOD', '2030-02-17T00:00:00.000Z'],
  ['BILLING_RETRY', null],
  ['EXPIRED', null],
  ['REVOKED', null],
])('maps the status %s to the expiry %s', async (statusName, expiresAt) => {
  const verifyReceipt = createVerifier(Status[statusName]);
  expect(await verifyReceipt(await signPayload(TRANSACTION))).toEqual({
    subscriptionId: '1000',
    expiresAt,
  });
});

it('refuses transactions that are forged, altered, or for another app, environment or product', async () => {
  const [header, , signature] = (
    await signPayload({...TRANSACTION, originalTransactionId: '2000'})
  ).split('.');
  const receipts = [
    'text',
    await (await createAppleSigner()).signPayload(TRANSACTION),
    [
      header,
      Buffer.from(JSON.stringify(TRANSACTION)).toString('base64url'),
      signature,
    ].join('.'),
    await signPayload({...TRANSACTION, bundleId: 'app.other'}),
    await signPayload({...TRANSACTION, environment: 'Sandbox'}),
    await signPayload({...TRANSACTION, productId: 'stickers'}),
  ];
  for (const receipt of receipts) {
    expect(await createVerifier(Status.ACTIVE)(receipt)).toBeNull();
  }
});

it('rejects when the App Store fails', async () => {
  await expect(
    createVerifier(Status.ACTIVE, 500)(await signPayload(TRANSACTION)),
  ).rejects.toMatchObject({httpStatusCode: 500});
});
