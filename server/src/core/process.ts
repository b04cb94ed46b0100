import {existsSync} from 'node:fs';
import type {Environment} from './config';
import {StartupError} from './errors';

const ENVIRONMENT_FILE = '.env';
const SHUTDOWN_TIMEOUT_MS = 25_000;

function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}

/** Calls `main` with the environment, on top of the settings in .env. */
export async function runEntryPoint(
  main: (environment: Environment) => Promise<void>,
): Promise<void> {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
  await main(process.env).catch(exitWithError);
}

export function registerShutdownHandler(
  closeResources: () => Promise<unknown>,
): void {
  // Signals can repeat: npm forwards the one that the terminal also sends.
  const signalReceived = new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  void signalReceived.then(async () => {
    setTimeout(
      exitWithError,
      SHUTDOWN_TIMEOUT_MS,
      `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms.`,
    );
    await closeResources().catch(exitWithError);
    process.exit(0);
  });
}
