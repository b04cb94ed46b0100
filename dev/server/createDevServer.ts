import type {Environment} from '@inkleaf/server/core/config';
import {systemDnsResolver} from '@inkleaf/server/core/dns';
import {registerWebApp} from '@inkleaf/server/core/http/webApp';
import {createDependencies} from '@inkleaf/server/createDependencies';
import {createServer, type Server} from '@inkleaf/server/createServer';
import {createDatabaseIfMissing} from './databases';
import {createFakeReceiptVerifier} from './fakeReceiptVerifier';
import {loadDevConfig} from './loadDevConfig';
import {loopbackDnsResolver} from './loopbackDnsResolver';
import {MailCatcher} from './MailCatcher';
import {OffsetClock} from './OffsetClock';
import {registerOutbox} from './outbox';
import {sourceWorkerRuntime} from './sourceWorkerRuntime';

export interface DevServer extends Server {
  mailCatcher: MailCatcher;
  clock: OffsetClock;
}

/** The production server with stand-ins. It serves WEB_DIRECTORY if that is set, or else the source. */
export async function createDevServer(
  environment: Environment,
  {canClipPublicPages = false} = {},
): Promise<DevServer> {
  const config = loadDevConfig(environment);
  await createDatabaseIfMissing(config.databaseUrl);
  const mailCatcher = new MailCatcher();
  const clock = new OffsetClock();
  const {lookupAddresses} = canClipPublicPages
    ? systemDnsResolver
    : loopbackDnsResolver;
  const server = await createServer({
    ...(await createDependencies(config)),
    clock,
    dnsResolver: {...loopbackDnsResolver, lookupAddresses},
    mailTransport: mailCatcher,
    receiptVerifier: createFakeReceiptVerifier(clock),
    workerRuntime: sourceWorkerRuntime,
  });
  registerOutbox(server, mailCatcher);
  await (config.webDirectory
    ? registerWebApp(server.httpServer, config.webDirectory)
    : (await import('./viteWebApp')).registerViteWebApp(server));
  return {...server, mailCatcher, clock};
}
