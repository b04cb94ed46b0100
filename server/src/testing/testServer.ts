import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, beforeAll} from 'vitest';
import {MailCatcher} from '../../../dev/server/MailCatcher';
import {OffsetClock} from '../../../dev/server/OffsetClock';
import {sourceWorkerRuntime} from '../../../dev/server/sourceWorkerRuntime';
import {hashSecret} from '../auth/secrets';
import {createSession} from '../auth/sessions';
import {confirmEmail, createUser, getUser} from '../auth/users';
import {DirectoryBlobStore} from '../core/blobStore/DirectoryBlobStore';
import {loadConfig, type Environment} from '../core/config';
import type {ServerContext, ServerDependencies} from '../core/context';
import {createPool} from '../core/database';
import type {JobPayloads} from '../core/jobs';
import {createLogger} from '../core/logger';
import {createServer, type Server} from '../createServer';
import {sendRequest, type RequestOptions} from './sendRequest';
import {createTestDatabase} from './testDatabase';

export const TEST_PASSWORD = 'correct horse battery';
const PINO_ERROR_LEVEL = 50;

interface TestServerOptions {
  /** Joins the database of another test server, as a second process would. */
  databaseUrl?: string;
  /** Settings. Jobs run only in `runJobs`, unless JOB_CONCURRENCY is set. */
  environment?: Environment;
  dependencies?: Partial<ServerDependencies>;
  /** Adds routes, jobs or hook handlers before the server starts. */
  extendServer?(server: Server): unknown;
}

async function rejectDnsQuery(name: string): Promise<never> {
  throw Object.assign(new Error(`${name} has no test DNS record`), {
    code: 'ENOTFOUND',
  });
}

/** Runs jobs until none is due by the test clock. */
async function runDueJobs({pool, clock, jobs}: ServerContext) {
  await pool.query(
    `SELECT FROM graphile_worker.reschedule_jobs(
      ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now() AND run_at <= $1),
      run_at => now())`,
    [clock.now()],
  );
  await jobs.runDueJobs();
}

/** Starts the real server on a free loopback port, with a database of its own. */
export async function startTestServer(options: TestServerOptions = {}) {
  const databaseUrl = options.databaseUrl ?? (await createTestDatabase()).url;
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'inkleaf-test-'));
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '8',
    PORT: '0',
    PUBLIC_URL: 'http://inkleaf.test',
    INBOX_SMTP_PORT: '0',
    STORAGE_DIRECTORY: storageDirectory,
    JOB_CONCURRENCY: '0',
    ...options.environment,
  });
  const logLines: string[] = [];
  const logger = createLogger(config.logLevel, {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= PINO_ERROR_LEVEL) {
        console.error(line);
      }
    },
  });
  const clock = new OffsetClock();
  const outbox = new MailCatcher();
  const server = await createServer({
    config,
    logger,
    clock,
    pool: createPool(config, logger),
    blobStore: new DirectoryBlobStore(config.storageDirectory),
    mailTransport: outbox,
    dnsResolver: {
      lookupAddresses: rejectDnsQuery,
      resolveRecords: rejectDnsQuery,
    },
    receiptVerifier: null,
    workerRuntime: sourceWorkerRuntime,
    ...options.dependencies,
  });
  await options.extendServer?.(server);
  await server.start();
  const url = await server.listen();
  const {context, httpServer} = server;
  return {
    url,
    databaseUrl,
    context,
    httpServer,
    clock,
    outbox,
    logLines,
    request: (
      method: string,
      requestPath: string,
      requestOptions?: RequestOptions,
    ) => sendRequest(url + requestPath, method, requestOptions),
    runJobs: () => runDueJobs(context),
    async runJob<Name extends keyof JobPayloads>(
      name: Name,
      payload = {} as JobPayloads[Name],
    ) {
      await context.jobs.enqueueJob(context.db, name, payload);
      await runDueJobs(context);
    },
    async close() {
      await server.close();
      await rm(storageDirectory, {recursive: true, force: true});
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the enclosing suite. Its properties are set once `beforeAll` has run. */
export function useTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  afterAll(() => server.close?.());
  return server;
}

export function createTestEmail(): string {
  return `user-${randomUUID()}@example.test`;
}

let testPasswordHash: Promise<string> | undefined;

/** Creates a signed-in account with `TEST_PASSWORD`, by default with a confirmed address. */
export async function createTestUser(
  server: TestServer,
  {
    email = createTestEmail(),
    displayName = 'Test User',
    emailConfirmed = true,
  } = {},
) {
  const {context} = server;
  const passwordHash = await (testPasswordHash ??= hashSecret(TEST_PASSWORD));
  const {token, user} = await context.db
    .transaction()
    .execute(async transaction => {
      const userId = (await createUser(context, transaction, {
        email,
        displayName,
        passwordHash,
      }))!;
      if (emailConfirmed) {
        await confirmEmail(context, transaction, userId, email);
      }
      return {
        token: await createSession(context, transaction, userId, 'Test device'),
        user: await getUser(context, transaction, userId),
      };
    });
  return {
    token,
    user,
    request: (method: string, requestPath: string, body?: unknown) =>
      server.request(method, requestPath, {token, body}),
  };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;
