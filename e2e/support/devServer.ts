import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {type AddressInfo, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {replaceDatabaseName, runStatement} from '../../dev/server/databases';
import {MAINTENANCE_DATABASE_URL} from '../../server/src/testing/globalSetup';
import {PROJECT_DIRECTORY} from './webBuild';

export interface ServerInfo {
  url: string;
  databaseUrl: string;
  inboxSmtpPort: number;
  /** The one loopback port from which the server may clip pages. */
  clipSitePort: number;
  storageDirectory: string;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function checkHealth(serverUrl: string): Promise<boolean> {
  return fetch(`${serverUrl}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Starts `dev/main.ts` on a temporary database, serving the built app from `webDirectory`. */
export async function startDevServer(webDirectory: string) {
  const databaseName = `inkleaf_e2e_${randomBytes(6).toString('hex')}`;
  const port = await findFreePort();
  const info: ServerInfo = {
    url: `http://127.0.0.1:${port}`,
    databaseUrl: replaceDatabaseName(MAINTENANCE_DATABASE_URL, databaseName),
    inboxSmtpPort: await findFreePort(),
    clipSitePort: await findFreePort(),
    storageDirectory: await mkdtemp(join(tmpdir(), 'inkleaf-e2e-')),
  };
  const serverProcess = spawn(
    process.execPath,
    ['--import=tsx', 'dev/main.ts', '--no-seed'],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        DATABASE_URL: info.databaseUrl,
        PORT: String(port),
        PUBLIC_URL: info.url,
        INBOX_SMTP_PORT: String(info.inboxSmtpPort),
        CLIP_ALLOWED_HOSTS: `127.0.0.1:${info.clipSitePort}`,
        STORAGE_DIRECTORY: info.storageDirectory,
        WEB_DIRECTORY: webDirectory,
      },
    },
  );
  const exited = once(serverProcess, 'exit');

  async function stopServer() {
    serverProcess.kill();
    await exited;
    await runStatement(
      MAINTENANCE_DATABASE_URL,
      `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
    );
    await rm(info.storageDirectory, {recursive: true});
  }

  while (!(await checkHealth(info.url))) {
    const exitStatus = serverProcess.exitCode ?? serverProcess.signalCode;
    if (exitStatus !== null) {
      await stopServer();
      throw new Error(`dev/main.ts exited with status ${exitStatus}`);
    }
    await setTimeout(100);
  }
  return {info, stopServer};
}
