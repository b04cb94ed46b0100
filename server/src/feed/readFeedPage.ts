import type {SyncResponse} from '@inkleaf/model/protocol';
import {difference} from 'es-toolkit';
import {sql} from 'kysely';
import {getUser} from '../auth/users';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {loadNotes} from '../notes/loadNotes';
import {selectActiveMemberships, selectActiveShares} from '../policy/grants';
import {toSpace} from '../spaces/spaces';
import {createEmptyCollections} from './collections';
import {
  EMPTY_SNAPSHOT,
  encodeCursor,
  precedesTransaction,
  type Cursor,
} from './cursor';
import {listNoteDeltas} from './noteDeltas';
import {selectNotePage, type PageEntry} from './notePage';
import {listProfiles} from './profiles';
import {listRemovals} from './removals';
import {isChangedSince, toScopeIds} from './scope';

async function readAccess(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  since: string,
) {
  const spaceRows = await selectActiveMemberships(transaction)
    .selectAll('spaces')
    .select([
      isChangedSince(since, 'grantXid').as('isGranted'),
      isChangedSince(since, 'spaces.changeXid').as('isChanged'),
    ])
    .where('userId', '=', userId)
    .execute();
  const shareRows = await selectActiveShares(transaction)
    .select(['noteId as id', isChangedSince(since, 'grantXid').as('isGranted')])
    .where('userId', '=', userId)
    .execute();
  return {
    access: {
      userId,
      since,
      spaces: toScopeIds(spaceRows),
      sharedNotes: toScopeIds(shareRows),
    },
    changedSpaces: spaceRows.flatMap(({isGranted, isChanged, ...row}) =>
      isGranted || isChanged ? [toSpace(context, row)] : [],
    ),
  };
}

/** `continuedEntry` is the last note of a page that is not the last page. */
function getNextCursor(
  {epoch, since, position}: Cursor,
  snapshot: string,
  continuedEntry: PageEntry | undefined,
): Cursor {
  if (!continuedEntry) {
    return {epoch, since: position?.firstSnapshot ?? snapshot};
  }
  const {id, updatedAt} = continuedEntry;
  return {
    epoch,
    since,
    position: position
      ? {...position, beforeId: id}
      : {firstSnapshot: snapshot, firstPageEnd: {id, updatedAt}},
  };
}

/** Reads one page of the user's change feed. `transaction` must be REPEATABLE READ. */
export async function readFeedPage(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  requestCursor: Cursor | undefined,
  known: string | undefined,
): Promise<SyncResponse> {
  const {epoch, prunedXid, snapshot} = await transaction
    .selectFrom('syncEpoch')
    .select([
      'epoch',
      'prunedXid',
      sql<string>`pg_current_snapshot()`.as('snapshot'),
    ])
    .executeTakeFirstOrThrow();
  const isCursorExpired =
    requestCursor?.epoch === epoch &&
    precedesTransaction(requestCursor, prunedXid);
  const cursor: Cursor =
    requestCursor?.epoch === epoch && !isCursorExpired
      ? requestCursor
      : {epoch, since: EMPTY_SNAPSHOT};
  const {access, changedSpaces} = await readAccess(
    context,
    transaction,
    userId,
    cursor.since,
  );
  const {entries, hasMore} = await selectNotePage(
    transaction,
    access,
    cursor.position,
  );
  const scope = {
    ...access,
    isFirstPage: !cursor.position,
    notes: toScopeIds(entries),
  };

  const collections = createEmptyCollections();
  if (scope.isFirstPage) {
    collections.spaces = changedSpaces;
    collections.profiles = await listProfiles(transaction, access);
  }
  const noteIds = entries
    .filter(entry => entry.isGranted || entry.isChanged)
    .map(entry => entry.id);
  const noteDeltas =
    known && requestCursor?.epoch === epoch
      ? await listNoteDeltas(transaction, userId, noteIds, known)
      : undefined;
  const wholeNoteIds = difference(noteIds, noteDeltas?.map(({id}) => id) ?? []);
  collections.notes = (await loadNotes(transaction, wholeNoteIds)).map(
    ({note}) => note,
  );
  await context.hooks.runHandlers(transaction, 'feedPageLoading', {
    scope,
    collections,
  });

  return {
    version: encodeCursor(
      getNextCursor(cursor, snapshot, hasMore ? entries.at(-1) : undefined),
    ),
    epoch,
    hasMore,
    isCursorExpired,
    user: await getUser(context, transaction, userId),
    // A device without a cursor has nothing to remove.
    removals: requestCursor ? await listRemovals(transaction, scope) : [],
    noteDeltas,
    ...collections,
  };
}
