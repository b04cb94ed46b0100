import type {Attachment} from '@inkleaf/model/entities';
import type {Unsubscribe} from '../ports';
import type {SyncClient} from '../types';
import {RerunnableTask} from '../util/RerunnableTask';
import {Timer} from '../util/timers';
import type {AttachmentContent} from './AttachmentContent';
import {getVersionKey} from './FileCache';
import {listFolderAttachments} from './listFolderAttachments';

const DEBOUNCE_MS = 1000;
const RETRY_DELAY_MS = 30_000;

/** Keeps the files of `folderIds` and their subfolders downloaded, until the returned function is called. */
export function startOfflineDownloads(
  client: SyncClient,
  content: AttachmentContent,
  folderIds: readonly string[],
  onProgress: (remainingCount: number) => void,
): Unsubscribe {
  const controller = new AbortController();
  const completedKeys = new Set<string>();
  const getKey = (attachment: Attachment) =>
    `${getVersionKey(attachment)}.${attachment.previewStatus}`;

  const task = new RerunnableTask(async () => {
    const attachments = listFolderAttachments(client, folderIds).filter(
      attachment => !completedKeys.has(getKey(attachment)),
    );
    let remainingCount = attachments.length;
    for (const attachment of attachments) {
      if (controller.signal.aborted || client.getStatus() === 'offline') {
        break;
      }
      onProgress(remainingCount);
      try {
        await content.prefetchAttachment(attachment, controller.signal);
        completedKeys.add(getKey(attachment));
        remainingCount--;
      } catch {
        retryTimer.schedule(RETRY_DELAY_MS);
      }
    }
    if (controller.signal.aborted) {
      retryTimer.cancel();
    } else {
      onProgress(remainingCount);
    }
  });
  const debounceTimer = new Timer(() => void task.run());
  const retryTimer: Timer = new Timer(() => void task.run());
  const unsubscribers = (
    ['attachments', 'notes', 'folders', 'status'] as const
  ).map(topic =>
    client.subscribe(topic, () => debounceTimer.schedule(DEBOUNCE_MS)),
  );
  void task.run();

  return () => {
    controller.abort();
    debounceTimer.cancel();
    retryTimer.cancel();
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
