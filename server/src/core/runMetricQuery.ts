import {withTimeout} from 'es-toolkit';

/** Below Prometheus's default scrape timeout of 10 s. */
const QUERY_TIMEOUT_MS = 5_000;

/** Returns undefined when the database is unreachable or saturated, so that the other metrics are still served. */
export function runMetricQuery<Result>(
  runQuery: () => Promise<Result>,
): Promise<Result | undefined> {
  return withTimeout(runQuery, QUERY_TIMEOUT_MS).catch(() => undefined);
}
