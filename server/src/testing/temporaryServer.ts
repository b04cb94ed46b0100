import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';
import type {Environment} from '../core/config';
import {createTemporaryDatabase} from './temporaryDatabase';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const HEALTH_POLL_INTERVAL_MS = 100;

/**
 * Runs an entry point with Node on a temporary database and storage directory, and waits until it
 * answers. Its standard output is shown only if `environment` sets LOG_LEVEL.
 */
export async function startTemporaryServer(
  nodeArguments: string[],
  port: number,
  environment: Environment,
) {
  const {databaseUrl, dropDatabase} = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(
    path.join(tmpdir(), 'inkleaf-storage-'),
  );
  const url = `http://127.0.0.1:${port}`;
  const serverProcess = spawn(process.execPath, nodeArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', environment.LOG_LEVEL ? 'inherit' : 'ignore', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      PUBLIC_URL: url,
      STORAGE_DIRECTORY: storageDirectory,
      ...environment,
    },
  });
  const exited = once(serverProcess, 'exit');

  async function stopServer() {
    serverProcess.kill();
    await exited;
    await dropDatabase();
    await rm(storageDirectory, {recursive: true});
  }

  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok) {
    const exitStatus = serverProcess.exitCode ?? serverProcess.signalCode;
    if (exitStatus !== null) {
      await stopServer();
      throw new Error(
        `node ${nodeArguments.join(' ')} exited with status ${exitStatus}`,
      );
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  return {
    url,
    databaseUrl,
    storageDirectory,
    pid: serverProcess.pid,
    stopServer,
  };
}
