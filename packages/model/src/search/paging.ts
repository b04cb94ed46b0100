import type {SearchResponse, SearchResult, SortKey} from './protocol';

/** Matches the output of `formatCursor`, and the empty string. */
export const CURSOR_PATTERN =
  '^([01]_(-\\d{1,13}|\\d{1,14})_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})?$';

function formatCursor({isTitleMatch, updatedAt, noteId}: SortKey): string {
  return [Number(isTitleMatch), Date.parse(updatedAt), noteId].join('_');
}

/** The server and the device share the format, so either can continue the other's results. */
export function parseCursor(cursor: string): SortKey {
  const [titleFlag, time, noteId = ''] = cursor.split('_');
  return {
    isTitleMatch: titleFlag === '1',
    updatedAt: new Date(Number(time)).toISOString(),
    noteId,
  };
}

function compareDescending<Value>(first: Value, second: Value): number {
  return first === second ? 0 : first < second ? 1 : -1;
}

export function compareSortKeys(first: SortKey, second: SortKey): number {
  return (
    compareDescending(first.isTitleMatch, second.isTitleMatch) ||
    compareDescending(first.updatedAt, second.updatedAt) ||
    compareDescending(first.noteId, second.noteId)
  );
}

/** Builds results for the first `limit` of the sorted `matches`, with a cursor if there are more. */
export function createPage<Match extends SortKey>(
  matches: readonly Match[],
  limit: number,
  createResult: (match: Match) => SearchResult,
): SearchResponse {
  const lastMatch = matches.length > limit && matches[limit - 1];
  return {
    results: matches.slice(0, limit).map(createResult),
    nextCursor: lastMatch ? formatCursor(lastMatch) : null,
  };
}
