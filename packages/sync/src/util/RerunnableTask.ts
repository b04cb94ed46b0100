/** Runs `task` one call at a time. The calls that arrive during a run share the next run. */
export class RerunnableTask {
  private lastRun = Promise.resolve();
  private isRunQueued = false;

  /** `task` must not reject. */
  constructor(private readonly task: () => Promise<void>) {}

  /** Resolves when a run that starts after this call has ended. */
  run(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.lastRun.then(() => {
        this.isRunQueued = false;
        return this.task();
      });
    }
    return this.lastRun;
  }
}
