import {sql, type RawBuilder} from 'kysely';
import {isAnyOf} from '../utils/sqlConditions';
import type {Audience} from './tables';

interface ScopeIds {
  ids: string[];
  /** The subset that the user gained access to after `since`, whose rows are all sent. */
  grantedIds: string[];
}

/** What one page of a user's feed covers. Space- and user-scoped rows are all in the first page. */
export interface FeedScope {
  userId: string;
  /** The PostgreSQL snapshot whose rows the device has. */
  since: string;
  isFirstPage: boolean;
  spaces: ScopeIds;
  /** The notes of this page. */
  notes: ScopeIds;
}

export function toScopeIds(
  rows: readonly {id: string; isGranted: boolean}[],
): ScopeIds {
  return {
    ids: rows.map(row => row.id),
    grantedIds: rows.filter(row => row.isGranted).map(row => row.id),
  };
}

/** Everything that a user can read, as of the page's snapshot. */
export interface FeedAccess extends Pick<
  FeedScope,
  'userId' | 'since' | 'spaces'
> {
  sharedNotes: ScopeIds;
}

/** The SQL condition that the transaction in `xidColumn` is not part of the snapshot `since`. */
export function isChangedSince(
  since: string,
  xidColumn = 'changeXid',
): RawBuilder<boolean> {
  const xid = sql.ref(xidColumn);
  return sql`(${xid} >= pg_snapshot_xmin(${since}) AND NOT pg_visible_in_snapshot(${xid}, ${since}))`;
}

/** Returns the SQL condition that a row for `audience` belongs in the page, or undefined when none does. */
export function getPageCondition(
  scope: FeedScope,
  audience: Audience,
): RawBuilder<boolean> | undefined {
  if (audience === 'note' ? scope.notes.ids.length === 0 : !scope.isFirstPage) {
    return undefined;
  }
  const isChanged = isChangedSince(scope.since);
  if (audience === 'user') {
    return sql`(user_id = ${scope.userId} AND ${isChanged})`;
  }
  const {ids, grantedIds} = audience === 'note' ? scope.notes : scope.spaces;
  const column = `${audience}Id`;
  return sql`(${isAnyOf(column, grantedIds)} OR ${isAnyOf(column, ids)} AND ${isChanged})`;
}
