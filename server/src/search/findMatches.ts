import {getNameKey} from '@inkleaf/model/names';
import type {SearchMatch} from '@inkleaf/model/search/document';
import type {SearchFilters, SortKey} from '@inkleaf/model/search/protocol';
import type {SearchTerm} from '@inkleaf/model/search/query';
import {sql, type RawBuilder} from 'kysely';
import type {ServerContext} from '../core/context';
import type {Queryable} from '../core/database';
import {selectActiveMemberships, selectActiveShares} from '../policy/grants';
import {createLexemeQueries} from './lexemes';
import {runPreparedQuery} from './runPreparedQuery';

/** This many of the newest notes tell whether the terms are common. */
const SAMPLE_SIZE = 20;
const MIN_COMMON_MATCH_COUNT = 2;
/** A scope with fewer notes is always scanned. */
const SMALL_SCOPE_SIZE = 200;
/** For common terms, this many of the newest notes are scanned first; they usually fill the page. */
const RECENT_NOTE_COUNTS = {title: 2000, body: 500};

interface MatchQuery extends SearchFilters {
  userId: string;
  terms: readonly SearchTerm[];
  after: SortKey | undefined;
  limit: number;
}

function joinConditions(conditions: (RawBuilder<unknown> | '' | undefined)[]) {
  return sql`(${sql.join(conditions.filter(Boolean), sql` AND `)})`;
}

/** No token contains a LIKE wildcard. */
function containsTerms(tokenText: RawBuilder<unknown>, {terms}: MatchQuery) {
  return sql`${tokenText} LIKE ALL ((SELECT ${terms.map(term => `%${term.needle}%`)}::text[])::text[])`;
}

function selectScope(db: Queryable, {userId, space}: MatchQuery) {
  const isGranted = sql<boolean>`${joinConditions([sql`user_id = ${userId}`, space && sql`space_id = ${space}`])}`;
  return sql`SELECT
    ARRAY${selectActiveMemberships(db).select('spaceId').where(isGranted)} AS space_ids,
    ARRAY${selectActiveShares(db).select('noteId').where(isGranted)} AS note_ids`;
}

/** The condition that a row of `search_documents` is readable and passes the filters. */
function isInScope({folder, tag}: MatchQuery) {
  return joinConditions([
    sql`(space_id = ANY((SELECT space_ids FROM scope)::uuid[]) OR note_id = ANY((SELECT note_ids FROM scope)::uuid[]))`,
    sql`NOT is_trashed`,
    tag && sql`${getNameKey(tag)} = ANY(tag_keys)`,
    folder &&
      sql`folder_id = ANY(ARRAY(
        WITH RECURSIVE subtree AS (
          SELECT id, space_id FROM folders WHERE id = ${folder}
          UNION SELECT folders.id, space_id FROM folders JOIN subtree USING (space_id) WHERE parent_id = subtree.id
        ) SELECT id FROM subtree))`,
  ]);
}

/** Selects `columns` of the `count` newest documents in the scope's spaces that meet `condition`. */
function selectNewest(
  columns: RawBuilder<unknown>,
  condition: RawBuilder<unknown>,
  count: number,
) {
  const limitClause = sql`ORDER BY updated_at DESC LIMIT ${sql.lit(count)}`;
  return sql`(
    SELECT newest.* FROM scope, unnest(space_ids) scope_space_id, LATERAL (
      SELECT ${columns} FROM search_documents WHERE space_id = scope_space_id AND ${condition} ${limitClause}
    ) newest ${limitClause})`;
}

/**
 * Selects the candidates for title matches or for other matches, in result order: for common terms the
 * recent notes, then the rest from the GIN index. PostgreSQL runs a branch only if its rows are needed.
 */
