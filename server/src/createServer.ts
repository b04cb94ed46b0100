import {DAY_MS, getTimestamp} from './core/clock';
import type {Config} from './core/config';
import {
  createContext,
  type ServerContext,
  type ServerDependencies,
} from './core/context';
import {createConnectionError} from './core/database';
import {StartupError} from './core/errors';
import type {HttpServer} from './core/feature';
import {createHttpServer} from './core/http/createHttpServer';
import {migrateDatabase} from './core/migrations';
import {deleteAbandonedDirectories} from './core/temporaryDirectories';
import {FEATURES} from './features';

export interface Server {
  /** An entry point can add routes before `start`. */
  httpServer: HttpServer;
  context: ServerContext;
  /** Connects the bus and starts the job workers. */
  start(): Promise<void>;
  /** Accepts connections. Returns the URL that it listens on. */
  listen(): Promise<string>;
  /** Finishes the running jobs and requests, then releases every resource. */
  close(): Promise<void>;
}

function registerCoreJobs({
  blobStore,
  clock,
  jobs,
  mailTransport,
  rateLimiter,
}: ServerContext): void {
  jobs.registerJob('sendMail', mail => mailTransport.sendMail(mail));
  jobs.registerJob(
    'purgeRateLimits',
    () => rateLimiter.purgeExpiredCounters(),
    {cron: '7 * * * *'},
  );
  jobs.registerJob(
    'deleteAbandonedWrites',
    async () =>
      blobStore.deleteAbandonedWrites?.(new Date(getTimestamp(clock, -DAY_MS))),
    {cron: '37 4 * * *'},
  );
}

async function startServer(
  httpServer: HttpServer,
  {config, bus, jobs}: ServerContext,
): Promise<void> {
  await deleteAbandonedDirectories();
  await bus.start();
  await httpServer.ready();
  if (config.jobConcurrency > 0) {
    await jobs.start(config.jobConcurrency);
  }
}

function startListening(
  httpServer: HttpServer,
  {host, port}: Config,
): Promise<string> {
  return httpServer.listen({host, port}).catch((error: Error) => {
    throw new StartupError(
      `${error.message}\nSet HOST and PORT to a free address.`,
    );
  });
}

async function closeServer(
  httpServer: HttpServer,
  context: ServerContext,
): Promise<void> {
  // Jobs stop first, because they use services that features release in `onClose` hooks.
  await context.jobs.stop();
  await httpServer.close();
  await Promise.all([context.workers.stop(), context.bus.stop()]);
  await context.pool.end();
}

/** Migrates the database and assembles the features. */
export async function createServer(
  dependencies: ServerDependencies,
): Promise<Server> {
  const {config, pool, logger} = dependencies;
  await pool.query('SELECT 1').catch((error: unknown) => {
    throw createConnectionError(config.databaseUrl, error);
  });
  await migrateDatabase(pool, FEATURES, logger);

  const context = createContext(dependencies);
  const httpServer = await createHttpServer(context);
  registerCoreJobs(context);
  for (const feature of FEATURES) {
    await feature.registerFeature(httpServer, context);
  }
  return {
    httpServer,
    context,
    start: () => startServer(httpServer, context),
    listen: () => startListening(httpServer, config),
    close: () => closeServer(httpServer, context),
  };
}
