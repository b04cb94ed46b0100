import {timingSafeEqual} from 'node:crypto';
import {collectDefaultMetrics, Gauge, Histogram} from 'prom-client';
import Type from 'typebox';
import type {ServerContext} from '../context';
import {HttpError} from '../errors';
import type {HttpServer} from '../feature';
import {computeSha256} from '../hash';
import {runMetricQuery} from '../runMetricQuery';
import {getBearerToken} from './bearerToken';

function recordRequests(server: HttpServer, {metrics}: ServerContext): void {
  const durations = new Histogram({
    name: 'inkleaf_http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [metrics],
  });
  server.addHook('onResponse', async (request, reply) => {
    // The route pattern, unlike the URL, holds no search query or public link.
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unmatched',
      status: reply.statusCode,
    };
    durations.observe(labels, reply.elapsedTime / 1000);
    request.log.info(
      {...labels, durationMs: Math.round(reply.elapsedTime)},
      'request completed',
    );
  });
}

async function countJobs(pool: ServerContext['pool']) {
  const {rows} = await pool.query<{
    name: string;
    state: string;
    count: number;
  }>(`
    SELECT task_identifier AS name, count(*), CASE
      WHEN locked_at IS NOT NULL THEN 'running'
      WHEN attempts >= max_attempts THEN 'failed'
      WHEN attempts > 0 THEN 'retrying'
      WHEN run_at > now() THEN 'scheduled'
      ELSE 'waiting' END AS state
    FROM graphile_worker.jobs GROUP BY name, state`);
  return rows;
}

function registerDatabaseGauges({metrics, pool}: ServerContext): void {
  new Gauge({
    name: 'inkleaf_database_connections',
    help: 'Pool connections by state; waiting counts callers without one',
    labelNames: ['state'],
    registers: [metrics],
    collect() {
      this.set({state: 'active'}, pool.totalCount - pool.idleCount);
      this.set({state: 'idle'}, pool.idleCount);
      this.set({state: 'waiting'}, pool.waitingCount);
    },
  });
  new Gauge({
    name: 'inkleaf_jobs',
    help: 'Jobs in the shared queue by name and state',
    labelNames: ['name', 'state'],
    registers: [metrics],
    async collect() {
      const rows = await runMetricQuery(() => countJobs(pool));
      this.reset();
      rows?.forEach(({count, ...labels}) => this.set(labels, count));
    },
  });
}

function registerMetricsRoute(
  server: HttpServer,
  context: ServerContext,
  metricsToken: string,
): void {
  const {metrics} = context;
  collectDefaultMetrics({register: metrics});
  registerDatabaseGauges(context);
  server.get(
    '/metrics',
    {config: {isPublic: true}, schema: {hide: true}},
    async (request, reply) => {
      if (
        !timingSafeEqual(
          computeSha256(getBearerToken(request)),
          computeSha256(metricsToken),
        )
      ) {
        throw new HttpError(
          401,
          'unauthorized',
          'The bearer token must be METRICS_TOKEN',
        );
      }
      return reply.type(metrics.contentType).send(await metrics.metrics());
    },
  );
}

/** Adds the request log, `/health` and, if METRICS_TOKEN is set, `/metrics`. */
export function registerMonitoring(
  server: HttpServer,
  context: ServerContext,
): void {
  recordRequests(server, context);
  if (context.config.metricsToken) {
    registerMetricsRoute(server, context, context.config.metricsToken);
  }
  server.get(
    '/health',
    {
      config: {isPublic: true},
      logLevel: 'warn',
      schema: {
        summary: 'Check that the server and its database answer',
        response: {200: Type.Object({status: Type.String()})},
      },
    },
    async () => {
      await context.pool.query('SELECT 1');
      return {status: 'ok'};
    },
  );
}
