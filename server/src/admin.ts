import {loadConfig} from './core/config';
import {StartupError} from './core/errors';
import type {AdminCommand} from './core/feature';
import {runEntryPoint} from './core/process';
import {createDependencies} from './createDependencies';
import {createServer} from './createServer';
import {FEATURES} from './features';

const COMMANDS = new Map<string, AdminCommand>([
  // `createServer` migrates before any command runs.
  [
    'migrate',
    {usage: 'migrate', runCommand: async () => 'The database is up to date.'},
  ],
  ...FEATURES.flatMap(feature => Object.entries(feature.commands ?? {})),
]);

await runEntryPoint(async environment => {
  const [commandName = '', ...commandArguments] = process.argv.slice(2);
  const command = COMMANDS.get(commandName);
  if (!command) {
    const usageLines = [...COMMANDS.values()].map(({usage}) => `  ${usage}`);
    throw new StartupError(
      ['Usage: npm run admin -- COMMAND', ...usageLines].join('\n'),
    );
  }
  const config = loadConfig({LOG_LEVEL: 'warn', ...environment});
  const server = await createServer(await createDependencies(config));
  try {
    console.log(await command.runCommand(server.context, commandArguments));
  } finally {
    await server.close();
  }
});
