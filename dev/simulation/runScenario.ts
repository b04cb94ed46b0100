import assert from 'node:assert/strict';
import {setTimeout} from 'node:timers/promises';
import type {SyncResponse} from '@inkleaf/model/protocol';
import {ApiError, isRefusal, NetworkError} from '@inkleaf/sync/errors';
import type {ApiRequest} from '@inkleaf/sync/ports';
import {limitAsync, retry} from 'es-toolkit';
import {createGroupAccounts, type Account} from './accounts';
import {runRandomStep} from './actions';
import type {Cluster} from './Cluster';
import {Device} from './Device';
import type {Link} from './FaultyTransport';
import {
  assertConverged,
  assertNoInaccessibleData,
  assertNoTextLost,
} from './invariants';
import {Random} from './Random';
import type {Scenario} from './Scenario';

const STEP_DELAYS_MS = [0, 0, 0, 0, 10, 50, 300];
/** Servers keep failing after a scenario's own network has healed. */
const OUTAGE_RETRY_OPTIONS = {
  retries: 100,
  delay: 200,
  shouldRetry: (error: unknown) =>
    error instanceof NetworkError ||
    (error instanceof ApiError && !isRefusal(error)),
};
/** Outlasts the longest backoff of a device. */
const CONVERGENCE_RETRY_OPTIONS = {retries: 20, delay: 1_000};

/** Keeps the seeds that start together from exhausting the connection pool. */
const createAccounts = limitAsync(createGroupAccounts, 4);

export interface Failure {
  seed: number;
  message: string;
  trace: string[];
}

function sendRequest<Response>(
  {app}: Device,
  request: ApiRequest,
): Promise<Response> {
  return retry(() => app.transport.sendRequest(request), OUTAGE_RETRY_OPTIONS);
}

/** Resolves after one sync in which no pull failed. */
function syncDevice({app: {client, transport}}: Device): Promise<void> {
  return retry(async () => {
    const {failedPullCount} = transport;
    await client.syncNow();
    if (transport.failedPullCount > failedPullCount) {
      throw new NetworkError('/sync');
    }
  }, OUTAGE_RETRY_OPTIONS);
}

async function createScenario(
  cluster: Cluster,
  seed: number,
): Promise<Scenario> {
  const random = new Random(String(seed));
  const link: Link = {
    cluster,
    hasFaults: false,
    pendingRequests: new Set(),
    internalErrors: [],
  };
  const startDevice = (account: Account, name = account.user.displayName) =>
    Device.startDevice({name, account, link, random: random.forkStream(name)});
  const {spaceId, owner, members} = await createAccounts(cluster.context, seed);
  const ownerDevice = await startDevice(owner);
  const otherDevices = await Promise.all([
    startDevice(owner, 'ownerPhone'),
    ...members.map(member => startDevice(member)),
  ]);
  return {
    random,
    link,
    spaceId,
    ownerDevice,
    members,
    devices: [ownerDevice, ...otherDevices],
    writes: new Map(),
    purgedNoteIds: new Set(),
    trace: [],
  };
}

async function sendUnsentChanges(device: Device): Promise<void> {
  const {client} = device.app;
  if (client.sealedEdits.getPendingCount() > 0) {
    await device.unlockNotes();
  }
  if (client.getStatus() !== 'saved') {
    await client.syncNow();
  }
  assert(
    await device.isSettled(),
    `${device.options.name} is still ${client.getStatus()}`,
  );
}

async function checkDevice(scenario: Scenario, device: Device): Promise<void> {
  const page = await sendRequest<SyncResponse>(device, {
    method: 'GET',
    path: '/sync?projections=false',
  });
  await assertConverged(device, page);
  assertNoInaccessibleData(device, page, scenario);
}

async function waitForConvergence(scenario: Scenario): Promise<void> {
  const {link, devices} = scenario;
  link.hasFaults = false;
  devices.forEach(device => device.setOnline(true));
  await retry(async () => {
    await Promise.allSettled(link.pendingRequests);
    await Promise.all(devices.map(sendUnsentChanges));
    await Promise.all(devices.map(syncDevice));
    await Promise.all(devices.map(device => checkDevice(scenario, device)));
  }, CONVERGENCE_RETRY_OPTIONS);
}

/** Removes each member, and checks that member's device after a single sync. */
async function checkRevocation(scenario: Scenario): Promise<void> {
  const {spaceId, ownerDevice, members, devices} = scenario;
  for (const device of devices.filter(({options}) =>
    members.includes(options.account),
  )) {
    const {user} = device.options.account;
    await sendRequest(ownerDevice, {
      method: 'DELETE',
      path: `/spaces/${spaceId}/members/${user.id}`,
    });
    await syncDevice(device);
    await checkDevice(scenario, device);
  }
}

/** Runs one seed, and returns the first invariant that it broke. */
export async function runScenario(
  cluster: Cluster,
  seed: number,
  stepCount: number,
): Promise<Failure | undefined> {
  const scenario = await createScenario(cluster, seed);
  try {
    await Promise.all(
      scenario.devices.map(device => device.waitForFirstPull()),
    );
    scenario.link.hasFaults = true;
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
      scenario.random = new Random(`${seed}/step${stepIndex}`);
      await setTimeout(scenario.random.drawItem(STEP_DELAYS_MS));
      await runRandomStep(scenario);
    }
    await waitForConvergence(scenario);
    await assertNoTextLost(scenario);
    await checkRevocation(scenario);
    assert.deepEqual(
      {internalErrors: scenario.link.internalErrors},
      {internalErrors: []},
    );
    return undefined;
  } catch (error) {
    return {
      seed,
      message: (error as Error).stack ?? String(error),
      trace: scenario.trace,
    };
  } finally {
    await Promise.all(scenario.devices.map(device => device.stopApp()));
  }
}
