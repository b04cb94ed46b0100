import {setTimeout} from 'node:timers/promises';
import {noop} from 'es-toolkit';
import {createCluster, type Cluster} from './Cluster';
import {Random} from './Random';
import {runScenario, type Failure} from './runScenario';

const MIN_OUTAGE_INTERVAL_MS = 1_000;

interface SimulationOptions {
  /** Names the PostgreSQL server. Its database is not used. */
  databaseUrl: string;
  seeds: readonly number[];
  stepCount: number;
  concurrency: number;
  /** The longest pause between two outages. */
  outageIntervalMs: number;
  /** Skips the seeds that have not started. */
  signal?: AbortSignal;
  onSeedFinished?(failure: Failure | undefined): void;
}

/** Alternates between killing a server and dropping the servers' database connections. */
async function injectOutages(
  cluster: Cluster,
  {seeds, outageIntervalMs}: SimulationOptions,
  signal: AbortSignal,
) {
  const random = new Random(`${seeds[0]}/outages`);
  for (let outageCount = 0; ; outageCount++) {
    const delayMs = Math.max(
      MIN_OUTAGE_INTERVAL_MS,
      random.drawInteger(outageIntervalMs),
    );
    await setTimeout(delayMs, undefined, {signal}).catch(noop);
    if (signal.aborted) {
      return outageCount;
    }
    if (outageCount % 2 === 0) {
      await cluster.dropDatabaseConnections();
    } else {
      const server = random.drawItem(cluster.processes);
      await server?.killProcess();
      await server?.startProcess();
    }
  }
}

async function runSeeds(
  cluster: Cluster,
  options: SimulationOptions,
): Promise<Failure[]> {
  const remainingSeeds = options.seeds.values();
  const failures: Failure[] = [];
  async function runWorker() {
    for (const seed of remainingSeeds) {
      if (options.signal?.aborted) {
        return;
      }
      const failure = await runScenario(cluster, seed, options.stepCount);
      if (failure) {
        failures.push(failure);
      }
      options.onSeedFinished?.(failure);
    }
  }
  await Promise.all(Array.from({length: options.concurrency}, runWorker));
  return failures;
}

/** Runs the seeds concurrently against the same two server processes. */
export async function runSimulation(options: SimulationOptions) {
  const cluster = await createCluster(options.databaseUrl);
  try {
    await Promise.all(cluster.processes.map(server => server.startProcess()));
    const outageController = new AbortController();
    const [failures, outageCount] = await Promise.all([
      runSeeds(cluster, options).finally(() => outageController.abort()),
      injectOutages(cluster, options, outageController.signal),
    ]);
    const crashCount = cluster.processes.reduce(
      (count, server) => count + server.crashCount,
      0,
    );
    return {failures, outageCount, crashCount};
  } finally {
    await cluster.destroyCluster();
  }
}
