import type {Attachment} from '@inkleaf/model/entities';
import type {SyncResponse} from '@inkleaf/model/protocol';
import type {Resync} from '../feed/resync';
import type {Replica} from '../replica/Replica';

/** Returns the replica's attachment versions that `page` shows a restored server to lack. */
export function findLostAttachments(
  replica: Replica,
  page: SyncResponse,
  {unconfirmedIds}: Resync,
): Attachment[] {
  const attachments = replica.getEntities('attachments');
  const replacements = page.attachments.flatMap(({id, updatedAt, cipher}) => {
    const attachment = attachments.get(id);
    // Restoring a note's encryption converts its files again.
    return attachment &&
      attachment.updatedAt > updatedAt &&
      !attachment.cipher === !cipher
      ? attachment
      : [];
  });
  const missingIds = page.hasMore ? [] : unconfirmedIds.attachments;
  return [
    ...replacements,
    ...missingIds.flatMap(id => attachments.get(id) ?? []),
  ];
}

export function discardLostAttachments(
  replica: Replica,
  attachments: readonly Attachment[],
): Promise<void> {
  const storageKeys = new Set(attachments.map(({storageKey}) => storageKey));
  return replica.runTransaction(() => {
    const {feedState} = replica;
    replica.setFeedState({
      ...feedState,
      lostAttachments: feedState.lostAttachments?.filter(
        ({storageKey}) => !storageKeys.has(storageKey),
      ),
    });
  });
}
