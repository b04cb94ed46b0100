import type {ServerContext} from '../core/context';
import type {ServerFeature} from '../core/feature';
import {createSqlMigration} from '../core/migrations';
import {extractAttachmentText} from './extractText';
import {enqueuePreviewJob, generatePreview} from './generatePreview';
import {OfficeConverter} from './OfficeConverter';
import {ALL_PROGRAMS, listMissingPrograms} from './programs';
import {registerPreviewRoutes} from './routes';

/** Reports missing programs, or else retries the previews that failed without them. */
async function checkPrograms(context: ServerContext): Promise<void> {
  const {db, logger} = context;
  const missingPrograms = await listMissingPrograms(ALL_PROGRAMS);
  if (missingPrograms.length > 0) {
    logger.warn(
      `${missingPrograms.join(', ')} not found in PATH; install LibreOffice for Office previews and Poppler for all previews`,
    );
    return;
  }
  const rows = await db
    .selectFrom('attachmentVersions')
    .select('storageKey')
    .where('previewFailure', '=', 'unavailable')
    .execute();
  for (const {storageKey} of rows) {
    await enqueuePreviewJob(context, db, 'generatePreview', storageKey);
  }
}

export const previewsFeature: ServerFeature = {
  migrations: {
    '031_previews': createSqlMigration(
      "CREATE INDEX ON attachment_versions (storage_key) WHERE preview_failure = 'unavailable'",
    ),
  },
  registerFeature(server, context) {
    const {hooks, jobs} = context;
    const converter = new OfficeConverter();
    server.addHook('onReady', () => checkPrograms(context));
    server.addHook('onClose', () => converter.stop());
    registerPreviewRoutes(server, context);

    hooks.addHandler(
      'attachmentVersionAdded',
      async (transaction, {attachment}) => {
        if (attachment.previewStatus === 'pending') {
          await enqueuePreviewJob(
            context,
            transaction,
            'generatePreview',
            attachment.storageKey,
          );
        }
      },
    );
    jobs.registerJob(
      'generatePreview',
      ({storageKey}, {isLastAttempt}) =>
        generatePreview(context, converter, storageKey, isLastAttempt),
      {isLongRunning: true},
    );
    jobs.registerJob(
      'extractAttachmentText',
      ({storageKey}) => extractAttachmentText(context, storageKey),
      {isLongRunning: true},
    );
  },
};
