import {ApiError} from '@inkleaf/sync/errors';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {InMemoryServer} from '../../../dev/sync/InMemoryServer';
import {
  createTabGroup,
  MemoryNetwork,
  MemoryStore,
} from '../../../dev/sync/memoryPorts';
import {SessionManager} from './SessionManager';

/** Returns one browser's storage, with a server per account. Each token is its account's name. */
function createDevice() {
  const servers = {ada: new InMemoryServer(), omar: new InMemoryServer()};
  const secrets = new Map();
  const stores = new Map();
  const tabGroups = new Map();
  const feature = {clearDeviceData: vi.fn(async () => {})};
  const platform: any = {
    server: {
      createTransport: (_url, getToken) =>
        servers[getToken()].createTransport(),
    },
    secureStore: {
      getSecret: async name => secrets.get(name) ?? null,
      setSecret: async (name, value) => secrets.set(name, value),
      deleteSecret: async name => secrets.delete(name),
    },
    network: new MemoryNetwork(),
    openStore: name => getOrInsert(stores, name, () => new MemoryStore()),
    openTabCoordinator: name => getOrInsert(tabGroups, name, createTabGroup)(),
  };

  function openTab() {
    const resetUserState = vi.fn();
    const manager = new SessionManager({
      platform,
      features: [feature],
      getServerUrl: () => '',
      resetUserState,
    });
    onTestFinished(manager.start());
    const getState = (): any => manager.getState();
    return {
      manager,
      resetUserState,
      getSyncClient: () => getState().session.syncClient,
      waitForStatus: status =>
        vi.waitUntil(() => getState().status === status, 10_000),
      async signIn(token) {
        await manager.signIn({token, user: servers[token].user});
        await getState().session.syncClient.syncNow();
      },
    };
  }

  const countReplicaEntries = name =>
    platform.openStore(`replica.${servers[name].user.id}`).values.size;
  return {servers, platform, secrets, feature, openTab, countReplicaEntries};
}

function revokeToken(server) {
  server.interceptRequest = () => {
    throw new ApiError(401, {code: 'unauthorized', message: 'Sign in again.'});
  };
}

describe('SessionManager', () => {
  it('signs every tab in and out, and clears the token, replica and feature data', async () => {
    const {openTab, secrets, feature, platform, servers, countReplicaEntries} =
      createDevice();
    const [firstTab, secondTab] = [openTab(), openTab()];
    await firstTab.signIn('ada');
    await secondTab.waitForStatus('signedIn');
    expect(countReplicaEntries('ada')).toBeGreaterThan(0);

    await firstTab.manager.signOut();
    await secondTab.waitForStatus('signedOut');
    expect(secrets.size).toBe(0);
    expect(countReplicaEntries('ada')).toBe(0);
    expect(feature.clearDeviceData).toHaveBeenCalledWith(
      platform,
      servers.ada.user.id,
    );
    expect(firstTab.resetUserState).toHaveBeenCalled();
    expect(secondTab.resetUserState).toHaveBeenCalled();
  });

  it('keeps unsent changes after expiry, also while another user uses the device', async () => {
    const {openTab, servers} = createDevice();
    const tab = openTab();
    await tab.signIn('ada');
    revokeToken(servers.ada);
    const note = await tab
      .getSyncClient()
      .createNote({spaceId: servers.ada.user.personalSpaceId, title: 'Unsent'});
    await tab.waitForStatus('signedOut');

    await tab.signIn('omar');
    expect(tab.getSyncClient().getEntities('notes')).toEqual([]);
    await tab.manager.signOut();

    servers.ada.interceptRequest = undefined;
    await tab.signIn('ada');
    await vi.waitFor(
      () =>
        expect(servers.ada.database.getEntity('notes', note.id).title).toBe(
          'Unsent',
        ),
      10_000,
    );
  });

  it('removes a fully synced replica of an expired session when another user signs in', async () => {
    const {openTab, servers, countReplicaEntries} = createDevice();
    const tab = openTab();
    await tab.signIn('ada');
    revokeToken(servers.ada);
    await tab.getSyncClient().syncNow();
    await tab.waitForStatus('signedOut');
    expect(countReplicaEntries('ada')).toBeGreaterThan(0);
    expect(tab.resetUserState).not.toHaveBeenCalled();

    await tab.signIn('omar');
    expect(countReplicaEntries('ada')).toBe(0);
    expect(tab.resetUserState).toHaveBeenCalled();
  });

  it('keeps the replica when the secure store fails, and recovers on retry', async () => {
    const {openTab, platform, countReplicaEntries} = createDevice();
    const tab = openTab();
    await tab.signIn('ada');
    vi.spyOn(platform.secureStore, 'getSecret').mockRejectedValueOnce(
      new Error('keychain is locked'),
    );
    await tab.manager.loadSession();
    expect(tab.manager.getState().status).toBe('failed');
    expect(countReplicaEntries('ada')).toBeGreaterThan(0);

    await tab.manager.loadSession();
    expect(tab.manager.getState().status).toBe('signedIn');
  });
});
