import {sql} from 'kysely';
import type {ServerContext} from '../core/context';
import type {Queryable} from '../core/database';

declare module '../core/jobs' {
  interface JobPayloads {
    deleteUnusedBlobs: {storageKey: string};
  }
}

export function scheduleBlobDeletion(
  {jobs}: ServerContext,
  db: Queryable,
  storageKey: string,
  runAt?: string,
): Promise<void> {
  return jobs.enqueueJob(
    db,
    'deleteUnusedBlobs',
    {storageKey},
    {jobKey: storageKey, runAt},
  );
}

export async function cancelBlobDeletion(
  db: Queryable,
  storageKey: string,
): Promise<void> {
  await sql`SELECT FROM graphile_worker.remove_job(${storageKey})`.execute(db);
}

/** Deletes the blobs under `storageKey`, unless a version of an attachment has that key. */
export async function deleteUnusedBlobs(
  {db, blobStore}: ServerContext,
  storageKey: string,
): Promise<void> {
  const version = await db
    .selectFrom('attachmentVersions')
    .select('version')
    .where('storageKey', '=', storageKey)
    .executeTakeFirst();
  if (!version) {
    await blobStore.deleteByPrefix(storageKey);
  }
}
