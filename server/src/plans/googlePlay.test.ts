import Fastify from 'fastify';
import {OAuth2Client} from 'google-auth-library';
import {afterAll, expect, it} from 'vitest';
import {createGooglePlayVerifier} from './googlePlay';

const EXPIRY_TIME = '2030-02-01T00:00:00.000Z';
const purchases = new Map();
const acknowledgedPaths = [];

const playApi = Fastify()
  .addHook('onRequest', async ({headers}, reply) =>
    headers.authorization === 'Bearer valid'
      ? undefined
      : reply.status(401).send(),
  )
  .get(
    '/purchases/subscriptionsv2/tokens/:token',
    async ({params}, reply) =>
      purchases.get(params.token) ?? reply.status(404).send(),
  )
  .post('/purchases/subscriptions/*', async ({url}) =>
    acknowledgedPaths.push(url),
  );
const applicationUrl = await playApi.listen({host: '127.0.0.1', port: 0});
afterAll(() => playApi.close());

function verifyToken(purchaseToken, accessToken = 'valid') {
  const authClient = new OAuth2Client({
    credentials: {access_token: accessToken},
  });
  return createGooglePlayVerifier(authClient, applicationUrl)(purchaseToken);
}

function addPurchase(fields) {
  const purchaseToken = `token.${purchases.size}`;
  purchases.set(purchaseToken, {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [{productId: 'premium_yearly', expiryTime: EXPIRY_TIME}],
    ...fields,
  });
  return purchaseToken;
}

it.each([
  ['ACTIVE', EXPIRY_TIME],
  ['IN_GRACE_PERIOD', EXPIRY_TIME],
  ['CANCELED', EXPIRY_TIME],
  ['PENDING', null],
  ['PAUSED', null],
  ['ON_HOLD', null],
  ['EXPIRED', null],
])('maps the state %s to the expiry %s', async (state, expiresAt) => {
  const purchaseToken = addPurchase({
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  });
  expect(await verifyToken(purchaseToken)).toEqual({
    subscriptionId: purchaseToken,
    expiresAt,
  });
});

it('acknowledges a new purchase and names the one that it replaces', async () => {
  const purchaseToken = addPurchase({
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    linkedPurchaseToken: 'previous',
  });
  expect(await verifyToken(purchaseToken)).toMatchObject({
    replacedSubscriptionId: 'previous',
  });
  expect(acknowledgedPaths).toEqual([
    `/purchases/subscriptions/premium_yearly/tokens/${purchaseToken}:acknowledge`,
  ]);
});

it('refuses unknown tokens, other products and other spellings of a valid token', async () => {
  const otherProductToken = addPurchase({
    lineItems: [{productId: 'stickers', expiryTime: EXPIRY_TIME}],
  });
  for (const purchaseToken of [
    'unknown',
    otherProductToken,
    `${addPurchase()}?a`,
    `./${addPurchase()}`,
  ]) {
    expect(await verifyToken(purchaseToken)).toBeNull();
  }
});

it("rejects when Google refuses the server's credentials", async () => {
  await expect(verifyToken(addPurchase(), 'revoked')).rejects.toThrow(
    'status 401',
  );
});
