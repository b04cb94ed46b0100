import {
  parseCronItems,
  runOnce,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import {sql} from 'kysely';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {Queryable} from './database';
import {JobRunner} from './jobRunner';
import {createJobLogger} from './logger';

/** Payloads by job name. Features add entries with `declare module '../core/jobs'`. */
export interface JobPayloads {
  purgeRateLimits: object;
  deleteAbandonedWrites: object;
}

export interface JobAttempt {
  /** True when a failure will not be retried. */
  isLastAttempt: boolean;
  /** Aborts when the process is shutting down. */
  abortSignal: AbortSignal;
}

interface JobOptions {
  /** A five-field schedule in UTC. One of the processes runs each occurrence. */
  cron?: string;
  cronPayload?: Record<string, unknown>;
  /** Long-running jobs have their own workers, so that they never delay a sign-in code. */
  isLongRunning?: boolean;
}

interface EnqueueOptions {
  runAt?: Date | string;
  /** Replaces a waiting job with the same key. */
  jobKey?: string;
  maxAttempts?: number;
}

interface RegisteredJob extends JobOptions {
  name: string;
  task: Task;
}

/** A durable queue. A job that throws is retried with exponential backoff, so handlers are idempotent. */
export class JobQueue {
  private readonly jobs: RegisteredJob[] = [];
  private readonly runners: JobRunner[] = [];

  constructor(
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {}

  registerJob<Name extends keyof JobPayloads>(
    name: Name,
    handler: (
      payload: JobPayloads[Name],
      attempt: JobAttempt,
    ) => Promise<unknown>,
    options: JobOptions = {},
  ): void {
    const task: Task = async (payload, {job, abortSignal}) => {
      await handler(payload as JobPayloads[Name], {
        isLastAttempt: job.attempts >= job.max_attempts,
        abortSignal,
      });
    };
    this.jobs.push({name, task, ...options});
  }

  /** In a transaction, the job exists only if that transaction commits. */
  async enqueueJob<Name extends keyof JobPayloads>(
    queryable: Queryable,
    name: Name,
    payload: JobPayloads[Name],
    {runAt, jobKey, maxAttempts}: EnqueueOptions = {},
  ): Promise<void> {
    await sql`
      SELECT FROM graphile_worker.add_job(
        ${name},
        ${JSON.stringify(payload)}::json,
        run_at => ${runAt ?? null}::timestamptz,
        job_key => ${jobKey ?? null}::text,
        max_attempts => ${maxAttempts ?? null}::integer
      )`.execute(queryable);
  }

  async start(concurrency: number): Promise<void> {
    const jobGroups = [
      this.jobs.filter(job => !job.isLongRunning),
      this.jobs.filter(job => job.isLongRunning),
    ];
    for (const jobs of jobGroups.filter(group => group.length > 0)) {
      const parsedCronItems = parseCronItems(
        jobs.flatMap(({name, cron, cronPayload: payload}) =>
          cron ? [{task: name, match: cron, payload}] : [],
        ),
      );
      const runner = new JobRunner(
        {...this.getRunnerOptions(jobs), concurrency, parsedCronItems},
        this.pool,
        this.logger,
      );
      this.runners.push(runner);
      await runner.start();
    }
  }

  /** Runs jobs one at a time until none is due. */
  async runDueJobs(): Promise<void> {
    await runOnce(this.getRunnerOptions(this.jobs));
  }

  /** Waits for the running jobs to end. */
  async stop(): Promise<void> {
    await Promise.all(this.runners.splice(0).map(runner => runner.stop()));
  }

  private getRunnerOptions(jobs: RegisteredJob[]): RunnerOptions {
    return {
      pgPool: this.pool,
      logger: createJobLogger(this.logger),
      noHandleSignals: true,
      // Without batching, a failure to record a job's result is an unhandled rejection.
      preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
      taskList: Object.fromEntries(jobs.map(job => [job.name, job.task])),
    };
  }
}
