import {MAX_PREVIEW_PAGE_COUNT} from '@inkleaf/model/attachmentProtocol';
import {isOnServer} from '@inkleaf/sync/files/mergeAttachments';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {useQuery} from '@tanstack/react-query';
import {Platform} from 'react-native';
import {useIsOffline} from '../../../hooks/useSyncStatus';
import {useTransport} from '../../../hooks/useTransport';
import {getPreviews} from '../../../services/attachments.api';
import {useContentQuery} from '../useContentQuery';
import {LocalPdfPreview} from './LocalPdfPreview';
import {PageImages} from './PageImages';
import {NoPreview, PendingPreview} from './PreviewMessage';

interface DocumentPreviewProps {
  attachment: DeviceAttachment;
}

/** Shows the server's page images, which need no download of the file, or else renders a PDF on the device. */
export function DocumentPreview({attachment}: DocumentPreviewProps) {
  const transport = useTransport();
  const isOffline = useIsOffline();
  const {id, kind, version, cipher} = attachment;
  const previewStatus = isOnServer(attachment)
    ? attachment.previewStatus
    : null;
  const {data: previews} = useQuery({
    queryKey: ['attachmentPreviews', id, version, previewStatus],
    queryFn: () => getPreviews(transport, id),
    enabled: previewStatus === 'failed' && kind !== 'pdf',
  });
  // Read again only when the connection changes, so that a finished download does not swap the view.
  const {data: isDownloaded} = useContentQuery(
    attachment,
    `isDownloaded:${isOffline}`,
    content => content.isDownloaded(attachment),
  );
  const pageCount = attachment.pageCount ?? 0;
  const imageCount = Math.min(pageCount, MAX_PREVIEW_PAGE_COUNT);

  const lacksPageImages =
    previewStatus === null ||
    previewStatus === 'failed' ||
    imageCount < pageCount;
  // The phones' own renderers stay sharp at any zoom.
  const prefersLocalFile = isDownloaded && (isOffline || Platform.OS !== 'web');
  if (kind === 'pdf' && (lacksPageImages || prefersLocalFile)) {
    return <LocalPdfPreview attachment={attachment} />;
  }
  switch (previewStatus) {
    case 'ready':
      return <PageImages attachment={attachment} imageCount={imageCount} />;
    case 'pending':
      return isOffline ? (
        <NoPreview cause="The preview will appear when you’re back online." />
      ) : (
        <PendingPreview label="Preparing preview" />
      );
    case 'failed':
      return (
        <NoPreview
          cause={
            previews?.failure?.message ?? 'This file couldn’t be previewed.'
          }
        />
      );
    case null:
      return (
        <NoPreview
          cause={
            cipher
              ? 'Office files in encrypted notes have no preview.'
              : 'The preview will appear once this file is uploaded.'
          }
        />
      );
  }
}
