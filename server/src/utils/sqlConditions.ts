import {sql, type Expression, type SqlBool} from 'kysely';

/** `column` is one of the UUIDs `ids`. Unlike IN, accepts an empty list and takes one parameter for any length. */
export function isAnyOf(
  column: string,
  ids: readonly string[],
): Expression<SqlBool> {
  return sql`${sql.ref(column)} = ANY(${ids}::uuid[])`;
}
