import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type Transaction,
} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';
import type {Config} from './config';
import {StartupError} from './errors';

/**
 * Each feature adds its tables with `declare module '../core/database'`.
 * Names are camelCase in TypeScript and snake_case in SQL.
 */
export interface Database {
  rateLimits: {keyHash: Buffer; attemptCount: number; expiresAt: string};
}

/** The pool or a transaction. */
export type Queryable = Kysely<Database>;
export type DatabaseTransaction = Transaction<Database>;

/** The value of `change_xid` that puts a written row into the change feed. */
export const CURRENT_XID = sql<string>`pg_current_xact_id()`;

const CONNECTION_TIMEOUT_MS = 30_000;

function createTypeParsers(): pg.CustomTypesConfig {
  const {INT8, DATE, TIMESTAMPTZ} = pg.types.builtins;
  const parseTimestamp: (text: string) => Date =
    pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(TIMESTAMPTZ, (text: string) =>
    parseTimestamp(text).toISOString(),
  );
  return parsers;
}

export function createPool(config: Config, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
  });
  // Without both listeners a dropped connection is an uncaught exception.
  const logError = (error: Error) =>
    logger.warn({err: error}, 'PostgreSQL connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(pool: pg.Pool): Queryable {
  return new Kysely<Database>({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}

/** Names the address that was tried, without its password, and the setting to change. */
export function createConnectionError(
  databaseUrl: string,
  cause: unknown,
): StartupError {
  const {user, host, port, database} = new pg.Client(databaseUrl);
  const {message, code} = cause as NodeJS.ErrnoException;
  return new StartupError(
    `Cannot use PostgreSQL at ${user}@${host}:${port}/${database}: ${message || code}\n` +
      'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
  );
}
