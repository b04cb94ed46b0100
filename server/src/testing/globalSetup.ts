import {randomBytes} from 'node:crypto';
import pg from 'pg';
import type {TestProject} from 'vitest/node';
import {
  getDefaultDatabaseUrl,
  replaceDatabaseName,
} from '../../../dev/server/databases';

declare module 'vitest' {
  interface ProvidedContext {
    databasePrefix: string;
  }
}

/** Tests use the server of DATABASE_URL, but never its database. */
export const MAINTENANCE_DATABASE_URL = replaceDatabaseName(
  process.env.TEST_DATABASE_URL ||
    process.env.DATABASE_URL ||
    getDefaultDatabaseUrl(),
  'postgres',
);

async function dropDatabases(databasePrefix: string) {
  const pool = new pg.Pool({
    connectionString: MAINTENANCE_DATABASE_URL,
    max: 4,
  });
  // Tests that need no database also pass without PostgreSQL.
  const {rows} = await pool
    .query('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [
      databasePrefix,
    ])
    .catch(() => ({rows: []}));
  await Promise.all(
    rows.map(({datname}) =>
      pool.query(`DROP DATABASE ${datname} WITH (FORCE)`),
    ),
  );
  await pool.end();
}

/** Names the databases of this run, and drops them when it ends. */
export default function setUpDatabases(project: TestProject) {
  const databasePrefix = `inkleaf_test_${randomBytes(4).toString('hex')}`;
  project.provide('databasePrefix', databasePrefix);
  return () => dropDatabases(databasePrefix);
}
