import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {rm} from 'node:fs/promises';
import path from 'node:path';
import {loadConfig} from '@inkleaf/server/core/config';
import {createDependencies} from '@inkleaf/server/createDependencies';
import {createServer} from '@inkleaf/server/createServer';
import {pickBy} from 'es-toolkit';
import {
  createDatabaseIfMissing,
  replaceDatabaseName,
  runStatement,
} from '../server/databases';
import {ServerProcess} from './ServerProcess';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const PROCESS_COUNT = 2;
const APPLICATION_NAME = 'inkleaf_simulated_server';

/** Encrypting or decrypting a note erases its history, so the checks read this copy of it. */
const AUDIT_SCHEMA = `
  CREATE TABLE audited_conflict_copies (note_id uuid, field_name text, value text, cipher text);
  CREATE INDEX ON audited_conflict_copies (note_id);
  CREATE FUNCTION audit_conflict_copy() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    INSERT INTO audited_conflict_copies
    SELECT id, NEW.field_name, NEW.value, cipher FROM notes WHERE id = NEW.note_id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER audit AFTER INSERT ON conflict_copies
    FOR EACH ROW EXECUTE FUNCTION audit_conflict_copy();`;

/** Builds the production server and prepares two processes on a new database beside `databaseUrl`. */
export async function createCluster(databaseUrl: string) {
  const name = `inkleaf_simulation_${randomBytes(4).toString('hex')}`;
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', name);
  const environment = {
    ...pickBy(process.env, (_value, key) => String(key).startsWith('PG')),
    DATABASE_URL: replaceDatabaseName(databaseUrl, name),
    DATABASE_POOL_SIZE: '15',
    PORT: '0',
    INBOX_SMTP_PORT: '0',
    STORAGE_DIRECTORY: path.join(outputDirectory, 'storage'),
    // The server only checks that it has an index.html.
    WEB_DIRECTORY: path.join(PROJECT_DIRECTORY, 'web'),
    // Without job workers the server sends no mail.
    JOB_CONCURRENCY: '0',
    PGAPPNAME: APPLICATION_NAME,
  };
  await createDatabaseIfMissing(environment.DATABASE_URL);
  execFileSync(
    process.execPath,
    ['--import=tsx', 'scripts/buildServer.ts', outputDirectory],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'pipe',
    },
  );
  // Never started: it migrates the database, creates accounts and reads the committed state.
  const {context, close} = await createServer(
    await createDependencies(loadConfig({...environment, LOG_LEVEL: 'warn'})),
  );
  await context.pool.query(AUDIT_SCHEMA);
  const processes = Array.from(
    {length: PROCESS_COUNT},
    () =>
      new ServerProcess(
        path.join(outputDirectory, 'server/main.js'),
        environment,
      ),
  );

  return {
    context,
    processes,
    listUrls: () => processes.flatMap(({url}) => url ?? []),
    async dropDatabaseConnections() {
      await context.pool.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND application_name = $1`,
        [APPLICATION_NAME],
      );
    },
    async destroyCluster() {
      await Promise.all(processes.map(server => server.killProcess()));
      await close();
      await runStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `DROP DATABASE ${name} WITH (FORCE)`,
      );
      await rm(outputDirectory, {recursive: true});
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof createCluster>>;
