import type {CollectionName, Removal} from '@inkleaf/model/protocol';
import {chunk} from 'es-toolkit';
import type {DatabaseTransaction} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';
import {isNoteReadable} from '../policy/grants';
import {getPageCondition, isChangedSince, type FeedScope} from './scope';

const ROWS_PER_STATEMENT = 5_000;

/** A deleted or withdrawn entity, and the audience that had it. */
type RemovalTarget = {entityId: string} & (
  {spaceId: string} | {noteId: string} | {userId: string}
);

/** Makes devices delete their copies. Call it in the transaction that deletes the rows or revokes access. */
export async function recordRemovals(
  transaction: DatabaseTransaction,
  collection: CollectionName,
  targets: readonly RemovalTarget[],
): Promise<void> {
  for (const batch of chunk(targets, ROWS_PER_STATEMENT)) {
    await transaction
      .insertInto('removals')
      .values(batch.map(target => ({...target, collection})))
      .execute();
  }
}

/** Returns the removals of the page, except those of a space or note that the user can still read. */
export async function listRemovals(
  transaction: DatabaseTransaction,
  scope: FeedScope,
): Promise<Removal[]> {
  const conditions = (['space', 'note', 'user'] as const).flatMap(
    audience => getPageCondition(scope, audience) ?? [],
  );
  return transaction
    .selectFrom('removals')
    .select(['collection', 'entityId as id'])
    .distinct()
    .where(({or}) => or(conditions))
    .where(isChangedSince(scope.since))
    .where(({not, eb}) =>
      not(
        eb('collection', '=', 'spaces').and(
          isAnyOf('entityId', scope.spaces.ids),
        ),
      ),
    )
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('notes')
            .where('collection', '=', 'notes')
            .whereRef('notes.id', '=', 'entityId')
            .where(isNoteReadable(transaction, scope.userId)),
        ),
      ),
    )
    .execute();
}
