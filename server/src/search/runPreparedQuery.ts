import {hash} from 'node:crypto';
import {camelCase, mapKeys, memoize} from 'es-toolkit';
import type {RawBuilder} from 'kysely';
import type {ServerContext} from '../core/context';

const getPropertyName = memoize(camelCase);

/** Runs `query` as a named statement, which Kysely does not offer. Planning a search would take as long as running it. */
export async function runPreparedQuery<Row>(
  {db, pool}: ServerContext,
  query: RawBuilder<Row>,
): Promise<Row[]> {
  const {sql: text, parameters} = query.compile(db);
  const {rows} = await pool.query<Record<string, unknown>>({
    name: hash('sha1', text),
    text,
    values: [...parameters],
  });
  return rows.map(
    row =>
      mapKeys(row, (_value, columnName) => getPropertyName(columnName)) as Row,
  );
}