function selectCandidates(
  query: MatchQuery,
  isTitleMatch: boolean,
  lexemeQuery: string,
) {
  const after =
    query.after?.isTitleMatch === isTitleMatch ? query.after : undefined;
  const isAfterCursor = after
    ? sql`updated_at <= ${after.updatedAt} AND (updated_at, note_id) < (${after.updatedAt}, ${after.noteId})`
    : sql`true`;
  const isEligible = sql`(${isInScope(query)} AND ${isAfterCursor})`;
  const recentCount = RECENT_NOTE_COUNTS[isTitleMatch ? 'title' : 'body'];
  const selectSorted = (condition: RawBuilder<unknown>) => sql`(
    SELECT note_id, ${sql.lit(isTitleMatch)} AS is_title_match FROM search_documents
    WHERE ${condition}
      AND (${containsTerms(sql`title_token_text`, query)}) = ${sql.lit(isTitleMatch)}
    ORDER BY updated_at DESC, note_id DESC)`;
  // The planner ignores the cost of out-of-line columns. The closed range steers it to the B-tree;
  // IS TRUE, IS FALSE and the subquery leave it only the GIN index.
  return sql`(
    WITH recent AS MATERIALIZED (
      SELECT CASE WHEN (SELECT should_scan FROM sample) THEN (
        SELECT CASE WHEN count(*) = ${sql.lit(recentCount)} THEN min(updated_at) ELSE '-infinity' END
        FROM ${selectNewest(sql`updated_at`, isAfterCursor, recentCount)} newest
      ) ELSE 'infinity' END AS since)
    ${selectSorted(sql`updated_at > (SELECT since FROM recent) AND updated_at < 'infinity' AND ${isEligible}`)}
    UNION ALL
    ${selectSorted(sql`(SELECT since > '-infinity' FROM recent) AND ${isEligible} IS TRUE
      AND (updated_at > (SELECT since FROM recent)) IS FALSE AND lexemes @@ (SELECT ${lexemeQuery}::tsquery)`)})`;
}

/** Returns the first `limit` matches after the cursor, each with the passage for its snippet. */
export function findMatches(
  context: ServerContext,
  query: MatchQuery,
): Promise<SearchMatch[]> {
  const {terms, after, limit} = query;
  const {titleQuery, noteQuery} = createLexemeQueries(terms);
  const hasLexemes = sql`lexemes @@ ${noteQuery}::tsquery`;
  const candidateQueries = [
    ...(after?.isTitleMatch === false
      ? []
      : [selectCandidates(query, true, titleQuery)]),
    selectCandidates(query, false, noteQuery),
  ];
  // OFFSET 0 keeps the join a nested loop, which verifies candidates in order until the page is full.
  return runPreparedQuery(
    context,
    sql<SearchMatch>`
    WITH scope AS MATERIALIZED (${selectScope(context.db, query)}
    ), sample AS MATERIALIZED (
      SELECT count(*) FILTER (WHERE ${hasLexemes}) >= ${MIN_COMMON_MATCH_COUNT}
        OR (SELECT count(*) FROM ${selectNewest(sql`updated_at`, sql`true`, SMALL_SCOPE_SIZE)} newest)
          < ${SMALL_SCOPE_SIZE} AS should_scan
      FROM ${selectNewest(sql`updated_at, lexemes`, sql`true`, SAMPLE_SIZE)} newest)
    SELECT note_id, is_title_match, title, updated_at, passage
    FROM (${sql.join(candidateQueries, sql` UNION ALL `)}) candidate, LATERAL (
      SELECT title, updated_at, (
        SELECT passages -> (width_bucket(match_position, passage_positions) - 1)
        FROM unnest(${terms.map(term => term.needle)}::text[]) needle, strpos(token_text, needle) match_position
        WHERE match_position > 0 LIMIT 1) AS passage
      FROM search_documents
      WHERE note_id = candidate.note_id AND CASE
        WHEN is_title_match THEN true
        WHEN ${hasLexemes} THEN ${containsTerms(sql`title_token_text || token_text`, query)} END
      OFFSET 0) document
    LIMIT (SELECT ${limit}::integer)`,
  );
}
