import {runMigrations as runJobQueueMigrations} from 'graphile-worker';
import {Migrator, sql, type Migration} from 'kysely';
import type pg from 'pg';
import type {Logger} from 'pino';
import {createDatabase} from './database';
import type {ServerFeature} from './feature';
import {createJobLogger} from './logger';

export function createSqlMigration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

const CORE_MIGRATIONS = {
  '001_core': createSqlMigration(`
    CREATE FUNCTION set_change_xid() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      NEW.change_xid := pg_current_xact_id();
      RETURN NEW;
    END $$;

    CREATE UNLOGGED TABLE rate_limits (
      key_hash bytea PRIMARY KEY,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE job_pools (
      id text PRIMARY KEY,
      heartbeat_at timestamptz NOT NULL
    );
  `),
};

/** Applies pending migrations. Kysely's advisory lock serializes processes that start together. */
export async function migrateDatabase(
  pool: pg.Pool,
  features: readonly ServerFeature[],
  logger: Logger,
): Promise<void> {
  const migrations: Record<string, Migration> = Object.assign(
    {},
    CORE_MIGRATIONS,
    ...features.map(feature => feature.migrations),
  );
  await runJobQueueMigrations({pgPool: pool, logger: createJobLogger(logger)});
  const {error, results = []} = await new Migrator({
    db: createDatabase(pool),
    provider: {getMigrations: async () => migrations},
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (error) {
    throw error;
  }
  for (const {migrationName} of results) {
    logger.info({migrationName}, 'migration applied');
  }
}
