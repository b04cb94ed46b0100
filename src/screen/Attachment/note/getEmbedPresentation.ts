import type {EmbedPresentation} from '@inkleaf/editor/protocol';
import type {DeviceAttachment} from '@inkleaf/sync/files/types';
import {VIDEO_POSTER} from '../../Media/posters';
import {
  FILE_BADGES,
  getFileSummary,
  getUploadStatus,
} from '../attachmentLabels';

function getUploadPresentation({upload}: DeviceAttachment): EmbedPresentation {
  if (!upload) {
    return {};
  }
  if (upload.refusal !== null) {
    return {
      warning: getUploadStatus(upload),
      actions: [
        {action: 'retryUpload', label: 'Retry'},
        {action: 'cancelUpload', label: 'Discard'},
      ],
    };
  }
  return {
    progress: upload.progress,
    status: upload.progress === undefined ? getUploadStatus(upload) : undefined,
    actions: [{action: 'cancelUpload', label: 'Cancel'}],
  };
}

/** `imageUrl` is the image itself or a document's first page, once it has loaded. */
export function getEmbedPresentation(
  attachment: DeviceAttachment,
  imageUrl: string | undefined,
): EmbedPresentation {
  const {kind, fileName, width, height, previewStatus} = attachment;
  const isBareImage = kind === 'image' && imageUrl !== undefined;
  return {
    imageUrl,
    imageWidth: width ?? undefined,
    imageHeight: height ?? undefined,
    ...(!isBareImage && {
      title: fileName,
      subtitle:
        getFileSummary(attachment) +
        (previewStatus === 'pending' ? ' · Preparing preview' : ''),
      badge: FILE_BADGES[kind],
    }),
    ...(kind === 'video' && VIDEO_POSTER),
    ...getUploadPresentation(attachment),
  };
}
