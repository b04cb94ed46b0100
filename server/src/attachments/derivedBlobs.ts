import type {Readable} from 'node:stream';
import {BlobNotFoundError} from '../core/blobStore/BlobStore';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {lockNoteRows} from '../notes/lockNotes';
import {createAttachmentNotFoundError} from './access';
import type {VersionRow} from './queries';

type SourceVersion = Pick<VersionRow, 'noteId' | 'storageKey'>;

/** Locks the note. Returns false if the version has been deleted or the note encrypted. */
export async function lockPlaintextVersion(
  transaction: DatabaseTransaction,
  {noteId, storageKey}: SourceVersion,
): Promise<boolean> {
  await lockNoteRows(transaction, [noteId]);
  const row = await transaction
    .selectFrom(['attachmentVersions', 'notes'])
    .select('encrypted')
    .where('storageKey', '=', storageKey)
    .where('notes.id', '=', noteId)
    .executeTakeFirst();
  return row?.encrypted === false;
}

/** Stores a blob that was computed from `source`. Throws 404 if `source` was deleted or encrypted meanwhile. */
export async function writeDerivedBlob(
  {db, blobStore}: ServerContext,
  source: SourceVersion,
  key: string,
  content: Readable | Uint8Array,
): Promise<void> {
  // Checking after the write needs no lock during it: a later deletion of `source` covers this blob.
  await blobStore.writeBlob(key, content);
  const isSourcePresent = await db
    .transaction()
    .execute(transaction => lockPlaintextVersion(transaction, source));
  if (!isSourcePresent) {
    await blobStore.deleteBlob(key);
    throw createAttachmentNotFoundError();
  }
}

/** Computes and stores the blob `key` unless it exists. Returns its size in bytes. */
export async function ensureDerivedBlob(
  context: ServerContext,
  source: SourceVersion,
  key: string,
  computeContent: () => Promise<Uint8Array>,
): Promise<number> {
  try {
    return await context.blobStore.getBlobSize(key);
  } catch (error) {
    if (!(error instanceof BlobNotFoundError)) {
      throw error;
    }
  }
  const content = await computeContent();
  await writeDerivedBlob(context, source, key, content);
  return content.length;
}
