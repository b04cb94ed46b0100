import {ApiError} from '@inkleaf/sync/errors';
import type {ApiRequest, Transport} from '@inkleaf/sync/ports';
import {getOrInsert} from '@inkleaf/sync/util/getOrInsert';
import {InMemoryServer} from '../../dev/sync/InMemoryServer';
import {MemoryNetwork} from '../../dev/sync/memoryPorts';
import {createNativePlatform} from '../platform/native/createNativePlatform';
import type {PlatformServices} from '../platform/PlatformServices';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestDeviceOptions {
  server?: InMemoryServer;
  /** Handlers for the calls that `server` lacks, keyed by `METHOD /path` without the query. */
  routes?: Record<string, (request: ApiRequest & {body: any}) => unknown>;
  platform?: Partial<PlatformServices>;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A phone with the real adapters over mocked native modules, connected to an in-memory server. */
export function createTestDevice({
  server = new InMemoryServer(),
  ...options
}: TestDeviceOptions = {}) {
  const connection = server.createTransport();
  const session = {token: connection.getToken(), user: server.user};
  const routes = {
    'POST /auth/signin': ({body}) => {
      if (body.email !== server.user.email || body.password !== TEST_PASSWORD) {
        throw new ApiError(401, {
          code: 'invalid_credentials',
          message: 'Incorrect e-mail or password.',
        });
      }
      return session;
    },
    'POST /auth/signout': () => ({}),
    'GET /account': () => ({...server.user, hasPassword: true}),
    ...options.routes,
  };
  const transport: Transport = {
    getToken: () => session.token,
    openSocket: (path, handlers) => connection.openSocket(path, handlers),
    async sendRequest(request) {
      const route = routes[`${request.method} ${request.path.split('?')[0]}`];
      return route ? route(request) : connection.sendRequest(request);
    },
  };

  const nativePlatform = createNativePlatform('https://notes.example.com');
  const network = new MemoryNetwork();
  // MMKV's mock starts empty each time a store is opened.
  const stores = new Map();
  const platform: PlatformServices = {
    ...nativePlatform,
    server: {...nativePlatform.server, createTransport: () => transport},
    openStore: storeName =>
      getOrInsert(stores, storeName, () => nativePlatform.openStore(storeName)),
    network,
    ...options.platform,
  };

  function setOnline(isOnline: boolean) {
    connection.setConnected(isOnline);
    network.setOnline(isOnline);
  }

  return {platform, server, session, setOnline};
}
