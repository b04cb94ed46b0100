import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {inject} from 'vitest';
import {
  createDatabaseIfMissing,
  replaceDatabaseName,
} from '../../../dev/server/databases';
import {loadConfig} from '../core/config';
import {createConnectionError, createPool} from '../core/database';
import {createLogger} from '../core/logger';
import {migrateDatabase} from '../core/migrations';
import {FEATURES} from '../features';
import {MAINTENANCE_DATABASE_URL} from './globalSetup';

async function migrateTemplate(templateName: string) {
  const databaseUrl = replaceDatabaseName(
    MAINTENANCE_DATABASE_URL,
    templateName,
  );
  await createDatabaseIfMissing(databaseUrl);
  const logger = createLogger('silent');
  const pool = createPool(loadConfig({DATABASE_URL: databaseUrl}), logger);
  try {
    await migrateDatabase(pool, FEATURES, logger);
  } finally {
    await pool.end();
  }
}

/** Names a database that does not exist yet and is dropped at the end of the run. */
export function reserveTestDatabase() {
  const name = `${inject('databasePrefix')}_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: replaceDatabaseName(MAINTENANCE_DATABASE_URL, name),
  };
}

/** Clones the run's template database, which the first caller migrates. */
export async function createTestDatabase() {
  const database = reserveTestDatabase();
  const templateName = `${inject('databasePrefix')}_template`;
  const client = new pg.Client(MAINTENANCE_DATABASE_URL);
  await client.connect().catch(error => {
    throw createConnectionError(MAINTENANCE_DATABASE_URL, error);
  });
  try {
    // A template cannot be cloned while another worker is connected to it.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [templateName]);
    await migrateTemplate(templateName);
    await client.query(
      `CREATE DATABASE ${database.name} TEMPLATE ${templateName}`,
    );
  } finally {
    await client.end();
  }
  return database;
}
