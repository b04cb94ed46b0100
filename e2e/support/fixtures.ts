import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import {type ApiClient, createApiClient} from './api';
import type {ServerInfo} from './devServer';
import {collectPageErrors} from './pageErrors';
import {storeSession} from './storeSession';
import {createTestUser, type TestUser, type UserOptions} from './users';

interface TestFixtures {
  /** Calls the API without a token. */
  api: ApiClient;
  /** Must be empty when the test ends. */
  pageErrors: string[];
  createUser(options?: UserOptions): Promise<TestUser>;
  /** Opens `path` in a new browser context that has its own session as `user`. */
  openDevice(
    user: TestUser,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

/** The built-in `page` is a signed-out device. */
export const test = baseTest.extend<TestFixtures, {server: ServerInfo}>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const response = await fetch(process.env.E2E_LAUNCHER_URL!);
      if (!response.ok) {
        throw new Error(await response.text());
      }
      await provide(await response.json());
    },
    {scope: 'worker', timeout: 300_000},
  ],

  // Precaching the app costs each device more CPU time than most tests take.
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  serviceWorkers: ({}, provide, {tags}) =>
    provide(tags.includes('@serviceWorker') ? 'allow' : 'block'),

  baseURL: ({server}, provide) => provide(server.url),

  api: ({server}, provide) => provide(createApiClient(server.url)),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  pageErrors: async ({}, provide) => {
    const errors: string[] = [];
    await provide(errors);
    expect(errors, 'uncaught page errors').toEqual([]);
  },

  context: async ({context, pageErrors}, provide) => {
    await collectPageErrors(context, pageErrors);
    await provide(context);
  },

  createUser: ({server}, provide) =>
    provide(options => createTestUser(server.url, options)),

  openDevice: async ({browser, api, pageErrors}, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async ({email, password}, path = '/app/', options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      await storeSession(
        page,
        await api.post('/auth/signin', {email, password}),
      );
      await collectPageErrors(context, pageErrors);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});

export {expect};
