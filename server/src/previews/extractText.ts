import {lockPlaintextVersion} from '../attachments/derivedBlobs';
import {selectCurrentVersions} from '../attachments/queries';
import {withBlobFile} from '../attachments/temporaryFiles';
import type {ServerContext} from '../core/context';
import type {Queryable} from '../core/database';
import {getPdfKey} from './pages';
import {extractPageTexts} from './poppler';

declare module '../core/hooks' {
  interface HookEvents {
    /** The text of an attachment's newest version. The note is locked and not encrypted. */
    attachmentTextExtracted: {
      attachmentId: string;
      noteId: string;
      version: number;
      /** Index 0 is the first page. */
      pageTexts: readonly string[];
    };
  }
}

export async function extractAttachmentText(
  {db, blobStore, hooks}: ServerContext,
  storageKey: string,
): Promise<void> {
  const findCurrentVersion = (queryable: Queryable) =>
    selectCurrentVersions(queryable)
      .where('storageKey', '=', storageKey)
      .executeTakeFirst();
  const row = await findCurrentVersion(db);
  if (!row) {
    return;
  }
  const pageTexts = await withBlobFile(
    blobStore,
    getPdfKey(row),
    extractPageTexts,
  );
  await db.transaction().execute(async transaction => {
    if (
      (await lockPlaintextVersion(transaction, row)) &&
      (await findCurrentVersion(transaction))
    ) {
      const {id: attachmentId, noteId, version} = row;
      await hooks.runHandlers(transaction, 'attachmentTextExtracted', {
        attachmentId,
        noteId,
        version,
        pageTexts,
      });
    }
  });
}
