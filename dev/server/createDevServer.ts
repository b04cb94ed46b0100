import {loadConfig, type Environment} from '@inkleaf/server/core/config';
import {registerWebApp} from '@inkleaf/server/core/http/webApp';
import {createDependencies} from '@inkleaf/server/createDependencies';
import {createServer, type Server} from '@inkleaf/server/createServer';
import {createDatabaseIfMissing, getDefaultDatabaseUrl} from './databases';
import {createFakeReceiptVerifier} from './fakeReceiptVerifier';
import {MailCatcher} from './MailCatcher';
import {OffsetClock} from './OffsetClock';
import {registerOutbox} from './outbox';
import {sourceWorkerRuntime} from './sourceWorkerRuntime';
import {registerViteWebApp} from './viteWebApp';

export interface DevServer extends Server {
  mailCatcher: MailCatcher;
  clock: OffsetClock;
}

const DEV_SETTINGS = {
  LOG_LEVEL: 'warn',
  INBOX_DOMAIN: 'inbox.inkleaf.test',
  // Every client of a dev server shares the loopback address.
  RATE_LIMIT_PER_ADDRESS: '1000000',
};

/** The production server with stand-ins. It serves WEB_DIRECTORY if that is set, or else the source. */
export async function createDevServer(
  environment: Environment,
): Promise<DevServer> {
  const config = loadConfig({
    ...DEV_SETTINGS,
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || getDefaultDatabaseUrl(),
  });
  await createDatabaseIfMissing(config.databaseUrl);
  const mailCatcher = new MailCatcher();
  const clock = new OffsetClock();
  const server = await createServer({
    ...(await createDependencies(config)),
    clock,
    mailTransport: mailCatcher,
    receiptVerifier: createFakeReceiptVerifier(clock),
    workerRuntime: sourceWorkerRuntime,
  });
  registerOutbox(server, mailCatcher);
  await (config.webDirectory
    ? registerWebApp(server.httpServer, config.webDirectory)
    : registerViteWebApp(server));
  return {...server, mailCatcher, clock};
}
