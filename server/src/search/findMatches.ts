import {getNameKey} from '@inkleaf/model/names';
import type {SearchMatch} from '@inkleaf/model/search/document';
import type {SearchFilters, SortKey} from '@inkleaf/model/search/protocol';
import type {SearchTerm} from '@inkleaf/model/search/query';
import {sql, type RawBuilder} from 'kysely';
import type {Queryable} from '../core/database';
import {selectActiveMemberships, selectActiveShares} from '../policy/grants';
import {createLexemeQueries} from './lexemes';

/** This many of the newest notes are scanned before the GIN index is used. They fill the page for a common term. */
const RECENT_NOTE_COUNT = 100;

interface MatchQuery extends SearchFilters {
  userId: string;
  terms: readonly SearchTerm[];
  after: SortKey | undefined;
  limit: number;
}

function joinConditions(conditions: (RawBuilder<unknown> | '' | undefined)[]) {
  return sql`(${sql.join(conditions.filter(Boolean), sql` AND `)})`;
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

/**
 * Selects the candidates for title matches or for other matches, in result order: all recent notes,
 * then the older ones from the GIN index. PostgreSQL runs a branch only if its rows are needed.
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
  const selectSorted = (condition: RawBuilder<unknown>) => sql`(
    SELECT note_id, ${sql.lit(isTitleMatch)} AS is_title_match FROM search_documents
    WHERE ${condition} AND ${isInScope(query)} AND ${isAfterCursor}
    ORDER BY updated_at DESC, note_id DESC)`;
  return sql`(
    WITH recent AS MATERIALIZED (
      SELECT coalesce((
        SELECT updated_at FROM scope, unnest(space_ids) scope_space_id, LATERAL (
          SELECT updated_at FROM search_documents WHERE space_id = scope_space_id AND ${isAfterCursor}
          ORDER BY updated_at DESC LIMIT ${sql.lit(RECENT_NOTE_COUNT)}) newest
        ORDER BY updated_at DESC OFFSET ${sql.lit(RECENT_NOTE_COUNT - 1)} LIMIT 1
      ), '-infinity') AS since)
    ${selectSorted(sql`updated_at > (SELECT since FROM recent) AND updated_at < 'infinity'`)}
    UNION ALL
    ${selectSorted(sql`(SELECT isfinite(since) FROM recent)
      AND (updated_at > (SELECT since FROM recent)) IS FALSE AND lexemes @@ (SELECT ${lexemeQuery}::tsquery)`)})`;
}

/** Returns the first `limit` matches after the cursor, each with the passage for its snippet. */
export async function findMatches(
  db: Queryable,
  query: MatchQuery,
): Promise<SearchMatch[]> {
  const {terms, after, limit} = query;
  const {titleQuery, noteQuery} = createLexemeQueries(terms);
  const needles = terms.map(term => term.needle);
  const candidateQueries = [
    ...(after?.isTitleMatch === false
      ? []
      : [selectCandidates(query, true, titleQuery)]),
    selectCandidates(query, false, noteQuery),
  ];
  const isInTitle = (needle: string) =>
    sql`strpos(title_token_text, ${needle}) > 0`;
  const isInNote = (needle: string) =>
    sql`(${isInTitle(needle)} OR strpos(token_text, ${needle}) > 0)`;
  const positions = needles.map(
    needle => sql`nullif(strpos(token_text, ${needle}), 0)`,
  );

  // OFFSET 0 keeps the join a nested loop, which verifies candidates in order until the page is full.
  const {rows} = await sql<SearchMatch>`
    WITH scope AS MATERIALIZED (${selectScope(db, query)})
    SELECT note_id, is_title_match, title, updated_at, passage
    FROM (${sql.join(candidateQueries, sql` UNION ALL `)}) candidate, LATERAL (
      SELECT title, updated_at,
        passages -> (width_bucket(coalesce(${sql.join(positions)}), passage_positions) - 1) AS passage
      FROM search_documents
      WHERE note_id = candidate.note_id AND CASE
        WHEN ${joinConditions(needles.map(isInTitle))} THEN is_title_match
        WHEN NOT is_title_match AND lexemes @@ ${noteQuery}::tsquery THEN ${joinConditions(needles.map(isInNote))} END
      OFFSET 0) document
    LIMIT ${limit}`.execute(db);
  return rows;
}
