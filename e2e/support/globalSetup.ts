import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {startDevServer} from './devServer';
import {buildWebApp} from './webBuild';

/**
 * Builds the web app and starts the run's one server when a worker first requests its address, so
 * that a run of the editor's specs alone needs neither.
 */
export default async function setUpRun() {
  let startup: ReturnType<typeof startDevServer> | undefined;

  const launcher = createServer(async (_request, response) => {
    startup ??= buildWebApp().then(startDevServer);
    try {
      response.end(JSON.stringify((await startup).info));
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  }).listen(0, '127.0.0.1');
  await once(launcher, 'listening');
  process.env.E2E_LAUNCHER_URL = `http://127.0.0.1:${(launcher.address() as AddressInfo).port}`;

  return async () => {
    launcher.close();
    // The tests have already reported a failed startup.
    const server = await startup?.catch(() => undefined);
    await server?.stopServer();
  };
}
