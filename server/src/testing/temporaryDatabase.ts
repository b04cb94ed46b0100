import {randomBytes} from 'node:crypto';
import {
  createDatabaseIfMissing,
  replaceDatabaseName,
  runStatement,
} from '../../../dev/server/databases';
import {MAINTENANCE_DATABASE_URL} from './globalSetup';

/** Creates an empty database for a run outside Vitest. */
export async function createTemporaryDatabase() {
  const databaseName = `inkleaf_temporary_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(
    MAINTENANCE_DATABASE_URL,
    databaseName,
  );
  await createDatabaseIfMissing(databaseUrl);
  const dropDatabase = () =>
    runStatement(
      MAINTENANCE_DATABASE_URL,
      `DROP DATABASE ${databaseName} WITH (FORCE)`,
    );
  return {databaseUrl, dropDatabase};
}
