import path from 'node:path';
import {loadConfig} from './core/config';
import {registerWebApp} from './core/http/webApp';
import {registerShutdownHandler, runEntryPoint} from './core/process';
import {createDependencies} from './createDependencies';
import {createServer} from './createServer';

const BUILT_WEB_DIRECTORY = path.join(import.meta.dirname, '../web');

await runEntryPoint(async environment => {
  const config = loadConfig(environment);
  const server = await createServer(await createDependencies(config));
  await registerWebApp(
    server.httpServer,
    config.webDirectory ?? BUILT_WEB_DIRECTORY,
  );
  await server.start();
  registerShutdownHandler(server.close);
  await server.listen();
});
