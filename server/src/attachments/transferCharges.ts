import {sumBy} from 'es-toolkit';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {lockNoteRows} from '../notes/lockNotes';
import {isNoteReadable} from '../policy/grants';
import {changeStorageUsage} from './quota';

declare module '../core/jobs' {
  interface JobPayloads {
    transferCharges: {userId: string};
  }
}

function selectCharges(db: Queryable) {
  return db
    .selectFrom('attachmentVersions')
    .innerJoin('attachments', 'attachments.id', 'attachmentId');
}

/** Starts a query on the versions that are charged to `userId` in notes that they cannot read. */
function selectUnreadableCharges(db: Queryable, userId: string) {
  return (
    selectCharges(db)
      .innerJoin('notes', 'notes.id', 'attachments.noteId')
      .innerJoin('spaces', 'spaces.id', 'notes.spaceId')
      .where('chargedTo', '=', userId)
      // A deleted group is either recovered with its members or purged.
      .where('spaces.deletedAt', 'is', null)
      .where(({not}) => not(isNoteReadable(db, userId)))
  );
}

async function transferNoteCharges(
  context: ServerContext,
  transaction: DatabaseTransaction,
  userId: string,
  noteId: string,
): Promise<void> {
  await lockNoteRows(transaction, [noteId]);
  const versions = await selectUnreadableCharges(transaction, userId)
    .select(['storageKey', 'sizeBytes', 'ownerId'])
    .where('notes.id', '=', noteId)
    .execute();
  const ownerId = versions[0]?.ownerId;
  if (!ownerId) {
    return;
  }
  const storageKeys = versions.map(version => version.storageKey);
  await transaction
    .updateTable('attachmentVersions')
    .set({chargedTo: ownerId})
    .where('storageKey', 'in', storageKeys)
    .execute();
  const sizeBytes = sumBy(versions, version => version.sizeBytes);
  // Lock users in id order to prevent deadlock.
  for (const id of [userId, ownerId].sort()) {
    await changeStorageUsage(
      context,
      transaction,
      id,
      id === ownerId ? sizeBytes : -sizeBytes,
    );
  }
}

/** Charges the files that `userId` can no longer reach to the owners of their spaces, who can delete them. */
async function transferCharges(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const {db} = context;
  const notes = await selectUnreadableCharges(db, userId)
    .select('notes.id')
    .distinct()
    .execute();
  for (const {id} of notes) {
    await db
      .transaction()
      .execute(transaction =>
        transferNoteCharges(context, transaction, userId, id),
      );
  }
}

export function registerChargeTransfers(context: ServerContext): void {
  const {hooks, jobs} = context;
  jobs.registerJob('transferCharges', ({userId}) =>
    transferCharges(context, userId),
  );
  hooks.addHandler('accessRevoked', (transaction, {userId}) =>
    jobs.enqueueJob(transaction, 'transferCharges', {userId}),
  );
  hooks.addHandler('noteMoved', async (transaction, {noteId}) => {
    const users = await selectCharges(transaction)
      .select('chargedTo as userId')
      .distinct()
      .where('noteId', '=', noteId)
      .execute();
    for (const user of users) {
      await jobs.enqueueJob(transaction, 'transferCharges', user);
    }
  });
}
