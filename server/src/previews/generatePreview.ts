import {createReadStream} from 'node:fs';
import {getOriginalKey, getPageKey} from '../attachments/blobKeys';
import {
  lockPlaintextVersion,
  writeDerivedBlob,
} from '../attachments/derivedBlobs';
import {DOCUMENT_FORMATS} from '../attachments/documentFormats';
import {selectVersions, type VersionRow} from '../attachments/queries';
import {withBlobFile} from '../attachments/temporaryFiles';
import type {ServerContext} from '../core/context';
import {CURRENT_XID, type Queryable} from '../core/database';
import {toHttpError} from '../core/errors';
import type {OfficeConverter} from './OfficeConverter';
import {getPdfKey, renderPage} from './pages';
import {PreviewError} from './PreviewError';
import {ALL_PROGRAMS, listMissingPrograms} from './programs';
import {convertSpreadsheet, type ConvertedPdf} from './spreadsheets';

declare module '../core/jobs' {
  interface JobPayloads {
    generatePreview: {storageKey: string};
    extractAttachmentText: {storageKey: string};
  }
}

type PreviewResult = Pick<
  VersionRow,
  'previewStatus' | 'previewFailure' | 'pageCount'
>;

const MAX_JOB_ATTEMPTS = 4;

export function enqueuePreviewJob(
  {jobs}: ServerContext,
  db: Queryable,
  name: 'generatePreview' | 'extractAttachmentText',
  storageKey: string,
): Promise<void> {
  return jobs.enqueueJob(
    db,
    name,
    {storageKey},
    {maxAttempts: MAX_JOB_ATTEMPTS},
  );
}

async function convertDocument(
  converter: OfficeConverter,
  {kind, mime}: VersionRow,
  inputPath: string,
): Promise<ConvertedPdf> {
  const importFilter = DOCUMENT_FORMATS.find(
    format => format.mime === mime,
  )?.importFilter;
  if (!importFilter) {
    return {pdfPath: inputPath};
  }
  if ((await listMissingPrograms(ALL_PROGRAMS)).length > 0) {
    throw new PreviewError('unavailable');
  }
  const conversion = {inputPath, importFilter, exportFilter: 'pdf'};
  return kind === 'xls'
    ? convertSpreadsheet(converter, conversion)
    : {pdfPath: await converter.convertToPdf(conversion)};
}

/** Stores the PDF and the image of its first page. Returns the page count. */
function storeFirstPage(
  context: ServerContext,
  converter: OfficeConverter,
  version: VersionRow,
): Promise<number> {
  const {storageKey} = version;
  return withBlobFile(
    context.blobStore,
    getOriginalKey(storageKey),
    async inputPath => {
      const {pdfPath, pageCount} = await convertDocument(
        converter,
        version,
        inputPath,
      );
      const page = await renderPage(version, pdfPath, 1);
      await Promise.all([
        writeDerivedBlob(
          context,
          version,
          getPageKey(storageKey, 1),
          page.image,
        ),
        pdfPath !== inputPath &&
          writeDerivedBlob(
            context,
            version,
            getPdfKey(version),
            createReadStream(pdfPath),
          ),
      ]);
      return pageCount ?? page.pageCount;
    },
  );
}

function recordResult(
  context: ServerContext,
  version: VersionRow,
  result: PreviewResult,
): Promise<void> {
  return context.db.transaction().execute(async transaction => {
    if (!(await lockPlaintextVersion(transaction, version))) {
      return;
    }
    const {id, storageKey} = version;
    await transaction
      .updateTable('attachmentVersions')
      .set(result)
      .where('storageKey', '=', storageKey)
      .execute();
    await transaction
      .updateTable('attachments')
      .set({changeXid: CURRENT_XID})
      .where('id', '=', id)
      .execute();
    if (result.previewStatus === 'ready') {
      await enqueuePreviewJob(
        context,
        transaction,
        'extractAttachmentText',
        storageKey,
      );
    }
  });
}

export async function generatePreview(
  context: ServerContext,
  converter: OfficeConverter,
  storageKey: string,
  isLastAttempt: boolean,
): Promise<void> {
  const version = await selectVersions(context.db)
    .where('storageKey', '=', storageKey)
    .where('previewStatus', '<>', 'ready')
    .executeTakeFirst();
  if (!version) {
    return;
  }
  try {
    const pageCount = await storeFirstPage(context, converter, version);
    await recordResult(context, version, {
      previewStatus: 'ready',
      previewFailure: null,
      pageCount,
    });
  } catch (error) {
    if (toHttpError(error).status >= 500 && !isLastAttempt) {
      throw error;
    }
    const previewFailure =
      error instanceof PreviewError ? error.failure : 'unavailable';
    await recordResult(context, version, {
      previewStatus: 'failed',
      previewFailure,
      pageCount: null,
    });
  }
}
