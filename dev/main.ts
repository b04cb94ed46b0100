import {
  registerShutdownHandler,
  runEntryPoint,
} from '@inkleaf/server/core/process';
import {createDevServer} from './server/createDevServer';

await runEntryPoint(async environment => {
  const server = await createDevServer(environment, ({to, subject, text}) =>
    console.log(`Mail to ${to}: ${subject}\n  ${text.split('\n')[0]}`),
  );
  const url = await server.start();
  registerShutdownHandler(server.close);
  console.log(`Inkleaf is running at ${url}/app/`);
});
