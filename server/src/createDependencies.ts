import {createBlobStore} from './core/blobStore/createBlobStore';
import {systemClock} from './core/clock';
import type {Config} from './core/config';
import type {ServerDependencies} from './core/context';
import {createPool} from './core/database';
import {systemDnsResolver} from './core/dns';
import {createLogger} from './core/logger';
import {createSmtpTransport} from './core/mail';
import {createReceiptVerifier} from './plans/createReceiptVerifier';

/** Creates the production adapters. */
export async function createDependencies(
  config: Config,
): Promise<ServerDependencies> {
  const logger = createLogger(config.logLevel);
  return {
    config,
    logger,
    pool: createPool(config, logger),
    blobStore: await createBlobStore(config),
    mailTransport: createSmtpTransport(config),
    dnsResolver: systemDnsResolver,
    receiptVerifier: await createReceiptVerifier(config),
    clock: systemClock,
    workerRuntime: {
      // The build puts this module in dist/server, and each worker at its source path below it.
      resolveWorkerUrl: workerPath =>
        new URL(`${workerPath}.js`, import.meta.url).href,
      execArgv: ['--enable-source-maps'],
    },
  };
}
