import type {AttachmentContent} from '@inkleaf/sync/files/AttachmentContent';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useAttachmentService} from '../../hooks/useAttachments';

/** Loads part of an attachment, and again when its content changes. The previous result shows meanwhile. */
export function useContentQuery<Data>(
  attachment: DeviceAttachment,
  partName: string,
  loadPart: (content: AttachmentContent, signal: AbortSignal) => Promise<Data>,
) {
  const {content} = useAttachmentService();
  const {id, storageKey, previewStatus, isLocked, upload} = attachment;
  const query = useQuery({
    queryKey: [
      'attachmentContent',
      id,
      partName,
      storageKey,
      previewStatus,
      isLocked,
      upload?.id,
      upload?.cipher,
      upload?.refusal,
    ],
    queryFn: ({signal}) => loadPart(content, signal),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // A local URI becomes invalid when its file is evicted or its note locks.
    gcTime: 0,
  });

  // The previous result can be the URI of a queued file whose upload has ended.
  const [shownUpload, setShownUpload] = useState(upload);
  if (
    !query.isPlaceholderData &&
    (shownUpload?.id !== upload?.id || shownUpload?.cipher !== upload?.cipher)
  ) {
    setShownUpload(upload);
  }
  useEffect(
    () => shownUpload && content.retainQueuedFile(shownUpload),
    [content, shownUpload],
  );
  return query;
}
