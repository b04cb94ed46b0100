import {cancelBlobDeletion} from '../attachments/blobDeletion';
import {getOriginalKey} from '../attachments/blobKeys';
import {withBlobFile} from '../attachments/temporaryFiles';
import {DAY_MS, getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import {toHttpError} from '../core/errors';
import type {JobAttempt} from '../core/jobs';
import {getFailureReason} from './failureReason';
import {FileRange} from './FileRange';
import {FolderMapper} from './FolderMapper';
import {ImportReport, updatePendingImport} from './ImportReport';
import {importSource} from './importSource';
import {readSource} from './readers/readSource';
import {Scratch} from './Scratch';
import {createSourceError} from './source';
import type {ImportRow} from './tables';

const SUMMARY_RETENTION_MS = 30 * DAY_MS;
const UNFINISHED_MESSAGE =
  'The import could not be finished. Import the file again to add the remaining notes.';

export async function deleteUpload(
  {db, blobStore}: ServerContext,
  storageKey: string,
): Promise<void> {
  await blobStore.deleteByPrefix(storageKey);
  await cancelBlobDeletion(db, storageKey);
}

async function importFile(
  context: ServerContext,
  row: ImportRow,
  filePath: string,
  abortSignal: AbortSignal,
): Promise<void> {
  const {fileName, checksum, sizeBytes} = row;
  const report = new ImportReport(context.db, row, abortSignal);
  const scratch = new Scratch(`${filePath}.scratch`, () =>
    report.assertActive(),
  );
  const upload = {
    path: fileName,
    fileName,
    checksum,
    content: new FileRange(filePath, 0, sizeBytes),
  };
  const source = await readSource(upload, filePath, scratch).catch(error => {
    throw createSourceError(getFailureReason(error));
  });
  await importSource(
    {
      context,
      row,
      report,
      folders: new FolderMapper(context.db, row, report),
    },
    source,
    scratch,
  );
  await report.saveProgress('done');
}

function findPendingImport({db}: ServerContext, importId: string) {
  return db
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', importId)
    .where('status', '=', 'pending')
    .executeTakeFirst();
}

/** Throws to have the job retried, which resumes the import. Otherwise the upload is deleted. */
export async function runImport(
  context: ServerContext,
  importId: string,
  {isLastAttempt, abortSignal}: JobAttempt,
): Promise<void> {
  const row = await findPendingImport(context, importId);
  if (!row) {
    return;
  }
  try {
    await withBlobFile(
      context.blobStore,
      getOriginalKey(row.storageKey),
      filePath => importFile(context, row, filePath, abortSignal),
    );
  } catch (error) {
    const {status, message} = toHttpError(error);
    if (
      status >= 500 &&
      !isLastAttempt &&
      (await findPendingImport(context, importId))
    ) {
      throw error;
    }
    const errorMessage = [400, 403].includes(status)
      ? message
      : UNFINISHED_MESSAGE;
    await updatePendingImport(context.db, importId)
      .set({status: 'failed', errorMessage})
      .execute();
  }
  await deleteUpload(context, row.storageKey);
}

/** Ends the imports whose upload has expired, and deletes old summaries. */
export async function purgeImports({db, clock}: ServerContext): Promise<void> {
  await db
    .updateTable('imports')
    .set({status: 'failed', errorMessage: UNFINISHED_MESSAGE})
    .where('status', '=', 'pending')
    .where('createdAt', '<', getTimestamp(clock, -DAY_MS))
    .execute();
  await db
    .deleteFrom('imports')
    .where('createdAt', '<', getTimestamp(clock, -SUMMARY_RETENTION_MS))
    .execute();
}
