import {
  registerShutdownHandler,
  runEntryPoint,
} from '@inkleaf/server/core/process';
import {seedEmptyDatabase} from './seed/seedEmptyDatabase';
import {createDevServer} from './server/createDevServer';

await runEntryPoint(async environment => {
  const canClipPublicPages = !process.argv.includes('--loopback-only');
  const server = await createDevServer(environment, {canClipPublicPages});
  await server.start();
  if (!process.argv.includes('--no-seed')) {
    await seedEmptyDatabase(server);
  }
  server.mailCatcher.onMail = ({to, subject, text}) =>
    console.log(`Mail to ${to}: ${subject}\n  ${text.split('\n')[0]}`);
  registerShutdownHandler(server.close);
  const url = await server.listen();
  console.log(`
Inkleaf is running at ${url}/app/
  Test logins:    dev/README.md
  Outgoing mail:  this terminal and ${url}/dev/outbox
  Incoming mail:  SMTP on port ${server.context.config.inboxSmtpPort}
`);
});
