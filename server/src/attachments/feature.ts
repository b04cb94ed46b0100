import type {ServerContext} from '../core/context';
import type {HttpServer, ServerFeature} from '../core/feature';
import {registerFeedCollection} from '../feed/collections';
import {listNoteAccess} from '../policy/authorization';
import {isAnyOf} from '../utils/sqlConditions';
import {isVersionVisible} from './access';
import {deleteUnusedBlobs} from './blobDeletion';
import {deleteAttachments, purgeRemovedAttachments} from './deleteAttachments';
import {registerDownloadRoutes} from './downloadRoutes';
import {registerManagementRoutes} from './managementRoutes';
import {selectCurrentVersions, toAttachment} from './queries';
import {updateReferences} from './references';
import {backdateReplacedVersions} from './replaceAttachment';
import {attachmentsMigration} from './tables';
import {registerChargeTransfers} from './transferCharges';
import {registerUploadRoutes} from './uploadRoutes';

declare module '../core/jobs' {
  interface JobPayloads {
    purgeRemovedAttachments: object;
  }
}

function registerAttachmentFeed(context: ServerContext): void {
  registerFeedCollection(
    context,
    'attachments',
    'note',
    async (transaction, isInPage, {userId}) => {
      const notes = await transaction
        .selectFrom('attachments')
        .select('noteId')
        .distinct()
        .where(isInPage)
        .execute();
      if (notes.length === 0) {
        return [];
      }
      const accessRows = await listNoteAccess(
        transaction,
        notes.map(({noteId}) => ({noteId, userId})),
      );
      const rows = await selectCurrentVersions(transaction)
        .where(isInPage)
        .where(isVersionVisible(accessRows))
        .execute();
      return rows.map(toAttachment);
    },
  );
}

export const attachmentsFeature: ServerFeature = {
  migrations: {'030_attachments': attachmentsMigration},
  async registerFeature(server, context) {
    const {hooks, jobs} = context;
    await server.register((scope: HttpServer) =>
      registerUploadRoutes(scope, context),
    );
    registerDownloadRoutes(server, context);
    registerManagementRoutes(server, context);
    registerAttachmentFeed(context);
    registerChargeTransfers(context);

    hooks.addHandler('snapshotsWritten', (transaction, {loadedNotes}) =>
      updateReferences(context, transaction, loadedNotes),
    );
    hooks.addHandler('noteMoved', (transaction, {noteId}) =>
      backdateReplacedVersions(transaction, noteId),
    );
    hooks.addHandler('notesPurging', (transaction, {noteIds}) =>
      deleteAttachments(context, transaction, isAnyOf('noteId', noteIds)),
    );
    jobs.registerJob('deleteUnusedBlobs', ({storageKey}) =>
      deleteUnusedBlobs(context, storageKey),
    );
    jobs.registerJob(
      'purgeRemovedAttachments',
      () => purgeRemovedAttachments(context),
      {cron: '23 * * * *'},
    );
  },
};
