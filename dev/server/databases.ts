import {userInfo} from 'node:os';
import {createConnectionError} from '@inkleaf/server/core/database';
import pg from 'pg';

const MISSING_DATABASE_CODE = '3D000';

export function getDefaultDatabaseUrl(): string {
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/inkleaf_dev`;
}

/** Returns the URL of another database on the same server. */
export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

export async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 15_000,
  });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createEmptyDatabase(databaseUrl: string): Promise<void> {
  const {database = ''} = new pg.Client(databaseUrl);
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${pg.escapeIdentifier(database)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  await runStatement(databaseUrl, 'SELECT 1')
    .catch((error: pg.DatabaseError) =>
      error.code === MISSING_DATABASE_CODE
        ? createEmptyDatabase(databaseUrl)
        : Promise.reject(error),
    )
    .catch((error: unknown) => {
      throw createConnectionError(databaseUrl, error);
    });
}
