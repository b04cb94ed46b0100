import type {Clock} from '@inkleaf/server/core/clock';

/** The system time plus an offset. Tests advance it; the seed backdates notes with it. */
export class OffsetClock implements Clock {
  private offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
