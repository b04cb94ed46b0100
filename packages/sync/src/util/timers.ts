const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

/** Runs `task` once for any number of `schedule` calls within the delay. */
export class Timer {
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly task: () => void) {}

  schedule(delayMs: number): void {
    this.timeoutId ??= setTimeout(() => {
      this.timeoutId = undefined;
      this.task();
    }, delayMs);
  }

  cancel(): void {
    if (this.timeoutId !== undefined) {
      clearTimeout(this.timeoutId);
      this.timeoutId = undefined;
    }
  }
}

/** Exponential backoff with jitter, so that devices do not reconnect all at once. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
