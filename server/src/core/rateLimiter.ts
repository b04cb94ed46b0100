import {sql} from 'kysely';
import {getTimestamp, MINUTE_MS, type Clock} from './clock';
import type {Queryable} from './database';
import {HttpError} from './errors';
import {computeSha256} from './hash';

export interface RateLimit {
  /** Names the action and who is limited, for example `signin:<email>`. */
  key: string;
  maxAttempts: number;
  windowMs: number;
}

function createRateLimitError(retryDelayMs: number): HttpError {
  const minuteCount = Math.ceil(retryDelayMs / MINUTE_MS);
  const delayText = minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
  return new HttpError(
    429,
    'rate_limited',
    `Too many attempts. Try again in ${delayText}.`,
    {
      'retry-after': String(Math.ceil(retryDelayMs / 1000)),
    },
  );
}

/** Fixed-window counters that all processes share. Call it outside any transaction. */
export class RateLimiter {
  constructor(
    private readonly db: Queryable,
    private readonly clock: Clock,
  ) {}

  /** Counts one attempt against each limit in turn, and throws a 429 error at the first exceeded. */
  async countAttempt(limits: readonly RateLimit[]): Promise<void> {
    for (const limit of limits) {
      const {attemptCount, expiresAt} = await this.incrementCounter(limit);
      if (attemptCount > limit.maxAttempts) {
        throw createRateLimitError(
          Date.parse(expiresAt) - this.clock.now().getTime(),
        );
      }
    }
  }

  /** Counts `runAttempt` only if it throws. It counts in advance, so that parallel attempts are limited too. */
  async limitFailures<Result>(
    limits: readonly RateLimit[],
    runAttempt: () => Promise<Result>,
  ): Promise<Result> {
    await this.countAttempt(limits);
    const result = await runAttempt();
    for (const {key} of limits) {
      await this.db
        .updateTable('rateLimits')
        .set({attemptCount: sql`greatest(attempt_count - 1, 0)`})
        .where('keyHash', '=', computeSha256(key))
        .execute();
    }
    return result;
  }

  async purgeExpiredCounters(): Promise<void> {
    await this.db
      .deleteFrom('rateLimits')
      .where('expiresAt', '<=', getTimestamp(this.clock))
      .execute();
  }

  private incrementCounter({key, windowMs}: RateLimit) {
    const isExpired = sql`rate_limits.expires_at <= ${getTimestamp(this.clock)}`;
    return this.db
      .insertInto('rateLimits')
      .values({
        keyHash: computeSha256(key),
        attemptCount: 1,
        expiresAt: getTimestamp(this.clock, windowMs),
      })
      .onConflict(conflict =>
        conflict.column('keyHash').doUpdateSet({
          attemptCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.attempt_count + 1 END`,
          expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE rate_limits.expires_at END`,
        }),
      )
      .returning(['attemptCount', 'expiresAt'])
      .executeTakeFirstOrThrow();
  }
}
