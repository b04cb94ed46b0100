import {createId} from '@inkleaf/model/ids';
import {expect, it} from 'vitest';
import {
  createUserWithNote,
  postUpload,
  uploadTestFile,
} from '../attachments/testing/fixtures';
import {DAY_MS, getTimestamp, HOUR_MS} from '../core/clock';
import {
  createTestGroup,
  pullPage,
  requestBody,
  setTestRole,
} from '../notes/testing/fixtures';
import {createTestUser, useTestServer} from '../testing/testServer';
import {plansFeature} from './feature';

/** By receipt: the store's answer, or the error with which it fails. */
const storeResponses = new Map();

async function verifyReceipt(receipt) {
  const storeResponse = storeResponses.get(receipt) ?? null;
  if (storeResponse instanceof Error) {
    throw storeResponse;
  }
  return storeResponse;
}

const server = useTestServer({
  dependencies: {receiptVerifier: new Map([['google', verifyReceipt]])},
});

function setSubscription(receipt, remainingMs, fields = {}) {
  const expiresAt = remainingMs
    ? getTimestamp(server.clock, remainingMs)
    : null;
  storeResponses.set(receipt, {subscriptionId: receipt, expiresAt, ...fields});
  return receipt;
}

function postReceipt(user, receipt, store = 'google') {
  return user.request('POST', '/plan/verify', {store, receipt});
}

async function getPlanAfter(user, elapsedMs) {
  server.clock.advanceBy(elapsedMs);
  await server.runJob('refreshSubscriptions');
  return (await pullPage(user)).user.plan;
}

it('raises the limits on purchase, and deletes nothing when the plan lapses', async () => {
  const {user, noteId} = await createUserWithNote(server);
  const receipt = setSubscription(createId(), HOUR_MS);
  expect((await postReceipt(user, receipt)).body).toMatchObject({
    plan: 'premium',
    subscription: {store: 'google'},
  });
  const upload = {noteId, content: new Uint8Array(51 * 1024 * 1024)};
  const {id} = await uploadTestFile(user, upload);

  setSubscription(receipt, 0);
  expect(await getPlanAfter(user, HOUR_MS)).toBe('free');
  expect((await user.request('HEAD', `/attachments/${id}`)).status).toBe(200);
  expect((await postUpload(user, upload)).status).toBe(413);
});

it('refuses unknown receipts, unknown stores and inactive subscriptions', async () => {
  const user = await createTestUser(server);
  expect((await postReceipt(user, 'unknown')).body.code).toBe(
    'invalid_receipt',
  );
  expect((await postReceipt(user, user.user.id, 'operator')).body.code).toBe(
    'invalid_receipt',
  );
  expect(
    (await postReceipt(user, setSubscription(createId(), 0))).body.code,
  ).toBe('subscription_inactive');
  expect(await getPlanAfter(user, 0)).toBe('free');
});

it('lets one purchase serve one account, also after the store replaces it', async () => {
  const users = [await createTestUser(server), await createTestUser(server)];
  const receipt = setSubscription(createId(), DAY_MS);
  const statuses = await Promise.all(
    users.map(async user => (await postReceipt(user, receipt)).status),
  );
  expect(statuses.toSorted()).toEqual([200, 409]);
  const [subscriber, otherUser] =
    statuses[0] === 200 ? users : users.toReversed();
  expect((await postReceipt(subscriber, receipt)).status).toBe(200);

  await postReceipt(
    otherUser,
    setSubscription(createId(), DAY_MS, {replacedSubscriptionId: receipt}),
  );
  expect(await getPlanAfter(otherUser, 0)).toBe('premium');
  expect(await getPlanAfter(subscriber, 0)).toBe('free');
});

it('follows a renewal, a refund and a recovered payment without the app', async () => {
  const user = await createTestUser(server);
  const receipt = setSubscription(createId(), HOUR_MS);
  await postReceipt(user, receipt);
  setSubscription(receipt, 30 * DAY_MS);
  expect(await getPlanAfter(user, HOUR_MS)).toBe('premium');
  expect((await requestBody(user, 'GET', '/plan')).subscription.expiresAt).toBe(
    storeResponses.get(receipt).expiresAt,
  );
  setSubscription(receipt, 0);
  expect(await getPlanAfter(user, DAY_MS)).toBe('free');
  setSubscription(receipt, 30 * DAY_MS);
  expect(await getPlanAfter(user, DAY_MS)).toBe('premium');
});

it('keeps Premium for three days of a store outage', async () => {
  const user = await createTestUser(server);
  const receipt = setSubscription(createId(), HOUR_MS);
  await postReceipt(user, receipt);
  storeResponses.set(receipt, new Error('connection refused'));
  expect(await getPlanAfter(user, 2 * DAY_MS)).toBe('premium');
  expect(await getPlanAfter(user, 2 * DAY_MS)).toBe('free');
});

it('sets a plan with the admin command', async () => {
  const user = await createTestUser(server);
  const setPlan = plan =>
    plansFeature.commands['set-plan'].runCommand(server.context, [
      user.user.email.toUpperCase(),
      plan,
    ]);
  await setPlan('premium');
  expect(await getPlanAfter(user, 5 * DAY_MS)).toBe('premium');
  await setPlan('free');
  expect(await getPlanAfter(user, 0)).toBe('free');
  await expect(setPlan('gold')).rejects.toThrow('free or premium');
});

it("lists the uploader's versions, largest first", async () => {
  const {owner, editor, noteId, spaceId} = await createTestGroup(server);
  await uploadTestFile(owner, {noteId});
  const {id} = await uploadTestFile(editor, {
    noteId,
    content: 'the first version',
  });
  await uploadTestFile(
    editor,
    {content: 'second'},
    `/attachments/${id}/replace`,
  );
  expect((await requestBody(editor, 'GET', '/plan/files')).files).toMatchObject(
    [
      {attachment: {id, version: 1}, isEarlierVersion: true, canDelete: true},
      {attachment: {id, version: 2}, isEarlierVersion: false, canDelete: true},
    ],
  );
  await setTestRole(server, spaceId, editor, 'reader');
  expect(
    (await requestBody(editor, 'GET', '/plan/files')).files[0].canDelete,
  ).toBe(false);
});
