import {availableParallelism} from 'node:os';
import {Piscina} from 'piscina';

/** How the entry point loads `*.worker.ts` files: built, or from source. */
export interface WorkerRuntime {
  /** Returns the file URL for a path such as `clips/extractArticle.worker`. */
  resolveWorkerUrl(workerPath: string): string;
  execArgv: string[];
}

/** An idle thread holds tens of megabytes. */
const IDLE_TIMEOUT_MS = 10_000;
const MAX_HEAP_MEGABYTES = 1024;
/** Saves about 20 MB a thread against V8's default of 48. */
const MAX_YOUNG_GENERATION_MEGABYTES = 12;

/** Runs CPU-heavy work in threads, so that it cannot stall live editing. */
export class WorkerPool {
  private readonly threads: Piscina;

  constructor(private readonly runtime: WorkerRuntime) {
    this.threads = new Piscina({
      minThreads: 0,
      maxThreads: Math.max(2, availableParallelism() - 1),
      idleTimeout: IDLE_TIMEOUT_MS,
      resourceLimits: {
        maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES,
        maxYoungGenerationSizeMb: MAX_YOUNG_GENERATION_MEGABYTES,
      },
      execArgv: runtime.execArgv,
    });
  }

  /**
   * Calls the default export of `server/src/<workerPath>.ts`, whose type is `Task`. After
   * `timeoutMs`, which includes waiting for a thread, it terminates the thread and rejects.
   */
  runTask<Task extends (input: never) => unknown>(
    workerPath: `${string}.worker`,
    input: Parameters<Task>[0],
    timeoutMs: number,
  ): Promise<Awaited<ReturnType<Task>>> {
    return this.threads.run(input, {
      filename: this.runtime.resolveWorkerUrl(workerPath),
      signal: AbortSignal.timeout(timeoutMs),
    });
  }

  async stop(): Promise<void> {
    await this.threads.destroy();
  }
}
