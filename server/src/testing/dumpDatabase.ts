import type {TestServer} from './testServer';

/** Returns every row of every table as text, the job queue's included. */
export async function dumpDatabase({
  context: {pool},
}: TestServer): Promise<string> {
  const {rows: tables} = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname IN ('public', 'graphile_worker')`);
  const {rows} = await pool.query(
    tables
      .map(
        ({name}) =>
          `SELECT '${name} ' || table_row::text AS line FROM ${name} table_row`,
      )
      .join(' UNION ALL '),
  );
  return rows.map(row => row.line).join('\n');
}
