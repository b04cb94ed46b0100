import {parseArgs} from 'node:util';
import {StartupError} from '@inkleaf/server/core/errors';
import {runEntryPoint} from '@inkleaf/server/core/process';
import {mapValues, range} from 'es-toolkit';
import {getDefaultDatabaseUrl} from '../server/databases';
import {runSimulation} from './runSimulation';

const SEEDS_PER_PROGRESS_LINE = 50;

function parseOptions() {
  const {values} = parseArgs({
    options: {
      seeds: {type: 'string', default: '100'},
      'first-seed': {type: 'string', default: '1'},
      steps: {type: 'string', default: '60'},
      concurrency: {type: 'string', default: '30'},
      'outage-interval-ms': {type: 'string', default: '15000'},
    },
  });
  return mapValues(values, (value, name) => {
    if (!/^[1-9]\d*$/.test(value)) {
      throw new StartupError(
        `--${name} must be a positive integer, not ${value}`,
      );
    }
    return Number(value);
  });
}

await runEntryPoint(async environment => {
  const options = parseOptions();
  const controller = new AbortController();
  process
    .on('SIGINT', () => controller.abort())
    .on('SIGTERM', () => controller.abort());
  let seedCount = 0;
  const {failures, outageCount, crashCount} = await runSimulation({
    databaseUrl: environment.DATABASE_URL || getDefaultDatabaseUrl(),
    seeds: range(options['first-seed'], options['first-seed'] + options.seeds),
    stepCount: options.steps,
    concurrency: options.concurrency,
    outageIntervalMs: options['outage-interval-ms'],
    signal: controller.signal,
    onSeedFinished(failure) {
      if (failure) {
        console.log(
          [
            `Seed ${failure.seed} failed: ${failure.message}`,
            ...failure.trace,
          ].join('\n  '),
        );
      }
      if (++seedCount % SEEDS_PER_PROGRESS_LINE === 0) {
        console.log(`${seedCount} of ${options.seeds} seeds finished`);
      }
    },
  });
  const failedSeeds = failures.map(failure => failure.seed);
  console.log(
    JSON.stringify({seedCount, outageCount, crashCount, failedSeeds}),
  );
  process.exit(failures.length + crashCount > 0 ? 1 : 0);
});
