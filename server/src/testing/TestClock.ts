import type {Clock} from '../core/clock';

/** The system time plus an offset that tests advance. */
export class TestClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
