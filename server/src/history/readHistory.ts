import type {
  ConflictEntry,
  HistoryResponse,
  SavedConflictCopy,
  VersionContent,
} from '@inkleaf/model/historyProtocol';
import {getPlainText, type RichText} from '@inkleaf/model/richText';
import {uniq} from 'es-toolkit';
import type {Selectable} from 'kysely';
import type {Database, Queryable} from '../core/database';
import {createNotFoundError} from '../core/errors';
import type {NoteAccess} from '../policy/authorization';
import {isAnyOf} from '../utils/sqlConditions';
import {getVersionContent, isAfterPause} from './groupSessions';

const PAGE_VERSION_COUNT = 100;

function selectVisibleSessions(
  db: Queryable,
  {noteId, historyFloor}: NoteAccess,
) {
  return db
    .selectFrom('editSessions')
    .where('noteId', '=', noteId)
    .where('version', '>=', historyFloor);
}

function isSuperseded(
  copy: SavedConflictCopy,
  {copies: newerCopies}: ConflictEntry,
): boolean {
  const nextCopy = newerCopies.findLast(
    ({authorId, fieldName}) =>
      authorId === copy.authorId && fieldName === copy.fieldName,
  );
  return nextCopy !== undefined && nextCopy.text.includes(copy.text);
}

/** Groups `rows`, which are newest first, into bursts. */
function groupConflictCopies(
  rows: readonly Selectable<Database['conflictCopies']>[],
): ConflictEntry[] {
  const entries: ConflictEntry[] = [];
  const burstsByBlockId = new Map<
    string | null,
    {entry: ConflictEntry; startedAt: string}
  >();
  for (const {id, noteId, blockId, blockType, ...row} of rows) {
    const value: RichText = JSON.parse(row.value);
    const copy = {...row, value, text: getPlainText(value)};
    const burst = burstsByBlockId.get(blockId);
    if (!burst || isAfterPause(copy.createdAt, burst.startedAt)) {
      const entry: ConflictEntry = {
        id: String(id),
        blockId,
        blockType,
        copies: [copy],
      };
      entries.push(entry);
      burstsByBlockId.set(blockId, {entry, startedAt: copy.createdAt});
    } else {
      // The id of the oldest copy stays the same while the burst grows.
      burst.entry.id = String(id);
      burst.startedAt = copy.createdAt;
      if (!isSuperseded(copy, burst.entry)) {
        burst.entry.copies.push(copy);
      }
    }
  }
  return entries;
}

/** Returns a page of the versions below `beforeVersion` that `access` may see, with their conflict copies. */
export async function readHistory(
  db: Queryable,
  access: NoteAccess,
  beforeVersion: number | undefined,
): Promise<HistoryResponse> {
  const query = selectVisibleSessions(db, access)
    .select(['firstVersion', 'version', 'authorIds', 'startedAt', 'endedAt'])
    .orderBy('firstVersion', 'desc')
    .limit(PAGE_VERSION_COUNT + 1);
  const rows = await (
    beforeVersion === undefined
      ? query
      : query.where('firstVersion', '<', beforeVersion)
  ).execute();
  const sessions = rows.slice(0, PAGE_VERSION_COUNT);
  const oldestVersion = sessions.at(-1)?.firstVersion ?? 0;
  const copyRows = await db
    .selectFrom('conflictCopies')
    .selectAll()
    .where('noteId', '=', access.noteId)
    .where('version', '>=', Math.max(oldestVersion, access.historyFloor + 1))
    .where('version', '<=', sessions[0]?.version ?? 0)
    .orderBy('id', 'desc')
    .execute();
  const authorIds = uniq([
    ...sessions.flatMap(session => session.authorIds),
    ...copyRows.flatMap(row => [row.authorId, row.displacedBy]),
  ]);
  return {
    versions: sessions.map(({firstVersion, ...version}) => version),
    conflictCopies: groupConflictCopies(copyRows),
    authors: await db
      .selectFrom('users')
      .select(['id', 'displayName'])
      .where(isAnyOf('id', authorIds))
      .execute(),
    nextBefore: rows.length > sessions.length ? oldestVersion : null,
  };
}

/** Returns the content at the end of the session that includes `version`, or throws 404. `db` must be a REPEATABLE READ transaction. */
export async function readVersionContent(
  db: Queryable,
  access: NoteAccess,
  version: number,
): Promise<VersionContent> {
  const {content} = await selectVisibleSessions(db, access)
    .select('content')
    .where('firstVersion', '<=', version)
    .where('version', '>=', version)
    .executeTakeFirstOrThrow(() =>
      createNotFoundError('This version is not available.'),
    );
  if (content !== null) {
    return JSON.parse(content);
  }
  const {state, cipher} = await db
    .selectFrom('noteSnapshots')
    .innerJoin('notes', 'notes.id', 'noteId')
    .select(['state', 'cipher'])
    .where('noteId', '=', access.noteId)
    .executeTakeFirstOrThrow();
  return getVersionContent(JSON.parse(state), cipher);
}
