import {sql, type RawBuilder} from 'kysely';
import type {DatabaseTransaction} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';
import type {PagePosition} from './cursor';
import {isChangedSince, type FeedAccess} from './scope';

const FIRST_PAGE_NOTE_COUNT = 250;
const LATER_PAGE_NOTE_COUNT = 1_000;
/** A page ends with the note that exceeds this size. */
const PAGE_BYTES = 4 * 1024 * 1024;

/** A note that the user gained access to, that changed, or that has a changed note-scoped row. */
export interface PageEntry {
  id: string;
  updatedAt: string;
  isGranted: boolean;
  isChanged: boolean;
  sizeBytes: number;
}

/** The SQL condition that no earlier page has covered the note. */
function isAfterPosition({
  firstSnapshot,
  firstPageEnd,
  beforeId,
}: PagePosition): RawBuilder<boolean> {
  return sql`${beforeId ? sql`id < ${beforeId}` : true} AND (
    (updated_at, id) < (${firstPageEnd.updatedAt}, ${firstPageEnd.id}) OR ${isChangedSince(firstSnapshot)})`;
}

/** Returns one indexable condition on `note_heads` for each space, and one for the shared notes. */
function getSourceConditions({
  since,
  spaces,
  sharedNotes,
}: FeedAccess): RawBuilder<unknown>[] {
  const grantedSpaceIds = new Set(spaces.grantedIds);
  return [
    sql`${isAnyOf('id', sharedNotes.ids)}`,
    ...spaces.ids.map(spaceId =>
      grantedSpaceIds.has(spaceId)
        ? sql`space_id = ${spaceId}`
        : sql`space_id = ${spaceId} AND xid_bound >= pg_snapshot_xmin(${since})`,
    ),
  ];
}

/**
 * Selects the notes of a page. The first page has the most recently updated ones. Later pages go by
 * id, because an edit between two pages must not move a note out of the remaining range.
 */
export async function selectNotePage(
  transaction: DatabaseTransaction,
  access: FeedAccess,
  position: PagePosition | undefined,
): Promise<{entries: PageEntry[]; hasMore: boolean}> {
  const {since, spaces, sharedNotes} = access;
  const noteCount = position ? LATER_PAGE_NOTE_COUNT : FIRST_PAGE_NOTE_COUNT;
  const order = position
    ? sql`ORDER BY id DESC`
    : sql`ORDER BY updated_at DESC, id DESC`;
  const range = sql`${order} LIMIT ${noteCount + 1}`;
  const sources = getSourceConditions(access).map(
    condition => sql`(SELECT * FROM candidate WHERE ${condition} ${range})`,
  );
  const {rows} = await sql<PageEntry>`
    WITH candidate AS NOT MATERIALIZED (
      SELECT id, space_id, updated_at, xid_bound, is_granted, is_changed FROM note_heads, LATERAL (
        SELECT ${isChangedSince(since)} AS is_changed,
          ${isChangedSince(since, 'grantXid')} OR ${isAnyOf('spaceId', spaces.grantedIds)}
            OR ${isAnyOf('id', sharedNotes.grantedIds)} AS is_granted
      ) flags
      WHERE (is_granted OR is_changed OR ${isChangedSince(since, 'childXid')})
        AND ${position ? isAfterPosition(position) : true}
    )
    SELECT id, updated_at, is_granted, is_changed,
      (SELECT octet_length(state) FROM note_snapshots WHERE note_id = page.id)
        + (SELECT coalesce(octet_length(cipher), 0) FROM notes WHERE notes.id = page.id) AS size_bytes
    FROM (SELECT * FROM (${sql.join(sources, sql` UNION `)}) source ${range}) page
    ${order}`.execute(transaction);

  const entries: PageEntry[] = [];
  let totalBytes = 0;
  for (const row of rows) {
    if (entries.length === noteCount || totalBytes > PAGE_BYTES) {
      break;
    }
    entries.push(row);
    totalBytes += row.sizeBytes;
  }
  return {entries, hasMore: entries.length < rows.length};
}
