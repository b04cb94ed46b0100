import type pg from 'pg';
import type {Logger} from 'pino';
import {Registry} from 'prom-client';
import type {BlobStore} from './blobStore/BlobStore';
import {Bus} from './bus';
import type {Clock} from './clock';
import type {Config} from './config';
import {createDatabase, type Queryable} from './database';
import type {DnsResolver} from './dns';
import {Hooks} from './hooks';
import {JobQueue} from './jobs';
import type {MailTransport} from './mail';
import {RateLimiter} from './rateLimiter';
import type {ReceiptVerifier} from './receipts';
import {WorkerPool, type WorkerRuntime} from './workers';

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  config: Config;
  logger: Logger;
  /** The server ends the pool when it closes. */
  pool: pg.Pool;
  blobStore: BlobStore;
  mailTransport: MailTransport;
  dnsResolver: DnsResolver;
  /** Null on a server that sells no subscriptions. */
  receiptVerifier: ReceiptVerifier | null;
  clock: Clock;
  workerRuntime: WorkerRuntime;
}

export interface ServerContext extends ServerDependencies {
  db: Queryable;
  jobs: JobQueue;
  bus: Bus;
  hooks: Hooks;
  workers: WorkerPool;
  rateLimiter: RateLimiter;
  metrics: Registry;
}

export function createContext(dependencies: ServerDependencies): ServerContext {
  const {config, logger, pool, clock, workerRuntime} = dependencies;
  const db = createDatabase(pool);
  return {
    ...dependencies,
    db,
    jobs: new JobQueue(pool, logger),
    bus: new Bus(config.databaseUrl, logger),
    hooks: new Hooks(),
    workers: new WorkerPool(workerRuntime),
    rateLimiter: new RateLimiter(db, clock),
    metrics: new Registry(),
  };
}
