import {EventEmitter} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import {
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import type {Logger} from 'pino';

const RESTART_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT = '1 minute';

/** graphile-worker alone leaves the jobs of a killed process locked for four hours. */
export async function releaseAbandonedJobs(pool: pg.Pool): Promise<void> {
  await pool.query(
    `WITH expired AS (DELETE FROM job_pools WHERE heartbeat_at < now() - $1::interval RETURNING id)
     SELECT graphile_worker.force_unlock_workers(ARRAY[id]) FROM expired`,
    [HEARTBEAT_TIMEOUT],
  );
}

/** Restarts graphile-worker's runner, which stops itself when it cannot record a job's result. */
export class JobRunner {
  private runner?: Runner;
  private workerPoolId?: string;
  private heartbeatTimer?: NodeJS.Timeout;
  private supervision?: Promise<void>;
  private isStopped = false;

  constructor(
    private readonly options: RunnerOptions,
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {}

  async start(): Promise<void> {
    await this.startRunner();
    this.heartbeatTimer = setInterval(
      () => void this.sendHeartbeat(),
      HEARTBEAT_INTERVAL_MS,
    );
    this.supervision = this.superviseRunner();
  }

  /** Waits for the running jobs to end. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.stopRunner();
    await this.supervision;
    // A restart may have been in progress.
    await this.stopRunner();
    clearInterval(this.heartbeatTimer);
  }

  private async startRunner(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.on(
      'pool:create',
      ({workerPool}) => (this.workerPoolId = workerPool.id),
    );
    this.runner = await run({...this.options, events});
    await this.sendHeartbeat();
  }

  private async stopRunner(): Promise<void> {
    const {runner} = this;
    this.runner = undefined;
    await runner?.stop().catch(error => this.logError(error));
  }

  private async superviseRunner(): Promise<void> {
    while (!this.isStopped) {
      if (this.runner) {
        await this.runner.promise.catch(error => this.logError(error));
        this.runner = undefined;
      } else {
        await setTimeout(RESTART_DELAY_MS);
        await this.startRunner().catch(error => this.logError(error));
      }
    }
  }

  private async sendHeartbeat(): Promise<void> {
    try {
      await this.pool.query(
        `INSERT INTO job_pools (id, heartbeat_at) VALUES ($1, now())
         ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()`,
        [this.workerPoolId],
      );
      await releaseAbandonedJobs(this.pool);
    } catch (error) {
      this.logError(error);
    }
  }

  private logError(error: unknown): void {
    this.logger.warn({err: error}, 'job runner error');
  }
}
